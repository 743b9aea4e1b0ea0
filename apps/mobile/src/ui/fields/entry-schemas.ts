import { MAX_NOTE_LENGTH } from '@drawline/core/records';
import { z } from 'zod';
import type { Clock } from '../../services/clock';

export const noteSchema = z
  .string()
  .trim()
  .max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters.`)
  .transform((note) => (note === '' ? null : note));

export function createPastInstantSchema(clock: Clock): z.ZodNumber {
  return z
    .number()
    .refine((at) => at <= clock.getNow(), 'This time is in the future. Choose now or earlier.');
}
