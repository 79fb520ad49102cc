import { type Backlash, getNextWaypoint } from './backlash';

interface PendingMove {
  /** null: relative to the position at which the motor comes to rest. */
  baseTarget: number | null;
  offset: number;
  backlash: Backlash | null;
}

/**
 * What the user has requested and the app has not written yet. The firmware
 * ignores a move during a move, so requests accumulate here into one target.
 */
export class MovePlan {
  /** The step that a held button repeats. */
  holdStep: number | null = null;
  private pendingMove: PendingMove | null = null;

  get hasTarget(): boolean {
    return this.pendingMove !== null;
  }

  get isEmpty(): boolean {
    return this.pendingMove === null && this.holdStep === null;
  }

  /** Returns `restPosition` when no target is pending. */
  getTarget(restPosition: number): number {
    const { baseTarget = null, offset = 0 } = this.pendingMove ?? {};
    return (baseTarget ?? restPosition) + offset;
  }

  setTarget(target: number, backlash: Backlash | null): void {
    this.holdStep = null;
    this.pendingMove = { baseTarget: target, offset: 0, backlash };
  }

  /** A step never overshoots, so it also drops the backlash compensation of a pending target. */
  addStep(step: number): void {
    const { baseTarget = null, offset = 0 } = this.pendingMove ?? {};
    this.pendingMove = { baseTarget, offset: offset + step, backlash: null };
  }

  /** Returns the next position to write. After an overshoot, the target stays pending. */
  takeWaypoint(position: number, effectiveMax: number): number {
    const target = this.getTarget(position);
    const backlash = this.pendingMove?.backlash;
    const waypoint = backlash
      ? getNextWaypoint(position, target, backlash, effectiveMax)
      : target;
    if (waypoint === target) this.pendingMove = null;
    return waypoint;
  }

  clear(): void {
    this.pendingMove = null;
    this.holdStep = null;
  }
}
