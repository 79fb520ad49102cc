import {
  clock,
  countWrites,
  installVirtualClock,
  openHarness,
  openMovingHarness,
} from '../../test/connectionHarness';

installVirtualClock();

it('sets the position without moving, and saves it once', async () => {
  const harness = await openHarness();

  const isConfirmed = await clock.advanceUntilSettled(
    harness.connection.controllerSettings.setPosition(12_400),
  );
  await clock.advanceBy(10_000);

  expect(isConfirmed).toBe(true);
  expect(
    harness.port.writeLog.filter((data) => /^:(05|27|31|48)/.test(data)),
  ).toEqual([':3112400#', ':48#']);
});

it('writes no position above the limit', async () => {
  const harness = await openHarness();

  const isConfirmed = await clock.advanceUntilSettled(
    harness.connection.controllerSettings.setPosition(30_001),
  );

  expect(isConfirmed).toBe(false);
  expect(harness.port.writeLog).toEqual([]);
});

it('writes no setting during a move', async () => {
  const harness = await openMovingHarness();

  expect(await harness.connection.controllerSettings.setSpeed('slow')).toBe(
    false,
  );
  expect(countWrites(harness.port, ':150#')).toBe(0);
});

it('reports a speed that the controller did not adopt', async () => {
  const harness = await openHarness();
  harness.port.focuser.ignoredCommands.add('15');

  expect(
    await clock.advanceUntilSettled(
      harness.connection.controllerSettings.setSpeed('slow'),
    ),
  ).toBe(false);
});
