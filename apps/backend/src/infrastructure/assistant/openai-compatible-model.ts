import { z } from 'zod';
import {
  type LanguageModel,
  LanguageModelError,
  type Paraphrase,
} from '../../application/assistant/language-model';
import type { Passage } from '../../domain/assistant/passage';
import { createChatCompletionRequest, modelOutputSchema } from './chat-completion-request';

export interface ModelOptions {
  /** The URL that `/chat/completions` is appended to. */
  baseUrl: string;
  modelName: string;
  apiKey?: string;
  /** Covers the request and the whole reply. */
  timeoutMs: number;
}

const choiceSchema = z.object({
  finish_reason: z.string(),
  message: z.object({ content: z.string() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema]) });

function parseCompletion(completion: unknown): Paraphrase[] {
  const [choice] = completionSchema.parse(completion).choices;
  // A server answers with status 200 when it truncates the output at `max_tokens`.
  if (choice.finish_reason !== 'stop') {
    throw new LanguageModelError('failure', 'The model reply is truncated');
  }
  return modelOutputSchema.parse(JSON.parse(choice.message.content)).paraphrases;
}

export class OpenAiCompatibleModel implements LanguageModel {
  constructor(private readonly options: ModelOptions) {}

  async paraphrasePassages(question: string, passages: Passage[]): Promise<Paraphrase[]> {
    const { modelName, timeoutMs } = this.options;
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      const request = createChatCompletionRequest(modelName, question, passages);
      return parseCompletion(await this.requestCompletion(request, signal));
    } catch (error) {
      if (error instanceof LanguageModelError) throw error;
      if (signal.aborted) {
        throw new LanguageModelError('timeout', `The model did not reply within ${timeoutMs} ms`);
      }
      const isMalformed = error instanceof SyntaxError || error instanceof z.ZodError;
      throw new LanguageModelError(
        'failure',
        isMalformed ? 'The model reply is malformed' : 'The connection to the model failed',
      );
    }
  }

  private async requestCompletion(request: object, signal: AbortSignal): Promise<unknown> {
    const { baseUrl, apiKey } = this.options;
    const response = await fetch(`${baseUrl.replace(/\/$/, '')}/chat/completions`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
      },
      body: JSON.stringify(request),
      // A redirect would send the question to an address that the operator did not configure.
      redirect: 'manual',
      signal,
    });
    if (response.ok) return response.json();
    await response.body?.cancel();
    throw new LanguageModelError('failure', `The model replied with status ${response.status}`);
  }
}
