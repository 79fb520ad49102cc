import type { CommandQueue } from './CommandQueue';
import { type MotionSample, readMotionSample } from './controllerQueries';
import { getRangeExcess, type Limits } from './limits';
import type { PausableTimers } from './PausableTimers';
import { encodeMoveCommand, HALT_COMMAND } from './protocol';
import type { FocuserEvent } from './types';

interface MotorSupervisorOptions {
  queue: CommandQueue;
  timers: PausableTimers;
  initialSample: MotionSample;
  /** How long the motor may keep turning after a halt. */
  haltSettleMs: number;
  getLimits(): Limits;
  /** The motor did not do what was written. */
  onFault(event: FocuserEvent): void;
  onChange(): void;
}

/**
 * Writes moves and halts, and checks what the motor does in response, since the
 * firmware acknowledges neither. Only one of its async methods may run at a time.
 */
export class MotorSupervisor {
  position: number;
  /** The written target, until the motor reaches it, stops short or is halted. */
  activeTarget: number | null = null;
  /** Also true for motion that the app did not request, such as from a hand controller. */
  isRunning: boolean;
  /** A move written before `confirmHalt` succeeds can run the motor past its limits. */
  hasUnconfirmedHalt = false;

  private readonly options: MotorSupervisorOptions;
  private lastWrittenTarget: number | null = null;
  private moveOrigin = 0;
  private stationarySampleCount = 0;
  private haltCount = 0;
  private hasIgnoredHalt = false;

  constructor(options: MotorSupervisorOptions) {
    this.options = options;
    this.position = options.initialSample.position;
    this.isRunning = options.initialSample.isMoving;
  }

  get isAtRest(): boolean {
    return !this.isRunning && !this.hasUnconfirmedHalt;
  }

  halt(): void {
    this.options.queue.sendCommand(HALT_COMMAND);
    this.activeTarget = null;
    this.hasUnconfirmedHalt = true;
    this.haltCount += 1;
  }

  async writeMove(target: number): Promise<void> {
    const { queue, onChange } = this.options;
    queue.sendCommand(encodeMoveCommand(target));
    this.activeTarget = target;
    this.lastWrittenTarget = target;
    this.moveOrigin = this.position;
    this.stationarySampleCount = 0;
    this.isRunning = true;
    onChange();

    const reportedTarget = await queue.query('target');
    if (reportedTarget === target || this.hasUnconfirmedHalt) return;
    // Any target but the current position means that the motor is heading somewhere unvalidated.
    if (reportedTarget !== this.position) this.halt();
    await this.reportIgnoredMove();
  }

  async pollMotion(): Promise<void> {
    const { isMoving, position } = await readMotionSample(this.options.queue);
    const lastPosition = this.position;
    this.position = position;

    const fault = await this.detectRunaway(lastPosition);
    // A sample requested before a halt says nothing about the motor after it.
    if (this.hasUnconfirmedHalt) return;
    if (fault) {
      this.isRunning = true;
      this.halt();
      this.options.onFault(fault);
      return;
    }

    // Firmware 324 reports idle during a runaway, so a changing position also counts as motion.
    const isStationary = !isMoving && position === lastPosition;
    if (this.activeTarget === null) {
      this.isRunning = !isStationary;
    } else if (!isMoving && position === this.activeTarget) {
      this.endMove();
    } else {
      this.stationarySampleCount = isStationary
        ? this.stationarySampleCount + 1
        : 0;
      // One stationary sample can precede the first step.
      if (this.stationarySampleCount === 2) {
        await this.reportIncompleteMove(this.activeTarget);
      }
    }
  }

  /** The wait starts at the first reply, because a busy controller can process the halt late. */
  async confirmHalt(): Promise<void> {
    const { queue, timers, haltSettleMs, onChange } = this.options;
    const initialHaltCount = this.haltCount;

    const firstSample = await readMotionSample(queue);
    this.position = firstSample.position;
    this.isRunning = firstSample.isMoving || this.hasIgnoredHalt;
    onChange();

    await timers.sleep(haltSettleMs);
    const secondSample = await readMotionSample(queue);
    this.position = secondSample.position;
    this.hasIgnoredHalt =
      secondSample.isMoving || secondSample.position !== firstSample.position;
    this.isRunning = this.hasIgnoredHalt;

    if (this.hasIgnoredHalt) this.halt();
    this.hasUnconfirmedHalt = this.haltCount !== initialHaltCount;
  }

  /** Adopts a new step count that did not come from motion. */
  resetPosition(position: number): void {
    this.position = position;
    this.lastWrittenTarget = null;
  }

  private async detectRunaway(
    lastPosition: number,
  ): Promise<FocuserEvent | null> {
    const { queue, getLimits } = this.options;
    const limits = getLimits();
    if (
      getRangeExcess(this.position, limits) >
      getRangeExcess(lastPosition, limits)
    ) {
      return { type: 'haltedOutsideRange' };
    }

    const target = this.lastWrittenTarget;
    if (
      target === null ||
      Math.abs(this.position - target) <= Math.abs(lastPosition - target)
    ) {
      return null;
    }
    if ((await queue.query('target')) === target) {
      return { type: 'haltedMovingAway' };
    }
    // A hand controller or temperature compensation has set a target of its own.
    this.lastWrittenTarget = null;
    return null;
  }

  private endMove(): void {
    this.activeTarget = null;
    this.isRunning = false;
  }

  private async reportIncompleteMove(target: number): Promise<void> {
    if (this.position === this.moveOrigin) return this.reportIgnoredMove();
    this.endMove();
    this.options.onFault({
      type: 'moveEndedShort',
      position: this.position,
      target,
    });
  }

  private async reportIgnoredMove(): Promise<void> {
    const hasMotorSupply =
      await this.options.queue.queryOptional('hasMotorSupply');
    this.endMove();
    this.options.onFault({ type: 'moveIgnored', hasMotorSupply });
  }
}
