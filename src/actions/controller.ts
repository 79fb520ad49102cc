import type { MotorSpeed } from '@/focuser/protocol';
import { formatSteps } from '@/helpers/format';
import type { NoticeName } from '@/stores/status.store';

import type { ConnectionManager } from './ConnectionManager';
import { reportMoveProblem, showToast } from './feedback';
import { acceptPosition } from './positionRecords';
import type { ActionDependencies } from './types';

export interface ControllerActions {
  refreshDetails(): void;
  setSpeed(speed: MotorSpeed): Promise<void>;
  /** Asks first, then overwrites the controller's step count. */
  confirmSetPosition(position: number): Promise<void>;
  dismissPositionChange(): void;
  dismissNotice(name: NoticeName): void;
}

export function createControllerActions(
  dependencies: ActionDependencies,
  connection: ConnectionManager,
): ControllerActions {
  const { stores, t } = dependencies;

  async function confirmSetPosition(position: number): Promise<void> {
    const isConfirmed = await stores.overlays.getState().requestConfirmation({
      title: t('details.confirmPositionTitle', {
        position: formatSteps(position),
      }),
      message: t('details.confirmPositionMessage'),
      details: [
        [t('details.oldCount'), formatSteps(stores.status.getState().position)],
        [t('details.newCount'), formatSteps(position)],
      ],
      confirmLabel: t('details.confirmPosition'),
    });
    if (!isConfirmed) return;
    if (
      !(await connection.current?.controllerSettings?.setPosition(position))
    ) {
      return reportMoveProblem(dependencies, t('details.notConfirmed'));
    }
    // The recorded stops are in the old count, so returning to one would miss.
    stores.history.getState().clearHistory();
    acceptPosition(stores);
    showToast(
      dependencies,
      t('details.positionSet', { position: formatSteps(position) }),
    );
  }

  return {
    confirmSetPosition,
    refreshDetails: () =>
      connection.current?.controllerSettings?.refreshDetails(),
    async setSpeed(speed) {
      if (!(await connection.current?.controllerSettings?.setSpeed(speed))) {
        reportMoveProblem(dependencies, t('details.notConfirmed'));
      }
    },
    dismissPositionChange: () => acceptPosition(stores),
    dismissNotice: (name) =>
      stores.status.setState((status) => ({
        dismissedNotices: [...status.dismissedNotices, name],
      })),
  };
}
