import { clock, installVirtualClock } from '../../test/connectionHarness';
import { DemoFocuser } from './DemoFocuser';

installVirtualClock();

it.each([
  [':00#', 'P25000#'],
  [':08#', 'M50000#'],
  [':06#', 'Z12.00#'],
  ['\r\njunk:01#', 'I0#'],
  [':99#', null],
  [':0526000#', null],
  [':27#', null],
])('answers %j with %j', (request, expectedReply) => {
  expect(new DemoFocuser().handleRequest(request)).toBe(expectedReply);
});

it.each([
  [':05005010#', 'N5010#'],
  [':0599999#', 'N50000#'],
  [':05NaN#', 'N0#'],
  [':05-5#', 'N0#'],
  [':055,100#', 'N5#'],
])('reads the target of %j as the firmware does', (request, expectedReply) => {
  const focuser = new DemoFocuser();

  focuser.handleRequest(request);

  expect(focuser.handleRequest(':39#')).toBe(expectedReply);
});

it('moves at 500 steps a second', async () => {
  const focuser = new DemoFocuser();

  focuser.handleRequest(':0530000#');
  await clock.advanceBy(2000);

  expect(focuser.handleRequest(':00#')).toBe('P26000#');
});

it('keeps its position when the system clock is set back', () => {
  const focuser = new DemoFocuser();

  jest.spyOn(Date, 'now').mockReturnValue(0);

  expect(focuser.handleRequest(':00#')).toBe('P25000#');
});

it('ignores a move during a move', () => {
  const focuser = new DemoFocuser();
  focuser.handleRequest(':0530000#');

  focuser.handleRequest(':0520000#');

  expect(focuser.handleRequest(':39#')).toBe('N30000#');
});

it('takes the halt position as its target', async () => {
  const focuser = new DemoFocuser();
  focuser.handleRequest(':0530000#');
  await clock.advanceBy(1000);

  focuser.handleRequest(':27#');

  expect(focuser.handleRequest(':39#')).toBe('N25500#');
});
