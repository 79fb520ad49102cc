import { type Backlash, hasFirmwareBacklash } from './backlash';
import type { CommandQueue } from './CommandQueue';
import type { MotionSample, StartupInfo } from './controllerQueries';
import {
  getEffectiveMax,
  type Limits,
  type MoveRejection,
  validateStep,
  validateTarget,
} from './limits';
import { MotorSupervisor } from './MotorSupervisor';
import { MovePlan } from './MovePlan';
import type { PausableTimers } from './PausableTimers';
import type { FocuserEvent, MotionStatus } from './types';

const HALT_SETTLE_BASE_MS = 300;
/** A halt does not interrupt the firmware's backlash take-up; this is its slowest step period plus a margin. */
const HALT_SETTLE_PER_BACKLASH_STEP_MS = 17;

interface MoveControllerOptions {
  queue: CommandQueue;
  timers: PausableTimers;
  startupInfo: StartupInfo;
  initialSample: MotionSample;
  getSafetyMax(): number | null;
  onStatus(status: MotionStatus): void;
  onEvent(event: FocuserEvent): void;
  /** A request has left work for the poller. */
  onRequest(): void;
}

/** Validates the user's requests and decides which move to write next. */
export class MoveController {
  readonly motor: MotorSupervisor;
  readonly haltSettleMs: number;

  private readonly options: MoveControllerOptions;
  private readonly plan = new MovePlan();
  private previousPosition: number | null = null;
  /** Set from the first write of a move until it ends. Later taps and a return from an overshoot extend the move. */
  private moveStartTimeMs: number | null = null;
  private publishedPosition: number;
  private hasMoved = false;

  constructor(options: MoveControllerOptions) {
    const { queue, timers, initialSample, startupInfo } = options;
    this.options = options;
    this.publishedPosition = initialSample.position;
    this.haltSettleMs =
      HALT_SETTLE_BASE_MS +
      HALT_SETTLE_PER_BACKLASH_STEP_MS *
        (startupInfo.firmwareBacklashSteps ?? 0);
    this.motor = new MotorSupervisor({
      queue,
      timers,
      initialSample,
      haltSettleMs: this.haltSettleMs,
      getLimits: () => this.limits,
      onFault: (event) => this.abortMove(event),
      onChange: () => this.publishStatus(),
    });
  }

  get limits(): Limits {
    return {
      safetyMax: this.options.getSafetyMax(),
      deviceMax: this.options.startupInfo.deviceMax,
    };
  }

  get hasUnsentMove(): boolean {
    return !this.plan.isEmpty;
  }

  get isIdle(): boolean {
    return this.motor.isAtRest && this.plan.isEmpty;
  }

  private get expectedPosition(): number {
    return this.plan.getTarget(this.motor.activeTarget ?? this.motor.position);
  }

  moveTo(target: number, backlash: Backlash): MoveRejection | null {
    const rejection = validateTarget(target, this.limits);
    if (rejection) return rejection;

    this.haltRunningMotor();

    this.plan.setTarget(
      target,
      hasFirmwareBacklash(this.options.startupInfo) ? null : backlash,
    );
    this.commitRequest();
    return null;
  }

  moveBy(step: number): MoveRejection | null {
    const rejection = validateStep(this.expectedPosition, step, this.limits);
    if (rejection) return rejection;

    this.plan.addStep(step);
    this.commitRequest();
    return null;
  }

  /** Repeats `step` each time the motor arrives, until `endHold` or the last step within the limits. */
  startHold(step: number): MoveRejection | null {
    const rejection = validateStep(this.expectedPosition, step, this.limits);
    if (rejection) return rejection;

    this.plan.holdStep = step;
    this.commitRequest();
    return null;
  }

  endHold(): void {
    if (this.plan.holdStep !== null) this.cancelMove();
  }

  /** The user's STOP: writes a halt whatever the motor is believed to be doing. */
  stop(): void {
    this.motor.halt();
    this.cancelMove();
  }

  cancelMove(): void {
    this.haltRunningMotor();
    this.discardMove();
    this.commitRequest();
  }

  /** Lets a written move finish. Returns whether an unsent target was dropped. */
  dropUnsentMoves(): boolean {
    this.endHold();
    const { hasTarget } = this.plan;
    this.plan.clear();
    if (hasTarget) this.moveStartTimeMs = null;
    this.publishStatus();
    return hasTarget;
  }

  handleLimitChange(): void {
    const { activeTarget } = this.motor;
    if (activeTarget === null) return;
    const targets = [activeTarget, this.expectedPosition];
    if (targets.some((target) => validateTarget(target, this.limits))) {
      this.cancelMove();
      this.options.onEvent({ type: 'haltedByNewLimit' });
    }
  }

  /** Call only while the motor is at rest, directly after its position was read. */
  async writeNextMove(): Promise<void> {
    const { plan, motor, limits } = this;
    const isHoldStep = !plan.hasTarget;
    if (isHoldStep && plan.holdStep !== null) plan.addStep(plan.holdStep);

    const target = plan.getTarget(motor.position);
    const rejection = validateTarget(target, limits);
    if (rejection) return this.abortMove({ type: 'moveRejected', rejection });

    const waypoint = plan.takeWaypoint(
      motor.position,
      getEffectiveMax(limits) ?? target,
    );
    if (waypoint === motor.position) return;

    if (this.moveStartTimeMs === null) {
      this.moveStartTimeMs = Date.now();
      this.previousPosition = motor.position;
    }
    if (isHoldStep) this.options.onEvent({ type: 'holdStepStarted' });
    await motor.writeMove(waypoint);
  }

  /** Adopts a new step count, which invalidates positions from the old count. */
  resetPosition(position: number): void {
    this.motor.resetPosition(position);
    this.publishedPosition = position;
    this.previousPosition = null;
    this.publishStatus();
  }

  publishStatus(): void {
    const { position, activeTarget, isRunning } = this.motor;
    const hasTarget = this.plan.hasTarget || activeTarget !== null;
    this.hasMoved ||= position !== this.publishedPosition;
    this.publishedPosition = position;
    this.options.onStatus({
      position,
      moving: isRunning || this.hasUnsentMove,
      targetPosition: hasTarget ? this.expectedPosition : null,
      previousPosition: this.previousPosition,
    });
    if (this.isIdle) this.finishMove();
  }

  private finishMove(): void {
    const { hasMoved, moveStartTimeMs } = this;
    this.hasMoved = false;
    this.moveStartTimeMs = null;
    if (!hasMoved) return;
    this.options.onEvent({
      type: 'moveEnded',
      position: this.motor.position,
      hasArrived: moveStartTimeMs !== null,
      durationMs: moveStartTimeMs === null ? 0 : Date.now() - moveStartTimeMs,
    });
  }

  /** ESP firmware applies a halt received while idle to the next move, so an idle motor gets none. */
  private haltRunningMotor(): void {
    if (this.motor.isRunning && !this.motor.hasUnconfirmedHalt) {
      this.motor.halt();
    }
  }

  private discardMove(): void {
    this.plan.clear();
    this.moveStartTimeMs = null;
  }

  private abortMove(event: FocuserEvent): void {
    this.discardMove();
    this.options.onEvent(event);
  }

  private commitRequest(): void {
    this.publishStatus();
    this.options.onRequest();
  }
}
