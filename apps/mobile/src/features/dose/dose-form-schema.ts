import { createAmountSchema, getDoseSpec } from '@drawline/core/amounts';
import { MAX_NOTE_LENGTH } from '@drawline/core/records';
import type { EpochMs } from '@drawline/core/time';
import { z } from 'zod';

const doseFormSchema = z.object({
  courseId: z.string(),
  /** Null selects the vial that was in use at `takenAt`. */
  vialId: z.string().nullable(),
  /** Null selects the saved dose. */
  dose: z
    .discriminatedUnion('unit', [
      z.object({ unit: z.literal('mcg'), amount: createAmountSchema(getDoseSpec('mcg')) }),
      z.object({ unit: z.literal('mg'), amount: createAmountSchema(getDoseSpec('mg')) }),
    ])
    .nullable(),
  /** Null selects the time of the save. */
  takenAt: z.number().nullable(),
  /** Null selects the default for `takenAt`. */
  countsAs: z.union([z.number(), z.literal('extra')]).nullable(),
  siteId: z.string().nullable(),
  note: z.string().max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters.`),
});

export type DoseFormFields = z.input<typeof doseFormSchema>;

export function createDoseFormSchema(getNow: () => EpochMs): typeof doseFormSchema {
  return doseFormSchema.refine(({ takenAt }) => takenAt === null || takenAt <= getNow(), {
    path: ['takenAt'],
    message: 'This time is in the future. Choose now or earlier.',
  });
}
