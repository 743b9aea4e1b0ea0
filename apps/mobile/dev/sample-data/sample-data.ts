import type { RecordDraft } from '@drawline/core/records';
import { SITES } from '@drawline/core/sites';
import { addDays, type DeviceTime, getToday, MINUTE_MS, toInstant } from '@drawline/core/time';
import { sortBy } from 'es-toolkit/array';
import { range, round } from 'es-toolkit/math';
import { type CourseTemplate, HEAVY_COURSES, TYPICAL_COURSES } from './course-templates';
import { generateCourse, type SampleContext } from './generate-course';
import type { RecordSet } from './record-set';
import { SeededRandom } from './seeded-random';

export const ONE_WEEK_DAYS = 7;
export const THREE_MONTHS_DAYS = 91;
export const FIVE_YEARS_DAYS = 1826;

export interface SampleOptions extends DeviceTime {
  /** The number of days before today. The first must not precede `MIN_RECORD_DATE`. */
  dayCount: number;
  seed?: number;
}

const WEIGHT_INTERVAL_DAYS = 3;
const SYMPTOMS = ['Nausea', 'Headache', 'Fatigue', 'Redness at the site', 'Dizziness'];
const DOSE_NOTES = ['Stung a little', 'After the gym', 'Away from home', 'New box of syringes'];

function generateWeights(context: SampleContext): RecordDraft<'weightEntry'>[] {
  const { startDate, dayCount, timeZone, random } = context;
  return range(0, dayCount, WEIGHT_INTERVAL_DAYS).map((dayIndex) => ({
    id: random.createUuid(),
    at: toInstant({ date: addDays(startDate, dayIndex), time: '07:10' }, timeZone),
    kg: round(82 + 14 * Math.exp(-dayIndex / 150) + random.getNumber(-0.4, 0.4), 1),
    source: 'manual',
  }));
}

function generateSideEffects(
  { now, random }: SampleContext,
  logs: RecordDraft<'doseLog'>[],
): RecordDraft<'sideEffect'>[] {
  return logs
    .filter(() => random.getBoolean(0.04))
    .map((log) => ({
      id: random.createUuid(),
      at: Math.min(now, log.takenAt + random.getInteger(20, 240) * MINUTE_MS),
      symptom: random.pickItem(SYMPTOMS),
      severity: random.pickItem([1, 1, 2, 2, 3, 4]),
      doseLogId: log.id,
      note: null,
    }));
}

function generateSample(templates: CourseTemplate[], options: SampleOptions): RecordSet[] {
  const random = new SeededRandom(options.seed ?? 1);
  const context = { ...options, startDate: addDays(getToday(options), -options.dayCount), random };
  const courses = templates.map((template) => generateCourse(template, context));
  const logs = courses.flatMap((course) => course.doseLog ?? []);
  for (const [index, log] of sortBy(logs, ['takenAt']).entries()) {
    log.siteId = SITES[index % SITES.length]?.id ?? null;
    log.note = random.getBoolean(0.03) ? random.pickItem(DOSE_NOTES) : null;
  }
  return [
    ...courses,
    { weightEntry: generateWeights(context), sideEffect: generateSideEffects(context, logs) },
  ];
}

/** Returns one record set each for a twice-daily, a weekly and a cycled course, then the weights and side effects. */
export function generateTypicalSample(options: SampleOptions): RecordSet[] {
  return generateSample(TYPICAL_COURSES, options);
}

/** Returns one record set each for four twice-daily courses, then the weights and side effects. */
export function generateHeavySample(options: SampleOptions): RecordSet[] {
  return generateSample(HEAVY_COURSES, options);
}
