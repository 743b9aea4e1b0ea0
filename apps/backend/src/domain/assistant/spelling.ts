import { COMPOUNDS } from '@drawline/reference';
import englishWordList from 'an-array-of-english-words';
import { range } from 'es-toolkit/math';
import SearchableMap from 'minisearch/SearchableMap';
import { COMPOUND_NAME_WORDS } from './compound-mentions';
import { listWords } from './normalize-text';
import { listPassages } from './passage';
import * as emergency from './vocabulary/emergency';
import * as grammar from './vocabulary/grammar';
import * as regimen from './vocabulary/regimen';
import * as topics from './vocabulary/topics';

const MIN_LENGTH_FOR_TRANSPOSITION = 3;
const MIN_LENGTH_FOR_ONE_EDIT = 4;
// Short names are one edit away from other abbreviations, such as "serm" from "sarm".
const MIN_LENGTH_FOR_NAME_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 9;
const MAX_WORD_LENGTH = 24;

const englishWords = new Set(englishWordList);
const vocabularyWords = new Set(
  Object.values({ ...emergency, ...grammar, ...regimen, ...topics }).flatMap(({ words }) => words),
);
const referenceWords = COMPOUNDS.flatMap(listPassages).flatMap(({ text }) => listWords(text));
const dictionary = new SearchableMap<null>();
for (const word of [...COMPOUND_NAME_WORDS, ...vocabularyWords, ...referenceWords]) {
  dictionary.set(word, null);
}

function listTranspositions(word: string): string[] {
  return range(word.length - 1).map(
    (index) => `${word.slice(0, index)}${word[index + 1]}${word[index]}${word.slice(index + 2)}`,
  );
}

function findWordsWithinDistance(word: string, maxDistance: number): string[] {
  return [...dictionary.fuzzyGet(word, maxDistance).keys()].filter(
    (candidate) =>
      candidate[0] === word[0] &&
      (word.length >= MIN_LENGTH_FOR_NAME_EDIT || !COMPOUND_NAME_WORDS.has(candidate)),
  );
}

function findNearestWords(word: string): string[] {
  const candidates = [
    ...listTranspositions(word).filter((candidate) => dictionary.has(candidate)),
    ...(word.length >= MIN_LENGTH_FOR_ONE_EDIT ? findWordsWithinDistance(word, 1) : []),
  ];
  if (candidates.length > 0 || word.length < MIN_LENGTH_FOR_TWO_EDITS) return candidates;
  return findWordsWithinDistance(word, 2);
}

/** A word that is equally close to two compound names, such as "thymolin", stays as it is. */
export function correctSpelling(word: string): string {
  const isCorrectable =
    word.length >= MIN_LENGTH_FOR_TRANSPOSITION &&
    word.length <= MAX_WORD_LENGTH &&
    !/\d/.test(word);
  if (!isCorrectable || englishWords.has(word) || dictionary.has(word)) return word;
  // A plural, or a possessive without its apostrophe: "hcgs half life".
  const stem = word.replace(/s$/, '');
  if (COMPOUND_NAME_WORDS.has(stem)) return stem;
  const candidates = findNearestWords(word);
  const names = candidates.filter((candidate) => COMPOUND_NAME_WORDS.has(candidate));
  if (names.length > 1) return word;
  return (
    names[0] ??
    candidates.find((candidate) => vocabularyWords.has(candidate)) ??
    candidates[0] ??
    word
  );
}
