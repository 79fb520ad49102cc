import * as fc from 'fast-check';

import { clock, createHarness } from '../connectionHarness';

const DEVICE_MAX = 3000;

const step = fc.constantFrom(-1000, -100, -10, -1, 1, 10, 100, 1000);
const position = fc.integer({ min: -200, max: DEVICE_MAX + 500 });
const backlash = fc.record({
  stepCount: fc.constantFrom(0, 200, 5000),
  approachDirection: fc.constantFrom('increasing', 'decreasing'),
});
const badReply = fc.constantFrom(null, 'P12x#', 'P#', 'I', '\xfe\x00#', 'l0#');

function createAction(weight, type, fields = {}) {
  return {
    weight,
    arbitrary: fc.record({ type: fc.constant(type), ...fields }),
  };
}

const action = fc.oneof(
  createAction(10, 'tap', { step }),
  createAction(10, 'go', { target: position, backlash }),
  createAction(4, 'startHold', { step }),
  createAction(3, 'endHold'),
  createAction(6, 'stop'),
  createAction(5, 'setSafetyMax', {
    value: fc.option(fc.integer({ min: 1, max: DEVICE_MAX + 500 }), {
      freq: 10,
    }),
  }),
  createAction(2, 'enterBackground'),
  createAction(5, 'enterForeground'),
  createAction(3, 'replaceReply', { reply: badReply }),
  createAction(3, 'setLatency', {
    latencyMs: fc.constantFrom(0, 0, 40, 900, 2500),
  }),
  createAction(2, 'emitData', {
    data: fc.constantFrom('l0#', 'EOK#', '\xff', 'x#'),
  }),
  createAction(1, 'detach'),
);

export const scenarioArbitrary = fc.record({
  setup: fc.record({
    position: fc.integer({ min: 0, max: DEVICE_MAX }),
    safetyMax: fc.integer({ min: 1000, max: DEVICE_MAX + 500 }),
    stepsPerSecond: fc.constantFrom(67, 200, 500),
    settings: fc.record({ timeoutMs: fc.constantFrom(500, 2000) }),
    focuser: fc.record({ backlashSteps: fc.constantFrom(0, 0, 20, 255) }),
    timing: fc.record({
      conversionStallMs: fc.constantFrom(0, 190, 750),
      isFragmented: fc.boolean(),
    }),
  }),
  timedActions: fc.array(
    fc.tuple(action, fc.constantFrom(0, 0, 1, 8, 20, 60, 300, 700, 2500)),
    {
      minLength: 1,
      maxLength: 30,
      size: 'max',
    },
  ),
});

function performAction(harness, { type, ...fields }) {
  const { connection, moves, port } = harness;
  const handlers = {
    tap: () => moves?.moveBy(fields.step),
    go: () => moves?.moveTo(fields.target, fields.backlash),
    startHold: () => moves?.startHold(fields.step),
    endHold: () => moves?.endHold(),
    stop: () => connection.stop(),
    setSafetyMax: () => harness.setSafetyMax(fields.value),
    enterBackground: () => connection.enterBackground(),
    enterForeground: () => connection.enterForeground(),
    replaceReply: () => port.replyReplacements.push(fields.reply),
    setLatency: () => (port.timing.replyLatencyMs = fields.latencyMs),
    emitData: () => port.emitData(fields.data),
    detach: () => port.detach(),
  };
  return handlers[type]();
}

/** Runs one scenario from open to close and returns what happened, for the properties to inspect. */
export async function runSequence({ setup, timedActions }) {
  const harness = createHarness({ ...setup, deviceMax: DEVICE_MAX });
  const { port, motor } = harness;
  const moves = [];
  let isStopped = false;

  // The motor is monotonic between two writes, so sampling it at each write finds its extremes.
  const recordMotorPosition = () =>
    moves.at(-1)?.positions.push(motor.position);
  port.onWrite = (data) => {
    recordMotorPosition();
    if (!data.startsWith(':05')) return;
    moves.push({
      target: Number(data.slice(3, -1)),
      effectiveMax:
        harness.safetyMax === null
          ? -1
          : Math.min(harness.safetyMax, DEVICE_MAX),
      startPosition: motor.position,
      isAfterStop: isStopped,
      positions: [],
    });
  };

  await harness.open();
  const handshakeRecordCount = harness.traffic.findIndex(
    ({ text }) => text === ':08#',
  );
  for (const [timedAction, delayMs] of timedActions) {
    if (timedAction.type === 'stop') isStopped = true;
    const rejection = performAction(harness, timedAction);
    if (
      ['tap', 'go', 'startHold'].includes(timedAction.type) &&
      rejection === null
    ) {
      isStopped = false;
    }
    await clock.advanceBy(delayMs);
  }
  harness.connection.enterForeground();
  await harness.close();
  const timerCount = clock.timerCount;
  await clock.advanceBy(60_000);
  recordMotorPosition();

  return {
    moves,
    timerCount,
    writeLog: port.writeLog,
    listenerCount: port.listenerCount,
    traffic: harness.traffic.slice(handshakeRecordCount),
  };
}
