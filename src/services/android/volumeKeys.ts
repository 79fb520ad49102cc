import { requireNativeModule } from 'expo';

import type { Unsubscribe } from '@/focuser/SerialPort';
import type { VolumeKeyEvent } from '@/services/types';

/** Implemented in modules/volume-keys. */
interface VolumeKeysModule {
  setCapturing(isCapturing: boolean): void;
  addListener(
    name: 'onKey',
    listener: (event: VolumeKeyEvent) => void,
  ): { remove(): void };
}

export function captureVolumeKeys(
  listener: (event: VolumeKeyEvent) => void,
): Unsubscribe {
  const module = requireNativeModule<VolumeKeysModule>('VolumeKeys');
  const subscription = module.addListener('onKey', listener);
  module.setCapturing(true);
  return () => {
    module.setCapturing(false);
    subscription.remove();
  };
}
