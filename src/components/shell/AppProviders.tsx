import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { AppContext } from '@/actions/createAppContext';
import { AppReactContext } from '@/hooks/useAppContext';

interface AppProvidersProps {
  context: AppContext;
  children: ReactNode;
}

export function AppProviders({
  context,
  children,
}: AppProvidersProps): ReactElement {
  return (
    <AppReactContext value={context}>
      <I18nextProvider i18n={context.i18n}>
        <GestureHandlerRootView>{children}</GestureHandlerRootView>
      </I18nextProvider>
    </AppReactContext>
  );
}
