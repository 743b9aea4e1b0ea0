import { MAX_NAME_LENGTH } from '@drawline/core/records';
import { isDoseBefore } from '@drawline/core/side-effects';
import type { EpochMs } from '@drawline/core/time';
import { z } from 'zod';
import type { DoseLink, SideEffectInput } from '../../../data/side-effects/side-effect-store';
import type { Clock } from '../../../services/clock';
import { createPastInstantSchema, noteSchema } from '../../../ui/fields/entry-schemas';

export interface SideEffectFields {
  symptom: string;
  severity: number | null;
  at: EpochMs;
  link: DoseLink;
  note: string;
}

export function createSideEffectSchema(clock: Clock): z.ZodType<SideEffectInput, SideEffectFields> {
  return z
    .object({
      symptom: z
        .string()
        .trim()
        .min(1, 'Enter a symptom.')
        .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
      severity: z.number().nullable().pipe(z.number('Choose a severity.')),
      at: createPastInstantSchema(clock),
      link: z.custom<DoseLink>(),
      note: noteSchema,
    })
    .refine(({ link, at }) => link === null || link === 'default' || isDoseBefore(link.log, at), {
      path: ['link'],
      message: 'This dose was taken after the side effect. Choose another dose, or none.',
    });
}
