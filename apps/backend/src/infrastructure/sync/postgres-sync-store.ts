import type { SealedRecord } from '@drawline/core/sync';
import type { EpochMs } from '@drawline/core/time';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type {
  StampedRecord,
  SyncStore,
  SyncStoreTransaction,
} from '../../application/sync/sync-store';
import type { SyncGroup } from '../../domain/sync/sync-group';
import { type Database, runDatabaseTransaction } from '../database/database';
import { syncGroups, syncRecords } from '../database/schema';

class PostgresSyncTransaction implements SyncStoreTransaction {
  constructor(private readonly orm: NodePgDatabase) {}

  async lockGroup(tokenHash: string): Promise<SyncGroup> {
    // The update changes no value. It locks and returns the existing row.
    const [group] = await this.orm
      .insert(syncGroups)
      .values({ tokenHash })
      .onConflictDoUpdate({ target: syncGroups.tokenHash, set: { tokenHash } })
      .returning();
    if (!group) throw new Error('The upsert into sync_groups returned no row');
    return group;
  }

  async saveGroup({ id, lastStamp, recordCount, isErased }: SyncGroup): Promise<void> {
    await this.orm
      .update(syncGroups)
      .set({ lastStamp, recordCount, isErased })
      .where(eq(syncGroups.id, id));
  }

  async upsertRecords(
    groupId: number,
    records: SealedRecord[],
    firstStamp: EpochMs,
  ): Promise<number> {
    // `xmax` is 0 in a row that the statement inserted, and not in one that it updated.
    const { rows } = await this.orm.execute<{ insertedCount: number }>(sql`
      WITH written AS (
        INSERT INTO sync_records (group_id, id, updated_at, stamp, data)
        SELECT ${groupId}, id, updated_at, ${firstStamp} + ordinality - 1, data
        FROM unnest(
          ${sql.param(records.map((record) => record.id))}::uuid[],
          ${sql.param(records.map((record) => record.updatedAt))}::bigint[],
          ${sql.param(records.map((record) => record.data))}::text[]
        ) WITH ORDINALITY AS batch (id, updated_at, data)
        ON CONFLICT (group_id, id) DO UPDATE
          SET updated_at = excluded.updated_at, stamp = excluded.stamp, data = excluded.data
          WHERE excluded.updated_at > sync_records.updated_at
        RETURNING xmax = 0 AS is_inserted
      )
      SELECT count(*)::integer AS "insertedCount" FROM written WHERE is_inserted
    `);
    return rows[0]?.insertedCount ?? 0;
  }

  async deleteRecords(groupId: number): Promise<void> {
    await this.orm.delete(syncRecords).where(eq(syncRecords.groupId, groupId));
  }
}

export class PostgresSyncStore implements SyncStore {
  constructor(private readonly orm: Database) {}

  runTransaction<Result>(
    operation: (transaction: SyncStoreTransaction) => Promise<Result>,
  ): Promise<Result> {
    return runDatabaseTransaction(this.orm, (orm) => operation(new PostgresSyncTransaction(orm)));
  }

  async findGroup(tokenHash: string): Promise<SyncGroup | undefined> {
    const [group] = await this.orm
      .select()
      .from(syncGroups)
      .where(eq(syncGroups.tokenHash, tokenHash));
    return group;
  }

  listRecords(groupId: number, afterStamp: EpochMs, limit: number): Promise<StampedRecord[]> {
    const { id, updatedAt, stamp, data } = syncRecords;
    return this.orm
      .select({ id, updatedAt, stamp, data })
      .from(syncRecords)
      .where(and(eq(syncRecords.groupId, groupId), gt(stamp, afterStamp)))
      .orderBy(stamp)
      .limit(limit);
  }

  /** Makes every device reset its cursor and push all its records. Returns the group count. */
  async rotateEpochs(): Promise<number> {
    const { rowCount } = await this.orm.update(syncGroups).set({ epoch: sql`gen_random_uuid()` });
    return rowCount ?? 0;
  }
}
