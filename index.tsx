import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { createAppContext } from '@/actions/createAppContext';
import { AppRoot } from '@/AppRoot';
import { createAndroidServices } from '@/services/android/createAndroidServices';

const contextPromise = createAppContext(createAndroidServices());

function App(): ReactElement {
  return <AppRoot contextPromise={contextPromise} />;
}

registerRootComponent(App);
