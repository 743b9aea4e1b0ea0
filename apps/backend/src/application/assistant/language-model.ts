import type { Passage } from '../../domain/assistant/passage';

export interface Paraphrase {
  passageId: string;
  text: string;
}

export interface LanguageModel {
  /** Restates `passages` in plain language. Rejects with a `LanguageModelError`. */
  paraphrasePassages: (question: string, passages: Passage[]) => Promise<Paraphrase[]>;
}

/** `message` contains no part of the question or of the model's reply, so it is safe to log. */
export class LanguageModelError extends Error {
  constructor(
    readonly reason: 'timeout' | 'failure',
    message: string,
  ) {
    super(message);
    this.name = 'LanguageModelError';
  }
}
