import { CommandQueue } from './CommandQueue';
import { ConnectionError } from './ConnectionError';
import { readMotionSample, readStartupInfo } from './controllerQueries';
import { ControllerSettings } from './ControllerSettings';
import { Handshake } from './Handshake';
import { MoveController } from './MoveController';
import { PausableTimers } from './PausableTimers';
import { HALT_COMMAND, SAVE_COMMAND } from './protocol';
import type { SerialChannel, Unsubscribe } from './SerialPort';
import type { SerialSettings } from './serialSettings';
import { StatusPoller } from './StatusPoller';
import type { FocuserEvent, FocuserReadings, LogTraffic } from './types';

/** The protocol is ASCII. */
const MIN_DATA_BITS = 7;
/** The controller needs about 130 ms to write its EEPROM. */
const SAVE_DURATION_MS = 200;

interface FocuserConnectionOptions {
  port: SerialChannel;
  deviceId: number;
  settings: SerialSettings;
  getSafetyMax(): number | null;
  logTraffic: LogTraffic;
  onPortOpened(): void;
  onReadings(readings: Partial<FocuserReadings>): void;
  onEvent(event: FocuserEvent): void;
  /** Called only after `open` has resolved. The port stays open unless the code is `detached`, which can follow another failure. */
  onFailure(error: ConnectionError): void;
}

/** Exists once the controller has answered the startup queries. */
interface Session {
  moves: MoveController;
  poller: StatusPoller;
  controllerSettings: ControllerSettings;
}

/** Owns the port for one connection. Closing it cancels every timer, query and listener. */
export class FocuserConnection {
  private readonly options: FocuserConnectionOptions;
  private readonly timers = new PausableTimers();
  private readonly queue: CommandQueue;
  private readonly handshake: Handshake;
  private readonly subscriptions: Unsubscribe[] = [];
  /** Rejects with the first failure or with `cancelled`, which ends whatever is being awaited. */
  private readonly interruption: Promise<never>;
  private rejectInterruption: (error: ConnectionError) => void = () => {};
  private receiver: Handshake | CommandQueue;
  private session: Session | null = null;
  private portOpening: Promise<void> | null = null;
  private closing: Promise<void> | null = null;
  private isPortOpen = false;
  private isInterrupted = false;
  private hasDroppedTarget = false;

  constructor(options: FocuserConnectionOptions) {
    const linkOptions = {
      write: (data: string, isPoll: boolean) => this.write(data, isPoll),
      timers: this.timers,
      timeoutMs: options.settings.timeoutMs,
      logTraffic: options.logTraffic,
    };
    this.options = options;
    this.handshake = new Handshake(linkOptions);
    this.queue = new CommandQueue({
      ...linkOptions,
      onUnparseableReplies: () =>
        this.handleFailure(new ConnectionError('unparseableReplies')),
    });
    this.receiver = this.handshake;
    this.interruption = new Promise((_resolve, reject) => {
      this.rejectInterruption = reject;
    });
    this.interruption.catch(() => undefined);
  }

  /** null unless the connection accepts requests. */
  get moves(): MoveController | null {
    return this.activeSession?.moves ?? null;
  }

  /** null unless the connection accepts requests. */
  get controllerSettings(): ControllerSettings | null {
    return this.activeSession?.controllerSettings ?? null;
  }

  private get activeSession(): Session | null {
    return this.isInterrupted || this.closing ? null : this.session;
  }

  /** Rejects with a `ConnectionError`, after closing the port. */
  async open(): Promise<void> {
    try {
      await Promise.race([this.startSession(), this.interruption]);
    } catch (error) {
      await this.close();
      throw error;
    }
  }

  /** Halts an active move and saves an unsaved position first. */
  close(): Promise<void> {
    this.closing ??= this.finishSession().then(() => this.releasePort());
    return this.closing;
  }

  /** Also works after a failure, as long as the port is open. */
  stop(): void {
    if (this.session && !this.isInterrupted) this.session.moves.stop();
    else if (this.session) this.write(HALT_COMMAND, false);
  }

  enterBackground(): void {
    if (this.moves?.dropUnsentMoves()) this.hasDroppedTarget = true;
    this.timers.pause();
  }

  enterForeground(): void {
    this.timers.resume();
    this.session?.poller.requestPoll();
    if (this.hasDroppedTarget) this.options.onEvent({ type: 'targetDropped' });
    this.hasDroppedTarget = false;
  }

