import type { SerialSettings } from './serialSettings';

export interface DeviceInfo {
  deviceId: number;
  vendorId: number;
  productId: number;
  manufacturer: string | null;
  productName: string | null;
  chipFamily: string | null;
}

export type Unsubscribe = () => void;

/** The part of a port that one connection uses. Each character of data is one byte (Latin-1). */
export interface SerialChannel {
  /** Rejects with a `ConnectionError`, and leaves the port closed in that case. */
  open(deviceId: number, settings: SerialSettings): Promise<void>;
  /** Writes `data` as is, without a line ending. */
  write(data: string): Promise<void>;
  /** A chunk can hold part of a reply or several replies. */
  onData(listener: (chunk: string) => void): Unsubscribe;
  onDetach(listener: () => void): Unsubscribe;
  /** Does nothing when the port is already closed. */
  close(): Promise<void>;
}

export interface SerialPort extends SerialChannel {
  hasUsbHost(): boolean;
  /** Reads the system device list. Opens nothing and requests no permission. */
  list(): Promise<DeviceInfo[]>;
  requestPermission(deviceId: number): Promise<boolean>;
}
