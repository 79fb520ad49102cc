import { formatUsbId } from '@/helpers/format';
import type { Stores } from '@/stores/createStores';
import type { HistorySample } from '@/stores/history.store';

function getCurrentSample({ status }: Stores): HistorySample | null {
  const { position, temperatureC } = status.getState();
  return position === null
    ? null
    : { timeMs: Date.now(), position, temperatureC };
}

/** Stores the hardware position as the one to expect next time, which resolves a changed position notice. */
export function acceptPosition({ status, lastPositions }: Stores): void {
  const { device, position } = status.getState();
  if (device === null || position === null) return;
  status.setState({ positionChange: null });

  const positions = lastPositions.getValue();
  const key = formatUsbId(device);
  if (positions[key] !== position)
    void lastPositions.setValue({ ...positions, [key]: position });
}

/** A differing stored position is kept until the user dismisses the notice, moves or corrects the count. */
export function compareWithStoredPosition(stores: Stores): void {
  const { device, position } = stores.status.getState();
  if (device === null || position === null) return;

  const storedPosition =
    stores.lastPositions.getValue()[formatUsbId(device)] ?? position;
  if (storedPosition === position) acceptPosition(stores);
  else
    stores.status.setState({
      positionChange: { storedPosition, reportedPosition: position },
    });
}

export function recordStop(stores: Stores): void {
  const sample = getCurrentSample(stores);
  if (sample === null) return;
  stores.history.getState().recordStop(sample);
  stores.status.setState({ referenceTemperatureC: sample.temperatureC });
  acceptPosition(stores);
}

/** Call after each reading while online. */
export function recordReading(stores: Stores): void {
  const { moving, referenceTemperatureC, temperatureC } =
    stores.status.getState();
  if (referenceTemperatureC === null && temperatureC !== null) {
    stores.status.setState({ referenceTemperatureC: temperatureC });
  }
  const sample = getCurrentSample(stores);
  if (sample !== null && !moving)
    stores.history.getState().recordPeriodicSample(sample);
}
