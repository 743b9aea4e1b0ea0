import { partition, sortBy, uniq } from 'es-toolkit/array';
import { type CourseTimeline, findNextOpenOccurrence, listOpenOccurrences } from '../schedule';
import { DAY_MS, type EpochMs } from '../time';
import type { ScheduledNotification } from './notification';
import {
  createDoseReminder,
  createRefreshNotice,
  createTrialNotices,
} from './notification-content';
import { createNotificationId } from './notification-id';

/** iOS silently discards pending notifications beyond 64. */
const MAX_PENDING_COUNT = 60;
const REFRESH_NOTICE_COUNT = 1;
const HORIZON_MS = 14 * DAY_MS;

export interface ReminderCourse {
  name: string;
  timeline: CourseTimeline;
}

export interface ReminderInput {
  courses: readonly ReminderCourse[];
  /** Null outside a trial. */
  trialEndsAt: EpochMs | null;
  showsCompound: boolean;
}

export interface ReminderPlan {
  /** The notifications that should be pending, soonest first. */
  pending: ScheduledNotification[];
  /** The ids whose time has passed but that still apply. The system may deliver these late. */
  dueIds: string[];
  /** The last reminder before which no dose lacks one. Null without upcoming doses. */
  coveredUntil: EpochMs | null;
}

function listNextDoseInstants(courses: readonly ReminderCourse[], instant: EpochMs): EpochMs[] {
  return courses.flatMap(({ timeline }) => findNextOpenOccurrence(timeline, instant)?.at ?? []);
}

/** Returns true if `timeline` has an occurrence at `instant` that is not answered, skipped or paused. */
export function hasUnansweredDoseAt(timeline: CourseTimeline, instant: EpochMs): boolean {
  return listOpenOccurrences(timeline, instant, instant).some(({ at }) => at === instant);
}

/** Walks the doses in time order up to the first one without a reminder. */
function measureCoverage(
  courses: readonly ReminderCourse[],
  reminderInstants: readonly EpochMs[],
  now: EpochMs,
): { coveredUntil: EpochMs | null; firstUncoveredAt: EpochMs | null } {
  let coveredUntil: EpochMs | null = null;
  let nextAt = Math.min(...listNextDoseInstants(courses, now));
  while (reminderInstants.includes(nextAt)) {
    coveredUntil = nextAt;
    nextAt = Math.min(...listNextDoseInstants(courses, nextAt));
  }
  return { coveredUntil, firstUncoveredAt: Number.isFinite(nextAt) ? nextAt : null };
}

/** Occurrences fall on whole minutes, so one reminder per instant is one per minute. */
export function planReminders(
  { courses, trialEndsAt, showsCompound }: ReminderInput,
  now: EpochMs,
): ReminderPlan {
  const [upcomingNotices, dueNotices] = partition(
    trialEndsAt !== null && trialEndsAt > now ? createTrialNotices(trialEndsAt) : [],
    ({ fireAt }) => fireAt > now,
  );
  const openOccurrences = courses.flatMap(({ timeline }) =>
    listOpenOccurrences(timeline, now, now + HORIZON_MS),
  );
  const [upcomingInstants, dueInstants] = partition(
    sortBy(openOccurrences, ['at']).map(({ at }) => at),
    (at) => at > now,
  );

  // Each course's next dose comes first, so that neither the limit nor the horizon drops it.
  const nextInstants = listNextDoseInstants(courses, now).sort((first, second) => first - second);
  const reminderLimit = MAX_PENDING_COUNT - REFRESH_NOTICE_COUNT - upcomingNotices.length;
  const reminderInstants = uniq([...nextInstants, ...upcomingInstants]).slice(0, reminderLimit);
  const reminders = reminderInstants.map((at) => {
    const dueCourses = courses.filter(({ timeline }) => hasUnansweredDoseAt(timeline, at));
    const compoundNames = dueCourses.map(({ name }) => name);
    return createDoseReminder(at, compoundNames, showsCompound);
  });

  const { coveredUntil, firstUncoveredAt } = measureCoverage(courses, reminderInstants, now);
  const refreshNotices = firstUncoveredAt === null ? [] : [createRefreshNotice(firstUncoveredAt)];
  return {
    pending: sortBy([...reminders, ...upcomingNotices, ...refreshNotices], ['fireAt']),
    dueIds: [
      ...dueInstants.map((at) => createNotificationId('dose', at)),
      ...dueNotices.map(({ id }) => id),
    ],
    coveredUntil,
  };
}
