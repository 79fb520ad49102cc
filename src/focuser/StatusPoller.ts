import type { CommandQueue } from './CommandQueue';
import type { MoveController } from './MoveController';
import type { CancelTimer, PausableTimers } from './PausableTimers';
import { SAVE_COMMAND } from './protocol';

const IDLE_POLL_INTERVAL_MS = 2000;
const MOVING_POLL_INTERVAL_MS = 500;
const FAST_POLL_INTERVAL_MS = 50;
const FAST_POLL_DISTANCE = 250;
const SAVE_DELAY_MS = 2000;

interface StatusPollerOptions {
  queue: CommandQueue;
  timers: PausableTimers;
  moves: MoveController;
  hasProbe: boolean;
  onIdlePoll(temperatureC: number | null): void;
}

/**
 * The loop that drives an open connection. It runs one task at a time, so a
 * move, a poll and a controller setting never interleave.
 */
export class StatusPoller {
  private readonly options: StatusPollerOptions;
  private readonly idleTasks: (() => Promise<void>)[] = [];
  private savedPosition: number;
  private isPollDue = true;
  private isSaveDue = false;
  private cancelPollTimer: CancelTimer | null = null;
  private cancelSaveTimer: CancelTimer | null = null;
  private resumeLoop: (() => void) | null = null;

  constructor(options: StatusPollerOptions) {
    this.options = options;
    this.savedPosition = options.moves.motor.position;
  }

  /** The firmware saves on its own only after 10 to 120 s; a reset before then restores an old position. */
  get hasUnsavedPosition(): boolean {
    const { isRunning, position } = this.options.moves.motor;
    return isRunning || position !== this.savedPosition;
  }

  /** Rejects when a query fails or the queue is cancelled. */
  async runLoop(): Promise<never> {
    for (;;) {
      await this.runNextTask();
      this.updateSaveTimer();
    }
  }

  wakeLoop(): void {
    this.resumeLoop?.();
  }

  requestPoll(): void {
    this.isPollDue = true;
    this.wakeLoop();
  }

  /** Runs `task` once no move is active or pending. Never settles if the loop ends first. */
  runWhenIdle<Result>(task: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve) => {
      this.idleTasks.push(async () => resolve(await task()));
      this.wakeLoop();
    });
  }

  async saveIfNeeded(): Promise<void> {
    const { queue, moves } = this.options;
    if (!this.hasUnsavedPosition) return;
    queue.sendCommand(SAVE_COMMAND);
    // The save has no reply. This one shows that the EEPROM write is complete.
    await queue.query('isReady');
    this.savedPosition = moves.motor.position;
  }

  private async runNextTask(): Promise<void> {
    const { moves, timers } = this.options;
    if (timers.isPaused) return this.waitForRequest();
    if (moves.motor.hasUnconfirmedHalt) return this.confirmHalt();
    if (this.isPollDue) return this.pollStatus();
    if (this.canWriteMove()) return this.startMoveFromRest();
    if (!moves.isIdle) return this.waitForRequest();
    if (this.isSaveDue) {
      this.isSaveDue = false;
      return this.saveIfNeeded();
    }
    const idleTask = this.idleTasks.shift();
    return idleTask ? idleTask() : this.waitForRequest();
  }

  private waitForRequest(): Promise<void> {
    return new Promise((resolve) => {
      this.resumeLoop = resolve;
    });
  }

  private canWriteMove(): boolean {
    const { moves } = this.options;
    return moves.motor.isAtRest && moves.hasUnsentMove;
  }

  /** The last idle poll can be 2 s old, and a hand controller may have moved the motor since. */
  private async startMoveFromRest(): Promise<void> {
    const { queue, moves } = this.options;
    const position = await queue.query('position');
    if (position === moves.motor.position) await this.continueMove(Date.now());
    else this.isPollDue = true;
  }

  private async confirmHalt(): Promise<void> {
    await this.options.moves.motor.confirmHalt();
    await this.continueMove(Date.now());
  }

  private async pollStatus(): Promise<void> {
    const { queue, moves, hasProbe, onIdlePoll } = this.options;
    const startTimeMs = Date.now();
    await moves.motor.pollMotion();
    await this.continueMove(startTimeMs);
    // The firmware's temperature is stale during a move, and a constant without a probe.
    if (!moves.isIdle) return;
    onIdlePoll(hasProbe ? await queue.queryOptional('temperatureC') : null);
  }

  /** Follows a position read: writes the next move if there is one, and schedules the next poll. */
  private async continueMove(readTimeMs: number): Promise<void> {
    const { moves, timers } = this.options;
    if (this.canWriteMove()) await moves.writeNextMove();
    moves.publishStatus();

    const elapsedMs = Math.max(0, Date.now() - readTimeMs);
    this.isPollDue = false;
    this.cancelPollTimer?.();
    this.cancelPollTimer = timers.startTimer(
      Math.max(0, this.getPollIntervalMs() - elapsedMs),
      () => this.requestPoll(),
    );
  }

  private getPollIntervalMs(): number {
    const { isIdle, hasUnsentMove, motor } = this.options.moves;
    if (isIdle) return IDLE_POLL_INTERVAL_MS;
    const isAboutToRest =
      motor.activeTarget === null
        ? hasUnsentMove
        : Math.abs(motor.activeTarget - motor.position) <= FAST_POLL_DISTANCE;
    return isAboutToRest ? FAST_POLL_INTERVAL_MS : MOVING_POLL_INTERVAL_MS;
  }

  private updateSaveTimer(): void {
    const { moves, timers } = this.options;
    if (moves.isIdle && this.hasUnsavedPosition) {
      this.cancelSaveTimer ??= timers.startTimer(SAVE_DELAY_MS, () => {
        this.isSaveDue = true;
        this.wakeLoop();
      });
      return;
    }
    this.cancelSaveTimer?.();
    this.cancelSaveTimer = null;
    this.isSaveDue = false;
  }
}
