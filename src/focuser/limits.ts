export const MAX_POSITION = 10_000_000;

export interface Limits {
  safetyMax: number | null;
  deviceMax: number | null;
}

export type MoveRejection =
  | { code: 'notConnected' }
  | { code: 'safetyMaxUnset' }
  | { code: 'notInteger' }
  | { code: 'belowZero'; target: number }
  | { code: 'aboveSafetyMax'; target: number; limit: number }
  | { code: 'aboveDeviceMax'; target: number; limit: number }
  | { code: 'positionAboveLimit'; position: number; limit: number };

/** Returns null while `safetyMax` is unset, when no target is valid. */
export function getEffectiveMax({
  safetyMax,
  deviceMax,
}: Limits): number | null {
  return safetyMax === null
    ? null
    : Math.min(safetyMax, deviceMax ?? safetyMax);
}

export function isSafetyMaxAboveDeviceMax(limits: Limits): boolean {
  return getEffectiveMax(limits) !== limits.safetyMax;
}

/** The one check that every target passes, when requested and again when written. */
export function validateTarget(
  target: number,
  limits: Limits,
): MoveRejection | null {
  const limit = getEffectiveMax(limits);
  if (limit === null) return { code: 'safetyMaxUnset' };
  if (!Number.isInteger(target)) return { code: 'notInteger' };
  if (target < 0) return { code: 'belowZero', target };
  if (target <= limit) return null;

  const code = limit === limits.safetyMax ? 'aboveSafetyMax' : 'aboveDeviceMax';
  return { code, target, limit };
}

/** Like `validateTarget`, but reports when the step fails because `position` is itself above the limit. */
export function validateStep(
  position: number,
  step: number,
  limits: Limits,
): MoveRejection | null {
  const rejection = validateTarget(position + step, limits);
  if (rejection && 'limit' in rejection && position > rejection.limit) {
    return { code: 'positionAboveLimit', position, limit: rejection.limit };
  }
  return rejection;
}

/** Returns how many steps `position` lies outside the permitted range; 0 inside it. */
export function getRangeExcess(position: number, limits: Limits): number {
  const limit = getEffectiveMax(limits) ?? limits.deviceMax ?? Infinity;
  return Math.max(0, -position, position - limit);
}
