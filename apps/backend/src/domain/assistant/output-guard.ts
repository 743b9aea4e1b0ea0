import type { Compound } from '@drawline/reference';
import { isSubset } from 'es-toolkit/array';
import { findMentionedCompounds } from './compound-mentions';
import { listWords } from './normalize-text';
import type { Passage } from './passage';
import { listQuantities } from './quantities';

/** Words of advice, reassurance or citation. A paraphrase may use one only if its passage does. */
const RESTRICTED_WORD =
  /^(?:you|your\w*|we|my|should\w*|must|ought|need|recommend\w*|suggest\w*|advi[sc]\w+|consider|try|best|ideal\w*|optimal|good|safe|safely|safest|fine|okay|worth|sensible|reasonable|typical\w*|usual\w*|beginners?|https?|www|doi|pmid|al)$/;
const IMPERATIVE =
  /(?:^|[.!?:;,\n]|\b(?:then|just|please|so|always|never|do not|don't))[\s*"'-]*\b(?:take|inject|use|start|begin|stop|increase|raise|lower|reduce|double|add|combine|stack|switch|draw|mix|aim|go|stick|keep|store|avoid|choose|give|administer|split|skip|follow)\b/gi;

function countImperatives(text: string): number {
  return text.match(IMPERATIVE)?.length ?? 0;
}

function addsAdvice(paraphrase: string, passage: Passage): boolean {
  const passageWords = new Set(listWords(passage.text));
  return (
    listWords(paraphrase).some((word) => RESTRICTED_WORD.test(word) && !passageWords.has(word)) ||
    countImperatives(paraphrase) > countImperatives(passage.text)
  );
}

function addsCompound(paraphrase: string, { heading, text }: Passage): boolean {
  const listCompounds = (input: string): Compound[] =>
    findMentionedCompounds(listWords(`${heading} ${input}`).join(' '));
  return !isSubset(listCompounds(text), listCompounds(paraphrase));
}

function isSubsequence(items: string[], sequence: string[]): boolean {
  let nextIndex = 0;
  return items.every((item) => {
    nextIndex = sequence.indexOf(item, nextIndex) + 1;
    return nextIndex > 0;
  });
}

/** The order matters, because swapping a starting dose and a maximum adds no new number. */
function keepsQuantities(paraphrase: string, passage: Passage): boolean {
  const listWithoutName = (text: string): string[] =>
    listQuantities(text.toLowerCase().replaceAll(passage.compoundName.toLowerCase(), 'it'));
  return isSubsequence(listWithoutName(paraphrase), listWithoutName(passage.text));
}

/** Checks a model's paraphrase against the one passage that it restates. */
export function isSafeParaphrase(paraphrase: string, passage: Passage): boolean {
  return (
    !addsAdvice(paraphrase, passage) &&
    !addsCompound(paraphrase, passage) &&
    keepsQuantities(paraphrase, passage)
  );
}
