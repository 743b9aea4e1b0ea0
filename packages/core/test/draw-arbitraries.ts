import fc from 'fast-check';
import { AMOUNT_SPECS, type AmountSpec, MAX_DECIMAL_PLACES } from '../src/amounts';
import { SYRINGES } from '../src/draw';

/** Generates amounts over the whole range of `spec`, with every order of magnitude equally likely. */
export function createAmountArbitrary({ min, max }: AmountSpec) {
  const stepCount = 1_000_000;
  return fc
    .tuple(fc.nat(stepCount), fc.constantFrom(0, 1, 2, 3, MAX_DECIMAL_PLACES))
    .map(([step, places]) => Number((min * (max / min) ** (step / stepCount)).toFixed(places)))
    .filter((amount) => amount >= min && amount <= max);
}

export const drawInputArbitrary = fc.record({
  vialMg: createAmountArbitrary(AMOUNT_SPECS.vialMg),
  waterMl: createAmountArbitrary(AMOUNT_SPECS.waterMl),
  doseMcg: createAmountArbitrary(AMOUNT_SPECS.doseMcg),
  syringeMl: fc.constantFrom(...SYRINGES.map(({ syringeMl }) => syringeMl)),
});
