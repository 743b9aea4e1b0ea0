import {
  type AssistantReply,
  DOSING_REFUSAL_REPLY,
  EMERGENCY_REPLY,
  formatAnswerText,
  NO_MATCH_REPLY,
} from '@drawline/core/assistant';
import { uniqWith } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { isSafeParaphrase } from '../../domain/assistant/output-guard';
import type { Passage } from '../../domain/assistant/passage';
import { routeQuestion } from '../../domain/assistant/route-question';
import type { LanguageModel, Paraphrase } from './language-model';

const FIXED_REPLIES = {
  emergency: EMERGENCY_REPLY,
  'dosing-refusal': DOSING_REFUSAL_REPLY,
  'no-match': NO_MATCH_REPLY,
};

function createAnswer(kind: 'generated' | 'reference', passages: Passage[]): AssistantReply {
  const citations = passages.flatMap((passage) => passage.citations);
  return { kind, text: formatAnswerText(passages), citations: uniqWith(citations, isEqual) };
}

/** Returns the passages that have a safe paraphrase, with the paraphrase as their text. */
function applySafeParaphrases(passages: Passage[], paraphrases: Paraphrase[]): Passage[] {
  return passages.flatMap((passage) => {
    const text = paraphrases.find(({ passageId }) => passageId === passage.id)?.text;
    return text !== undefined && isSafeParaphrase(text, passage) ? { ...passage, text } : [];
  });
}

export class AssistantService {
  constructor(private readonly model: LanguageModel | null) {}

  async answerQuestion(question: string): Promise<AssistantReply> {
    const route = routeQuestion(question);
    if (route.kind !== 'passages') return FIXED_REPLIES[route.kind];
    const { passages } = route;
    if (this.model === null) return createAnswer('reference', passages);

    const paraphrases = await this.model.paraphrasePassages(question, passages);
    const paraphrasedPassages = applySafeParaphrases(passages, paraphrases);
    return paraphrasedPassages.length === passages.length
      ? createAnswer('generated', paraphrasedPassages)
      : createAnswer('reference', passages);
  }
}
