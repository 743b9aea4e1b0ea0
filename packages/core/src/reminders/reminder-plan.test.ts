import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildCourseTimeline } from '../../test/support/course-builders';
import { type CourseHistory, findNextOpenOccurrence, type VersionDraft } from '../schedule';
import { DAY_MS, fromMinuteOfDay, HOUR_MS } from '../time';
import {
  createNotificationId,
  type NotificationKind,
  parseNotificationId,
} from './notification-id';
import { planReminders, type ReminderInput, type ReminderPlan } from './reminder-plan';

const NOW = Date.parse('2027-02-01T07:00Z');
const FIRST_DOSE_AT = Date.parse('2027-02-01T08:00Z');
const SIX_TIMES = ['02:00', '06:00', '10:00', '14:00', '18:00', '22:00'];
const EVERY_21_DAYS = { type: 'everyNDays', intervalDays: 21, times: ['06:00'] } as const;

function buildCourse(
  version: Partial<VersionDraft> = {},
  history: Partial<CourseHistory> = {},
  name = 'Peptide A',
) {
  return { name, timeline: buildCourseTimeline({ timeZone: 'UTC', ...version }, history) };
}

function createPlan(input: Partial<ReminderInput>, now = NOW) {
  return planReminders({ courses: [], trialEndsAt: null, showsCompound: false, ...input }, now);
}

function listFireTimes(plan: ReminderPlan, kind: NotificationKind) {
  return plan.pending
    .filter(({ id }) => parseNotificationId(id).kind === kind)
    .map(({ fireAt }) => fireAt);
}

describe('dose reminders', () => {
  it('cover 14 days', () => {
    const expected = Array.from({ length: 14 }, (_, index) => FIRST_DOSE_AT + index * DAY_MS);
    expect(listFireTimes(createPlan({ courses: [buildCourse()] }), 'dose')).toEqual(expected);
  });

  it('keep their local time across a daylight saving change', () => {
    const courses = [buildCourse({ timeZone: 'America/New_York' })];
    const plan = createPlan({ courses }, Date.parse('2027-03-13T00:00Z'));
    expect(listFireTimes(plan, 'dose').slice(0, 2)).toEqual([
      Date.parse('2027-03-13T08:00-05:00'),
      Date.parse('2027-03-14T08:00-04:00'),
    ]);
  });

  it('combine two courses at one minute without naming a compound', () => {
    const plan = createPlan({ courses: [buildCourse(), buildCourse()] });
    expect(plan.pending.filter(({ fireAt }) => fireAt === FIRST_DOSE_AT)).toMatchObject([
      { title: 'Dose reminder', body: '2 doses are on your schedule.' },
    ]);
  });

  it('name the compounds when showsCompound is set', () => {
    const courses = [buildCourse(), buildCourse({}, {}, 'Peptide B')];
    expect(createPlan({ courses, showsCompound: true }).pending[0].body).toBe(
      'On your schedule: Peptide A, Peptide B.',
    );
  });

  it.each([
    ['skipped', { skips: [FIRST_DOSE_AT] }],
    ['paused', { pauses: [{ from: NOW, until: NOW + DAY_MS }] }],
    [
      'taken 13 h early',
      { logs: [{ id: 'log', takenAt: FIRST_DOSE_AT - 13 * HOUR_MS, scheduledFor: FIRST_DOSE_AT }] },
    ],
  ])('omit a dose that was %s', (_, history) => {
    const plan = createPlan({ courses: [buildCourse({}, history)] });
    expect(plan.pending[0].fireAt).toBe(FIRST_DOSE_AT + DAY_MS);
  });

  it('include a next dose that is 21 days ahead, even when the limit is reached', () => {
    const courses = [buildCourse({ times: SIX_TIMES }), buildCourse(EVERY_21_DAYS)];
    expect(listFireTimes(createPlan({ courses }), 'dose')).toContain(
      Date.parse('2027-02-22T06:00Z'),
    );
  });

  it('count every course in a reminder beyond the horizon', () => {
    const courses = [buildCourse({ times: SIX_TIMES }), buildCourse(EVERY_21_DAYS)];
    expect(createPlan({ courses }).pending.at(-1).body).toBe('2 doses are on your schedule.');
  });
});

describe('the limit', () => {
  it('holds six dose times a day and a trial to 60 notifications', () => {
    const courses = [buildCourse({ times: SIX_TIMES })];
    expect(createPlan({ courses, trialEndsAt: NOW + 7 * DAY_MS }).pending).toHaveLength(60);
  });

  it('never drops the next dose of a course', () => {
    const courseArbitrary = fc
      .record({
        intervalDays: fc.oneof(fc.constant(1), fc.integer({ min: 1, max: 90 })),
        times: fc.uniqueArray(fc.nat(1439).map(fromMinuteOfDay), { minLength: 1, maxLength: 12 }),
      })
      .map((version) => buildCourse({ type: 'everyNDays', ...version }));
    fc.assert(
      fc.property(fc.array(courseArbitrary, { maxLength: 8 }), (courses) => {
        const plan = createPlan({ courses });
        const nextInstants = courses.map(
          ({ timeline }) => findNextOpenOccurrence(timeline, NOW).at,
        );
        expect(plan.pending.length).toBeLessThanOrEqual(60);
        expect(listFireTimes(plan, 'dose')).toEqual(expect.arrayContaining(nextInstants));
      }),
    );
  });
});

describe('the refresh notice', () => {
  it('fires at the first dose without a reminder', () => {
    const plan = createPlan({ courses: [buildCourse()] });
    expect(listFireTimes(plan, 'refresh')).toEqual([FIRST_DOSE_AT + 14 * DAY_MS]);
  });

  it('is omitted when the reminders reach the end of the schedule', () => {
    const plan = createPlan({ courses: [buildCourse({ endDate: '2027-02-05' })] });
    expect(listFireTimes(plan, 'refresh')).toEqual([]);
  });
});

describe('coveredUntil', () => {
  it('stops before the first dose without a reminder, despite a later reminder', () => {
    const plan = createPlan({ courses: [buildCourse(), buildCourse(EVERY_21_DAYS)] });
    expect(plan.coveredUntil).toBe(FIRST_DOSE_AT + 13 * DAY_MS);
  });

  it('is null during an open pause', () => {
    const courses = [buildCourse({}, { pauses: [{ from: NOW, until: null }] })];
    expect(createPlan({ courses }).coveredUntil).toBeNull();
  });
});

describe('trial notices', () => {
  const trialEndsAt = NOW + 7 * DAY_MS;

  it('fire 48 h and 24 h before the end, even after the last dose reminder', () => {
    const courses = [
      buildCourse({ times: SIX_TIMES }),
      buildCourse({ times: SIX_TIMES, timeZone: 'Europe/Berlin' }),
    ];
    expect(listFireTimes(createPlan({ courses, trialEndsAt }), 'trial')).toEqual([
      trialEndsAt - 48 * HOUR_MS,
      trialEndsAt - 24 * HOUR_MS,
    ]);
  });

  it('become due when their time passes', () => {
    const firstNoticeAt = trialEndsAt - 48 * HOUR_MS;
    expect(createPlan({ trialEndsAt }, firstNoticeAt)).toMatchObject({
      pending: [{ title: 'Your free trial ends tomorrow' }],
      dueIds: [createNotificationId('trial', firstNoticeAt)],
    });
  });
});
