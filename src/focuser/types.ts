import type { MoveRejection } from './limits';
import type { PausableTimers } from './PausableTimers';

export interface MotionStatus {
  position: number;
  moving: boolean;
  /** The final target, including taps that have not been written yet. */
  targetPosition: number | null;
  /** Where the current or last move started. */
  previousPosition: number | null;
}

/** null: the controller did not answer, or has not been asked yet. */
export interface ControllerInfo {
  deviceMax: number | null;
  hasProbe: boolean | null;
  /** The larger enabled step count; 0 when the controller's compensation is off. */
  firmwareBacklashSteps: number | null;
  firmwareVersion: string | null;
  stepMode: number | null;
  speed: number | null;
  hasTemperatureCompensation: boolean | null;
  hasMotorSupply: boolean | null;
}

export type FocuserReadings = MotionStatus &
  ControllerInfo & { temperatureC: number | null };

export type FocuserEvent =
  | {
      type: 'moveEnded';
      position: number;
      hasArrived: boolean;
      durationMs: number;
    }
  | { type: 'moveRejected'; rejection: MoveRejection }
  | { type: 'moveIgnored'; hasMotorSupply: boolean | null }
  | { type: 'moveEndedShort'; position: number; target: number }
  | { type: 'haltedMovingAway' }
  | { type: 'haltedOutsideRange' }
  | { type: 'haltedByNewLimit' }
  | { type: 'holdStepStarted' }
  | { type: 'targetDropped' };

export interface TrafficRecord {
  kind: 'sent' | 'received' | 'ignored' | 'event';
  text: string;
  /** True for the periodic status queries and their replies. */
  isPoll: boolean;
}

export type LogTraffic = (record: TrafficRecord) => void;

/** What the handshake and the command queue need to talk over an open port. */
export interface LinkOptions {
  write(data: string, isPoll: boolean): void;
  timers: PausableTimers;
  timeoutMs: number;
  logTraffic: LogTraffic;
}
