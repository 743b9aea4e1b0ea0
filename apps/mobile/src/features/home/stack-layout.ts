import { calculateDraw } from '@drawline/core/draw';
import { type CourseAgenda, getCourseAgenda } from '@drawline/core/logging';
import { findPauseAt, findQuickLogOccurrence, type Occurrence } from '@drawline/core/schedule';
import { type DeviceTime, type EpochMs, getToday } from '@drawline/core/time';
import { partition, sortBy } from 'es-toolkit/array';
import type { StackEntry } from '../../data/vials/stack';

export interface AgendaEntry {
  entry: StackEntry;
  agenda: CourseAgenda;
}

interface StackSection {
  title: string;
  agendaEntries: AgendaEntry[];
}

/** A taken dose keeps its vial's index under "Today", so that cards do not swap under a finger. */
export function listStackSections(entries: StackEntry[], deviceTime: DeviceTime): StackSection[] {
  const [today, notToday] = partition(
    entries.map((entry) => ({ entry, agenda: getCourseAgenda(entry.course, deviceTime) })),
    ({ agenda }) => agenda.currentOccurrences.length > 0,
  );
  const [later, inactive] = partition(
    notToday,
    ({ agenda }) => agenda.nextOccurrence !== null && agenda.pause === null,
  );
  return [
    {
      title: 'Today',
      agendaEntries: sortBy(today, [({ agenda }) => getSortInstant(agenda, deviceTime)]),
    },
    { title: 'Later', agendaEntries: sortBy(later, [({ agenda }) => agenda.nextOccurrence?.at]) },
    { title: 'Paused or ended', agendaEntries: inactive },
  ].filter(({ agendaEntries }) => agendaEntries.length > 0);
}

/** Prefers today's first dose to last night's, which leaves the agenda when it is logged. */
function getSortInstant(
  { currentOccurrences }: CourseAgenda,
  deviceTime: DeviceTime,
): EpochMs | undefined {
  const today = getToday(deviceTime);
  return (currentOccurrences.find(({ date }) => date === today) ?? currentOccurrences[0])?.at;
}

/** A dose larger than its vial has no draw, so it must be corrected in the form. */
export function canQuickLog({ vial }: StackEntry): boolean {
  return calculateDraw(vial).verdict !== 'more-than-vial';
}

export interface QuickDose {
  entry: StackEntry;
  /** Null for an extra dose. */
  occurrence: Occurrence | null;
}

/** Returns the dose that is scheduled nearest to the current time, else an extra dose of the first vial. */
export function selectFirstDose(entries: StackEntry[], deviceTime: DeviceTime): QuickDose | null {
  const doses = entries
    .filter((entry) => canQuickLog(entry) && !findPauseAt(entry.course, deviceTime.now))
    .map((entry) => ({ entry, occurrence: findQuickLogOccurrence(entry.course, deviceTime) }));
  const [nearestDose] = sortBy(doses, [
    ({ occurrence }) => (occurrence ? Math.abs(occurrence.at - deviceTime.now) : Infinity),
  ]);
  return nearestDose ?? null;
}
