import type { ControllerInfo } from './types';

export const APPROACH_DIRECTIONS = ['increasing', 'decreasing'] as const;

export interface Backlash {
  /** 0 disables compensation. */
  stepCount: number;
  approachDirection: (typeof APPROACH_DIRECTIONS)[number];
}

/** The app adds no compensation on top of the controller's own. */
export function hasFirmwareBacklash({
  firmwareBacklashSteps,
}: Pick<ControllerInfo, 'firmwareBacklashSteps'>): boolean {
  return (firmwareBacklashSteps ?? 0) > 0;
}

/**
 * Returns the next position to write on the way to `target`: an overshoot
 * within 0 to `effectiveMax` when the motor would otherwise arrive against
 * `approachDirection`, else `target` itself.
 */
export function getNextWaypoint(
  position: number,
  target: number,
  { stepCount, approachDirection }: Backlash,
  effectiveMax: number,
): number {
  if (approachDirection === 'increasing' && target < position) {
    return Math.max(target - stepCount, 0);
  }
  if (approachDirection === 'decreasing' && target > position) {
    return Math.min(target + stepCount, effectiveMax);
  }
  return target;
}
