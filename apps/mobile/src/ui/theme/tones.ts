import type { ColorName } from './tokens';

/** `good`, `caution` and `danger` are reserved for status. */
export type Tone = 'neutral' | 'brand' | 'good' | 'caution' | 'danger';

export const TONE_STYLES: Record<Tone, { backgroundClass: string; color: ColorName }> = {
  neutral: { backgroundClass: 'bg-inset', color: 'muted' },
  brand: { backgroundClass: 'bg-brandSoft', color: 'brand' },
  good: { backgroundClass: 'bg-goodSoft', color: 'good' },
  caution: { backgroundClass: 'bg-cautionSoft', color: 'caution' },
  danger: { backgroundClass: 'bg-dangerSoft', color: 'danger' },
};
