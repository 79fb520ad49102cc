import { formatUsbId } from '@/helpers/format';
import type { Stores } from '@/stores/createStores';
import type { HistorySample } from '@/stores/history.store';

function getCurrentSample({ status }: Stores): HistorySample | null {
  const { position, temperatureC } = status.getState();
  return position === null
    ? null
    : { timeMs: Date.now(), position, temperatureC };
}

/** Stores the hardware position as the one to expect on the next connection. */
function storePosition({ status, lastPositions }: Stores): void {
  const { device, position } = status.getState();
  if (device === null || position === null) return;

  const positions = lastPositions.getValue();
  const key = formatUsbId(device);
  if (positions[key] !== position) {
    void lastPositions.setValue({ ...positions, [key]: position });
  }
}

/** Resolves a changed position notice in favour of the current count. */
export function acceptPosition(stores: Stores): void {
  stores.status.setState({ positionChange: null });
  storePosition(stores);
}

/** A differing stored position is kept until the user dismisses the notice, moves or corrects the count. */
export function compareWithStoredPosition(stores: Stores): void {
  const { device, position } = stores.status.getState();
  if (device === null || position === null) return;

  const storedPosition =
    stores.lastPositions.getValue()[formatUsbId(device)] ?? position;
  if (storedPosition === position) storePosition(stores);
  else {
    stores.status.setState({
      positionChange: { storedPosition, reportedPosition: position },
    });
  }
}

export function recordStop(stores: Stores): void {
  const sample = getCurrentSample(stores);
  if (sample === null) return;
  stores.history.getState().recordStop(sample);
  stores.status.setState({ referenceTemperatureC: sample.temperatureC });
  storePosition(stores);
}

export function recordIdlePoll(stores: Stores): void {
  const { referenceTemperatureC, temperatureC } = stores.status.getState();
  if (referenceTemperatureC === null && temperatureC !== null) {
    stores.status.setState({ referenceTemperatureC: temperatureC });
  }
  const sample = getCurrentSample(stores);
  if (sample !== null) stores.history.getState().recordPeriodicSample(sample);
}
