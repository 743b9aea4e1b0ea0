import type { DoseLog } from '@drawline/core/records';
import type { EpochMs } from '@drawline/core/time';
import type { UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../services/services-context';
import { useDatabaseQuery } from '../database/hooks';
import { findRecord } from '../database/record-store';
import { STACK_TOPICS } from '../vials/stack';
import { type DoseContextKey, readDoseContext, type StoredDoseContext } from './dose-context';
import { hasDoseLogs } from './reads';

export function useHasDoseLogs(): UseQueryResult<boolean> {
  return useDatabaseQuery({ key: ['has-dose-logs'], topics: ['doseLog'], read: hasDoseLogs });
}

/** The data is null for an unknown `id`. */
export function useDoseLog(id: string): UseQueryResult<DoseLog | null> {
  return useDatabaseQuery({
    key: ['dose-log', id],
    topics: ['doseLog'],
    read: (orm) => findRecord(orm, 'doseLog', id),
  });
}

/** A null `takenAt` stands for the current time. */
export function useDoseContext(
  key: Omit<DoseContextKey, 'takenAt'> & { takenAt: EpochMs | null },
): UseQueryResult<StoredDoseContext> {
  const { clock } = useServices();
  return useDatabaseQuery({
    key: ['dose-context', key],
    topics: STACK_TOPICS,
    courseId: key.courseId,
    read: (orm) => readDoseContext(orm, { ...key, takenAt: key.takenAt ?? clock.getNow() }),
    keepsPreviousData: true,
  });
}
