import { pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';

/**
 * Returns the fields of `edited` that differ from `initial`. `linkedKeys` only have meaning
 * together, so a change to one of them includes them all.
 */
export function pickChangedFields<Fields extends object>(
  initial: Fields,
  edited: Fields,
  linkedKeys: readonly (keyof Fields)[],
): Partial<Fields> {
  const changedKeys = (Object.keys(edited) as (keyof Fields)[]).filter(
    (key) => !isEqual(initial[key], edited[key]),
  );
  const hasLinkedChange = changedKeys.some((key) => linkedKeys.includes(key));
  return pick(edited, hasLinkedChange ? [...changedKeys, ...linkedKeys] : changedKeys);
}
