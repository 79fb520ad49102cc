import type { TFunction } from 'i18next';

import type { DeviceInfo } from '@/focuser/SerialPort';

/** `device` is null for the demo. */
export function getDeviceName(device: DeviceInfo | null, t: TFunction): string {
  if (device === null) return t('connection.demoDevice');
  return device.productName?.trim() || t('connection.unnamedDevice');
}
