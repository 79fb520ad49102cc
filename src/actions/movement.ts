import { type MoveRejection, validateTarget } from '@/focuser/limits';
import type { MoveController } from '@/focuser/MoveController';
import {
  formatDistance,
  formatSteps,
  formatTemperature,
} from '@/helpers/format';

import type { ConnectionManager } from './ConnectionManager';
import { playHaptic, reportRejection } from './feedback';
import { getActiveLimits } from './safety';
import type { ActionDependencies } from './types';

/** A position that the user recalls rather than types: a preset, a history row or Previous. */
export interface RecalledPosition {
  position: number;
  name?: string;
  temperatureC?: number | null;
}

export interface MovementActions {
  moveTo(target: number): void;
  moveBy(step: number): void;
  startHold(step: number): void;
  endHold(): void;
  stop(): void;
  /** Rejects an invalid target at once; otherwise asks first. */
  confirmMoveTo(recalled: RecalledPosition): Promise<void>;
  returnToPrevious(): void;
}

export function createMovementActions(
  dependencies: ActionDependencies,
  connection: ConnectionManager,
): MovementActions {
  const { stores, t } = dependencies;

  function submitRequest(
    request: (moves: MoveController) => MoveRejection | null,
  ): void {
    const moves = connection.current?.moves;
    const rejection = moves
      ? request(moves)
      : ({ code: 'notConnected' } as const);
    if (rejection) reportRejection(dependencies, rejection);
    else playHaptic(dependencies, 'step');
  }

  function moveTo(target: number): void {
    const { backlashSteps, approachDirection } = stores.settings.getValue();
    submitRequest((moves) =>
      moves.moveTo(target, { stepCount: backlashSteps, approachDirection }),
    );
  }

  function describeMove({
    position: target,
    temperatureC: recordedTemperatureC,
  }: RecalledPosition): [string, string][] {
    const { position, temperatureC } = stores.status.getState();
    const details: [string, string][] = [
      [t('move.currentPosition'), formatSteps(position)],
      [t('move.distance'), formatDistance(target - (position ?? target))],
    ];
    if (typeof recordedTemperatureC === 'number') {
      details.push(
        [
          t('move.recordedTemperature'),
          formatTemperature(recordedTemperatureC),
        ],
        [t('move.currentTemperature'), formatTemperature(temperatureC)],
      );
    }
    return details;
  }

  async function confirmMoveTo(recalled: RecalledPosition): Promise<void> {
    const rejection = validateTarget(
      recalled.position,
      getActiveLimits(stores),
    );
    if (rejection) return reportRejection(dependencies, rejection);

    const isConfirmed = await stores.overlays.getState().requestConfirmation({
      title: t('move.confirmTitle', { target: formatSteps(recalled.position) }),
      message: recalled.name,
      details: describeMove(recalled),
      confirmLabel: t('move.confirm'),
    });
    if (isConfirmed) moveTo(recalled.position);
  }

  function returnToPrevious(): void {
    const { position, previousPosition } = stores.status.getState();
    if (position === null || previousPosition === null) return;
    const largestStep = Math.max(...stores.settings.getValue().fixedSteps);
    if (Math.abs(previousPosition - position) > largestStep) {
      void confirmMoveTo({ position: previousPosition });
    } else moveTo(previousPosition);
  }

  return {
    moveTo,
    confirmMoveTo,
    returnToPrevious,
    moveBy: (step) => submitRequest((moves) => moves.moveBy(step)),
    startHold: (step) => submitRequest((moves) => moves.startHold(step)),
    endHold: () => connection.current?.moves?.endHold(),
    stop: () => connection.current?.stop(),
  };
}
