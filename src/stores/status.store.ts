import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ConnectionErrorCode } from '@/focuser/ConnectionError';
import type { DeviceInfo } from '@/focuser/SerialPort';
import type { SerialSettings } from '@/focuser/serialSettings';
import type { FocuserReadings } from '@/focuser/types';

export type ConnectionState =
  'disconnected' | 'connecting' | 'connected' | 'demo' | 'error';

export const CONNECTION_STAGES = ['permission', 'port', 'reply'] as const;
export type ConnectionStage = (typeof CONNECTION_STAGES)[number];

export type NoticeName = 'deviceMaxLower' | 'temperatureCompensation';

export interface FocuserStatus extends Omit<FocuserReadings, 'position'> {
  connection: ConnectionState;
  position: number | null;
  /** The USB device of the current connection or last attempt; null in demo mode. */
  device: DeviceInfo | null;
  /** The settings that the port was opened with. */
  portSettings: SerialSettings | null;
  /** The stage in progress or the one that failed; null once connected. */
  stage: ConnectionStage | null;
  /** Set during a baud rate search, and after one that found nothing. */
  baudSearch: { attemptNumber: number; attemptCount: number } | null;
  lastError: ConnectionErrorCode | null;
  /** The temperature at the end of the last move, or else at connection. */
  referenceTemperatureC: number | null;
  /** Set when the controller's count differs from the one stored for this kind of adapter. */
  positionChange: { storedPosition: number; reportedPosition: number } | null;
  dismissedNotices: NoticeName[];
}

export const DISCONNECTED_STATUS: FocuserStatus = {
  connection: 'disconnected',
  position: null,
  moving: false,
  targetPosition: null,
  previousPosition: null,
  temperatureC: null,
  deviceMax: null,
  hasProbe: null,
  firmwareBacklashSteps: null,
  firmwareVersion: null,
  stepMode: null,
  speed: null,
  hasTemperatureCompensation: null,
  hasMotorSupply: null,
  device: null,
  portSettings: null,
  stage: null,
  baudSearch: null,
  lastError: null,
  referenceTemperatureC: null,
  positionChange: null,
  dismissedNotices: [],
};

export function createStatusStore(): StoreApi<FocuserStatus> {
  return createStore(() => DISCONNECTED_STATUS);
}

/** True when the focuser accepts moves, on hardware or in demo mode. */
export function selectIsOnline({ connection }: FocuserStatus): boolean {
  return connection === 'connected' || connection === 'demo';
}

export function selectIsIdle(status: FocuserStatus): boolean {
  return selectIsOnline(status) && !status.moving;
}

/** After an error, the readouts are the last known ones. */
export function selectIsStale({ connection }: FocuserStatus): boolean {
  return connection === 'error';
}

/** True when STOP can be written: online, or after an error that left the port open. */
export function selectCanStop(status: FocuserStatus): boolean {
  return (
    selectIsOnline(status) ||
    (status.connection === 'error' && status.stage === null)
  );
}
