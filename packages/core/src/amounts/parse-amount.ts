import type { AmountSpec } from './amount-spec';
import { formatAmount, MAX_DECIMAL_PLACES } from './decimal';

export const MAX_AMOUNT_TEXT_LENGTH = 40;

const DECIMAL_PATTERN = /^(\d*)[.,]?(\d*)$/;
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

export interface AmountReading {
  value: number;
  /** Text that parses to `value` without ambiguity. */
  text: string;
}

export type AmountError =
  | { status: 'empty' }
  | { status: 'invalid'; cause: 'syntax' | 'unit' | 'iu' | 'length' | 'precision' }
  | { status: 'ambiguous'; readings: AmountReading[] }
  | { status: 'out-of-range'; value: number };

export type AmountResult = { status: 'valid'; value: number } | AmountError;

/** Parses the text of any decimal field. The result does not depend on the locale. */
export function parseAmount(text: string, spec: AmountSpec): AmountResult {
  const trimmedText = text.trim();
  if (trimmedText === '') return { status: 'empty' };
  if (trimmedText.length > MAX_AMOUNT_TEXT_LENGTH) return { status: 'invalid', cause: 'length' };

  const [, numberText = '', unitText = ''] =
    /^([\d.,]+)\s*([a-z\u00b5\u03bc]*)$/.exec(trimmedText.toLowerCase()) ?? [];
  const [, integerDigits = '', fractionDigits = ''] = DECIMAL_PATTERN.exec(numberText) ?? [];
  if (integerDigits === '' && fractionDigits === '') return { status: 'invalid', cause: 'syntax' };
  if (unitText === 'iu') return { status: 'invalid', cause: 'iu' };
  if (!isAcceptedUnit(unitText, spec)) return { status: 'invalid', cause: 'unit' };

  const value = Number(`${integerDigits}.${fractionDigits}`);
  if (isAmbiguous(numberText, spec)) {
    const candidates = [Number(integerDigits + fractionDigits), value];
    return {
      status: 'ambiguous',
      readings: candidates
        .filter((candidate) => isInRange(candidate, spec))
        .map((candidate) => ({ value: candidate, text: formatFieldText(candidate, spec) })),
    };
  }
  if (!isInRange(value, spec)) return { status: 'out-of-range', value };
  if (/[1-9]/.test(fractionDigits.slice(MAX_DECIMAL_PLACES)))
    return { status: 'invalid', cause: 'precision' };
  return { status: 'valid', value };
}

function isAcceptedUnit(unitText: string, { unit, unitAliases = [] }: AmountSpec): boolean {
  return ['', unit.toLowerCase(), ...unitAliases].includes(unitText);
}

function isInRange(value: number, { min, max }: AmountSpec): boolean {
  return value >= min && value <= max;
}

/** A separator can mean thousands only in a field whose range reaches them. */
function isAmbiguous(numberText: string, { max }: AmountSpec): boolean {
  return max >= 1000 && THOUSANDS_PATTERN.test(numberText);
}

/** Returns text that `parseAmount` reads as `value`. 1.125 mcg needs a fourth decimal place for that. */
export function formatFieldText(value: number, spec: AmountSpec): string {
  const text = formatAmount(value);
  return isAmbiguous(text, spec) ? `${text}0` : text;
}
