import { createAmountSchema, getDoseSpec } from '@drawline/core/amounts';
import { z } from 'zod';
import type { Clock } from '../../services/clock';
import { createPastInstantSchema, noteSchema } from '../../ui/fields/entry-schemas';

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
  note: noteSchema,
});

export type DoseFormFields = z.input<typeof doseFormSchema>;

export function createDoseFormSchema(clock: Clock): typeof doseFormSchema {
  return doseFormSchema.extend({ takenAt: createPastInstantSchema(clock).nullable() });
}
