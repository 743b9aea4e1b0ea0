const light = {
  brand: '#14506B',
  brandSoft: '#E1EEF5',
  onBrand: '#FFFFFF',
  bar: '#14506B',
  onBar: '#FFFFFF',
  onBarMuted: '#BFD9E6',
  ink: '#12252F',
  muted: '#526570',
  page: '#F3F6F8',
  card: '#FFFFFF',
  inset: '#E8EEF2',
  raised: '#FFFFFF',
  divider: '#DCE4E9',
  outline: '#7A909C',
  liquid: '#A9DCF2',
  level: '#2F8AB5',
  glass: '#FAFCFD',
  glassShade: '#DCE6EC',
  plastic: '#DDE6EB',
  plasticShade: '#A9BAC5',
  stopper: '#16222A',
  stopperRib: '#4A5C68',
  glint: '#FFFFFF',
  good: '#17663A',
  goodSoft: '#DFF3E6',
  caution: '#7A4B00',
  cautionSoft: '#FDEFD2',
  cautionAccent: '#C77D0A',
  danger: '#B42318',
  dangerSoft: '#FDE7E4',
  scrim: '#0C151A99',
  shadow: '#14506B1F',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  brand: '#6DBBDD',
  brandSoft: '#183544',
  onBrand: '#08202C',
  bar: '#123446',
  onBar: '#F1F7FA',
  onBarMuted: '#A5C2D1',
  ink: '#E3ECF1',
  muted: '#9AACB6',
  page: '#0C151A',
  card: '#15222A',
  inset: '#1E2E38',
  raised: '#2A414E',
  divider: '#273943',
  outline: '#667F8C',
  liquid: '#2F7FA3',
  level: '#55A9CF',
  glass: '#334854',
  glassShade: '#22333D',
  plastic: '#627A88',
  plasticShade: '#415662',
  stopper: '#04080B',
  stopperRib: '#222E36',
  glint: '#B9D3E0',
  good: '#6FD196',
  goodSoft: '#153526',
  caution: '#F2B84B',
  cautionSoft: '#3A2D10',
  cautionAccent: '#F2B84B',
  danger: '#F58B80',
  dangerSoft: '#40201E',
  scrim: '#000000B3',
  shadow: '#00000059',
};

/** The single source of colors, for Tailwind classes and for SVG. */
export const PALETTES = { light, dark };

/** One family per weight, because Android ignores `fontWeight` on a custom font. */
export const FONT_FAMILIES = {
  sans: 'IBMPlexSans_400Regular',
  sansStrong: 'IBMPlexSans_600SemiBold',
  mono: 'IBMPlexMono_400Regular',
  monoStrong: 'IBMPlexMono_600SemiBold',
};

export const MOTION_DURATION_MS = 180;
export const DOUBLE_TAP_INTERVAL_MS = 400;
export const MAX_CONTENT_WIDTH = 480;
