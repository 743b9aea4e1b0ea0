import { uniq } from 'es-toolkit/array';
import {
  type CourseTimeline,
  getDefaultAttribution,
  isWithinTolerance,
  listAttributionChoices,
} from '../schedule';
import type { EpochMs } from '../time';

/** The instant of the occurrence that a log answers, or `extra` if it answers none. */
export type CountsAs = EpochMs | 'extra';

export interface CountsAsPreferences {
  /** What the user selected. Ignored unless it is among the options. */
  selected: CountsAs | null;
  /** What a saved log counts as, while its time and course are unchanged. Always an option. */
  saved: CountsAs | null;
  /** The occurrence that a link named. Ignored unless it is on time, since a reminder can be stale. */
  linked: EpochMs | null;
}

export interface CountsAsState {
  options: CountsAs[];
  /** Null when there is no safe default and the user must select an option. */
  value: CountsAs | null;
}

export function resolveCountsAs(
  timeline: CourseTimeline,
  takenAt: EpochMs,
  { selected, saved, linked }: CountsAsPreferences,
): CountsAsState {
  const options = uniq([...listOptions(timeline, takenAt), ...(saved === null ? [] : [saved])]);
  const onTimeLinked = linked !== null && isWithinTolerance(linked, takenAt) ? linked : null;
  const candidates = [selected, saved, onTimeLinked, getDefaultCountsAs(timeline, takenAt)];
  const value = candidates.find((candidate) => candidate !== null && options.includes(candidate));
  return { options, value: value ?? null };
}

/** A log that names no occurrence still answers an on-time one, so it cannot be extra beside one. */
function listOptions(timeline: CourseTimeline, takenAt: EpochMs): CountsAs[] {
  const instants = listAttributionChoices(timeline, takenAt).map(({ at }) => at);
  return instants.some((at) => isWithinTolerance(at, takenAt)) ? instants : [...instants, 'extra'];
}

function getDefaultCountsAs(timeline: CourseTimeline, takenAt: EpochMs): CountsAs | null {
  const attribution = getDefaultAttribution(timeline, takenAt);
  if (attribution.kind === 'ask') return null;
  return attribution.kind === 'extra' ? 'extra' : attribution.occurrence.at;
}
