interface Timer {
  delayMs: number;
  callback: () => void;
  handle?: ReturnType<typeof setTimeout>;
}

export type CancelTimer = () => void;

/**
 * The timers of one connection. Android fires all overdue timers together when
 * the app returns from the background, which would read as reply timeouts, so
 * `resume` restarts each timer with its full delay.
 */
export class PausableTimers {
  isPaused = false;
  private isCancelled = false;
  private readonly timers = new Set<Timer>();

  startTimer(delayMs: number, callback: () => void): CancelTimer {
    if (this.isCancelled) return () => {};
    const timer: Timer = { delayMs, callback };
    this.timers.add(timer);
    if (!this.isPaused) this.scheduleTimer(timer);
    return () => {
      clearTimeout(timer.handle);
      this.timers.delete(timer);
    };
  }

  /** Never settles after `cancelAll`. */
  sleep(delayMs: number): Promise<void> {
    return new Promise((resolve) => this.startTimer(delayMs, resolve));
  }

  pause(): void {
    this.isPaused = true;
    this.timers.forEach((timer) => clearTimeout(timer.handle));
  }

  resume(): void {
    if (!this.isPaused) return;
    this.isPaused = false;
    this.timers.forEach((timer) => this.scheduleTimer(timer));
  }

  /** Also refuses later timers, which a task may start when its reply arrived just before the cancellation. */
  cancelAll(): void {
    this.isCancelled = true;
    this.timers.forEach((timer) => clearTimeout(timer.handle));
    this.timers.clear();
  }

  private scheduleTimer(timer: Timer): void {
    timer.handle = setTimeout(() => {
      this.timers.delete(timer);
      timer.callback();
    }, timer.delayMs);
  }
}
