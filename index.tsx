import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { AppRoot } from '@/AppRoot';
import { createAndroidServices } from '@/services/android/createAndroidServices';

const services = createAndroidServices();

function App(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(App);
