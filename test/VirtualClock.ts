import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { type Clock, install } from '@sinonjs/fake-timers';

/** Captured before any clock is installed, since `install` also replaces Node's timer modules. */
const waitForEventLoop = flushMicrotasks;

/**
 * Fake timers for code without React. Unlike the asynchronous calls of Jest's
 * fake timers, it spends no real time between timers, so a night takes seconds.
 */
export class VirtualClock {
  private readonly clock: Clock = install({
    now: Date.UTC(2027, 0, 2, 21),
    toFake: ['setTimeout', 'clearTimeout', 'Date'],
  });

  get timerCount(): number {
    return this.clock.countTimers();
  }

  async advanceBy(durationMs: number): Promise<void> {
    let isElapsed = false;
    setTimeout(() => (isElapsed = true), durationMs);
    await this.advanceUntil(() => isElapsed, durationMs);
  }

  /** Returns the elapsed time in milliseconds. */
  async advanceUntil(
    condition: () => boolean,
    timeoutMs = 600_000,
  ): Promise<number> {
    const startTimeMs = Date.now();
    await waitForEventLoop();
    while (!condition()) {
      if (this.timerCount === 0 || Date.now() - startTimeMs > timeoutMs) {
        throw new Error(
          `condition is still false after ${Date.now() - startTimeMs} ms (timeoutMs=${timeoutMs})`,
        );
      }
      this.clock.next();
      await waitForEventLoop();
    }
    return Date.now() - startTimeMs;
  }

  async advanceUntilSettled<Result>(promise: Promise<Result>): Promise<Result> {
    let isSettled = false;
    const markSettled = (): boolean => (isSettled = true);
    promise.then(markSettled, markSettled);
    await this.advanceUntil(() => isSettled);
    return promise;
  }

  uninstall(): void {
    this.clock.uninstall();
  }
}
