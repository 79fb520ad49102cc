import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useId,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useStatus, useStores } from '@/hooks/useAppContext';
import { useIsLandscape } from '@/hooks/useIsLandscape';

import { MovingBar } from './MovingBar';

interface OverlayProps {
  alignment: 'flex-end' | 'center';
  maxWidth: number;
  onDismiss(): void;
  children: ReactNode;
}

/** A modal layer that is open while it is mounted. Android Back and a tap on the backdrop call `onDismiss`. */
export function Overlay({
  alignment,
  maxWidth,
  onDismiss,
  children,
}: OverlayProps): ReactElement {
  const { t } = useTranslation();
  const { overlays } = useStores();
  const id = useId();
  const isTopmost = useStore(
    overlays,
    ({ overlayIds }) => overlayIds.at(-1) === id,
  );
  const isLandscape = useIsLandscape();
  const insets = useSafeAreaInsets();
  const moving = useStatus((status) => status.moving);
  // The bar stays once shown. Removing it would slide another button under a finger aimed at STOP.
  const [hasMovingBar, setHasMovingBar] = useState(moving);
  if (moving && !hasMovingBar) setHasMovingBar(true);

  useEffect(() => overlays.getState().registerOverlay(id), [overlays, id]);

  const containerStyle: ViewStyle = {
    width: '100%',
    maxWidth,
    maxHeight: '100%',
    alignSelf: 'center',
    boxShadow: 'none',
  };
  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={insets.top}
        aria-hidden={!isTopmost}
        style={StyleSheet.absoluteFill}
      >
        <View className={`flex-1 ${isLandscape ? 'flex-row' : ''}`}>
          <View className="flex-1">
            <Modal
              visible
              onDismiss={onDismiss}
              overlayAccessibilityLabel={t('common.close')}
              style={{
                justifyContent: alignment,
                marginTop: 8,
                marginBottom: 0,
              }}
              contentContainerStyle={containerStyle}
            >
              {children}
            </Modal>
          </View>
          {hasMovingBar && <MovingBar />}
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}
