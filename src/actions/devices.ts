import type { ConnectionManager } from './ConnectionManager';
import type { ActionDependencies } from './types';

export interface DeviceActions {
  checkUsbHost(): boolean;
  /** Leaves demo mode first, since demo mode makes no USB call. */
  scanDevices(): Promise<void>;
}

export function createDeviceActions(
  { services, stores }: ActionDependencies,
  connection: ConnectionManager,
): DeviceActions {
  const { devices, settings, serialLog } = stores;

  function checkUsbHost(): boolean {
    const hasUsbHost = services.serialPort.hasUsbHost();
    if (!hasUsbHost) devices.setState({ scanState: 'noUsbHost', devices: [] });
    return hasUsbHost;
  }

  async function scanDevices(): Promise<void> {
    devices.setState({ scanState: 'scanning' });
    if (settings.getValue().demoMode) await connection.disconnect();
    if (!checkUsbHost()) return;
    try {
      devices.setState({
        scanState: 'scanned',
        devices: await services.serialPort.list(),
      });
    } catch (error) {
      serialLog.getState().logEvent(`Scan failed: ${String(error)}`);
      devices.setState({ scanState: 'failed', devices: [] });
    }
  }

  return { checkUsbHost, scanDevices };
}
