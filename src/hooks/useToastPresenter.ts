import { useEffect, useEffectEvent } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { maskEmoji } from '@/helpers/maskEmoji';

import { useAppContext, usePalette, useSetting } from './useAppContext';
import { useIsLandscape } from './useIsLandscape';

/** Room for three lines of large text. */
const TOAST_AREA_HEIGHT = 120;

/**
 * Hands each toast to the platform, clear of STOP: at the top in portrait, where
 * STOP is at the bottom, and at the bottom in landscape, below the STOP column.
 */
export function useToastPresenter(): void {
  const { services, stores } = useAppContext();
  const toast = useStore(stores.overlays, (state) => state.toast);
  const palette = usePalette();
  const isRed = useSetting('theme') === 'red';
  const isLandscape = useIsLandscape();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();

  const presentToast = useEffectEvent((text: string) => {
    services.showToast({
      text: isRed ? maskEmoji(text) : text,
      textColor: palette.onToast,
      backgroundColor: palette.toast,
      marginBottom: isLandscape
        ? 0
        : Math.round(height - insets.top - insets.bottom - TOAST_AREA_HEIGHT),
    });
  });

  useEffect(() => {
    if (toast) presentToast(toast.text);
  }, [toast]);
}
