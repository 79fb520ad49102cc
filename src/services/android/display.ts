import {
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { DisplayService } from '@/services/types';

export const display: DisplayService = {
  setBrightness(brightness) {
    void (brightness === null
      ? restoreSystemBrightnessAsync()
      : setBrightnessAsync(brightness));
  },
  setKeepAwake(isEnabled) {
    void (isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake());
  },
  setWindowTheme({ backgroundColor, isDark, isNavigationBarHidden }) {
    // Selects the night resources that plugins/withNightTheme.js adds.
    Appearance.setColorScheme(isDark ? 'dark' : 'light');
    NavigationBar.setStyle(isDark ? 'light' : 'dark');
    NavigationBar.setHidden(isNavigationBarHidden);
    void setBackgroundColorAsync(backgroundColor);
  },
};
