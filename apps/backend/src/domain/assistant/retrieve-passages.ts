import { COMPOUNDS } from '@drawline/reference';
import MiniSearch from 'minisearch';
import { detectPropertyTopics, detectTopics } from './detect-topics';
import { listWords } from './normalize-text';
import { getPassage, listPassages, type Passage, type Topic } from './passage';
import type { Question } from './question';
import { COMPOUND_LIST_REQUEST, STOP_WORD } from './vocabulary/grammar';
import { ATTRIBUTION } from './vocabulary/topics';

const MAX_PASSAGE_COUNT = 6;
const MIN_PREFIX_LENGTH = 4;
const SEARCHABLE_TOPICS: Topic[] = ['overview', 'studies', 'safety'];

const passagesById = new Map(
  COMPOUNDS.flatMap(listPassages)
    .filter(({ topic }) => SEARCHABLE_TOPICS.includes(topic))
    .map((passage) => [passage.id, passage]),
);
const searchIndex = new MiniSearch<Passage>({
  fields: ['text'],
  tokenize: listWords,
  searchOptions: { combineWith: 'AND', prefix: (term) => term.length >= MIN_PREFIX_LENGTH },
});
searchIndex.addAll([...passagesById.values()]);

/** Returns the passages that contain every content word of `text`, best match first. */
function searchPassages(text: string): Passage[] {
  return searchIndex
    .search(STOP_WORD.removeMatches(text))
    .flatMap(({ id }) => passagesById.get(String(id)) ?? []);
}

function findPassages({ text, requests, compounds }: Question): Passage[] {
  const requestText = requests.join(' ');
  if (compounds.length === 0) {
    const asksForList =
      COMPOUND_LIST_REQUEST.matchesText(requestText) && ATTRIBUTION.matchesText(requestText);
    if (!asksForList) return [];
    return searchPassages(requestText).filter(({ topic }) => topic === 'overview');
  }
  const requestTopics = detectTopics(requestText);
  const refersToContext = requestTopics.length === 0 && ATTRIBUTION.matchesText(requestText);
  const topics = refersToContext ? detectPropertyTopics(text) : requestTopics;
  if (topics.length === 0 && !requestText.includes('COMPOUND')) return [];
  const searchResults = searchPassages(requestText);
  return compounds.flatMap((compound) => {
    const topicPassages = topics.map((topic) => getPassage(compound, topic));
    if (topics.some((topic) => !SEARCHABLE_TOPICS.includes(topic))) return topicPassages;
    // An effect such as hunger can be a finding in one entry and a side effect in another.
    const matches = searchResults.filter(({ compoundId }) => compoundId === compound.id);
    const isCovered = matches.some(({ topic }) => topics.includes(topic));
    return isCovered ? topicPassages : [...topicPassages, ...matches.slice(0, 1)];
  });
}

/** Only the entries that the question names are read, so a similar compound cannot be returned. */
export function retrievePassages(question: Question): Passage[] {
  return findPassages(question).slice(0, MAX_PASSAGE_COUNT);
}
