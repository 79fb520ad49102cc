import type { ConnectionError } from '@/focuser/ConnectionError';
import type { FocuserEvent } from '@/focuser/types';
import { formatSteps } from '@/helpers/format';
import { DISCONNECTED_STATUS } from '@/stores/status.store';

import {
  playHaptic,
  reportMoveProblem,
  reportRejection,
  showToast,
} from './feedback';
import { recordStop } from './positionRecords';
import type { ActionDependencies } from './types';

/** A shorter move ends too soon after its tap for a second vibration to be told apart. */
const LONG_MOVE_MS = 1000;

export function handleFocuserEvent(
  dependencies: ActionDependencies,
  event: FocuserEvent,
): void {
  const { services, stores, t } = dependencies;
  switch (event.type) {
    case 'moveEnded': {
      const position = formatSteps(event.position);
      recordStop(stores);
      services.announceToScreenReader(
        t(event.hasArrived ? 'move.arrived' : 'move.stopped', { position }),
      );
      if (event.hasArrived && event.durationMs >= LONG_MOVE_MS) {
        playHaptic(dependencies, 'arrival');
      }
      return;
    }
    case 'holdStepStarted':
      return playHaptic(dependencies, 'step');
    case 'moveRejected':
      return reportRejection(dependencies, event.rejection);
    case 'moveIgnored':
      return reportMoveProblem(
        dependencies,
        t(
          event.hasMotorSupply === false
            ? 'move.noMotorSupply'
            : 'move.ignored',
        ),
      );
    case 'moveEndedShort':
      return reportMoveProblem(
        dependencies,
        t('move.endedShort', {
          position: formatSteps(event.position),
          target: formatSteps(event.target),
        }),
      );
    default:
      stores.serialLog.getState().logEvent(event.type);
      return reportMoveProblem(dependencies, t(`move.${event.type}`));
  }
}

export function handleDetach(dependencies: ActionDependencies): void {
  const { status, devices } = dependencies.stores;
  const { moving, device } = status.getState();
  status.setState(DISCONNECTED_STATUS);
  // Android assigns a new deviceId when the adapter returns, so the old row is of no use.
  devices.setState((state) => ({
    devices: state.devices.filter(
      ({ deviceId }) => deviceId !== device?.deviceId,
    ),
  }));
  showToast(
    dependencies,
    dependencies.t(
      moving ? 'connection.unpluggedMoving' : 'connection.unplugged',
    ),
  );
}

/** Handles the failure of an established connection. */
export function handleConnectionLoss(
  dependencies: ActionDependencies,
  error: ConnectionError,
): void {
  const { stores, t } = dependencies;
  stores.serialLog.getState().logEvent(`Connection lost: ${error.message}`);
  playHaptic(dependencies, 'connectionLost');
  if (error.code === 'detached') return handleDetach(dependencies);

  stores.status.setState({
    connection: 'error',
    lastError: error.code,
    moving: false,
    targetPosition: null,
  });
  showToast(
    dependencies,
    t('connection.lost', { reason: t(`errors.${error.code}.title`) }),
  );
}
