import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';

import { createAppContext } from '@/actions/createAppContext';
import { AppRoot } from '@/AppRoot';
import { createPortableServices } from '@/services/createPortableServices';
import type { Services } from '@/services/types';
import { FONT_FAMILIES } from '@/theme/fonts';

import regularFont from '../assets/fonts/Pretendard-Regular.ttf';
import semiboldFont from '../assets/fonts/Pretendard-SemiBold.ttf';
import { browserFiles, captureArrowKeys } from './browserServices';
import { FakeSerialPort } from './FakeSerialPort';
import { FaultPanel } from './FaultPanel';
import {
  askPermission,
  PreviewMenuAnchor,
  PreviewSurfaces,
  showPreviewToast,
} from './PreviewSurfaces';

const serialPort = new FakeSerialPort();
serialPort.answerPermissionRequest = askPermission;
serialPort.timing.bootDelayMs = 1400;

const services: Services = {
  ...createPortableServices(),
  serialPort,
  files: browserFiles,
  MenuAnchor: PreviewMenuAnchor,
  showToast: showPreviewToast,
  captureVolumeKeys: captureArrowKeys,
  // A browser has no vibrator, window brightness or system bars.
  playHaptic: () => {},
  display: {
    setBrightness: () => {},
    setKeepAwake: () => {},
    setWindowTheme: () => {},
  },
};

const contextPromise = createAppContext(services);

function PreviewApp(): ReactElement | null {
  // The phone build embeds these fonts through the expo-font plugin.
  const [hasFonts] = useFonts({
    [FONT_FAMILIES.regular]: regularFont,
    [FONT_FAMILIES.semibold]: semiboldFont,
  });
  if (!hasFonts) return null;
  return (
    <AppRoot contextPromise={contextPromise}>
      <PreviewSurfaces>
        <FaultPanel port={serialPort} />
      </PreviewSurfaces>
    </AppRoot>
  );
}

registerRootComponent(PreviewApp);
