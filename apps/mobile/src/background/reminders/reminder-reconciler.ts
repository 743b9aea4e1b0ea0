import {
  createLowSupplyAlert,
  type NotificationKind,
  parseNotificationId,
  planReminders,
  type ReminderPlan,
  type ScheduledNotification,
} from '@drawline/core/reminders';
import { difference } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import type { Database } from '../../data/database/database';
import type { ReminderStatus } from '../../data/reminders/reminder-status';
import { readSettings } from '../../data/settings/settings-store';
import { readSyncState } from '../../data/sync/sync-state';
import { readStack, type StackEntry } from '../../data/vials/stack';
import type { Services } from '../../services/services';

const PLANNED_KINDS: (NotificationKind | undefined)[] = ['dose', 'refresh', 'trial'];

/** Makes the device's notifications match the records. Runs must not overlap. */
export class ReminderReconciler {
  /** What this instance has scheduled. The system does not report a pending notification's time reliably. */
  private readonly scheduledById = new Map<string, ScheduledNotification>();

  constructor(
    private readonly database: Database,
    private readonly services: Pick<Services, 'notifier' | 'flags' | 'clock'>,
  ) {}

  /**
   * Makes the next run schedule everything again. Android lists a notification as pending even after
   * a force stop has removed its alarm, and an exact-alarm grant applies to new alarms only.
   */
  invalidateCache(): void {
    this.scheduledById.clear();
  }

  async reconcileNotifications(): Promise<ReminderStatus> {
    const { notifier, clock } = this.services;
    if ((await notifier.getPermission()) !== 'granted') {
      // These would be outdated if the user granted the permission later without opening the app.
      await notifier.cancelAll();
      return { kind: 'not-permitted' };
    }

    const deviceTime = { now: clock.getNow(), timeZone: clock.getTimeZone() };
    const { stack, settings, syncState } = await this.database.read(
      async (orm) => ({
        stack: await readStack(orm, deviceTime),
        settings: await readSettings(orm),
        syncState: await readSyncState(orm),
      }),
      'background',
    );
    const { entitlement, notificationsShowCompound: showsCompound } = settings;
    const entries = stack.entries.filter(({ isLocked }) => !isLocked);
    const plan = planReminders(
      {
        courses: entries.map(({ name, course }) => ({ name, timeline: course })),
        trialEndsAt: entitlement.isTrial ? entitlement.trialEndsAt : null,
        showsCompound,
      },
      clock.getNow(),
    );

    const pendingIds = await notifier.listPendingIds();
    await this.removeObsolete(plan, pendingIds);
    const results = await Promise.allSettled(
      plan.pending.map((notification) => this.ensureScheduled(notification, pendingIds)),
    );
    // Between two pages of a pull, a vial whose successor has yet to arrive reads as current.
    const isPullIncomplete = settings.cloudSync && syncState.hasMorePages;
    if (!isPullIncomplete) await this.presentLowSupplyAlerts(entries, showsCompound);

    if (results.some(({ status }) => status === 'rejected')) return { kind: 'failed' };
    const { coveredUntil } = plan;
    return coveredUntil === null ? { kind: 'no-doses' } : { kind: 'scheduled', coveredUntil };
  }

  /** Also dismisses delivered reminders, so that a logged dose does not still read as due. */
  private async removeObsolete(
    { pending, dueIds }: ReminderPlan,
    pendingIds: string[],
  ): Promise<void> {
    const { notifier } = this.services;
    const currentIds = [...dueIds, ...pending.map(({ id }) => id)];
    for (const id of difference(pendingIds, currentIds)) await notifier.cancel(id);
    for (const id of difference(await notifier.listDeliveredIds(), currentIds)) {
      if (PLANNED_KINDS.includes(parseNotificationId(id).kind)) await notifier.dismiss(id);
    }
  }

  private async ensureScheduled(
    notification: ScheduledNotification,
    pendingIds: string[],
  ): Promise<void> {
    const { id } = notification;
    if (pendingIds.includes(id) && isEqual(this.scheduledById.get(id), notification)) return;
    await this.services.notifier.schedule(notification);
    this.scheduledById.set(id, notification);
  }

  private async presentLowSupplyAlerts(
    entries: StackEntry[],
    showsCompound: boolean,
  ): Promise<void> {
    const { notifier, flags } = this.services;
    for (const { vial, name } of entries.filter(({ isLowSupply }) => isLowSupply)) {
      const alert = createLowSupplyAlert(vial.id, name, showsCompound);
      if (await flags.hasFlag(alert.id)) continue;
      await notifier.present(alert);
      await flags.setFlag(alert.id);
    }
  }
}
