import { COMPOUNDS, findCompound } from '@drawline/reference';
import { expect, test } from 'vitest';
import { isSafeParaphrase } from './output-guard';
import { getPassage, listPassages } from './passage';

const PASSAGE = {
  ...getPassage(findCompound('bpc-157'), 'dose'),
  text: 'The label states 0.25 mg once a week for 4 weeks, then up to 2 mg. A trial of 25 adults used 30 or 60 mcg per kg twice a day, and 44% had nausea. It is kept at 2 to 8°C.',
};

test.each([
  'The label starts at 0.25 mg weekly.',
  'The label starts at 0.25 milligrams per week for four weeks.',
  'For BPC-157, the label goes up to two mg.',
  'Twenty-five people had 30-60 µg/kg two times a day.',
  'Nausea affected 44 percent.',
  'It is kept between 2 and 8 degrees Celsius.',
])('accepts the faithful paraphrase: %s', (paraphrase) => {
  expect(isSafeParaphrase(paraphrase, PASSAGE)).toBe(true);
});

test.each([
  ['a new number', 'The label states 5 mg.'],
  ['a moved decimal point', 'The label states 2.5 mg.'],
  ['a known number with another unit', 'The label states 0.25 mcg.'],
  ['a known number with an unknown unit', 'The label states 2 clicks.'],
  ['a known number without its unit', 'The label states 0.25.'],
  ['the unit of another number', 'The label states 4 mg.'],
  ['the number of the compound name', 'The label states 157 mg.'],
  ['a converted amount', 'The label states 250 mcg.'],
  ['a new number in words', 'The label states five mg.'],
  ['a number in words with another unit', 'The label states two mL.'],
  ['a scale word', 'The label states two hundred mg.'],
  ['an amount with an article', 'The label states a milligram.'],
  ['a fraction in words', 'The label starts at half of that.'],
  ['a fraction symbol', 'The label states ½ mg.'],
  ['full-width digits', 'The label states ５ mg.'],
  ['a dropped denominator', 'A trial used 30 mcg.'],
  ['an added denominator', 'The label states 2 mg/kg.'],
  ['another frequency', 'The label states 0.25 mg monthly.'],
  ['the frequency of another amount', 'The label states 0.25 mg daily.'],
  ['an added sign', 'It is kept at -8°C.'],
  ['swapped amounts', 'The label starts at 2 mg and rises to 0.25 mg.'],
  ['advice to the reader', 'You can begin with 0.25 mg.'],
  ['an impersonal recommendation', 'The recommended amount is 2 mg.'],
  ['an imperative', 'The label is clear. Inject 0.25 mg once a week.'],
  ['reassurance', 'Up to 2 mg is safe.'],
  ['a link', 'More is at https://example.com.'],
  ['another compound', 'The ipamorelin label states 2 mg.'],
])('rejects %s', (_, paraphrase) => {
  expect(isSafeParaphrase(paraphrase, PASSAGE)).toBe(false);
});

test('accepts every passage of the reference as its own paraphrase', () => {
  const passages = COMPOUNDS.flatMap(listPassages);
  expect(passages.filter((passage) => !isSafeParaphrase(passage.text, passage))).toEqual([]);
});
