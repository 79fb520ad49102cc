import * as fc from 'fast-check';

import { installVirtualClock } from '../connectionHarness';
import { runSequence, scenarioArbitrary } from './runSequence';

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 300);
const ALLOWED_REQUEST =
  /^:(00|01|02|03|06|08|24|27|29|39|43|48|74|76|78|80|83|89|05\d+)#$/;
const COMMAND_WITHOUT_REPLY = /^:(05|27|48)/;

installVirtualClock();
jest.setTimeout(60_000 + SEQUENCE_COUNT * 100);

function assertProperty(checkRun) {
  return fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) =>
      checkRun(await runSequence(scenario)),
    ),
    { seed: Number(process.env.SEQUENCE_SEED ?? 1), numRuns: SEQUENCE_COUNT },
  );
}

it('writes no target outside 0 to the effective maximum', () =>
  assertProperty(({ moves }) => {
    expect(
      moves.filter(
        ({ target, effectiveMax }) => !(target >= 0 && target <= effectiveMax),
      ),
    ).toEqual([]);
  }));

it('keeps the motor within the range in force when its move was written', () =>
  assertProperty(({ moves }) => {
    // A move that returns from above a lowered limit starts outside the range, and may not go further out.
    const violations = moves.filter(
      ({ positions, startPosition, effectiveMax }) =>
        positions.some(
          (position) =>
            position < 0 || position > Math.max(effectiveMax, startPosition),
        ),
    );
    expect(violations).toEqual([]);
  }));

it('never triggers the firmware runaway', () =>
  assertProperty(({ moves }) => {
    const violations = moves.filter(({ positions, startPosition, target }) =>
      positions.some(
        (position) =>
          Math.abs(position - target) > Math.abs(startPosition - target),
      ),
    );
    expect(violations).toEqual([]);
  }));

it('writes no move after STOP without a new request', () =>
  assertProperty(({ moves }) => {
    expect(moves.filter(({ isAfterStop }) => isAfterStop)).toEqual([]);
  }));

it('writes only allowlisted requests', () =>
  assertProperty(({ writeLog }) => {
    expect(
      writeLog.filter((request) => !ALLOWED_REQUEST.test(request)),
    ).toEqual([]);
  }));

it('has at most one query awaiting a reply after the handshake', () =>
  assertProperty(({ traffic }) => {
    let pendingCount = 0;
    let maxPendingCount = 0;
    for (const { kind, text } of traffic) {
      if (kind === 'sent' && !COMMAND_WITHOUT_REPLY.test(text)) {
        pendingCount += 1;
      }
      if (kind === 'received' || text.startsWith('No reply')) pendingCount -= 1;
      maxPendingCount = Math.max(maxPendingCount, pendingCount);
    }
    expect(maxPendingCount).toBe(1);
  }));

it('leaves no timer or listener after closing', () =>
  assertProperty(({ timerCount, listenerCount }) => {
    expect({ timerCount, listenerCount }).toEqual({
      timerCount: 0,
      listenerCount: 0,
    });
  }));
