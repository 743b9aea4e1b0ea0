import { z } from 'zod';

export const MAX_QUESTION_LENGTH = 1000;

/** How long the app waits for a reply. */
export const ASSISTANT_TIMEOUT_MS = 20_000;

export const assistantRequestSchema = z.strictObject({
  question: z.string().trim().min(1).max(MAX_QUESTION_LENGTH),
});

export const assistantReplySchema = z.object({
  kind: z.enum(['generated', 'reference', 'no-match', 'dosing-refusal', 'emergency']),
  text: z.string().min(1),
  citations: z.array(z.object({ title: z.string(), year: z.int().nullable(), source: z.string() })),
});

export type AssistantRequest = z.infer<typeof assistantRequestSchema>;
export type AssistantReply = z.infer<typeof assistantReplySchema>;
export type AssistantReplyKind = AssistantReply['kind'];
export type Citation = AssistantReply['citations'][number];
