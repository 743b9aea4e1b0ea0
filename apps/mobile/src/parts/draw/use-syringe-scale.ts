import { getSyringeScale, type SyringeScale } from '@drawline/core/draw';
import type { SyringeMl } from '@drawline/core/records';
import { useMemo } from 'react';
import { useSettings } from '../../data/settings/hooks';

/** Returns the graduation of the user's own barrel. Its identity is stable between renders. */
export function useSyringeScale(syringeMl: SyringeMl): SyringeScale {
  const { hasHalfUnitLines, hasSingleUnitLines } = useSettings();
  return useMemo(
    () => getSyringeScale(syringeMl, { hasHalfUnitLines, hasSingleUnitLines }),
    [syringeMl, hasHalfUnitLines, hasSingleUnitLines],
  );
}
