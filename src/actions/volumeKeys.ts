import type { Unsubscribe } from '@/focuser/SerialPort';
import type { Services, VolumeKeyEvent } from '@/services/types';

import type { MovementActions } from './movement';

/** A held key repeats about every 50 ms. Its release is lost when another window takes the focus. */
const REPEAT_TIMEOUT_MS = 300;

/** A press moves one step. A hold lasts only while the key keeps repeating, and starts once per press. */
export function bindVolumeKeys(
  services: Services,
  movement: MovementActions,
  stepSize: number,
): Unsubscribe {
  let canStartHold = false;
  let repeatTimer: ReturnType<typeof setTimeout> | undefined;

  function handleKey({ direction, action }: VolumeKeyEvent): void {
    clearTimeout(repeatTimer);
    if (action === 'repeat') {
      if (canStartHold) movement.startHold(direction * stepSize);
      repeatTimer = setTimeout(movement.endHold, REPEAT_TIMEOUT_MS);
    } else {
      movement.endHold();
      if (action === 'press') movement.moveBy(direction * stepSize);
    }
    canStartHold = action === 'press';
  }

  const releaseKeys = services.captureVolumeKeys(handleKey);
  return () => {
    releaseKeys();
    clearTimeout(repeatTimer);
    movement.endHold();
  };
}
