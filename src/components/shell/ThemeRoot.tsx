import { ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppContext, useSetting } from '@/hooks/useAppContext';
import { createNavigationTheme, createPaperTheme } from '@/theme/libraryThemes';
import { PALETTES } from '@/theme/palettes';

const PAPER_SETTINGS = { rippleEffectEnabled: false };

/** Applies the palette to NativeWind, Paper, the router and the window, and keeps everything inside the safe area. */
export function ThemeRoot({ children }: { children: ReactNode }): ReactElement {
  const { display } = useAppContext().services;
  const insets = useSafeAreaInsets();
  const theme = useSetting('theme');
  const nightBrightnessPercent = useSetting('nightBrightnessPercent');
  const palette = PALETTES[theme];
  const isDark = theme !== 'light';
  const isRed = theme === 'red';

  const themes = useMemo(
    () => ({
      variables: vars(palette),
      paper: createPaperTheme(palette, isDark),
      navigation: createNavigationTheme(palette, isDark),
    }),
    [palette, isDark],
  );

  useEffect(() => {
    display.setWindowTheme({
      backgroundColor: palette.background,
      isDark,
      isNavigationBarHidden: isRed,
    });
  }, [display, palette, isDark, isRed]);

  useEffect(() => {
    display.setBrightness(isRed ? nightBrightnessPercent / 100 : null);
  }, [display, isRed, nightBrightnessPercent]);

  // The variables must be set above PaperProvider, or its portals get none.
  return (
    <View className="flex-1" style={themes.variables}>
      <StatusBar hidden={isRed} style={isDark ? 'light' : 'dark'} />
      <View
        className="flex-1 bg-background"
        style={{
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
      >
        <View className="flex-1">
          <PaperProvider theme={themes.paper} settings={PAPER_SETTINGS}>
            <ThemeProvider value={themes.navigation}>{children}</ThemeProvider>
          </PaperProvider>
        </View>
        <View className="bg-surface" style={{ height: insets.bottom }} />
      </View>
    </View>
  );
}
