import {
  clock,
  countWrites,
  getMoveTargets,
  installVirtualClock,
  openHarness,
  openMovingHarness,
} from '../../test/connectionHarness';

installVirtualClock();

const BACKLASH = { stepCount: 200, approachDirection: 'increasing' };

describe('steps', () => {
  it.each([
    [1000, [100, -37], 1063],
    [1000, [200, -100], 1100],
    [0, [10], 10],
  ])(
    'from %d, the quick taps %j end at %d',
    async (position, steps, expectedPosition) => {
      const harness = await openHarness({ position });

      for (const step of steps) {
        harness.moves.moveBy(step);
        await clock.advanceBy(50);
      }
      await harness.waitUntilIdle();

      expect(harness.motor.position).toBe(expectedPosition);
    },
  );

  it('validates a tap against the pending target', async () => {
    const harness = await openHarness({ safetyMax: 1150 });
    harness.moves.moveBy(100);

    expect(harness.moves.moveBy(100)).toEqual({
      code: 'aboveSafetyMax',
      target: 1200,
      limit: 1150,
    });
  });

  it('steps from the real position after a hand controller moved the motor between polls', async () => {
    const harness = await openHarness();
    harness.port.focuser.moveByHandController(1400);
    await clock.advanceBy(1000);

    harness.moves.moveBy(10);
    await harness.waitUntilIdle();

    expect(getMoveTargets(harness.port)).toEqual([1410]);
  });

  it('adds a tap after a halt to the confirmed position', async () => {
    const harness = await openMovingHarness();
    harness.moves.stop();
    harness.moves.moveBy(-10);
    await clock.advanceBy(100);
    const haltPosition = harness.motor.position;

    await harness.waitUntilIdle();

    expect(harness.motor.position).toBe(haltPosition - 10);
  });
});

describe('absolute moves', () => {
  it('reaches a six-digit position', async () => {
    const harness = await openHarness({
      position: 123_000,
      deviceMax: 400_000,
      safetyMax: 200_000,
    });

    harness.moveTo(123_456);
    await harness.waitUntilIdle();

    expect(harness.readings.position).toBe(123_456);
  });

  it('halts an active move first', async () => {
    const harness = await openMovingHarness();

    harness.moveTo(500);
    await harness.waitUntilIdle();

    expect(
      harness.port.writeLog.filter((data) => /^:(05|27)/.test(data)),
    ).toEqual([':0520000#', ':27#', ':05500#']);
  });

  it('sends no halt before a move from idle', async () => {
    const harness = await openHarness();

    harness.moveTo(1100);
    await harness.waitUntilIdle();

    expect(countWrites(harness.port, ':27#')).toBe(0);
  });

  it('validates a target again when it is written', async () => {
    const harness = await openHarness();
    harness.moveTo(20_000);

    harness.setSafetyMax(10_000);
    await harness.waitUntilIdle();

    expect(getMoveTargets(harness.port)).toEqual([]);
    expect(harness.events).toMatchObject([
      { type: 'moveRejected', rejection: { limit: 10_000 } },
    ]);
  });

  it('records where the move started, not where its overshoot ended', async () => {
    const harness = await openHarness();

    harness.moveTo(700, BACKLASH);
    await harness.waitUntilIdle();

    expect(harness.readings.previousPosition).toBe(1000);
  });

  it('reports one arrival for an overshoot and its return', async () => {
    const harness = await openHarness();

    harness.moveTo(700, BACKLASH);
    await harness.waitUntilIdle();

    expect(harness.events).toMatchObject([
      { type: 'moveEnded', position: 700, hasArrived: true },
    ]);
  });
});

describe('STOP', () => {
  it('writes the halt while a query awaits its reply', async () => {
    const harness = await openMovingHarness();
    harness.port.isSilent = true;
    await clock.advanceBy(600);

    harness.connection.stop();

    expect(harness.port.writeLog.at(-1)).toBe(':27#');
  });

  it('discards unsent taps', async () => {
    const harness = await openMovingHarness();
    harness.moves.moveBy(100);

    harness.connection.stop();
    await clock.advanceBy(10_000);

    expect(getMoveTargets(harness.port)).toEqual([20_000]);
  });

  it('reports neither an arrival nor a short move', async () => {
    const harness = await openMovingHarness();

    harness.connection.stop();
    await harness.waitUntilIdle();

    expect(harness.events).toMatchObject([
      { type: 'moveEnded', hasArrived: false },
    ]);
  });
});

describe('lowering the safety maximum', () => {
  it('halts a move whose target is above the new value', async () => {
    const harness = await openMovingHarness();

    harness.setSafetyMax(10_000);

    expect(harness.port.writeLog.at(-1)).toBe(':27#');
    expect(harness.getEventTypes()).toEqual(['haltedByNewLimit']);
  });

  it('lets a move continue whose target is still in range', async () => {
    const harness = await openMovingHarness();

    harness.setSafetyMax(20_000);
    await harness.waitUntilIdle();

    expect(harness.motor.position).toBe(20_000);
  });
});

describe('holds', () => {
  it('writes each step only after the previous one has arrived', async () => {
    const harness = await openHarness();
    const positionsAtWrite = [];
    harness.port.onWrite = (data) =>
      data.startsWith(':05') && positionsAtWrite.push(harness.motor.position);

    harness.moves.startHold(100);
    await clock.advanceUntil(() => positionsAtWrite.length === 3);

    expect(positionsAtWrite).toEqual([1000, 1100, 1200]);
  });

  it('ends at the last step within the limit', async () => {
    const harness = await openHarness({ safetyMax: 1250 });

    harness.moves.startHold(100);
    await harness.waitUntilIdle();

    expect(getMoveTargets(harness.port)).toEqual([1100, 1200]);
  });

  it('does not halt a tapped step when no hold is active', async () => {
    const harness = await openHarness();
    harness.moves.moveBy(1000);
    await clock.advanceBy(100);

    harness.moves.endHold();

    expect(countWrites(harness.port, ':27#')).toBe(0);
  });
});
