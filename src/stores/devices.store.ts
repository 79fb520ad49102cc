import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceInfo } from '@/focuser/SerialPort';

export interface DevicesState {
  scanState: 'notScanned' | 'scanning' | 'scanned' | 'failed' | 'noUsbHost';
  devices: DeviceInfo[];
}

export function createDevicesStore(): StoreApi<DevicesState> {
  return createStore<DevicesState>(() => ({
    scanState: 'notScanned',
    devices: [],
  }));
}
