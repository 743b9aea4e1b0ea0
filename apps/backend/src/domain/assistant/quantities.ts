const SMALL_NUMBER_WORDS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const SMALL_NUMBER_PATTERN = new RegExp(`\\b(?:${SMALL_NUMBER_WORDS.join('|')})\\b`, 'g');
const TENS_PATTERN = new RegExp(`\\b(${TENS_WORDS.join('|')})\\b(?:[ -]([1-9])\\b)?`, 'g');

/** Applied in order. Each spelling of a unit or a frequency becomes one canonical spelling. */
const CANONICAL_SPELLINGS: [RegExp, string][] = [
  [/\bhalf[ -]li(?:fe|ves)\b/g, 'halflife'],
  [/(?<=\d),(?=\d{3}\b)/g, ''],
  [/(?<=\d) ?[-–] ?(?=\d)/g, ' to '],
  [/(?<=\d)-(?=[a-z])/g, ' '],
  [/(?<![a-z])(?:micrograms?|[uμ]g)\b/g, 'mcg'],
  [/\bmilligrams?\b/g, 'mg'],
  [/\bmillilit(?:er|re)s?\b/g, 'ml'],
  [/\bkilo(?:gram)?s?\b/g, 'kg'],
  [/\binternational units?\b/g, 'iu'],
  [/%|\bper cent\b/g, ' percent'],
  [/° ?c\b|\bdegrees (?:celsius|c)\b/g, ' celsius'],
  [/\b(second|minute|hour|day|week|month|year|unit|dose|time|acid)s\b/g, '$1'],
  [/\b(?:adults|participants|patients|volunteers)\b/g, 'people'],
  [/\//g, ' per '],
  [/\bdaily\b/g, 'per day'],
  [/\b(hour|night|week|month|year)ly\b/g, 'per $1'],
  [/\b(?:an?|each|every) (minute|hour|day|night|week|month|year|kg)\b/g, 'per $1'],
  [/\ban? (mg|mcg|ml|iu|unit|gram)\b/g, '1 $1'],
  [/\bevery other\b/g, 'every 2'],
  [/\bonce[ -](?=per\b)/g, ''],
  [/\btwice\b/g, '2 time'],
  [/\bthrice\b/g, '3 time'],
];

const NUMBER = String.raw`(?:(?<!\S)[-−])?\.?\p{N}+(?:[.,⁄]\p{N}+)*`;
const NUMBER_PATTERN = new RegExp(NUMBER, 'gu');
const IDENTIFIER = String.raw`\b[a-z]+-?\d+`;
const NUMBER_LIST = `${NUMBER}(?:(?:, | to | or | and )${NUMBER})*`;
const FUNCTION_WORD = '(?:a|an|the|and|or|to|of|in|on|for|with|is|was|were|that)\\b';
const UNIT = `(?!${FUNCTION_WORD})°?[a-z]+`;
// "mg of mecasermin per kg" has the same denominator as "mg per kg".
const DENOMINATOR = String.raw`(?: of \S+)? per (?<denominator>kg|ml)\b`;
const RATE = String.raw`\bper (?:minute|hour|day|night|week|month|year|kg|ml|pound|lb)\b`;
const INEXACT_NUMBER = String.raw`\b(?:half|halve|third|quarter|tenth|double|triple|dozen|hundred|thousand|million|[a-z]+fold)`;
const QUANTITY_PATTERN = new RegExp(
  `${IDENTIFIER}|(?<numbers>${NUMBER_LIST})(?: ?(?<unit>${UNIT})(?:${DENOMINATOR})?)?|${RATE}|${INEXACT_NUMBER}`,
  'gu',
);
const FREQUENCY_PATTERN = /^per | time$/;
const AMOUNT_PATTERN = /\d (?:mg|mcg|ml|iu|unit)\b/;

function replaceNumberWords(text: string): string {
  return text
    .replace(SMALL_NUMBER_PATTERN, (word) => String(SMALL_NUMBER_WORDS.indexOf(word)))
    .replace(TENS_PATTERN, (_, tens: string, ones: string = '0') =>
      String((TENS_WORDS.indexOf(tens) + 2) * 10 + Number(ones)),
    );
}

function expandMatch(match: RegExpExecArray): string[] {
  const { numbers, unit = '', denominator } = match.groups ?? {};
  if (numbers === undefined) return [match[0]];
  const fullUnit = denominator === undefined ? unit : `${unit}/${denominator}`;
  return (numbers.match(NUMBER_PATTERN) ?? []).map((number) => `${number} ${fullUnit}`.trim());
}

/**
 * Lists the numbers of `text` with their units, and its frequencies, in order and in one spelling.
 * "Two to 4 milligrams/kg daily" gives `2 mg/kg`, `4 mg/kg` and `4 mg/kg per day`.
 */
export function listQuantities(text: string): string[] {
  const canonicalText = CANONICAL_SPELLINGS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    replaceNumberWords(text.normalize('NFKC').toLowerCase()),
  ).replace(/\s+/g, ' ');

  const quantities = [...canonicalText.matchAll(QUANTITY_PATTERN)].flatMap(expandMatch);
  return quantities.map((quantity, index) => {
    if (!FREQUENCY_PATTERN.test(quantity)) return quantity;
    const amount = quantities.slice(0, index).findLast((other) => AMOUNT_PATTERN.test(other));
    return amount === undefined ? quantity : `${amount} ${quantity}`;
  });
}
