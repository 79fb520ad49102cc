import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppContext, useStatus } from './useAppContext';

/** Pauses the connection in the background, and keeps the screen awake while one is open or opening. */
export function useAppLifecycle(): void {
  const { services, actions } = useAppContext();
  const isAwakeNeeded = useStatus(
    ({ connection }) => connection !== 'disconnected' && connection !== 'error',
  );

  useEffect(() => {
    actions.connection.setForeground(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) =>
      actions.connection.setForeground(state !== 'background'),
    );
    return () => subscription.remove();
  }, [actions]);

  useEffect(() => {
    if (!isAwakeNeeded) return;
    services.display.setKeepAwake(true);
    return () => services.display.setKeepAwake(false);
  }, [services, isAwakeNeeded]);
}
