import { useEffect, useEffectEvent } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { maskEmoji } from '@/helpers/maskEmoji';

import { useAppContext, usePalette, useSetting } from './useAppContext';
import { useIsLandscape } from './useIsLandscape';

/** Measured from the top of the safe area. A toast in it covers the header and leaves the position visible. */
const TOAST_AREA_HEIGHT = 84;

/**
 * Hands each toast to the platform, clear of STOP: at the top in portrait, where
 * STOP is at the bottom, and at the bottom in landscape, below the STOP column.
 */
export function useToastPresenter(): void {
  const { services, stores } = useAppContext();
  const waitingText = useStore(stores.overlays, (state) => state.toastText);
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
    // Read from the store, since a newer toast may have arrived after this render.
    const text = stores.overlays.getState().takeToast();
    if (text !== null) presentToast(text);
  }, [stores, waitingText]);
}
