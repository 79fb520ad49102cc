import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/useAppContext';
import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import { useToastPresenter } from '@/hooks/useToastPresenter';

import { ConfirmationDialog } from './ConfirmationDialog';
import { SafetySheet } from './SafetySheet';
import { ThemeRoot } from './ThemeRoot';

// Without a transition, STOP is never sliding while the motor moves.
const STACK_OPTIONS = { headerShown: false, animation: 'none' } as const;

export function RootLayout(): ReactElement {
  const { overlays } = useStores();
  const hasOverlay = useStore(
    overlays,
    ({ overlayIds }) => overlayIds.length > 0,
  );
  const isSafetySheetOpen = useStore(
    overlays,
    (state) => state.isSafetySheetOpen,
  );
  useAppLifecycle();
  useToastPresenter();

  return (
    <ThemeRoot>
      <View className="flex-1" aria-hidden={hasOverlay} collapsable={false}>
        <Stack screenOptions={STACK_OPTIONS} />
      </View>
      {isSafetySheetOpen && <SafetySheet />}
      <ConfirmationDialog />
    </ThemeRoot>
  );
}
