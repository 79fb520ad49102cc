import { GARBAGE_REPLY } from '../../dev/FakeSerialPort';
import {
  clock,
  countWrites,
  installVirtualClock,
  openHarness,
} from '../../test/connectionHarness';

installVirtualClock();

it('retries a query once after a timeout', async () => {
  const harness = await openHarness();
  harness.port.replyReplacements.push(null);

  await clock.advanceBy(4100);

  expect(harness.port.writeLog.slice(0, 3)).toEqual([':01#', ':01#', ':00#']);
  expect(harness.failures).toEqual([]);
});

it('fails as notResponding after the second timeout', async () => {
  const harness = await openHarness();
  harness.port.isSilent = true;

  await clock.advanceBy(20_000);

  expect(harness.port.writeLog).toEqual([':01#', ':01#']);
  expect(harness.failures).toEqual(['notResponding']);
});

it('never repeats a move whose confirmation times out', async () => {
  const harness = await openHarness();
  harness.port.replyReplacements.push('P1000#', null);

  harness.moveTo(1100);
  await harness.waitUntilIdle();

  expect(countWrites(harness.port, ':051100#')).toBe(1);
});

it('skips well-formed replies that were not requested', async () => {
  const harness = await openHarness();

  harness.port.emitData('l0#l0#l0#P7#');
  await clock.advanceBy(100);

  expect(harness.failures).toEqual([]);
  expect(harness.readings.position).toBe(1000);
});

it('fails as unparseableReplies after three in a row', async () => {
  const harness = await openHarness();

  harness.port.emitData(`P#P12x#${GARBAGE_REPLY}`);
  await clock.advanceBy(100);

  expect(harness.failures).toEqual(['unparseableReplies']);
});

it('fails as unparseableReplies, not as silence, when every reply is garbled', async () => {
  const harness = await openHarness();
  harness.port.isGarbled = true;

  await clock.advanceBy(10_000);

  expect(harness.failures).toEqual(['unparseableReplies']);
});

it('resets the invalid reply count on a valid reply', async () => {
  const harness = await openHarness();

  harness.port.emitData('P#P#I0#P#P#');
  await clock.advanceBy(100);

  expect(harness.failures).toEqual([]);
});

it('recovers from a reply that lost its terminator', async () => {
  const harness = await openHarness();
  harness.port.replyReplacements.push('I0#', 'P10');

  await clock.advanceBy(8000);

  expect(harness.failures).toEqual([]);
  expect(harness.readings.position).toBe(1000);
});

it('reads replies that arrive one character at a time', async () => {
  const harness = await openHarness({
    timing: { isFragmented: true },
    position: 12_345,
  });

  expect(harness.readings.position).toBe(12_345);
});

it('logs an unparseable reply as ignored', async () => {
  const harness = await openHarness();

  harness.port.emitData('P12x#');
  await clock.advanceBy(100);

  expect(harness.traffic).toMatchObject([{ kind: 'ignored', text: 'P12x#' }]);
});
