import type { CommandQueue } from './CommandQueue';
import { validateTarget } from './limits';
import type { MoveController } from './MoveController';
import {
  encodeSetPositionCommand,
  encodeSetSpeedCommand,
  MOTOR_SPEEDS,
  type MotorSpeed,
} from './protocol';
import type { StatusPoller } from './StatusPoller';
import type { FocuserReadings } from './types';

/** Values that no move depends on. They are read while idle, after connecting. */
const DETAIL_QUERIES = [
  'hasTemperatureCompensation',
  'firmwareVersion',
  'speed',
  'stepMode',
  'hasMotorSupply',
] as const;

interface ControllerSettingsOptions {
  queue: CommandQueue;
  moves: MoveController;
  poller: StatusPoller;
  /** Rejects when the connection fails or closes. */
  interruption: Promise<never>;
  isClosing(): boolean;
  onReadings(readings: Partial<FocuserReadings>): void;
}

/** Reads the controller's details and writes its two settings, only while the motor is idle. */
export class ControllerSettings {
  private readonly options: ControllerSettingsOptions;

  constructor(options: ControllerSettingsOptions) {
    this.options = options;
  }

  /** Each query is a task of its own, so that a tap waits for one query at most. */
  refreshDetails(): void {
    const { queue, poller, isClosing, onReadings } = this.options;
    for (const name of DETAIL_QUERIES) {
      void poller.runWhenIdle(async () => {
        if (isClosing()) return;
        onReadings({ [name]: await queue.queryOptional(name) });
      });
    }
  }

  /** Resolves with whether the controller reports `speed` afterwards. */
  setSpeed(speed: MotorSpeed): Promise<boolean> {
    const { queue, onReadings } = this.options;
    return this.changeSetting(async () => {
      queue.sendCommand(encodeSetSpeedCommand(speed));
      const reportedSpeed = await queue.queryOptional('speed');
      onReadings({ speed: reportedSpeed });
      return reportedSpeed === MOTOR_SPEEDS.indexOf(speed);
    });
  }

  /** Overwrites the step count without moving. Resolves with whether the controller reports `position` afterwards. */
  setPosition(position: number): Promise<boolean> {
    const { queue, moves, poller } = this.options;
    return this.changeSetting(async () => {
      if (validateTarget(position, moves.limits)) return false;
      queue.sendCommand(encodeSetPositionCommand(position));
      // Firmware 324 answers a position query ahead of queued commands, but a target query in order.
      await queue.query('target');
      if ((await queue.query('position')) !== position) return false;
      moves.resetPosition(position);
      await poller.saveIfNeeded();
      return true;
    });
  }

  private async changeSetting(task: () => Promise<boolean>): Promise<boolean> {
    const { moves, poller, interruption } = this.options;
    if (!moves.isIdle) return false;
    return Promise.race([
      poller.runWhenIdle(task),
      interruption.catch(() => false),
    ]);
  }
}
