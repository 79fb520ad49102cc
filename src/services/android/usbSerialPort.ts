import { requireNativeModule } from 'expo';

import {
  ConnectionError,
  type ConnectionErrorCode,
} from '@/focuser/ConnectionError';
import type { DeviceInfo, SerialPort } from '@/focuser/SerialPort';

import { getNativeErrorCode } from './getNativeErrorCode';

/** Implemented in modules/usb-serial. */
interface UsbSerialModule {
  hasUsbHost(): boolean;
  list(): Promise<DeviceInfo[]>;
  requestPermission(deviceId: number): Promise<boolean>;
  open(
    deviceId: number,
    baudRate: number,
    dataBits: number,
    stopBits: number,
    parity: string,
    flowControl: string,
  ): Promise<void>;
  write(data: string): Promise<void>;
  close(): Promise<void>;
  addListener(
    name: 'onData',
    listener: (event: { data: string }) => void,
  ): { remove(): void };
  addListener(name: 'onDetach', listener: () => void): { remove(): void };
}

const ERROR_CODES: Record<string, ConnectionErrorCode> = {
  ERR_DEVICE_NOT_FOUND: 'detached',
  ERR_PERMISSION_DENIED: 'permissionDenied',
  ERR_UNSUPPORTED_BAUD_RATE: 'unsupportedBaudRate',
  ERR_UNSUPPORTED_DATA_BITS: 'unsupportedDataBits',
  ERR_UNSUPPORTED_STOP_BITS: 'unsupportedStopBits',
  ERR_UNSUPPORTED_PARITY: 'unsupportedParity',
  ERR_UNSUPPORTED_FLOW_CONTROL: 'unsupportedFlowControl',
};

function throwConnectionError(error: unknown): never {
  throw new ConnectionError(
    ERROR_CODES[getNativeErrorCode(error)] ?? 'openFailed',
    String(error),
  );
}

export function createUsbSerialPort(): SerialPort {
  const module = requireNativeModule<UsbSerialModule>('UsbSerial');
  return {
    hasUsbHost: () => module.hasUsbHost(),
    list: () => module.list(),
    requestPermission: (deviceId) =>
      module.requestPermission(deviceId).catch(throwConnectionError),
    open: (deviceId, { baudRate, dataBits, stopBits, parity, flowControl }) =>
      module
        .open(deviceId, baudRate, dataBits, stopBits, parity, flowControl)
        .catch(throwConnectionError),
    write: (data) => module.write(data),
    close: () => module.close(),
    onData(listener) {
      const subscription = module.addListener('onData', ({ data }) =>
        listener(data),
      );
      return () => subscription.remove();
    },
    onDetach(listener) {
      const subscription = module.addListener('onDetach', listener);
      return () => subscription.remove();
    },
  };
}
