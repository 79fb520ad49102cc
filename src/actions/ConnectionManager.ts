import { createDemoChannel } from '@/demo/createDemoChannel';
import { ConnectionError, isReplyFailure } from '@/focuser/ConnectionError';
import { FocuserConnection } from '@/focuser/FocuserConnection';
import type { DeviceInfo } from '@/focuser/SerialPort';
import {
  BAUD_RATE_SEARCH_ORDER,
  DEFAULT_SERIAL_SETTINGS,
  type SerialSettings,
} from '@/focuser/serialSettings';
import { formatLineSettings, formatUsbId } from '@/helpers/format';
import { DISCONNECTED_STATUS } from '@/stores/status.store';

import { showToast } from './feedback';
import {
  handleConnectionLoss,
  handleDetach,
  handleFocuserEvent,
} from './focuserEvents';
import { compareWithStoredPosition, recordIdlePoll } from './positionRecords';
import { getActiveLimits, needsSafetyMaxReview } from './safety';
import type { ActionDependencies } from './types';

/** Throws `cancelled` once the user has abandoned the attempt that it belongs to. */
type AssertActive = () => void;

/** Holds the app's one connection and mirrors it into the stores. Each connect method resolves with whether it connected. */
export class ConnectionManager {
  current: FocuserConnection | null = null;

  private readonly dependencies: ActionDependencies;
  private activeAttempt: symbol | null = null;
  private isInForeground = true;

  constructor(dependencies: ActionDependencies) {
    this.dependencies = dependencies;
    dependencies.stores.settings.subscribe(() =>
      this.current?.moves?.handleLimitChange(),
    );
  }

  connectDemo(): Promise<boolean> {
    return this.runAttempt(null, () =>
      this.openConnection(null, DEFAULT_SERIAL_SETTINGS),
    );
  }

  connectDevice(device: DeviceInfo): Promise<boolean> {
    return this.runAttempt(device, async (assertActive) => {
      await this.requestPermission(device);
      assertActive();
      await this.openConnection(
        device,
        this.dependencies.stores.serialSettings.getValue(),
      );
    });
  }

  reconnect(): Promise<boolean> {
    const { device } = this.dependencies.stores.status.getState();
    return device ? this.connectDevice(device) : this.connectDemo();
  }

  /** Tries every other baud rate on the device whose handshake failed, and stores the first that answers. */
  async searchBaudRates(): Promise<boolean> {
    const { status, serialSettings } = this.dependencies.stores;
    const { device, portSettings } = status.getState();
    if (!device) return false;
    const baudRates = BAUD_RATE_SEARCH_ORDER.filter(
      (baudRate) => baudRate !== portSettings?.baudRate,
    );

    return this.runAttempt(device, async (assertActive) => {
      await this.requestPermission(device);
      for (const [index, baudRate] of baudRates.entries()) {
        assertActive();
        status.setState({
          baudSearch: {
            attemptNumber: index + 1,
            attemptCount: baudRates.length,
          },
        });
        try {
          await this.openConnection(device, {
            ...serialSettings.getValue(),
            baudRate,
          });
        } catch (error) {
          if (error instanceof ConnectionError && isReplyFailure(error.code)) {
            continue;
          }
          throw error;
        }
        assertActive();
        serialSettings.updateFields({ baudRate });
        showToast(
          this.dependencies,
          this.dependencies.t('devices.baudRateFound', { baudRate }),
        );
        return;
      }
      status.setState({ portSettings });
      throw new ConnectionError('notResponding', 'no baud rate answered');
    });
  }

  /** Also cancels an attempt in progress, and leaves demo mode. */
  async disconnect(): Promise<void> {
    const { stores, services, t } = this.dependencies;
    this.activeAttempt = null;
    stores.settings.updateFields({ demoMode: false });
    await this.closeCurrent();
    if (this.activeAttempt !== null) return;
    stores.status.setState(DISCONNECTED_STATUS);
    services.announceToScreenReader(t('connection.state.disconnected'));
  }

  setForeground(isInForeground: boolean): void {
    if (isInForeground === this.isInForeground) return;
    this.isInForeground = isInForeground;
    if (isInForeground) this.current?.enterForeground();
    else this.current?.enterBackground();
  }

