import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getVialState } from './vial-state';

const TODAY = '2027-02-01';
const VIAL = { vialMg: 5, waterMl: 2, doseMcg: 250, reconstitutedAt: TODAY, shelfLifeDays: 28 };

function getState(records) {
  return getVialState({ vial: VIAL, readings: [], logs: [], isArchived: false, ...records }, TODAY);
}

describe('getVialState', () => {
  it('subtracts a log taken at the instant of the reading', () => {
    const readings = [{ id: 'a', at: 100, remainingMl: 1 }];
    const logs = [{ ...VIAL, takenAt: 100 }];
    expect(getState({ readings, logs }).remainingMl.toString()).toBe('0.9');
  });

  it('uses the greatest id among readings of one instant', () => {
    const readings = [
      { id: 'a', at: 100, remainingMl: 1 },
      { id: 'c', at: 100, remainingMl: 0.5 },
      { id: 'b', at: 100, remainingMl: 1.5 },
    ];
    expect(getState({ readings }).remainingMl.toString()).toBe('0.5');
  });

  it('loses exactly one dose per log, whatever the water', () => {
    const amounts = fc.record({
      vialMg: fc.integer({ min: 1, max: 100 }),
      waterMl: fc.integer({ min: 50, max: 1000 }).map((hundredths) => hundredths / 100),
      doseMcg: fc.integer({ min: 1, max: 40 }).map((step) => step * 25),
    });
    fc.assert(
      fc.property(amounts, fc.nat(30), (dose, logCount) => {
        const logs = Array.from({ length: logCount }, () => ({ ...dose, takenAt: 0 }));
        const dosesPerVial = Math.floor((dose.vialMg * 1000) / dose.doseMcg);
        const { dosesLeft } = getState({ vial: { ...VIAL, ...dose }, logs });
        expect(dosesLeft).toBe(Math.max(0, dosesPerVial - logCount));
      }),
    );
  });
});
