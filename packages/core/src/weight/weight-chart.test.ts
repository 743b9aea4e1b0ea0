import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../time';
import { buildWeightChart } from './weight-chart';

function buildDailySamples(weightsKg: number[]) {
  return weightsKg.map((kg, dayIndex) => ({ at: dayIndex * DAY_MS, kg }));
}

const TEN_YEARS_KG = Array.from({ length: 3650 }, (_, dayIndex) => 80 + (dayIndex % 7) / 10);

describe('buildWeightChart', () => {
  it('spaces points by date', () => {
    const samples = [0, 1, 10].map((dayIndex) => ({ at: dayIndex * DAY_MS, kg: 80 }));
    expect(buildWeightChart(samples, 'kg').points.map(({ x }) => x)).toEqual([0, 0.1, 1]);
  });

  it('centers a single sample', () => {
    expect(buildWeightChart(buildDailySamples([80]), 'kg')).toEqual({
      points: [{ x: 0.5, value: 80 }],
      axis: { min: 79.5, step: 0.5, sectionCount: 2 },
    });
  });

  it('converts values to the unit', () => {
    expect(buildWeightChart(buildDailySamples([80]), 'lb').points[0]?.value).toBe(176.37);
  });

  it('reduces ten years to about 100 points', () => {
    const { points } = buildWeightChart(buildDailySamples(TEN_YEARS_KG), 'kg');
    expect(points.length).toBeLessThanOrEqual(102);
  });

  it('retains a one-day outlier in ten years', () => {
    const weightsKg = TEN_YEARS_KG.map((kg, dayIndex) => (dayIndex === 1234 ? 95 : kg));
    const { points } = buildWeightChart(buildDailySamples(weightsKg), 'kg');
    expect(points).toContainEqual({ x: 1234 / 3649, value: 95 });
  });

  it('encloses every weight in an axis of at most five sections', () => {
    const kgArbitrary = fc.integer({ min: 2000, max: 45_000 }).map((value) => value / 100);
    fc.assert(
      fc.property(fc.array(kgArbitrary, { minLength: 1 }), (weightsKg) => {
        const { axis } = buildWeightChart(buildDailySamples(weightsKg), 'kg');
        expect(axis.min).toBeLessThan(Math.min(...weightsKg));
        expect(axis.min + axis.step * axis.sectionCount).toBeGreaterThan(Math.max(...weightsKg));
        expect(axis.sectionCount).toBeLessThanOrEqual(5);
      }),
    );
  });
});