  /** `device` is null for the demo. */
  private async runAttempt(
    device: DeviceInfo | null,
    connect: (assertActive: AssertActive) => Promise<void>,
  ): Promise<boolean> {
    const { status, settings, history } = this.dependencies.stores;
    if (this.activeAttempt !== null) return false;
    const attempt = Symbol('attempt');
    this.activeAttempt = attempt;
    const assertActive = (): void => {
      if (this.activeAttempt !== attempt) {
        throw new ConnectionError('cancelled');
      }
    };

    try {
      await this.closeCurrent();
      assertActive();
      settings.updateFields({ demoMode: device === null });
      history.getState().clearHistory();
      status.setState({
        ...DISCONNECTED_STATUS,
        connection: 'connecting',
        device,
        stage: 'permission',
      });
      await connect(assertActive);
      assertActive();
      this.finishAttempt(device);
      return true;
    } catch (error) {
      if (this.activeAttempt === attempt) this.failAttempt(error);
      return false;
    }
  }

  private finishAttempt(device: DeviceInfo | null): void {
    const { stores } = this.dependencies;
    this.activeAttempt = null;
    stores.serialLog.getState().logEvent('Connected');
    stores.status.setState({
      connection: device ? 'connected' : 'demo',
      stage: null,
      baudSearch: null,
    });
    compareWithStoredPosition(stores);
    if (needsSafetyMaxReview(stores)) {
      stores.overlays.getState().setSafetySheetOpen(true);
    }
  }

  private failAttempt(error: unknown): void {
    const { stores, services, t } = this.dependencies;
    const { code, message } =
      error instanceof ConnectionError
        ? error
        : new ConnectionError('openFailed', String(error));
    this.activeAttempt = null;
    this.current = null;
    stores.serialLog.getState().logEvent(`Connection failed: ${message}`);
    if (code === 'detached' || code === 'cancelled') {
      return handleDetach(this.dependencies);
    }

    stores.status.setState({
      connection: code === 'permissionDenied' ? 'disconnected' : 'error',
      lastError: code,
    });
    services.announceToScreenReader(t(`errors.${code}.title`));
  }

  private async requestPermission(device: DeviceInfo): Promise<void> {
    const isGranted =
      await this.dependencies.services.serialPort.requestPermission(
        device.deviceId,
      );
    if (!isGranted) throw new ConnectionError('permissionDenied');
  }

  private async openConnection(
    device: DeviceInfo | null,
    settings: SerialSettings,
  ): Promise<void> {
    const { dependencies } = this;
    const { services, stores } = dependencies;
    const { logEvent, logTraffic } = stores.serialLog.getState();
    const portName = device
      ? `${device.chipFamily ?? 'USB'} ${formatUsbId(device)}`
      : 'the demo device';
    logEvent(
      `Opening ${portName} at ${formatLineSettings(settings)}, flow control ${settings.flowControl}`,
    );
    stores.status.setState({ stage: 'port', portSettings: settings });

    this.current = new FocuserConnection({
      port: device ? services.serialPort : createDemoChannel(),
      deviceId: device?.deviceId ?? 0,
      settings,
      logTraffic,
      getSafetyMax: () => getActiveLimits(stores).safetyMax,
      onPortOpened: () => stores.status.setState({ stage: 'reply' }),
      onReadings(readings) {
        stores.status.setState(readings);
        // The temperature is the last reading of an idle poll.
        if ('temperatureC' in readings) recordIdlePoll(stores);
      },
      onEvent: (event) => handleFocuserEvent(dependencies, event),
      onFailure: (error) => handleConnectionLoss(dependencies, error),
    });
    if (!this.isInForeground) this.current.enterBackground();
    await this.current.open();
  }

  /** `current` stays set until the port is closed, so that STOP still reaches it. */
  private async closeCurrent(): Promise<void> {
    const connection = this.current;
    if (!connection) return;
    await connection.close();
    if (this.current !== connection) return;
    this.current = null;
    this.dependencies.stores.serialLog.getState().logEvent('Port closed');
  }
}
