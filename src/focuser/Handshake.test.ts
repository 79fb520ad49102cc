import {
  clock,
  createHarness,
  installVirtualClock,
} from '../../test/connectionHarness';

installVirtualClock();

it('repeats the status query every 500 ms', async () => {
  const harness = createHarness({ timing: { bootDelayMs: 2200 } });

  await harness.open();

  const [firstTimeMs, ...laterTimesMs] = harness.getWriteTimes(':02#');
  expect(laterTimesMs.map((timeMs) => timeMs - firstTimeMs)).toEqual([
    500, 1000, 1500, 2000,
  ]);
});

it('connects to a controller that is silent for 3 s and then answers every buffered query', async () => {
  const harness = createHarness({ timing: { bootDelayMs: 3000 } });

  await harness.open();

  expect(harness.readings).toMatchObject({ position: 1000, deviceMax: 50_000 });
});

it('ignores boot output', async () => {
  const harness = createHarness({ timing: { bootDelayMs: 1500 } });
  setTimeout(
    () => harness.port.emitData('boot#mode#3#rst:0x1 (POWERON_RESET)\r\n'),
    100,
  );

  await harness.open();

  expect(harness.readings.position).toBe(1000);
});

it.each([
  [2000, 6000],
  [5000, 10_000],
])(
  'with timeoutMs=%d, silence ends as notResponding after %d ms',
  async (timeoutMs, expectedDurationMs) => {
    const harness = createHarness({ settings: { timeoutMs } });
    harness.port.isSilent = true;
    const startTimeMs = Date.now();

    await expect(harness.open()).rejects.toMatchObject({
      code: 'notResponding',
    });

    expect(Date.now() - startTimeMs).toBe(expectedDurationMs);
  },
);

it('ends as unparseableReplies when only unterminated noise arrives', async () => {
  const harness = createHarness();
  harness.port.isSilent = true;
  setTimeout(() => harness.port.emitData('\xff\xfe'), 100);

  await expect(harness.open()).rejects.toMatchObject({
    code: 'unparseableReplies',
  });
});

it('closes the port and cancels its timers after a failure', async () => {
  const harness = createHarness();
  harness.port.isSilent = true;

  await harness.open().catch(() => {});

  expect(harness.port.isOpen).toBe(false);
  expect(clock.timerCount).toBe(0);
});
