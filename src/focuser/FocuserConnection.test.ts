import {
  clock,
  countWrites,
  createHarness,
  getMoveTargets,
  installVirtualClock,
  openHarness,
  openMovingHarness,
} from '../../test/connectionHarness';

installVirtualClock();

describe('opening', () => {
  it('reads the maximum, probe, backlash and position before accepting moves', async () => {
    const harness = createHarness({ focuser: { backlashSteps: 30 } });

    await harness.open();

    expect(harness.readings).toMatchObject({
      deviceMax: 50_000,
      hasProbe: true,
      firmwareBacklashSteps: 30,
      position: 1000,
    });
  });

  it('retries an unanswered maximum once and then uses null', async () => {
    const harness = createHarness();
    harness.port.focuser.replyOverrides.set('08', null);

    await harness.open();

    expect(countWrites(harness.port, ':08#')).toBe(2);
    expect(harness.readings.deviceMax).toBeNull();
  });

  it.each(['83', '74', '76', '89'])(
    'does not retry or fail on the unanswered optional query :%s#',
    async (code) => {
      const harness = createHarness();
      harness.port.focuser.replyOverrides.set(code, null);

      await harness.open();
      await clock.advanceBy(10_000);

      expect(countWrites(harness.port, `:${code}#`)).toBe(1);
      expect(harness.failures).toEqual([]);
    },
  );

  it.each([5, 6])(
    'rejects %d data bits without opening the port',
    async (dataBits) => {
      const harness = createHarness({ settings: { dataBits } });

      await expect(harness.open()).rejects.toMatchObject({
        code: 'tooFewDataBits',
      });

      expect(harness.port.openLog).toEqual([]);
    },
  );

  it('closes a port that finishes opening after a cancellation', async () => {
    const harness = createHarness();
    await harness.port.requestPermission();
    const opening = harness.connection.open();

    void harness.connection.close();

    await expect(opening).rejects.toMatchObject({ code: 'cancelled' });
    expect(harness.port.isOpen).toBe(false);
    expect(harness.port.writeLog).toEqual([]);
  });
});

describe('after a failure', () => {
  it('has halted an active move', async () => {
    const harness = await openMovingHarness();

    harness.port.isSilent = true;
    await clock.advanceBy(5000);

    expect(harness.motor.isRunning).toBe(false);
  });

  it('has not halted an idle motor', async () => {
    const harness = await openHarness();

    harness.port.isSilent = true;
    await clock.advanceBy(7000);

    expect(countWrites(harness.port, ':27#')).toBe(0);
  });

  it('still writes STOP', async () => {
    const harness = await openHarness();
    harness.port.isSilent = true;
    await clock.advanceBy(7000);

    harness.connection.stop();

    expect(harness.port.writeLog.at(-1)).toBe(':27#');
  });
});

describe('closing', () => {
  it('halts an active move and saves the position at which it stopped', async () => {
    const harness = await openMovingHarness();

    await harness.close();
    const haltPosition = harness.motor.position;
    harness.port.focuser.reset();

    expect(haltPosition).toBeLessThan(2000);
    expect(harness.motor.position).toBe(haltPosition);
  });

  it('awaits the reply that follows the save', async () => {
    const harness = await openMovingHarness();

    await harness.close();

    expect(harness.traffic.slice(-3).map(({ text }) => text)).toEqual([
      ':48#',
      ':02#',
      'EOK#',
    ]);
  });

  it('starts no timer when a detach directly follows a reply', async () => {
    const harness = await openMovingHarness();
    const removeListener = harness.port.onData(
      (chunk) => chunk.startsWith('P') && harness.port.detach(),
    );

    await clock.advanceUntil(() => !harness.port.isOpen);
    removeListener();

    expect(clock.timerCount).toBe(0);
  });

  it('writes nothing when idle with a saved position', async () => {
    const harness = await openHarness();

    await harness.close();

    expect(harness.port.writeLog).toEqual([]);
  });

  it('finishes although the motor ignores every halt', async () => {
    const harness = await openMovingHarness();
    harness.port.focuser.ignoredCommands.add('27');

    await harness.close();

    expect(harness.port.isOpen).toBe(false);
  });
});

describe('in the background', () => {
  it('stops polling and keeps the port open', async () => {
    const harness = await openHarness();

    harness.connection.enterBackground();
    await clock.advanceBy(60_000);

    expect(harness.port.writeLog).toEqual([]);
    expect(harness.port.isOpen).toBe(true);
  });

  it('does not count a timeout', async () => {
    const harness = await openHarness();
    harness.port.isSilent = true;
    await clock.advanceBy(2000);

    harness.connection.enterBackground();
    await clock.advanceBy(60_000);

    expect(harness.failures).toEqual([]);
  });

  it('polls at once on return', async () => {
    const harness = await openHarness();
    harness.connection.enterBackground();

    harness.connection.enterForeground();
    await clock.advanceBy(0);

    expect(harness.port.writeLog).toEqual([':01#']);
  });

  it('drops an unsent target and reports it on return', async () => {
    const harness = await openMovingHarness();
    harness.moves.moveBy(100);

    harness.connection.enterBackground();
    await clock.advanceBy(60_000);
    harness.connection.enterForeground();
    await harness.waitUntilIdle();

    expect(getMoveTargets(harness.port)).toEqual([20_000]);
    expect(harness.getEventTypes()).toContain('targetDropped');
  });
});
