/** Returns the length of the prefix that satisfies `predicate`. No later item may satisfy it. */
export function findPartitionIndex<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): number {
  let lowerBound = 0;
  let upperBound = items.length;
  while (lowerBound < upperBound) {
    const midpoint = Math.floor((lowerBound + upperBound) / 2);
    if (predicate(items[midpoint] as Item)) lowerBound = midpoint + 1;
    else upperBound = midpoint;
  }
  return lowerBound;
}
