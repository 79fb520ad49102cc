import { DarkTheme, type Theme as NavigationTheme } from 'expo-router';
import {
  configureFonts,
  MD3DarkTheme,
  type MD3Theme,
} from 'react-native-paper';

import { FONT_FAMILIES } from './fonts';
import type { Palette } from './palettes';

function mapKeysTo<Key extends string>(
  source: Record<Key, unknown>,
  getColor: (key: string) => string,
): Record<Key, string> {
  return Object.fromEntries(
    Object.keys(source).map((key) => [key, getColor(key)]),
  ) as Record<Key, string>;
}

/** Replaces every Material colour, so that no default can reach the screen in the red theme. */
export function createPaperTheme(palette: Palette, isDark: boolean): MD3Theme {
  const defaultColors = MD3DarkTheme.colors;
  return {
    ...MD3DarkTheme,
    dark: isDark,
    fonts: configureFonts({
      config: {
        fontFamily: FONT_FAMILIES.regular,
        fontWeight: '400',
        letterSpacing: 0,
      },
    }),
    colors: {
      ...mapKeysTo(defaultColors, (key) =>
        key.startsWith('on') ? palette.text : palette.surface,
      ),
      primary: palette.accent,
      error: palette.error,
      onSurfaceVariant: palette.muted,
      outline: palette.border,
      backdrop: palette.backdrop,
      elevation: mapKeysTo(defaultColors.elevation, () => 'transparent'),
    },
  };
}

export function createNavigationTheme(
  palette: Palette,
  isDark: boolean,
): NavigationTheme {
  return {
    ...DarkTheme,
    dark: isDark,
    colors: {
      primary: palette.accent,
      background: palette.background,
      card: palette.surface,
      text: palette.text,
      border: palette.border,
      notification: palette.error,
    },
  };
}
