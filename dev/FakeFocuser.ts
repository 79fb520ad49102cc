import { DemoFocuser } from '@/demo/DemoFocuser';

const AUTOSAVE_DELAY_MS = 10_000;
const RUNAWAY_DISTANCE = 1_000_000;

/** Adds the hardware's EEPROM, options and faults to the demo's firmware. */
export class FakeFocuser extends DemoFocuser {
  hasProbe = true;
  hasMotorSupply = true;
  hasTemperatureCompensation = false;
  backlashSteps = 0;
  /** null: the demo's slow drift. */
  temperatureC: number | null = null;
  /** Makes the next move run away, whenever it is sent. */
  isRunawayForced = false;
  /** Replaces the reply to a request code. null leaves that request unanswered. */
  readonly replyOverrides = new Map<string, string | null>();
  /** Request codes whose commands have no effect. */
  readonly ignoredCommands = new Set<string>();

  private savedPosition = this.motor.position;
  private isRunningAway = false;
  private lastHalt = { timeMs: -Infinity, direction: 0 };

  /** Reboots, which restores the saved step count. */
  reset(): void {
    this.autosavePosition();
    this.isRunningAway = false;
    this.stopAt(this.savedPosition);
  }

  /** Changes the step count as another program or a lost count would. */
  overwritePosition(position: number): void {
    this.stopAt(position);
    this.savedPosition = position;
  }

  moveByHandController(target: number): void {
    super.startMove(target);
  }

  protected override getReply(code: string): string | null {
    const override = this.replyOverrides.get(code);
    if (override !== undefined) return override;

    const hasBacklash = Number(this.backlashSteps > 0);
    const temperatureC = this.hasProbe ? this.temperatureC : 20;
    const replies: Record<string, string | null> = {
      // Firmware 324 reports idle throughout a runaway.
      '01': this.isRunningAway ? 'I0#' : null,
      '06': temperatureC === null ? null : `Z${temperatureC.toFixed(2)}#`,
      '24': `1${Number(this.hasTemperatureCompensation)}#`,
      '74': `4${hasBacklash}#`,
      '76': `5${hasBacklash}#`,
      '78': `6${this.backlashSteps}#`,
      '80': `7${this.backlashSteps}#`,
      '83': `c${Number(this.hasProbe)}#`,
      '89': `9${Number(this.hasMotorSupply)}#`,
    };
    return replies[code] ?? super.getReply(code);
  }

  protected override runCommand(code: string, argument: number): void {
    if (this.ignoredCommands.has(code)) return;
    this.autosavePosition();
    if (code === '48') this.savedPosition = this.motor.position;
    if (code === '27' && this.motor.isRunning) {
      this.lastHalt = { timeMs: Date.now(), direction: this.motor.direction };
      this.isRunningAway = false;
    }
    super.runCommand(code, argument);
  }

  /** A reversal within one step of a halt, or within its backlash take-up, keeps the old direction. */
  protected override startMove(target: number): void {
    if (!this.hasMotorSupply) return;
    const { position } = this.motor;
    const direction = Math.sign(target - position);
    const runawayWindowMs =
      ((1 + this.backlashSteps) * 1000) / this.stepsPerSecond;
    const isEarlyReversal =
      direction === -this.lastHalt.direction &&
      Date.now() - this.lastHalt.timeMs <= runawayWindowMs;

    super.startMove(target);
    if (isEarlyReversal || this.isRunawayForced) {
      this.isRunawayForced = false;
      this.isRunningAway = true;
      this.motor.runTo(
        position - direction * RUNAWAY_DISTANCE,
        this.stepsPerSecond,
      );
    }
  }

  private autosavePosition(): void {
    if (Date.now() - this.motor.stopTimeMs >= AUTOSAVE_DELAY_MS) {
      this.savedPosition = this.motor.position;
    }
  }
}
