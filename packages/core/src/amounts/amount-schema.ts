import { z } from 'zod';
import type { AmountSpec } from './amount-spec';
import { formatAmount, MAX_DECIMAL_PLACES } from './decimal';
import { type AmountError, MAX_AMOUNT_TEXT_LENGTH, parseAmount } from './parse-amount';

/** Returns the user-facing message for `error`. */
export function describeAmountError(error: AmountError, { unit, min, max }: AmountSpec): string {
  switch (error.status) {
    case 'empty':
      return `Enter an amount in ${unit}.`;
    case 'ambiguous':
      return 'This could be thousands or a decimal. Which do you mean?';
    case 'out-of-range':
      return `${error.value < min ? 'Too small' : 'Too large'}. Enter ${formatAmount(min)} to ${formatAmount(max)} ${unit}.`;
    case 'invalid':
      return {
        syntax: 'Use digits with at most one point or comma.',
        unit: `This field is in ${unit}. Enter the amount in ${unit}.`,
        iu: `IU is not the same as ${unit}, and Drawline cannot convert it.`,
        length: `Use at most ${MAX_AMOUNT_TEXT_LENGTH} characters.`,
        precision: `Use at most ${MAX_DECIMAL_PLACES} decimal places.`,
      }[error.cause];
  }
}

/** Returns a form schema that transforms field text into its amount. */
export function createAmountSchema(spec: AmountSpec): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const result = parseAmount(text, spec);
    if (result.status === 'valid') return result.value;
    context.addIssue({ code: 'custom', message: describeAmountError(result, spec) });
    return z.NEVER;
  });
}
