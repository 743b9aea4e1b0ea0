import path from 'node:path';
import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { FONT_FAMILIES, type Palette, PALETTES } from './src/ui/theme/tokens';

function toCssVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--${name}`, color]));
}

export default {
  content: ['app', 'src', 'dev/panel'].map((directory) =>
    path.join(__dirname, directory, '**/*.{ts,tsx}'),
  ),
  presets: [nativewindPreset],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      // Tailwind's base styles take the placeholder color from `gray.400`.
      gray: { 400: 'var(--muted)' },
      ...Object.fromEntries(Object.keys(PALETTES.light).map((name) => [name, `var(--${name})`])),
    },
    // NativeWind's native preset extends `sans` and `mono` with system fonts. Only `extend` overrides that.
    extend: { fontFamily: FONT_FAMILIES },
  },
  plugins: [
    plugin((api) =>
      api.addBase({
        ':root': toCssVariables(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': toCssVariables(PALETTES.dark) },
      }),
    ),
  ],
} satisfies Config;
