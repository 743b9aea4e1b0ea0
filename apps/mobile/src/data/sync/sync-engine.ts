import { isSyncRefusal } from '@drawline/core/sync';
import { createStore } from 'zustand/vanilla';
import type { Services } from '../../services/services';
import type { SyncClient } from '../../services/sync-client';
import type { Database } from '../database/database';
import { TaskQueue } from '../database/task-queue';
import { readSettings, updateSettings } from '../settings/settings-store';
import { deriveCredentials } from './credentials';
import { SyncCycle, writeWhileEnabled } from './sync-cycle';
import { endMembership, readSyncState, startMembership } from './sync-state';

export interface SyncActivity {
  isRunning: boolean;
  /** Why the last cycle failed. */
  failure: 'group-full' | 'error' | null;
}

export type JoinResult = 'joined' | 'group-unknown' | 'group-erased' | 'unreachable';
export type EraseGroupResult = 'erased' | 'failed';

type SyncServices = Pick<Services, 'cipher' | 'keyStore'>;

/** Runs sync cycles and membership changes one at a time, so that a cycle never spans two groups. */
export class SyncEngine {
  readonly activity = createStore<SyncActivity>(() => ({ isRunning: false, failure: null }));
  private readonly queue = new TaskQueue();
  private cycleAbortController = new AbortController();
  private hasRetriedUnreadableRecords = false;

  constructor(
    private readonly database: Database,
    private readonly client: SyncClient,
    private readonly services: SyncServices,
  ) {}

  /** Runs one cycle if sync is on. Resolves to false if it did not complete and must be repeated. */
  syncRecords(): Promise<boolean> {
    return this.queue.enqueueTask(async () => {
      this.cycleAbortController = new AbortController();
      const { signal } = this.cycleAbortController;
      this.activity.setState({ isRunning: true });
      try {
        await this.runCycle(signal);
        this.activity.setState({ isRunning: false, failure: null });
        return true;
      } catch (error) {
        const failure = isSyncRefusal(error, 'group-full') ? 'group-full' : 'error';
        this.activity.setState({ isRunning: false, failure: signal.aborted ? null : failure });
        return false;
      }
    }, 'background');
  }

  /** Returns a key that outlived an uninstall. Only an explicit `joinGroup` may use it. */
  async findLeftoverKey(): Promise<string | null> {
    const { membership } = await this.database.read(readSyncState);
    return membership === 'none' ? this.services.keyStore.readSyncKey() : null;
  }

  /** Returns null unless this device is a member of a group and has its key. */
  async findGroupKey(): Promise<string | null> {
    const { membership } = await this.database.read(readSyncState);
    return membership === 'member' ? this.services.keyStore.readSyncKey() : null;
  }

  /** Resumes with this device's group, or starts a new group if it has none. */
  enableSync(): Promise<void> {
    return this.runCommand(async () => {
      if (await this.findGroupKey()) await this.setEnabled(true);
      else await this.adoptKey(this.services.cipher.createRandomKey());
    });
  }

  disableSync(): Promise<void> {
    return this.runCommand(() => this.setEnabled(false));
  }

  /** Changes nothing unless the server has the group of `syncKey`. */
  joinGroup(syncKey: string): Promise<JoinResult> {
    return this.runCommand(async () => {
      const { token } = await deriveCredentials(this.services.cipher, syncKey);
      try {
        await this.client.pullRecords(token, null);
      } catch (error) {
        if (isSyncRefusal(error, 'group-unknown')) return 'group-unknown';
        return isSyncRefusal(error, 'group-erased') ? 'group-erased' : 'unreachable';
      }
      await this.adoptKey(syncKey);
      return 'joined';
    });
  }

  /** Erases the server's copy and turns sync off. After `failed`, sync continues as before. */
  eraseGroup(): Promise<EraseGroupResult> {
    return this.runCommand(async () => {
      const syncKey = await this.findGroupKey();
      if (syncKey === null) return 'failed';
      const { token } = await deriveCredentials(this.services.cipher, syncKey);
      try {
        await this.client.eraseGroup(token);
      } catch {
        return 'failed';
      }
      await this.database.write((transaction) => endMembership(transaction, 'none'));
      await this.services.keyStore.deleteSyncKey();
      return 'erased';
    });
  }

  private async runCycle(signal: AbortSignal): Promise<void> {
    const { database, client, services } = this;
    const { cloudSync } = await database.read(readSettings, 'background');
    if (!cloudSync) return;
    const syncKey = await this.findGroupKey();
    // A transfer to a new phone copies the database but not the key.
    if (syncKey === null) {
      return writeWhileEnabled(database, (transaction) =>
        endMembership(transaction, 'key-missing'),
      );
    }
    const credentials = await deriveCredentials(services.cipher, syncKey);
    const cycle = new SyncCycle(database, client, credentials, signal);
    if (!this.hasRetriedUnreadableRecords) {
      await cycle.retryUnreadableRecords();
      this.hasRetriedUnreadableRecords = true;
    }
    try {
      await cycle.exchangeRecords();
    } catch (error) {
      if (!isSyncRefusal(error, 'group-erased')) throw error;
      await writeWhileEnabled(database, (transaction) =>
        endMembership(transaction, 'group-erased'),
      );
      await services.keyStore.deleteSyncKey();
    }
  }

  /** Aborts the running cycle, so that the user does not wait for its requests. */
  private runCommand<Result>(command: () => Promise<Result>): Promise<Result> {
    this.cycleAbortController.abort();
    this.activity.setState({ failure: null });
    return this.queue.enqueueTask(command, 'foreground');
  }

  /** A crash between the two writes is safe: each group has its own epoch, which resets the cursor. */
  private async adoptKey(syncKey: string): Promise<void> {
    await this.services.keyStore.saveSyncKey(syncKey);
    await this.database.write(startMembership);
  }

  private setEnabled(cloudSync: boolean): Promise<void> {
    return this.database.write((transaction) => updateSettings(transaction, { cloudSync }));
  }
}
