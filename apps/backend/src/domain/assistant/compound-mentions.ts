import { type Compound, COMPOUNDS, findCompound, listCompoundNames } from '@drawline/reference';
import { uniq } from 'es-toolkit/array';
import { listWords } from './normalize-text';
import {
  FAMILY_NAMES,
  HORMONE_NAMES,
  INFORMAL_NAMES,
  TRIAL_NAMES,
  UNLISTED_NAMES,
} from './vocabulary/compound-names';

interface CompoundName {
  kind: 'exact' | 'family' | 'hormone' | 'trial';
  words: string[];
  compoundIds: string[];
}

function createName(kind: CompoundName['kind'], name: string, compoundIds: string[]): CompoundName {
  return { kind, words: listWords(name), compoundIds };
}

const NAMES = [
  ...COMPOUNDS.flatMap((compound) =>
    [...listCompoundNames(compound), ...(INFORMAL_NAMES[compound.id] ?? [])].map((name) =>
      createName('exact', name, [compound.id]),
    ),
  ),
  ...UNLISTED_NAMES.map((name) => createName('exact', name, [])),
  ...Object.entries(FAMILY_NAMES).map(([name, ids]) => createName('family', name, ids)),
  ...Object.entries(HORMONE_NAMES).map(([name, ids]) => createName('hormone', name, ids)),
  ...Object.entries(TRIAL_NAMES).map(([name, ids]) => createName('trial', name, ids)),
];

export const COMPOUND_NAME_WORDS = new Set(NAMES.flatMap(({ words }) => words));

// A later entry replaces an earlier one, so the alias "CJC-1295" becomes a family name.
const namesByKey = new Map(NAMES.map((name) => [name.words.join(''), name]));

const longestFirstAlternatives = NAMES.map(({ words }) => words.join(' ?'))
  .sort((left, right) => right.length - left.length)
  .join('|');
// In "melanotan 1 mg" and "the melanotan I bought", the suffix is not part of the name.
const AMOUNT_SUFFIX = '(?<= \\d) (?:mg|mcg|ml|times|\\d)';
const PRONOUN_SUFFIX = '(?<= i) (?:am|have|had|get|got|take|took|use|bought|feel|want)';
const NAME_PATTERN = new RegExp(
  `\\b(?:${longestFirstAlternatives})\\b(?!(?:${AMOUNT_SUFFIX}|${PRONOUN_SUFFIX})\\b)`,
  'g',
);

function findName(match: string): CompoundName | undefined {
  return namesByKey.get(match.replaceAll(' ', ''));
}

/** Replaces each name with the word `COMPOUND`. A trial's name stays, because it is an attribution. */
export function maskCompoundNames(text: string): string {
  return text.replace(NAME_PATTERN, (match) =>
    findName(match)?.kind === 'trial' ? match : 'COMPOUND',
  );
}

/** Returns the compounds that normalized `text` names. */
export function findMentionedCompounds(text: string): Compound[] {
  const names = (text.match(NAME_PATTERN) ?? []).flatMap((match) => findName(match) ?? []);
  const exactIds = names.flatMap(({ kind, compoundIds }) => (kind === 'exact' ? compoundIds : []));
  const hasDirectName = names.some(({ kind }) => kind === 'exact' || kind === 'family');
  const applicableNames = names.filter(({ kind, compoundIds }) => {
    if (kind === 'family') return !compoundIds.some((id) => exactIds.includes(id));
    return kind === 'exact' || !hasDirectName;
  });
  return uniq(applicableNames.flatMap(({ compoundIds }) => compoundIds)).flatMap(
    (id) => findCompound(id) ?? [],
  );
}
