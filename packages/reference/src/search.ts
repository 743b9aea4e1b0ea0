import { once } from 'es-toolkit/function';
import MiniSearch from 'minisearch';
import { COMPOUNDS, findCompound, listCompoundNames } from './catalog';
import type { Compound } from './compound-schema';

export const MAX_SEARCH_LENGTH = 80;

export function splitWords(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .replace(/[\u0300-\u036f]/g, '')
      .toLowerCase()
      .match(/[a-z]+|\d+/g) ?? []
  );
}

/** Joins the words from each word to the end, so "BPC-157" is indexed as "bpc157" and "157". */
function listIndexTerms(name: string): string[] {
  const words = splitWords(name);
  return words.flatMap((word, index) => [word, words.slice(index).join('')]);
}

const getSearchIndex = once((): MiniSearch => {
  const index = new MiniSearch({
    fields: ['name', 'allNames'],
    tokenize: (text) => text.split('\n').flatMap(listIndexTerms),
    searchOptions: { prefix: true, boost: { name: 3 }, combineWith: 'AND' },
  });
  index.addAll(
    COMPOUNDS.map((compound) => ({
      id: compound.id,
      name: compound.name,
      allNames: listCompoundNames(compound).join('\n'),
    })),
  );
  return index;
});

function getMaxEditDistance(term: string): number {
  if (term.length < 4) return 0;
  return term.length < 6 ? 1 : 2;
}

/**
 * Searches names, aliases and brands, best match first, ignoring case and punctuation. Typos are
 * tolerated only when nothing matches as typed, which keeps similar names apart.
 */
export function searchCompounds(query: string): readonly Compound[] {
  if (query.trim() === '') return COMPOUNDS;
  const words = splitWords(query.slice(0, MAX_SEARCH_LENGTH));
  const attempts = [
    { terms: [words.join('')], fuzzy: false },
    { terms: words, fuzzy: false },
    { terms: [words.join('')], fuzzy: getMaxEditDistance },
    { terms: words, fuzzy: getMaxEditDistance },
  ];
  for (const { terms, fuzzy } of attempts) {
    const results = getSearchIndex().search(query, { tokenize: () => terms, fuzzy });
    if (results.length > 0)
      return results.flatMap((result) => findCompound(String(result.id)) ?? []);
  }
  return [];
}
