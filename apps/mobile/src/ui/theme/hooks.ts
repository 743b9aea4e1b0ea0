import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { IBMPlexMono_600SemiBold } from '@expo-google-fonts/ibm-plex-mono/600SemiBold';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { useFonts } from 'expo-font';
import { createContext, use } from 'react';
import type { ViewStyle } from 'react-native';
import { FONT_FAMILIES, type Palette, PALETTES } from './tokens';

export const PaletteContext = createContext<Palette>(PALETTES.light);

export function usePalette(): Palette {
  return use(PaletteContext);
}

export function useShadowStyle(): ViewStyle {
  return { boxShadow: `0 2px 8px ${usePalette().shadow}` };
}

/** Returns true once loading has ended. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.sans]: IBMPlexSans_400Regular,
    [FONT_FAMILIES.sansStrong]: IBMPlexSans_600SemiBold,
    [FONT_FAMILIES.mono]: IBMPlexMono_400Regular,
    [FONT_FAMILIES.monoStrong]: IBMPlexMono_600SemiBold,
  });
  return isLoaded || error !== null;
}
