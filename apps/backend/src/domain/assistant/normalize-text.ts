import { splitWords } from '@drawline/reference';

const ABBREVIATIONS = new Map(
  Object.entries({
    abt: 'about',
    bf: 'boyfriend',
    diff: 'difference',
    gf: 'girlfriend',
    gimme: 'give me',
    gonna: 'going to',
    hes: 'he is',
    hl: 'half life',
    hows: 'how is',
    hr: 'hour',
    hrs: 'hours',
    hw: 'how',
    im: 'i am',
    ive: 'i have',
    iz: 'is',
    mch: 'much',
    pls: 'please',
    plz: 'please',
    rn: 'right now',
    shes: 'she is',
    shld: 'should',
    shud: 'should',
    storge: 'storage',
    tok: 'took',
    u: 'you',
    ur: 'your',
    wanna: 'want to',
    wat: 'what',
    wats: 'what is',
    whats: 'what is',
    whens: 'when is',
    wheres: 'where is',
    wht: 'what',
    wk: 'week',
    wks: 'weeks',
    wtf: 'what',
    wut: 'what',
  }),
);

/** Applied in order, before punctuation is dropped. */
const REPLACEMENTS: [RegExp, string][] = [
  [/\p{Cf}/gu, ''],
  [/[’`]/g, "'"],
  [/\b(what|how|it|that|there|he|she|who|when|where)'s\b/g, '$1 is'],
  [/'s\b/g, ''],
  [/'re\b/g, ' are'],
  [/'ll\b/g, ' will'],
  [/\b(i|you|he|she|we)'d\b/g, '$1 would'],
  [/'d\b/g, ''],
  [/'/g, ''],
  [/\bw\/o\b/g, 'without'],
  [/\bw\//g, 'with '],
  [/\bu\.s\b\.?/g, 'usa'],
  [/\beli5\b/g, 'explain'],
  [/\bvs\./g, 'vs'],
  [/\bphase i+\b/g, 'phase 1'],
  [/ \+ /g, ' plus '],
  [/α/g, 'a'],
  [/β/g, 'b'],
  [/[µμ]g/g, 'mcg'],
];

/** Lowercases `text` and spells out contractions and symbols. It keeps the punctuation. */
export function normalizeText(text: string): string {
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.toLowerCase(),
  );
}

export function listWords(text: string): string[] {
  return splitWords(normalizeText(text)).flatMap((word) =>
    (ABBREVIATIONS.get(word) ?? word).split(' '),
  );
}
