import {
  AMOUNT_SPECS,
  createAmountSchema,
  formatAmount,
  formatDoseAmount,
  toDoseMcg,
} from '@drawline/core/amounts';
import { calculateDraw } from '@drawline/core/draw';
import { MAX_NAME_LENGTH, MAX_SHELF_LIFE_DAYS, syncedRecordSchemas } from '@drawline/core/records';
import type { ScheduleRule } from '@drawline/core/schedule';
import { type DeviceTime, getToday } from '@drawline/core/time';
import { pickChangedFields } from '@drawline/core/vials';
import { z } from 'zod';
import { getVialName } from '../../data/vial-name';
import type { VialFields } from '../../data/vials/vial-commands';
import { createDayCountSchema, type DayRange } from '../../ui/fields/day-count-schema';
import { blendSchema, toBlendRows } from '../draw/blend-schema';
import type { VialDraft } from '../draw/vial-draft-store';
import {
  createScheduleValues,
  scheduleSchema,
  toScheduleValues,
} from '../schedule-form/schedule-schema';
import { getReferenceShelfLifeDays, toCompoundFields } from './compound-name';

export const SHELF_LIFE_RANGE: DayRange = { min: 0, max: MAX_SHELF_LIFE_DAYS };
export const shelfLifeSchema = createDayCountSchema(SHELF_LIFE_RANGE);

export const amountsSchema = z.object({
  vialMg: createAmountSchema(AMOUNT_SPECS.vialMg),
  waterMl: createAmountSchema(AMOUNT_SPECS.waterMl),
  dose: z
    .discriminatedUnion('unit', [
      z.object({ unit: z.literal('mcg'), amount: createAmountSchema(AMOUNT_SPECS.doseMcg) }),
      z.object({ unit: z.literal('mg'), amount: createAmountSchema(AMOUNT_SPECS.doseMg) }),
    ])
    .transform(({ amount, unit }) => ({ doseMcg: toDoseMcg(amount, unit), doseUnit: unit })),
});

export const vialFormSchema = amountsSchema
  .extend({
    compoundName: z
      .string()
      .trim()
      .min(1, 'Enter a name, or choose one from the reference.')
      .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
    syringeMl: syncedRecordSchemas.vial.shape.syringeMl,
    blend: blendSchema,
    reconstitutedAt: syncedRecordSchemas.vial.shape.reconstitutedAt,
    shelfLifeDays: shelfLifeSchema,
    schedule: scheduleSchema,
    correctsStartDate: z.boolean(),
  })
  .transform(({ compoundName, dose, schedule, correctsStartDate, ...otherFields }, context) => {
    const fields: VialFields = { ...toCompoundFields(compoundName), ...dose, ...otherFields };
    if (calculateDraw(fields).verdict === 'more-than-vial') {
      const message = 'This is more than the whole vial.';
      context.addIssue({ code: 'custom', path: ['dose', 'amount'], message });
    }
    return { fields, rule: schedule, correctsStartDate };
  });

export type VialFormValues = z.input<typeof vialFormSchema>;
export type VialFormResult = z.output<typeof vialFormSchema>;

/** `draft` holds what the user typed in the calculator. The reference never supplies a dose. */
export function createVialFormValues(
  draft: VialDraft | null,
  deviceTime: DeviceTime,
): VialFormValues {
  const compoundName = draft?.compoundName ?? '';
  return {
    compoundName,
    vialMg: draft?.vialMg ?? '',
    waterMl: draft?.waterMl ?? '',
    dose: { amount: draft?.dose ?? '', unit: draft?.doseUnit ?? 'mcg' },
    syringeMl: draft?.syringeMl ?? 1,
    blend: draft?.blend ?? [],
    reconstitutedAt: getToday(deviceTime),
    shelfLifeDays: String(getReferenceShelfLifeDays(compoundName)),
    schedule: createScheduleValues(deviceTime),
    correctsStartDate: false,
  };
}

export function toVialFormValues(vial: VialFields, rule: ScheduleRule): VialFormValues {
  return {
    compoundName: getVialName(vial),
    vialMg: formatAmount(vial.vialMg),
    waterMl: formatAmount(vial.waterMl),
    dose: { amount: formatDoseAmount(vial.doseMcg, vial.doseUnit), unit: vial.doseUnit },
    syringeMl: vial.syringeMl,
    blend: toBlendRows(vial.blend),
    reconstitutedAt: vial.reconstitutedAt,
    shelfLifeDays: String(vial.shelfLifeDays),
    schedule: toScheduleValues(rule),
    correctsStartDate: false,
  };
}

/** Returns the fields that the user changed in a form that opened with `initialVial`. */
export function getVialPatch(initialVial: VialFields, fields: VialFields): Partial<VialFields> {
  // The form drops what only a newer release knows, which must not read as a change.
  const initialFields: VialFields = {
    ...initialVial,
    ...toCompoundFields(getVialName(initialVial)),
    blend: initialVial.blend.map(({ name, vialMg }) => ({ name, vialMg })),
  };
  return pickChangedFields(initialFields, fields, ['compoundId', 'customName']);
}
