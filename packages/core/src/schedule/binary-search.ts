import type { EpochMs } from '../time';

/** Returns how many items lie before `instant`. `items` must be in time order. */
export function countBefore(items: readonly { at: EpochMs }[], instant: EpochMs): number {
  let lowerBound = 0;
  let upperBound = items.length;
  while (lowerBound < upperBound) {
    const midpoint = (lowerBound + upperBound) >> 1;
    if ((items[midpoint]?.at ?? Infinity) < instant) lowerBound = midpoint + 1;
    else upperBound = midpoint;
  }
  return lowerBound;
}

/** Returns the items from `startAt` to `endAt` inclusive. `items` must be in time order. */
export function sliceByInstant<Item extends { at: EpochMs }>(
  items: readonly Item[],
  startAt: EpochMs,
  endAt: EpochMs,
): Item[] {
  return items.slice(countBefore(items, startAt), countBefore(items, endAt + 1));
}
