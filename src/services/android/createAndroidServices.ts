import { createPortableServices } from '@/services/createPortableServices';
import type { Services } from '@/services/types';

import { display } from './display';
import { files } from './files';
import { playHaptic } from './haptics';
import { MenuAnchor } from './MenuAnchor';
import { showToast } from './toast';
import { createUsbSerialPort } from './usbSerialPort';
import { captureVolumeKeys } from './volumeKeys';

export function createAndroidServices(): Services {
  return {
    ...createPortableServices(),
    serialPort: createUsbSerialPort(),
    files,
    display,
    MenuAnchor,
    showToast,
    captureVolumeKeys,
    playHaptic,
  };
}
