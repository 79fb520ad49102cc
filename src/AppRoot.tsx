import '../global.css';

import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import type { AppContext } from '@/actions/createAppContext';
import { AppProviders } from '@/components/shell/AppProviders';

const routes = require.context('./app');

void SplashScreen.preventAutoHideAsync();

interface AppRootProps {
  /** Created once by the entry point, so that the connection outlives an activity that Android recreates. */
  contextPromise: Promise<AppContext>;
  /** Rendered beside the router, inside the app's providers. */
  children?: ReactNode;
}

/** Keeps the splash screen until the stored theme and language are known. */
export function AppRoot({
  contextPromise,
  children,
}: AppRootProps): ReactElement | null {
  const [context, setContext] = useState<AppContext | null>(null);

  useEffect(() => {
    void Promise.all([
      contextPromise,
      loadAsync(MaterialCommunityIcons.font),
    ]).then(([appContext]) => setContext(appContext));
  }, [contextPromise]);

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
