import type { AdherenceRatio, AdherenceScore } from '@drawline/core/adherence';

export const NO_VALUE_TEXT = '–';

export function formatPercent({ percent }: AdherenceRatio): string {
  return percent === null ? NO_VALUE_TEXT : `${percent}%`;
}

export function formatRatioCounts({ metCount, scoredCount }: AdherenceRatio): string {
  return scoredCount === 0 ? 'no doses' : `${metCount} of ${scoredCount}`;
}

/** Returns the screen reader text, such as "96%, 51 of 53". */
export function describeRatio(ratio: AdherenceRatio): string {
  const countsText = formatRatioCounts(ratio);
  return ratio.percent === null ? countsText : `${formatPercent(ratio)}, ${countsText}`;
}

export function describeScore({ streak, bestStreak, days7, days30 }: AdherenceScore): string {
  return `Streak: ${streak}, best ${bestStreak}. 7 days: ${describeRatio(days7)}. 30 days: ${describeRatio(days30)}.`;
}
