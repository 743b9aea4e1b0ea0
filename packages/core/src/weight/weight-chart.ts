import { groupBy, maxBy, minBy } from 'es-toolkit/array';
import type { WeightEntry } from '../records';
import { fromKg, type WeightUnit } from './weight-units';

/** Each bucket keeps at most two points, which is about one point per 3 px on a phone. */
const BUCKET_COUNT = 50;
const TARGET_SECTION_COUNT = 3;
const MIN_AXIS_STEP = 0.5;

export type WeightSample = Pick<WeightEntry, 'at' | 'kg'>;

export interface ChartPoint {
  /** Proportional to time: 0 at the first sample and 1 at the last. A single instant is at 0.5. */
  x: number;
  value: number;
}

export interface ValueAxis {
  min: number;
  step: number;
  sectionCount: number;
}

export interface WeightChartModel {
  points: ChartPoint[];
  axis: ValueAxis;
}

/** `samples` must be non-empty and sorted by `at`. Values are in `unit`. */
export function buildWeightChart(
  samples: readonly WeightSample[],
  unit: WeightUnit,
): WeightChartModel {
  const firstAt = samples[0]?.at ?? 0;
  const spanMs = (samples.at(-1)?.at ?? 0) - firstAt;
  const points = downsamplePoints(
    samples.map(({ at, kg }) => ({
      x: spanMs === 0 ? 0.5 : (at - firstAt) / spanMs,
      value: fromKg(kg, unit),
    })),
  );
  return { points, axis: buildValueAxis(points.map(({ value }) => value)) };
}

/** Keeps both ends and the extremes of each time bucket, so every drawn point is a real sample. */
function downsamplePoints(points: ChartPoint[]): ChartPoint[] {
  const buckets = Object.values(groupBy(points, ({ x }) => Math.floor(x * BUCKET_COUNT)));
  const extremes = buckets.flatMap((bucket) => [
    minBy(bucket, ({ value }) => value),
    maxBy(bucket, ({ value }) => value),
  ]);
  const retainedPoints = new Set([points[0], ...extremes, points.at(-1)]);
  return points.filter((point) => retainedPoints.has(point));
}

/** The step is 1, 2 or 5 times a power of ten, and every value lies strictly inside the axis. */
function buildValueAxis(values: number[]): ValueAxis {
  const minValue = Math.min(...values);
  const maxValue = Math.max(...values);
  const exactStep = Math.max((maxValue - minValue) / TARGET_SECTION_COUNT, MIN_AXIS_STEP);
  const magnitude = 10 ** Math.floor(Math.log10(exactStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= exactStep) ?? 10);
  const firstTickIndex = Math.ceil(minValue / step) - 1;
  const lastTickIndex = Math.floor(maxValue / step) + 1;
  return { min: firstTickIndex * step, step, sectionCount: lastTickIndex - firstTickIndex };
}
