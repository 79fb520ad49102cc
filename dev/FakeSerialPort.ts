import {
  ConnectionError,
  type ConnectionErrorCode,
} from '@/focuser/ConnectionError';
import type { DeviceInfo, SerialPort, Unsubscribe } from '@/focuser/SerialPort';
import type { SerialSettings } from '@/focuser/serialSettings';

import { FakeFocuser } from './FakeFocuser';
import { FakeSerialLine, type LineTiming } from './FakeSerialLine';

export const GARBAGE_REPLY = '\xfe\x00\x9c~#';

export const FAKE_ADAPTER: DeviceInfo = {
  deviceId: 1002,
  vendorId: 0x1a86,
  productId: 0x7523,
  manufacturer: null,
  productName: 'USB Serial',
  chipFamily: 'CH34x',
};

/** A USB adapter with a controller behind it. Its public fields select faults, and can change at any time. */
export class FakeSerialPort implements SerialPort {
  readonly focuser: FakeFocuser;
  readonly timing: LineTiming = {
    bootDelayMs: 0,
    conversionStallMs: 0,
    replyLatencyMs: 0,
    isFragmented: false,
  };
  devices: DeviceInfo[] = [FAKE_ADAPTER];
  isUsbHostSupported = true;
  controllerBaudRate = 9600;
  openErrorCode: ConnectionErrorCode | null = null;
  isSilent = false;
  isGarbled = false;
  /** Each entry replaces one upcoming reply; null loses it. */
  readonly replyReplacements: (string | null)[] = [];
  answerPermissionRequest: () => Promise<boolean> = () => Promise.resolve(true);

  readonly writeLog: string[] = [];
  readonly openLog: SerialSettings[] = [];
  onWrite: (data: string) => void = () => {};

  private readonly dataListeners = new Set<(chunk: string) => void>();
  private readonly detachListeners = new Set<() => void>();
  private line: FakeSerialLine | null = null;
  private hasPermission = false;

  constructor(focuser: FakeFocuser = new FakeFocuser()) {
    this.focuser = focuser;
  }

  get isOpen(): boolean {
    return this.line !== null;
  }

  get listenerCount(): number {
    return this.dataListeners.size + this.detachListeners.size;
  }

  hasUsbHost(): boolean {
    return this.isUsbHostSupported;
  }

  async list(): Promise<DeviceInfo[]> {
    return this.isUsbHostSupported ? this.devices : [];
  }

  async requestPermission(): Promise<boolean> {
    this.hasPermission ||= await this.answerPermissionRequest();
    return this.hasPermission;
  }

  async open(deviceId: number, settings: SerialSettings): Promise<void> {
    if (this.line) {
      throw new Error(`open(deviceId=${deviceId}) was called on an open port`);
    }
    if (!this.devices.some((device) => device.deviceId === deviceId)) {
      throw new ConnectionError('detached');
    }
    if (!this.hasPermission) throw new ConnectionError('permissionDenied');
    if (this.openErrorCode) throw new ConnectionError(this.openErrorCode);
    // The CH34x driver rejects these two values.
    if (settings.stopBits === 1.5) {
      throw new ConnectionError('unsupportedStopBits');
    }
    if (!['none', 'rtscts'].includes(settings.flowControl)) {
      throw new ConnectionError('unsupportedFlowControl');
    }

    this.openLog.push(settings);
    this.line = new FakeSerialLine({
      focuser: this.focuser,
      baudRate: settings.baudRate,
      timing: this.timing,
      transformReply: (reply) => this.transformReply(reply, settings.baudRate),
      onChunk: (chunk) =>
        this.dataListeners.forEach((listener) => listener(chunk)),
    });
  }

  async write(data: string): Promise<void> {
    if (!this.line) {
      throw new Error(`write(${data}) was called on a closed port`);
    }
    this.writeLog.push(data);
    this.onWrite(data);
    this.line.sendToController(data);
  }

  onData(listener: (chunk: string) => void): Unsubscribe {
    this.dataListeners.add(listener);
    return () => this.dataListeners.delete(listener);
  }

  onDetach(listener: () => void): Unsubscribe {
    this.detachListeners.add(listener);
    return () => this.detachListeners.delete(listener);
  }

  async close(): Promise<void> {
    this.line?.close();
    this.line = null;
  }

  /** Sends `data` to the app without a request. */
  emitData(data: string): void {
    this.line?.sendToHost(data);
  }

  detach(): void {
    const wasOpen = this.isOpen;
    this.devices = [];
    this.hasPermission = false;
    void this.close();
    if (wasOpen) this.detachListeners.forEach((listener) => listener());
  }

  attach(): void {
    this.devices = [FAKE_ADAPTER];
  }

  private transformReply(reply: string, baudRate: number): string | null {
    if (this.isSilent || baudRate !== this.controllerBaudRate) return null;
    if (this.isGarbled) return GARBAGE_REPLY;
    const replacement = this.replyReplacements.shift();
    return replacement === undefined ? reply : replacement;
  }
}
