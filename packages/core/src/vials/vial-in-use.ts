import { orderBy } from 'es-toolkit/array';
import type { Vial } from '../records';
import type { EpochMs } from '../time';

/**
 * Returns the vial of one course that was in use at `instant`. The first vial also covers the time
 * before it was created. Returns null if `vials` is empty.
 */
export function findVialInUse<CourseVial extends Pick<Vial, 'id' | 'createdAt'>>(
  vials: readonly CourseVial[],
  instant: EpochMs,
): CourseVial | null {
  const newestFirst = orderBy(vials, ['createdAt', 'id'], ['desc', 'desc']);
  return newestFirst.find((vial) => vial.createdAt <= instant) ?? newestFirst.at(-1) ?? null;
}
