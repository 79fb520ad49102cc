import {
  clock,
  countWrites,
  installVirtualClock,
  openHarness,
  openMovingHarness,
} from '../../test/connectionHarness';

installVirtualClock();

function getLastPollIntervalMs(harness) {
  const [earlierTimeMs, laterTimeMs] = harness.getWriteTimes(':01#').slice(-2);
  return laterTimeMs - earlierTimeMs;
}

describe('polling', () => {
  it('reads the moving flag before the position', async () => {
    const harness = await openHarness();

    await clock.advanceBy(2000);

    expect(harness.port.writeLog).toEqual([':01#', ':00#', ':06#']);
  });

  it('polls every 2 s while idle', async () => {
    const harness = await openHarness();

    await clock.advanceBy(5000);

    expect(getLastPollIntervalMs(harness)).toBe(2000);
  });

  it('polls every 500 ms while moving', async () => {
    const harness = await openMovingHarness();

    await clock.advanceBy(2000);

    expect(getLastPollIntervalMs(harness)).toBe(500);
  });

  it('polls every 50 ms within 250 steps of the target', async () => {
    const harness = await openHarness();

    harness.moveTo(1250);
    await clock.advanceBy(300);

    expect(getLastPollIntervalMs(harness)).toBe(50);
  });
});

describe('temperature', () => {
  it('is read when the controller has a probe', async () => {
    const harness = await openHarness({ focuser: { temperatureC: -3.25 } });

    expect(harness.readings.temperatureC).toBe(-3.25);
  });

  it('is never read without a probe', async () => {
    const harness = await openHarness({ focuser: { hasProbe: false } });

    await clock.advanceBy(10_000);

    expect(countWrites(harness.port, ':06#')).toBe(0);
    expect(harness.readings.temperatureC).toBeNull();
  });

  it('is not read during a move', async () => {
    const harness = await openMovingHarness();

    await clock.advanceBy(10_000);

    expect(countWrites(harness.port, ':06#')).toBe(0);
  });
});

describe('saving the position', () => {
  it('saves after 2 s of idle time and follows the save with a status query', async () => {
    const harness = await openHarness();
    harness.moveTo(1100);
    await harness.waitUntilIdle();

    const delayMs = await clock.advanceUntil(() =>
      harness.port.writeLog.includes(':48#'),
    );

    expect(delayMs).toBeGreaterThanOrEqual(2000);
    expect(delayMs).toBeLessThan(2100);
    expect(harness.port.writeLog.slice(-2)).toEqual([':48#', ':02#']);
  });

  it('saves once for a series of moves less than 2 s apart', async () => {
    const harness = await openHarness();

    for (let tapCount = 0; tapCount < 5; tapCount += 1) {
      harness.moves.moveBy(10);
      await clock.advanceBy(1500);
    }
    await clock.advanceBy(30_000);

    expect(countWrites(harness.port, ':48#')).toBe(1);
  });
});
