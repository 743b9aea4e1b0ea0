import type { EpochMs } from '@drawline/core/time';
import { is } from 'drizzle-orm';
import { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { Services } from '../../services/services';
import type { SqliteConnection, SqlValue } from '../../services/sqlite';
import * as schema from '../schema';
import { ALL_TOPICS, ChangeSet } from './change-set';
import { migrateDatabase } from './migrate';
import migrationScripts from './migrations.json';
import { type TaskPriority, TaskQueue } from './task-queue';
import { runTransaction } from './transaction';

export const ALL_TABLES: SQLiteTable[] = Object.values(schema).filter((value) =>
  is(value, SQLiteTable),
);

export type Orm = SqliteRemoteDatabase;

export interface Transaction {
  orm: Orm;
  now: EpochMs;
  timeZone: string;
  createUuid: () => string;
  /** Published to subscribers after the commit. */
  changes: ChangeSet;
}

type DatabaseServices = Pick<Services, 'sqlite' | 'clock' | 'createUuid'>;
type ChangeListener = (changes: ChangeSet) => void;

/**
 * Serializes all access to the connection, because overlapping transactions on one connection
 * would interleave. An operation must not call `read` or `write`: that would deadlock.
 */
export class Database {
  private readonly queue = new TaskQueue();
  private readonly listeners = new Set<ChangeListener>();
  private readonly orm: Orm;

  constructor(
    private readonly connection: SqliteConnection,
    private readonly services: DatabaseServices,
  ) {
    this.orm = drizzle(
      async (statement, parameters: SqlValue[], method) => {
        const rows = await connection.executeStatement(statement, parameters);
        // For `get`, the proxy driver expects the row itself, or undefined when there is none.
        return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
      },
      // The driver reads `casing` only from its third argument; the second is the batch callback.
      undefined,
      { casing: 'snake_case' },
    );
  }

  read<Result>(
    operation: (orm: Orm) => PromiseLike<Result>,
    priority: TaskPriority = 'foreground',
  ): Promise<Result> {
    return this.queue.enqueueTask(() => operation(this.orm), priority);
  }

  /** Runs `operation` in one transaction, which is rolled back if `operation` rejects. */
  async write<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
    priority: TaskPriority = 'foreground',
  ): Promise<Result> {
    const { clock, createUuid } = this.services;
    const changes = new ChangeSet();
    const runOperation = (): Promise<Result> =>
      operation({
        orm: this.orm,
        now: clock.getNow(),
        timeZone: clock.getTimeZone(),
        createUuid,
        changes,
      });
    const result = await this.queue.enqueueTask(
      () => runTransaction(this.connection, runOperation),
      priority,
    );
    for (const listener of this.listeners) listener(changes);
    // Waits for the reads that the listeners queued, so that the caller cannot navigate to stale data.
    await this.queue.enqueueTask(() => Promise.resolve(), 'foreground');
    return result;
  }

  /** Deletes every row of every table, without writing deletion markers. */
  eraseAllRows(): Promise<void> {
    return this.write(async ({ orm, changes }) => {
      for (const table of ALL_TABLES) await orm.delete(table);
      for (const topic of ALL_TOPICS) changes.addTopic(topic);
    });
  }

  /** Calls `listener` after each commit. Returns the unsubscribe function. */
  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }
}

export async function openDatabase(services: DatabaseServices): Promise<Database> {
  const connection = await services.sqlite.openConnection();
  await migrateDatabase(connection, migrationScripts);
  // Overwrites deleted rows with zeros, so that they cannot be recovered from the file.
  await connection.executeScript('PRAGMA secure_delete = ON');
  return new Database(connection, services);
}