  private async startSession(): Promise<void> {
    const { timers, queue } = this;
    const { getSafetyMax, onEvent } = this.options;
    await this.openPort();
    await this.handshake.waitForController();
    this.receiver = queue;
    const startupInfo = await readStartupInfo(queue);
    const initialSample = await readMotionSample(queue);
    if (this.isInterrupted) return;

    const moves = new MoveController({
      queue,
      timers,
      startupInfo,
      initialSample,
      getSafetyMax,
      onStatus: (status) => this.publishReadings(status),
      onEvent,
      onRequest: () => poller.wakeLoop(),
    });
    const poller: StatusPoller = new StatusPoller({
      queue,
      timers,
      moves,
      hasProbe: startupInfo.hasProbe === true,
      onIdlePoll: (temperatureC) => this.publishReadings({ temperatureC }),
    });
    const controllerSettings = new ControllerSettings({
      queue,
      moves,
      poller,
      interruption: this.interruption,
      isClosing: () => this.closing !== null,
      onReadings: (readings) => this.publishReadings(readings),
    });
    this.session = { moves, poller, controllerSettings };
    this.publishReadings(startupInfo);
    moves.publishStatus();
    controllerSettings.refreshDetails();
    poller.runLoop().catch((error: unknown) => {
      const isExpected = error instanceof ConnectionError;
      this.handleFailure(
        isExpected
          ? error
          : new ConnectionError('notResponding', String(error)),
      );
    });
  }

  private async openPort(): Promise<void> {
    const { port, deviceId, settings, onPortOpened } = this.options;
    if (settings.dataBits < MIN_DATA_BITS) {
      throw new ConnectionError(
        'tooFewDataBits',
        `dataBits is ${settings.dataBits}`,
      );
    }
    this.subscriptions.push(
      port.onData((chunk) => this.receiver.receiveChunk(chunk)),
      port.onDetach(() => this.handleDetach()),
    );
    this.portOpening = port.open(deviceId, settings);
    await this.portOpening;
    if (this.isInterrupted) throw new ConnectionError('cancelled');
    this.isPortOpen = true;
    onPortOpened();
  }

  /** A failed write is only logged: the port reports a detach itself, and any other cause ends in a reply timeout. */
  private write(data: string, isPoll: boolean): void {
    const { port, logTraffic } = this.options;
    if (!this.isPortOpen) return;
    port.write(data).catch((error: unknown) => {
      logTraffic({
        kind: 'event',
        text: `Write of ${data} failed: ${String(error)}`,
        isPoll: false,
      });
    });
    logTraffic({ kind: 'sent', text: data, isPoll });
  }

  /** A task whose reply arrived just before an interruption must not overwrite the state that follows it. */
  private publishReadings(readings: Partial<FocuserReadings>): void {
    if (!this.isInterrupted) this.options.onReadings(readings);
  }

  private interrupt(error: ConnectionError): void {
    this.isInterrupted = true;
    this.rejectInterruption(error);
    this.queue.cancel();
    this.timers.cancelAll();
  }

  private handleFailure(error: ConnectionError): void {
    if (this.isInterrupted) return;
    const isEstablished = this.activeSession !== null;
    if (this.session?.moves.motor.isRunning) this.write(HALT_COMMAND, false);
    this.interrupt(error);
    if (isEstablished) this.options.onFailure(error);
  }

  private handleDetach(): void {
    const error = new ConnectionError('detached');
    const isEstablished = this.session !== null && this.closing === null;
    this.isPortOpen = false;
    this.interrupt(error);
    void this.close();
    if (isEstablished) this.options.onFailure(error);
  }

  private async finishSession(): Promise<void> {
    if (this.session && !this.isInterrupted) {
      const { moves, poller } = this.session;
      moves.cancelMove();
      // The deadline covers a motor that a hand controller keeps moving.
      const deadlineMs =
        2 * (moves.haltSettleMs + this.options.settings.timeoutMs);
      await Promise.race([
        poller.runWhenIdle(() => poller.saveIfNeeded()),
        this.timers.sleep(deadlineMs),
        this.interruption.catch(() => undefined),
      ]);
    }
    this.interrupt(new ConnectionError('cancelled'));

    // Replies have failed, but the controller may still receive.
    if (this.isPortOpen && this.session?.poller.hasUnsavedPosition) {
      this.write(SAVE_COMMAND, false);
      await new Promise((resolve) => setTimeout(resolve, SAVE_DURATION_MS));
    }
  }

  private async releasePort(): Promise<void> {
    this.isPortOpen = false;
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    // A port that is still opening can only be closed afterwards.
    await this.portOpening
      ?.then(() => this.options.port.close())
      .catch(() => undefined);
  }
}
