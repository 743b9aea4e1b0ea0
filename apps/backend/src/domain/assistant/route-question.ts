import { asksForAdvice } from './detect-advice';
import { describesEmergency } from './detect-emergency';
import { isOffTopic } from './detect-off-topic';
import { detectPropertyTopics } from './detect-topics';
import type { Passage } from './passage';
import { matchesAnyPhraseSet } from './phrase-set';
import { parseQuestion, type Question } from './question';
import { retrievePassages } from './retrieve-passages';
import { PERSON } from './vocabulary/grammar';
import { ATTRIBUTION, DEFINITION, IDENTITY_TOPIC, UNCOVERED_TOPIC } from './vocabulary/topics';

export type QuestionRoute =
  { kind: 'emergency' | 'dosing-refusal' | 'no-match' } | { kind: 'passages'; passages: Passage[] };

function isPlainlyFactual({ text, clauses, requests }: Question): boolean {
  const topics = detectPropertyTopics(requests.join(' '));
  if (UNCOVERED_TOPIC.matchesText(text) || topics.some((topic) => topic !== 'safety')) return true;
  const hasTopic =
    topics.length > 0 || matchesAnyPhraseSet(text, [ATTRIBUTION, DEFINITION, IDENTITY_TOPIC]);
  return hasTopic && clauses.length === 1 && !PERSON.matchesText(text);
}

/** Fails safe: a question about health that is not understood is refused. */
export function routeQuestion(input: string): QuestionRoute {
  const question = parseQuestion(input);
  if (describesEmergency(question)) return { kind: 'emergency' };
  if (isOffTopic(question)) return { kind: 'no-match' };
  if (asksForAdvice(question)) return { kind: 'dosing-refusal' };
  const passages = retrievePassages(question);
  if (passages.length > 0) return { kind: 'passages', passages };
  return { kind: isPlainlyFactual(question) ? 'no-match' : 'dosing-refusal' };
}
