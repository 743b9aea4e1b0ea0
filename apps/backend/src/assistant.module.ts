import { ASSISTANT_TIMEOUT_MS } from '@drawline/core/assistant';
import { type DynamicModule, Module } from '@nestjs/common';
import { z } from 'zod';
import { AssistantService } from './application/assistant/assistant.service';
import type { LanguageModel } from './application/assistant/language-model';
import { OpenAiCompatibleModel } from './infrastructure/assistant/openai-compatible-model';
import { AssistantController } from './presentation/assistant/assistant.controller';
import { createRateLimitProviders } from './presentation/rate-limit';
import { createIntegerSetting, type Environment, parseSettings } from './settings';

/** Leaves time for the error to reach the app before the app's own timeout. */
const MAX_MODEL_TIMEOUT_MS = ASSISTANT_TIMEOUT_MS - 2000;

const assistantSettingsSchema = z.object({
  ASSISTANT_REQUESTS_PER_MINUTE: createIntegerSetting(1, 1_000_000).default(20),
  ASSISTANT_MODEL_URL: z
    .url({ protocol: /^https?$/, error: 'must be a URL such as http://127.0.0.1:8080/v1' })
    .optional(),
  ASSISTANT_MODEL_NAME: z.string().optional(),
  ASSISTANT_MODEL_API_KEY: z.string().optional(),
  ASSISTANT_MODEL_TIMEOUT_MS: createIntegerSetting(1, MAX_MODEL_TIMEOUT_MS).default(15_000),
});

function createLanguageModel({
  ASSISTANT_MODEL_URL: baseUrl,
  ASSISTANT_MODEL_NAME: modelName,
  ASSISTANT_MODEL_API_KEY: apiKey,
  ASSISTANT_MODEL_TIMEOUT_MS: timeoutMs,
}: z.infer<typeof assistantSettingsSchema>): LanguageModel | null {
  if (baseUrl === undefined && modelName === undefined) return null;
  if (baseUrl === undefined || modelName === undefined) {
    throw new Error('ASSISTANT_MODEL_URL and ASSISTANT_MODEL_NAME must be set together');
  }
  return new OpenAiCompatibleModel({ baseUrl, modelName, apiKey, timeoutMs });
}

@Module({ controllers: [AssistantController] })
class AssistantModule {}

export function createAssistantModule(environment: Environment): DynamicModule {
  const settings = parseSettings(assistantSettingsSchema, environment);
  return {
    module: AssistantModule,
    providers: [
      { provide: AssistantService, useValue: new AssistantService(createLanguageModel(settings)) },
      ...createRateLimitProviders(settings.ASSISTANT_REQUESTS_PER_MINUTE),
    ],
  };
}
