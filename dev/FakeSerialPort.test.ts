import { DEFAULT_SERIAL_SETTINGS } from '@/focuser/serialSettings';

import { clock, installVirtualClock } from '../test/connectionHarness';
import { FakeFocuser } from './FakeFocuser';
import { FAKE_ADAPTER, FakeSerialPort } from './FakeSerialPort';

installVirtualClock();

/** The expected replies in this file were recorded from firmware 324 and 338 on an emulated ATmega328P. */
async function replayRequests(
  timedRequests,
  { position = 5000, stepsPerSecond = 200, hasProbe = true } = {},
) {
  const port = new FakeSerialPort(
    new FakeFocuser({ position, deviceMax: 10_000, stepsPerSecond }),
  );
  Object.assign(port.focuser, { hasProbe, temperatureC: 12.5 });
  Object.assign(port.timing, { bootDelayMs: 2230, conversionStallMs: 750 });
  const replies = [];
  port.onData((chunk) => replies.push(chunk));
  await port.requestPermission();
  await port.open(FAKE_ADAPTER.deviceId, DEFAULT_SERIAL_SETTINGS);

  timedRequests.forEach(([timeMs, data]) =>
    setTimeout(() => port.write(data), timeMs),
  );
  await clock.advanceBy(timedRequests.at(-1)[0] + 1500);
  return { port, replies };
}

it('loses requests during the bootloader and answers those during setup late', async () => {
  const { replies } = await replayRequests([
    [0, ':00#'],
    [1000, ':02#'],
    [1500, ':02#'],
    [2000, ':02#'],
  ]);

  expect(replies).toEqual(['EOK#', 'EOK#']);
});

it('accepts a request split across writes', async () => {
  const { replies } = await replayRequests([
    [3100, ':0'],
    [3200, '8#'],
  ]);

  expect(replies).toEqual(['M10000#']);
});

it('reports 20 °C without a probe', async () => {
  const { replies } = await replayRequests([[2500, ':83#:06#']], {
    hasProbe: false,
  });

  expect(replies).toEqual(['c0#', 'Z20.00#']);
});

it('drops the requests that overflow its queue during a conversion, a halt included', async () => {
  const { port, replies } = await replayRequests([
    [4348, ':00#:01#:06#:055200#:27#:08#'],
  ]);

  expect(replies).toEqual(['P5000#', 'I0#', 'Z12.50#']);
  expect(port.focuser.motor.isRunning).toBe(true);
});

it('runs past the maximum while reporting idle when a reversal directly follows a halt', async () => {
  const { port, replies } = await replayRequests(
    [
      [2622, ':059950#'],
      [3124, ':27#:059000#'],
      [6689, ':39#:01#'],
    ],
    { position: 9800, stepsPerSecond: 67, hasProbe: false },
  );

  expect(replies).toEqual(['N9000#', 'I0#']);
  expect(port.focuser.motor.position).toBeGreaterThan(10_000);
});

it.each([
  [':02#', 5000],
  [':48#', 5100],
])(
  'after a move and %s, a reset restores %d',
  async (request, expectedPosition) => {
    const { port } = await replayRequests([
      [3200, ':055100#'],
      [4000, request],
    ]);

    port.focuser.reset();

    expect(port.focuser.motor.position).toBe(expectedPosition);
  },
);

it('throws on a write to a closed port', async () => {
  await expect(new FakeSerialPort().write(':00#')).rejects.toThrow(
    'closed port',
  );
});
