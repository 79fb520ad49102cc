import {
  clock,
  countWrites,
  getMoveTargets,
  installVirtualClock,
  openHarness,
  openMovingHarness,
} from '../../test/connectionHarness';

installVirtualClock();

describe('after a halt', () => {
  it.each([
    [0, 300],
    [100, 2000],
  ])(
    'with %d firmware backlash steps, polls again %d ms after the first reply',
    async (backlashSteps, expectedWaitMs) => {
      const harness = await openMovingHarness({ focuser: { backlashSteps } });
      await clock.advanceBy(100);
      harness.traffic.length = 0;

      harness.moves.stop();
      await harness.waitUntilIdle();

      const firstReply = harness.traffic.find(({ text }) =>
        text.startsWith('P'),
      );
      expect(harness.getWriteTimes(':01#')[1] - firstReply.timeMs).toBe(
        expectedWaitMs,
      );
    },
  );

  it('reverses without a runaway at slow speed with the largest firmware backlash', async () => {
    const harness = await openMovingHarness({
      stepsPerSecond: 67,
      focuser: { backlashSteps: 255 },
    });

    harness.moveTo(900);
    await harness.waitUntilIdle();

    expect(harness.motor.position).toBe(900);
    expect(harness.getEventTypes()).toEqual(['moveEnded']);
  });

  it('halts again and sends no move while the position still changes', async () => {
    const harness = await openMovingHarness();
    harness.port.focuser.ignoredCommands.add('27');

    harness.moveTo(500);
    await clock.advanceBy(1000);

    expect(countWrites(harness.port, ':27#')).toBeGreaterThan(1);
    expect(getMoveTargets(harness.port)).toEqual([20_000]);
  });
});

describe('unexpected motion', () => {
  it('halts a motor that moves away from its target while reporting idle', async () => {
    const harness = await openHarness({
      position: 10_000,
      focuser: { isRunawayForced: true },
    });

    harness.moveTo(9000);
    await harness.waitUntilIdle();

    expect(harness.motor.isRunning).toBe(false);
    expect(harness.getEventTypes()).toContain('haltedMovingAway');
  });

  it('lets a hand controller move the motor within the range', async () => {
    const harness = await openHarness();
    harness.moveTo(1100);
    await harness.waitUntilIdle();

    harness.port.focuser.moveByHandController(5000);
    await clock.advanceBy(12_000);

    expect(countWrites(harness.port, ':27#')).toBe(0);
    expect(harness.readings).toMatchObject({ position: 5000, moving: false });
  });

  it('halts a hand controller that moves the motor outside the range', async () => {
    const harness = await openHarness({ safetyMax: 2000 });

    harness.port.focuser.moveByHandController(20_000);
    await clock.advanceBy(5000);

    expect(harness.motor.isRunning).toBe(false);
    expect(harness.getEventTypes()).toContain('haltedOutsideRange');
  });

  it('lets a move return into the range from above the limit', async () => {
    const harness = await openHarness({ position: 35_000 });

    harness.moveTo(29_000);
    await harness.waitUntilIdle();

    expect(harness.motor.position).toBe(29_000);
  });
});

describe('confirming a move', () => {
  it('reports an ignored move with the motor supply state, and does not retry', async () => {
    const harness = await openHarness({ focuser: { hasMotorSupply: false } });

    harness.moveTo(2000);
    await clock.advanceBy(10_000);

    expect(harness.events).toEqual([
      { type: 'moveIgnored', hasMotorSupply: false },
    ]);
    expect(getMoveTargets(harness.port)).toEqual([2000]);
  });

  it('halts when the controller reports a target that was not written', async () => {
    const harness = await openHarness();
    harness.port.replyReplacements.push('P1000#', 'N40000#');

    harness.moveTo(4000);
    await clock.advanceBy(100);

    expect(harness.motor.isRunning).toBe(false);
  });

  it('reports a move that ended short, and drops the taps behind it', async () => {
    const harness = await openMovingHarness();
    harness.moves.moveBy(100);

    harness.port.focuser.handleRequest(':27#');
    await harness.waitUntilIdle();

    expect(harness.events[0]).toEqual({
      type: 'moveEndedShort',
      position: harness.motor.position,
      target: 20_000,
    });
    expect(getMoveTargets(harness.port)).toEqual([20_000]);
  });

  it('tolerates an idle reply just before the motor starts', async () => {
    const harness = await openHarness();
    harness.port.replyReplacements.push('P1000#', 'N1100#', 'I0#', 'P1000#');

    harness.moveTo(1100);
    await harness.waitUntilIdle();

    expect(harness.events).toMatchObject([
      { type: 'moveEnded', position: 1100, hasArrived: true },
    ]);
  });
});
