import {
  MAX_BATCH_RECORD_COUNT,
  type PullReply,
  type SealedRecord,
  sealedRecordSchema,
  splitIntoPushBatches,
  isSyncRefusal,
} from '@drawline/core/sync';
import { chunk } from 'es-toolkit/array';
import type { SyncClient } from '../../services/sync-client';
import type { Database, Orm, Transaction } from '../database/database';
import { unreadableRecords } from '../schema';
import { readSettings } from '../settings/settings-store';
import type { SyncCredentials } from './credentials';
import { mergeRecords, openRecords } from './merge-records';
import { acknowledgeRecords, readQueuePage } from './sync-queue';
import { readSyncState, resetSyncProgress, updateSyncState } from './sync-state';

/** Bounds a cycle against instances that use different databases, and so alternate epochs. */
const MAX_EPOCH_CHANGE_COUNT = 2;

class EpochChangedError extends Error {}

/** Rejects when sync is off, so that a reply in flight cannot write after "Delete all data". */
export function writeWhileEnabled(
  database: Database,
  operation: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  return database.write(async (transaction) => {
    const { cloudSync } = await readSettings(transaction.orm);
    if (!cloudSync) throw new Error('cloudSync was turned off during a sync cycle');
    await operation(transaction);
  }, 'background');
}

/** One exchange with the server. It can fail at any step and be repeated without loss. */
export class SyncCycle {
  constructor(
    private readonly database: Database,
    private readonly client: SyncClient,
    private readonly credentials: SyncCredentials,
    private readonly signal: AbortSignal,
  ) {}

  /** Pushes the queue, then pulls every new page. */
  async exchangeRecords(epochChangeCount = 0): Promise<void> {
    try {
      await this.pushQueue().catch(async (error: unknown) => {
        // A failed push must not keep the other devices' doses from this one.
        if (!(error instanceof EpochChangedError)) await this.pullPages();
        throw error;
      });
      await this.pullPages();
      await this.write((transaction) =>
        updateSyncState(transaction, { lastSyncedAt: transaction.now }),
      );
    } catch (error) {
      if (error instanceof EpochChangedError && epochChangeCount < MAX_EPOCH_CHANGE_COUNT) {
        return this.exchangeRecords(epochChangeCount + 1);
      }
      throw error;
    }
  }

  /** Merges the records that an earlier release kept and that this one can decode. */
  async retryUnreadableRecords(): Promise<void> {
    const { id, updatedAt, sealedData } = unreadableRecords;
    const records = await this.read((orm) =>
      orm.select({ id, updatedAt, data: sealedData }).from(unreadableRecords),
    );
    for (const batch of chunk(records, MAX_BATCH_RECORD_COUNT)) {
      const openedRecords = await openRecords(this.credentials, batch);
      if (openedRecords.states.length === 0) continue;
      await this.write(async (transaction) => {
        await mergeRecords(transaction, openedRecords);
        // An epoch change could not push these records while they were unreadable.
        await resetSyncProgress(transaction, null);
      });
    }
  }

  private async pushQueue(): Promise<void> {
    let page = await this.read((orm) => readQueuePage(orm, 0));
    while (page) {
      const { states, lastSequence } = page;
      const records = await Promise.all(states.map(this.credentials.sealRecord));
      // A record that the server would refuse stays queued and does not block the others.
      const validRecords = records.filter((record) => sealedRecordSchema.safeParse(record).success);
      for (const batch of splitIntoPushBatches(validRecords)) await this.pushBatch(batch);
      page = await this.read((orm) => readQueuePage(orm, lastSequence));
    }
  }

  private async pushBatch(records: SealedRecord[]): Promise<void> {
    const { epoch } = await this.client.pushRecords(this.credentials.token, records, this.signal);
    await this.checkEpoch(epoch);
    await this.write((transaction) => acknowledgeRecords(transaction, records));
  }

  private async pullPages(): Promise<void> {
    let hasMore = true;
    while (hasMore) {
      const page = await this.fetchNextPage();
      await this.checkEpoch(page.epoch);
      const openedRecords = await openRecords(this.credentials, page.records);
      await this.write(async (transaction) => {
        await mergeRecords(transaction, openedRecords);
        await updateSyncState(transaction, { cursor: page.cursor, hasMorePages: page.hasMore });
      });
      hasMore = page.hasMore;
    }
  }

  private async fetchNextPage(): Promise<PullReply> {
    const { cursor } = await this.read(readSyncState);
    try {
      return await this.client.pullRecords(this.credentials.token, cursor, this.signal);
    } catch (error) {
      // An empty push creates the group, and its new epoch restarts the cycle.
      if (isSyncRefusal(error, 'group-unknown')) await this.pushBatch([]);
      throw error;
    }
  }

  /** Throws an `EpochChangedError`, after resetting the progress, unless `epoch` is the stored one. */
  private async checkEpoch(epoch: string): Promise<void> {
    const state = await this.read(readSyncState);
    if (epoch === state.epoch) return;
    await this.write((transaction) => resetSyncProgress(transaction, epoch));
    throw new EpochChangedError(`The epoch changed from ${state.epoch} to ${epoch}`);
  }

  private read<Result>(operation: (orm: Orm) => PromiseLike<Result>): Promise<Result> {
    return this.database.read(operation, 'background');
  }

  private write(operation: (transaction: Transaction) => Promise<void>): Promise<void> {
    return writeWhileEnabled(this.database, operation);
  }
}
