import { AMOUNT_SPECS, createAmountSchema, formatAmount } from '@drawline/core/amounts';
import {
  type BlendComponent,
  MAX_BLEND_COMPONENT_COUNT,
  MAX_NAME_LENGTH,
} from '@drawline/core/records';
import { z } from 'zod';

const blendRowSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Enter a name.')
    .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
  vialMg: createAmountSchema(AMOUNT_SPECS.vialMg),
});

export const blendSchema = z.array(blendRowSchema).max(MAX_BLEND_COMPONENT_COUNT);

/** The field text of one of the other compounds in a vial. */
export type BlendRow = z.input<typeof blendRowSchema>;

export function toBlendRows(blend: readonly BlendComponent[]): BlendRow[] {
  return blend.map(({ name, vialMg }) => ({ name, vialMg: formatAmount(vialMg) }));
}

/** The dosed compound is number 1, so the row at index 0 is "Compound 2". */
export function getBlendRowLabel(index: number): string {
  return `Compound ${index + 2}`;
}

/** Empty `text` is an error only when `isSubmitted` is true. */
export function getBlendFieldError(
  fieldName: keyof BlendRow,
  text: string,
  isSubmitted: boolean,
): string | undefined {
  if (!isSubmitted && text.trim() === '') return undefined;
  return blendRowSchema.shape[fieldName].safeParse(text).error?.issues[0]?.message;
}
