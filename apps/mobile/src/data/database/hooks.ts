import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, use } from 'react';
import type { Topic } from './change-set';
import type { Database, Orm } from './database';
import type { TaskPriority } from './task-queue';

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  const database = use(DatabaseContext);
  if (!database) throw new Error('useDatabase requires a DatabaseContext provider');
  return database;
}

export interface DatabaseQuery<Data> {
  /** Must include every value that `read` depends on. */
  key: QueryKey;
  /** The query runs again after a commit that changes one of these. */
  topics: readonly Topic[];
  /** Ignores changes that are limited to other courses. */
  courseId?: string;
  read: (orm: Orm) => PromiseLike<Data>;
  /** Use `background` for reads of the whole history. */
  priority?: TaskPriority;
  enabled?: boolean;
  /** Keeps the previous key's data on screen while a new key loads. */
  keepsPreviousData?: boolean;
}

export function toQueryOptions<Data>(
  database: Database,
  query: DatabaseQuery<Data>,
): UseQueryOptions<Data> {
  return {
    queryKey: query.key,
    queryFn: () => database.read(query.read, query.priority),
    meta: { topics: query.topics, courseId: query.courseId },
    enabled: query.enabled,
    placeholderData: query.keepsPreviousData ? keepPreviousData : undefined,
  };
}

export function useDatabaseQuery<Data>(query: DatabaseQuery<Data>): UseQueryResult<Data> {
  return useQuery(toQueryOptions(useDatabase(), query));
}
