import '../global.css';

import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { type AppContext, createAppContext } from '@/actions/createAppContext';
import { AppProviders } from '@/components/shell/AppProviders';
import type { Services } from '@/services/types';

const routes = require.context('./app');

void SplashScreen.preventAutoHideAsync();

interface AppRootProps {
  services: Services;
  /** Rendered beside the router, inside the app's providers. */
  children?: ReactNode;
}

/** Keeps the splash screen until the stored theme and language are known. */
export function AppRoot({
  services,
  children,
}: AppRootProps): ReactElement | null {
  const [context, setContext] = useState<AppContext | null>(null);

  useEffect(() => {
    void Promise.all([
      createAppContext(services),
      loadAsync(MaterialCommunityIcons.font),
    ]).then(([appContext]) => setContext(appContext));
  }, [services]);

  useEffect(() => {
    if (context) SplashScreen.hide();
  }, [context]);

  if (!context) return null;
  return (
    <AppProviders context={context}>
      <ExpoRoot context={routes} />
      {children}
    </AppProviders>
  );
}
