import { planTimeZoneMove, type VersionDraft } from '@drawline/core/schedule';
import { useQuery } from '@tanstack/react-query';
import { addScheduleVersion } from '../../data/courses/course-commands';
import { readCourseWindow } from '../../data/courses/course-reads';
import { useCurrentTime } from '../../data/current-time';
import type { Transaction } from '../../data/database/database';
import { useDatabase } from '../../data/database/hooks';
import type { StackEntry } from '../../data/vials/stack';
import { useServices } from '../../services/services-context';

export interface TimeZoneMove {
  entry: StackEntry;
  scheduleZone: string;
  /** The version that would move the course to the device's zone. */
  version: VersionDraft;
}

interface TimeZoneMoves {
  /** The moves that the user has neither accepted nor declined. */
  pendingMoves: TimeZoneMove[];
  acceptMoves: () => Promise<void>;
  declineMoves: () => Promise<void>;
}

export function useTimeZoneMoves(entries: StackEntry[]): TimeZoneMoves {
  const { flags } = useServices();
  const database = useDatabase();
  const currentTime = useCurrentTime();
  const moves = entries.flatMap((entry) => {
    const scheduleZone = entry.course.versions.at(-1)?.timeZone;
    const version = planTimeZoneMove(entry.course, currentTime);
    return scheduleZone !== undefined && version ? { entry, scheduleZone, version } : [];
  });
  const flagNames = moves.map(getDeclinedFlagName);
  const declinedQuery = useQuery({
    queryKey: ['declined-time-zone-moves', flagNames],
    queryFn: () => Promise.all(flagNames.map((name) => flags.hasFlag(name))),
    gcTime: 0,
  });
  const pendingMoves = moves.filter((_, index) => declinedQuery.data?.[index] === false);

  function acceptMoves(): Promise<void> {
    return database.write(async (transaction) => {
      for (const { entry } of pendingMoves) await moveCourse(transaction, entry.vial.courseId);
    });
  }

  async function declineMoves(): Promise<void> {
    for (const move of pendingMoves) await flags.setFlag(getDeclinedFlagName(move));
    await declinedQuery.refetch();
  }

  return { pendingMoves, acceptMoves, declineMoves };
}

function getDeclinedFlagName({ entry, scheduleZone, version }: TimeZoneMove): string {
  return `time-zone-move-declined:${entry.vial.courseId}:${scheduleZone}:${version.timeZone}`;
}

/** Plans the move again, because a dose may have been logged or synced since the last render. */
async function moveCourse(transaction: Transaction, courseId: string): Promise<void> {
  const timeline = await readCourseWindow(transaction.orm, courseId, transaction.now);
  const version = planTimeZoneMove(timeline, transaction);
  if (version) await addScheduleVersion(transaction, courseId, version);
}
