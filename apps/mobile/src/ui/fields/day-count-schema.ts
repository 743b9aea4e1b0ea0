import { parseAmount } from '@drawline/core/amounts';
import { z } from 'zod';

export interface DayRange {
  min: number;
  max: number;
}

/** Returns a form schema that transforms field text into a whole number of days. */
export function createDayCountSchema({ min, max }: DayRange): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const result = parseAmount(text, { unit: 'days', unitAliases: ['day'], min, max });
    if (result.status === 'valid' && Number.isInteger(result.value)) return result.value;
    context.addIssue({ code: 'custom', message: `Enter a whole number from ${min} to ${max}.` });
    return z.NEVER;
  });
}
