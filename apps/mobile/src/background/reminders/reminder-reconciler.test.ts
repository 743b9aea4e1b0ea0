import { randomUUID } from 'node:crypto';
import { FREE_ENTITLEMENT } from '@drawline/core/plans';
import type { Settings } from '@drawline/core/records';
import { DAY_MS } from '@drawline/core/time';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { type RecordSet, saveRecordSets } from '../../../dev/sample-data/record-set';
import { buildCourse, buildDoseLog } from '../../../test/support/record-builders';
import { createTestServices, type TestServices } from '../../../test/support/test-services';
import { deleteRecord } from '../../data/database/record-store';
import { updateSettings } from '../../data/settings/settings-store';
import { updateSyncState } from '../../data/sync/sync-state';
import { ReminderReconciler } from './reminder-reconciler';

const NOW = '2027-02-01T07:55-05:00';
const MORNING_AT = Date.parse('2027-02-01T08:00-05:00');
const EVENING_AT = Date.parse('2027-02-01T20:00-05:00');

const courseA = buildCourse({ schedule: { times: ['08:00', '20:00'] } });
const courseB = buildCourse({ setUpAt: '2027-01-31T23:00Z', vial: { customName: 'Peptide B' } });
const morningLog = buildDoseLog(courseA.vial, NOW, { scheduledFor: MORNING_AT });

let services: TestServices;
let reconciler: ReminderReconciler;

function restartApp() {
  reconciler = new ReminderReconciler(services.database, services);
  return reconciler.reconcileNotifications();
}

async function addRecords(records: RecordSet) {
  await saveRecordSets(services.database, [records]);
  await reconciler.reconcileNotifications();
}

async function changeSettings(patch: Partial<Settings>) {
  await services.database.write((transaction) => updateSettings(transaction, patch));
  await reconciler.reconcileNotifications();
}

const listPending = () => services.notifier.store.getState().pendingNotifications;
const listDelivered = () => services.notifier.store.getState().deliveredNotifications;

beforeEach(async () => {
  services = await createTestServices();
  services.clock.setTime(NOW);
  await restartApp();
  await addRecords(courseA.records);
});

describe('logging 08:00 at 07:55', () => {
  beforeEach(() => addRecords({ doseLog: [morningLog] }));

  it('cancels that reminder and leaves 20:00', () => {
    expect(listPending()[0].fireAt).toBe(EVENING_AT);
  });

  it('keeps the reminder cancelled after a restart', async () => {
    await restartApp();
    expect(listPending()[0].fireAt).toBe(EVENING_AT);
  });

  it('restores the reminder when the log is deleted', async () => {
    await services.database.write((transaction) =>
      deleteRecord(transaction, 'doseLog', morningLog.id),
    );
    await reconciler.reconcileNotifications();
    expect(listPending()[0].fireAt).toBe(MORNING_AT);
  });
});

describe('two vials due at one minute', () => {
  beforeEach(async () => {
    await addRecords(courseB.records);
    await changeSettings({
      notificationsShowCompound: true,
      entitlement: { ...FREE_ENTITLEMENT, plan: 'lifetime' },
    });
  });

  it('keep the reminder for the other when one is logged', async () => {
    await addRecords({ doseLog: [morningLog] });
    expect(listPending()[0]).toMatchObject({
      fireAt: MORNING_AT,
      body: 'On your schedule: Peptide B.',
    });
  });

  it('lose the reminder of the locked one after a lapse', async () => {
    await changeSettings({ entitlement: FREE_ENTITLEMENT });
    expect(listPending()[0].body).toBe('On your schedule: Peptide A.');
  });
});

describe('a reminder whose time has passed', () => {
  beforeEach(() => services.clock.setTime('2027-02-01T08:10-05:00'));

  it('stays pending while the system delays it', async () => {
    await reconciler.reconcileNotifications();
    expect(listPending()[0].fireAt).toBe(MORNING_AT);
  });

  it('stays delivered while the dose is open', async () => {
    services.notifier.deliverDueNotifications(MORNING_AT);
    await restartApp();
    expect(listDelivered()).toMatchObject([{ title: 'Dose reminder' }]);
  });

  it('is dismissed when the dose is logged', async () => {
    services.notifier.deliverDueNotifications(MORNING_AT);
    await addRecords({ doseLog: [morningLog] });
    expect(listDelivered()).toEqual([]);
  });
});

describe('the low-supply alert', () => {
  const lowReading = {
    id: randomUUID(),
    vialId: courseA.vial.id,
    at: Date.parse(NOW),
    remainingMl: 0.35,
  };

  it('does not fire for a full vial', () => {
    expect(listDelivered()).toEqual([]);
  });

  it('fires once, restarts included', async () => {
    const present = vi.spyOn(services.notifier, 'present');
    await addRecords({ levelReading: [lowReading] });
    await addRecords({ doseLog: [morningLog] });
    await restartApp();
    expect(present.mock.calls).toMatchObject([[{ body: 'A vial is running low.' }]]);
  });

  it('does not fire between two pages of a pull', async () => {
    await changeSettings({ cloudSync: true });
    await services.database.write((transaction) =>
      updateSyncState(transaction, { hasMorePages: true }),
    );
    await addRecords({ levelReading: [lowReading] });
    expect(listDelivered()).toEqual([]);
  });

  it('is deferred until notifications are allowed', async () => {
    services.notifier.store.setState({ notificationPermission: 'blocked' });
    await addRecords({ levelReading: [lowReading] });
    services.notifier.store.setState({ notificationPermission: 'granted' });
    await reconciler.reconcileNotifications();
    expect(listDelivered()).toMatchObject([{ title: 'Low supply' }]);
  });
});

describe('a run', () => {
  it('schedules nothing when nothing has changed', async () => {
    const schedule = vi.spyOn(services.notifier, 'schedule');
    await reconciler.reconcileNotifications();
    expect(schedule).not.toHaveBeenCalled();
  });

  it('schedules everything again after invalidateCache', async () => {
    const schedule = vi.spyOn(services.notifier, 'schedule');
    reconciler.invalidateCache();
    await reconciler.reconcileNotifications();
    expect(schedule).toHaveBeenCalledTimes(listPending().length);
  });

  it('schedules both notices of a trial', async () => {
    const trialEndsAt = MORNING_AT + 7 * DAY_MS;
    await changeSettings({
      entitlement: { plan: 'annual', isTrial: true, expiresAt: trialEndsAt, trialEndsAt },
    });
    expect(listPending().filter(({ title }) => title.includes('free trial'))).toHaveLength(2);
  });

  it('cancels the reminders of an archived vial', async () => {
    const { id: vialId, courseId } = courseA.vial;
    await addRecords({
      vialArchive: [{ id: randomUUID(), courseId, vialId, archivedAt: Date.parse(NOW) }],
    });
    expect(listPending()).toEqual([]);
  });

  it('reports a failure when the system rejects a notification', async () => {
    vi.spyOn(services.notifier, 'schedule').mockRejectedValueOnce(new Error('Rejected'));
    expect(await restartApp()).toEqual({ kind: 'failed' });
  });

  it('retries a notification that the system rejected', async () => {
    vi.spyOn(services.notifier, 'schedule').mockRejectedValueOnce(new Error('Rejected'));
    await changeSettings({ notificationsShowCompound: true });
    await reconciler.reconcileNotifications();
    expect(listPending()[0].body).toBe('On your schedule: Peptide A.');
  });
});
