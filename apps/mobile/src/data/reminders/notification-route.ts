import { hasUnansweredDoseAt, parseNotificationId } from '@drawline/core/reminders';
import { hasToleranceElapsed } from '@drawline/core/schedule';
import type { DeviceTime, EpochMs } from '@drawline/core/time';
import { readCourseWindow } from '../courses/course-reads';
import type { Orm } from '../database/database';
import { readStack } from '../vials/stack';

/** Opens Home when every dose of the reminder has been answered since it was delivered. */
async function readDoseRoute(
  orm: Orm,
  scheduledFor: EpochMs,
  deviceTime: DeviceTime,
): Promise<string> {
  const { entries } = await readStack(orm, deviceTime);
  for (const { vial } of entries.filter(({ isLocked }) => !isLocked)) {
    const timeline = await readCourseWindow(orm, vial.courseId, scheduledFor);
    if (!hasUnansweredDoseAt(timeline, scheduledFor)) continue;
    const route = `/dose/new?courseId=${vial.courseId}`;
    // After the tolerance a later dose may be the one that is due, so the form's default applies.
    const isOutdated = hasToleranceElapsed(scheduledFor, deviceTime.now);
    return isOutdated ? route : `${route}&scheduledFor=${scheduledFor}`;
  }
  return '/';
}

/** Returns the route that a tap on the notification opens. */
export async function readNotificationRoute(
  orm: Orm,
  notificationId: string,
  deviceTime: DeviceTime,
): Promise<string> {
  const { kind, key } = parseNotificationId(notificationId);
  if (kind === 'low-supply') return `/vial/${key}`;
  if (kind === 'trial' || kind === 'test') return '/settings';
  return kind === 'dose' ? readDoseRoute(orm, Number(key), deviceTime) : '/';
}
