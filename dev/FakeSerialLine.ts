import { FrameDecoder } from '@/focuser/FrameDecoder';
import { SAVE_COMMAND } from '@/focuser/protocol';

import type { FakeFocuser } from './FakeFocuser';

/** Firmware 338 has the shortest request queue, and drops the newest request when it is full. */
const REQUEST_QUEUE_DEPTH = 4;
const BOOTLOADER_DURATION_MS = 1100;
const SAVE_DURATION_MS = 130;
const FIRST_CONVERSION_DELAY_MS = 100;
const CONVERSION_INTERVAL_MS = 2000;

export interface LineTiming {
  /** From opening the port to the first reply. 0: opening does not reset the controller. */
  bootDelayMs: number;
  /** How long each temperature conversion blocks an idle controller that has a probe. */
  conversionStallMs: number;
  /** Added to each reply's transmission time. */
  replyLatencyMs: number;
  /** Delivers each reply one character at a time. */
  isFragmented: boolean;
}

interface FakeSerialLineOptions {
  focuser: FakeFocuser;
  baudRate: number;
  timing: LineTiming;
  /** Returns what arrives in place of `reply`; null loses it. */
  transformReply(reply: string): string | null;
  onChunk(chunk: string): void;
}

/** The timing of one open port: transmission, boot, conversion stalls and the firmware's request queue. */
export class FakeSerialLine {
  private readonly options: FakeSerialLineOptions;
  private readonly decoder = new FrameDecoder();
  private readonly timers = new Set<ReturnType<typeof setTimeout>>();
  private readonly requestsInTransit: string[] = [];
  private readonly requestQueue: string[] = [];
  private readonly bootloaderEndTimeMs: number;
  private busyUntilMs: number;
  private nextConversionTimeMs: number;
  private lastRequestTimeMs = 0;
  private lastReplyTimeMs = 0;

  constructor(options: FakeSerialLineOptions) {
    const { bootDelayMs } = options.timing;
    this.options = options;
    this.bootloaderEndTimeMs =
      Date.now() + Math.min(bootDelayMs, BOOTLOADER_DURATION_MS);
    this.busyUntilMs = Date.now() + bootDelayMs;
    this.nextConversionTimeMs = this.busyUntilMs + FIRST_CONVERSION_DELAY_MS;
    if (bootDelayMs > 0) options.focuser.reset();
  }

  sendToController(data: string): void {
    for (const request of this.decoder.decodeChunk(data)) {
      this.lastRequestTimeMs =
        Math.max(Date.now(), this.lastRequestTimeMs) +
        this.getTransmissionMs(request);
      this.requestsInTransit.push(request);
      this.runAt(this.lastRequestTimeMs, () => this.receiveRequest());
    }
  }

  sendToHost(data: string): void {
    const { timing, onChunk } = this.options;
    let timeMs = Math.max(
      Date.now() + timing.replyLatencyMs,
      this.lastReplyTimeMs,
    );
    for (const chunk of timing.isFragmented ? [...data] : [data]) {
      timeMs += this.getTransmissionMs(chunk);
      this.runAt(timeMs, () => onChunk(chunk));
    }
    this.lastReplyTimeMs = timeMs;
  }

  /** Requests that were already written still reach the controller; their replies are lost. */
  close(): void {
    this.timers.forEach(clearTimeout);
    for (const request of [...this.requestQueue, ...this.requestsInTransit]) {
      this.options.focuser.handleRequest(request);
    }
  }

  private receiveRequest(): void {
    const request = this.requestsInTransit.shift();
    if (request === undefined || Date.now() < this.bootloaderEndTimeMs) return;
    if (this.requestQueue.length >= REQUEST_QUEUE_DEPTH) return;
    this.requestQueue.push(request);
    if (this.requestQueue.length === 1) this.serveRequests();
  }

  private serveRequests(): void {
    const { focuser, transformReply } = this.options;
    this.runDueConversions();
    while (Date.now() >= this.busyUntilMs) {
      const request = this.requestQueue.shift();
      if (request === undefined) return;
      if (request === SAVE_COMMAND) {
        this.busyUntilMs = Date.now() + SAVE_DURATION_MS;
      }
      const reply = focuser.handleRequest(request);
      const data = reply === null ? null : transformReply(reply);
      if (data !== null) this.sendToHost(data);
    }
    if (this.requestQueue.length > 0) {
      this.runAt(this.busyUntilMs, () => this.serveRequests());
    }
  }

  /** A conversion that falls due during a move starts when the motor stops. */
  private runDueConversions(): void {
    const { focuser, timing } = this.options;
    if (!focuser.hasProbe || timing.conversionStallMs === 0) return;
    for (;;) {
      const startTimeMs = Math.max(
        this.nextConversionTimeMs,
        focuser.motor.stopTimeMs,
      );
      if (startTimeMs > Date.now()) return;
      this.busyUntilMs = Math.max(
        this.busyUntilMs,
        startTimeMs + timing.conversionStallMs,
      );
      this.nextConversionTimeMs = startTimeMs + CONVERSION_INTERVAL_MS;
    }
  }

  /** Ten bits a character at 8N1. */
  private getTransmissionMs(data: string): number {
    return (data.length * 10_000) / this.options.baudRate;
  }

  private runAt(timeMs: number, callback: () => void): void {
    const timer = setTimeout(
      () => {
        this.timers.delete(timer);
        callback();
      },
      Math.ceil(timeMs - Date.now()),
    );
    this.timers.add(timer);
  }
}
