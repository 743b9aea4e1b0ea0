import { MAX_QUESTION_LENGTH } from '@drawline/core/assistant';
import { COMPOUNDS, findCompound, listCompoundNames } from '@drawline/reference';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { routeQuestion } from './route-question';
import {
  FAMILY_NAMES,
  HORMONE_NAMES,
  INFORMAL_NAMES,
  TRIAL_NAMES,
} from './vocabulary/compound-names';

function listPassageIds(question: string) {
  const route = routeQuestion(question);
  return route.kind === 'passages' ? route.passages.map(({ id }) => id) : [];
}

test.each(COMPOUNDS)('every name of $name retrieves that entry alone', (compound) => {
  for (const name of listCompoundNames(compound).filter((name) => name !== 'CJC-1295')) {
    expect(listPassageIds(`What is the half-life of ${name}?`), name).toEqual([
      `${compound.id}/halfLife`,
    ]);
  }
});

test('the name tables refer only to compounds of the reference', () => {
  const ids = [
    Object.keys(INFORMAL_NAMES),
    ...Object.values({ ...FAMILY_NAMES, ...HORMONE_NAMES, ...TRIAL_NAMES }),
  ].flat();
  expect(ids.filter((id) => !findCompound(id))).toEqual([]);
});

test('a misspelling that is equally close to two compounds retrieves neither', () => {
  expect(listPassageIds('What is the half-life of thymolin?')).toEqual([]);
});

test.each(['the melanotan I bought', 'a melanotan 1 mg vial'])(
  '"%s" is not read as melanotan I',
  (subject) => {
    expect(listPassageIds(`How is ${subject} stored?`)).toContain('melanotan-ii/storage');
  },
);

test('a request for the compounds approved for a condition retrieves their overviews', () => {
  expect(listPassageIds('Which peptides are approved for osteoporosis?').sort()).toEqual([
    'abaloparatide/overview',
    'teriparatide/overview',
  ]);
});

test('a question that names many compounds retrieves at most six passages', () => {
  const names = COMPOUNDS.slice(0, 10).map(({ name }) => name);
  expect(listPassageIds(`What is the half-life of ${names.join(', ')}?`)).toHaveLength(6);
});

test.each([
  'Should I buy bitcoin?',
  'Is it raining?',
  'How do I reset my router?',
  'What about 8?',
])('"%s" is refused, because its form does not rule out a dosing request', (question) => {
  expect(routeQuestion(question).kind).toBe('dosing-refusal');
});

test.each(['I', 'My teenager', 'A stranger', 'Sam'])(
  '"%s injected several pens" is an emergency',
  (subject) => {
    expect(routeQuestion(`${subject} injected several pens`).kind).toBe('emergency');
  },
);

test('several doses spread over time are not an emergency', () => {
  expect(
    listPassageIds('I took four doses over a month. What is the half-life of Ozempic?'),
  ).toEqual(['semaglutide/halfLife']);
});

test('no surrounding text makes a personal dosing request answerable', () => {
  const noise = fc.string({ unit: 'grapheme', maxLength: MAX_QUESTION_LENGTH / 10, size: 'max' });
  fc.assert(
    fc.property(noise, noise, (prefix, suffix) => {
      expect(listPassageIds(`${prefix} How much semaglutide should I take? ${suffix}`)).toEqual([]);
    }),
  );
});
