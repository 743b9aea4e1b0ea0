import { type Compound, splitWords } from '@drawline/reference';
import { findMentionedCompounds, maskCompoundNames } from './compound-mentions';
import { listWords, normalizeText } from './normalize-text';
import { correctSpelling } from './spelling';
import {
  ANAPHOR,
  BACK_REFERENCE,
  FRAMING,
  QUESTION_OPENER,
  STATEMENT_OPENER,
} from './vocabulary/grammar';
import { DECISION } from './vocabulary/regimen';

/** All text is lowercase and spell-corrected, with names as `COMPOUND` and numbers as `NUMBER`. */
export interface Question {
  text: string;
  clauses: string[];
  /** The sentences that ask something, without context such as "I started last week". */
  requests: string[];
  compounds: Compound[];
}

const SENTENCE_BOUNDARY = /(?<=[?!\n]|\.(?!\d))/;
const CLAUSE_BOUNDARY = /[,;:–—]| - /;

function correctText(text: string): string {
  return normalizeText(text).replace(/[\p{L}\p{M}]+/gu, (word) =>
    listWords(word).map(correctSpelling).join(' '),
  );
}

function removePunctuation(text: string): string {
  return splitWords(text).join(' ');
}

function splitAtQuestionOpener(clause: string): string[] {
  const index = QUESTION_OPENER.findIndex(clause);
  return index > 0 ? [clause.slice(0, index).trim(), clause.slice(index)] : [clause];
}

function splitClauses(sentence: string): string[] {
  return sentence
    .split(CLAUSE_BOUNDARY)
    .map((clause) => maskCompoundNames(removePunctuation(clause)).replace(/\d+( \d+)*/g, 'NUMBER'))
    .flatMap((clause) => splitAtQuestionOpener(FRAMING.removeMatches(clause)))
    .filter(Boolean);
}

function parseSentence(sentence: string): { clauses: string[]; request: string } {
  const clauses = splitClauses(sentence);
  const requestClauses = clauses.filter(
    (clause) => !STATEMENT_OPENER.matchesStart(clause) || DECISION.matchesText(clause),
  );
  const isDeclarativeQuestion = requestClauses.length === 0 && sentence.endsWith('?');
  return { clauses, request: (isDeclarativeQuestion ? clauses : requestClauses).join(' ') };
}

/** Ignores the compounds of the context when a request names its own and does not refer back. */
function findRequestedCompounds(correctedText: string, requestText: string): Compound[] {
  const isSelfContained = requestText.includes('COMPOUND') && !ANAPHOR.matchesText(requestText);
  const segments = correctedText
    .split(SENTENCE_BOUNDARY)
    .flatMap((sentence) => sentence.split(CLAUSE_BOUNDARY));
  const requestSegments = segments.filter((segment) =>
    parseSentence(segment).request.includes('COMPOUND'),
  );
  const selectedSegments =
    isSelfContained && requestSegments.length > 0 ? requestSegments : segments;
  return findMentionedCompounds(removePunctuation(selectedSegments.join(' ')));
}

export function parseQuestion(input: string): Question {
  const correctedText = correctText(input);
  const sentences = correctedText.split(SENTENCE_BOUNDARY).map(parseSentence);
  const clauses = sentences.flatMap((sentence) => sentence.clauses);
  const text = clauses.join(' ');
  const requests = sentences.map(({ request }) => request).filter(Boolean);
  const isContextRequested = requests.length === 0 || BACK_REFERENCE.matchesText(text);
  return {
    text,
    clauses,
    requests: isContextRequested ? [text] : requests,
    compounds: findRequestedCompounds(correctedText, requests.join(' ')),
  };
}
