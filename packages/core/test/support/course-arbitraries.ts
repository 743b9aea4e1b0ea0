import fc from 'fast-check';
import { type CourseHistory, listOccurrences, type VersionDraft } from '../../src/schedule';
import { addDays, DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/time';
import { buildVersion } from './course-builders';

// The period contains clock changes in New York, Berlin and Lord Howe.
export const FIRST_DATE = '2027-03-05';
const DAY_COUNT = 35;
export const LAST_DATE = addDays(FIRST_DATE, DAY_COUNT);
// A coarse grid makes ties and distances of exactly 6 h likely.
const GRID_MS = 30 * MINUTE_MS;

function createDurationArbitrary(minMs: number, maxMs: number) {
  return fc
    .noBias(fc.integer({ min: minMs / GRID_MS, max: maxMs / GRID_MS }))
    .map((stepCount) => stepCount * GRID_MS);
}

function createDateArbitrary(min: number, max: number) {
  return fc.integer({ min, max }).map((dayIndex) => addDays(FIRST_DATE, dayIndex));
}

const instantArbitrary = createDurationArbitrary(0, DAY_COUNT * DAY_MS).map(
  (elapsedMs) => Date.parse(FIRST_DATE) + elapsedMs,
);

const timeZoneArbitrary = fc.constantFrom(
  'America/New_York',
  'Europe/Berlin',
  'Asia/Tokyo',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);

export const deviceTimeArbitrary = fc.record({
  now: instantArbitrary,
  timeZone: timeZoneArbitrary,
});

const weekdaysArbitrary = fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 });
const periodArbitrary = fc.integer({ min: 1, max: 9 });

export const versionArbitrary = fc
  .tuple(
    fc.oneof(
      { weight: 3, arbitrary: fc.record({ type: fc.constant('daily') }) },
      fc.record({ type: fc.constant('weekly'), weekdays: weekdaysArbitrary }),
      fc.record({ type: fc.constant('everyNDays'), intervalDays: periodArbitrary }),
      fc.record({
        type: fc.constant('custom'),
        weekdays: fc.option(weekdaysArbitrary),
        daysOn: periodArbitrary,
        daysOff: periodArbitrary,
      }),
    ),
    fc.record({
      from: createDateArbitrary(0, DAY_COUNT),
      startDate: createDateArbitrary(0, 8),
      endDate: fc.option(createDateArbitrary(15, DAY_COUNT), { freq: 2 }),
      timeZone: timeZoneArbitrary,
      times: fc.subarray(['00:00', '02:30', '03:30', '08:00', '14:00', '20:00', '23:30'], {
        minLength: 1,
        maxLength: 4,
      }),
    }),
  )
  .map(([pattern, fields]) => buildVersion({ ...pattern, ...fields }));

/** Mostly an occurrence of `versions`, and otherwise any instant. */
function createTargetArbitrary(versions: readonly VersionDraft[]) {
  const instants = listOccurrences(versions, FIRST_DATE, LAST_DATE).map(({ at }) => at);
  if (instants.length === 0) return instantArbitrary;
  return fc.oneof(
    { weight: 4, arbitrary: fc.noBias(fc.constantFrom(...instants)) },
    instantArbitrary,
  );
}

/** Generates logs that are on time, far off, unnamed, or name an instant that is no occurrence. */
export function createLogArbitrary(versions: readonly VersionDraft[]) {
  const delayArbitrary = fc.oneof(
    { weight: 5, arbitrary: createDurationArbitrary(-7 * HOUR_MS, 7 * HOUR_MS) },
    createDurationArbitrary(-8 * DAY_MS, 8 * DAY_MS),
  );
  return fc
    .tuple(fc.noBias(fc.uuid()), createTargetArbitrary(versions), delayArbitrary, fc.boolean())
    .map(([id, target, delayMs, namesTarget]) => ({
      id,
      takenAt: target + delayMs,
      scheduledFor: namesTarget ? target : null,
    }));
}

const pauseArbitrary = fc
  .tuple(instantArbitrary, fc.option(createDurationArbitrary(0, 5 * DAY_MS)))
  .map(([from, lengthMs]) => ({ from, until: lengthMs === null ? null : from + lengthMs }));

export const historyArbitrary: fc.Arbitrary<CourseHistory> = fc
  .array(versionArbitrary, { minLength: 1, maxLength: 4 })
  .chain((versions) =>
    fc.record({
      setUpAt: instantArbitrary,
      versions: fc.constant(versions),
      pauses: fc.array(pauseArbitrary, { maxLength: 2 }),
      archivedAt: fc.constant(null),
      skips: fc.uniqueArray(createTargetArbitrary(versions)),
      logs: fc.uniqueArray(createLogArbitrary(versions), {
        selector: (log) => log.id,
        maxLength: 80,
        size: 'max',
      }),
    }),
  );
