import { FocuserConnection } from '@/focuser/FocuserConnection';
import { DEFAULT_SERIAL_SETTINGS } from '@/focuser/serialSettings';

import { FakeFocuser } from '../dev/FakeFocuser';
import { FAKE_ADAPTER, FakeSerialPort } from '../dev/FakeSerialPort';
import { VirtualClock } from './VirtualClock';

const NO_BACKLASH = { stepCount: 0, approachDirection: 'increasing' };

export let clock;

export function installVirtualClock() {
  beforeEach(() => {
    clock = new VirtualClock();
  });
  afterEach(() => clock.uninstall());
}

export function getMoveTargets(port) {
  return port.writeLog
    .filter((request) => request.startsWith(':05'))
    .map((request) => Number(request.slice(3, -1)));
}

export function countWrites(port, request) {
  return port.writeLog.filter((data) => data === request).length;
}

/** Builds an unopened connection to a fake controller, and records everything that it reports. */
export function createHarness({
  safetyMax = 30_000,
  settings = {},
  focuser = {},
  timing = {},
  ...config
} = {}) {
  const port = new FakeSerialPort(
    new FakeFocuser({ position: 1000, ...config }),
  );
  Object.assign(port.focuser, focuser);
  Object.assign(port.timing, timing);

  const harness = {
    port,
    motor: port.focuser.motor,
    safetyMax,
    readings: {},
    events: [],
    failures: [],
    traffic: [],
    get moves() {
      return harness.connection.moves;
    },
    async open() {
      await port.requestPermission();
      return clock.advanceUntilSettled(harness.connection.open());
    },
    close: () => clock.advanceUntilSettled(harness.connection.close()),
    moveTo: (target, backlash = NO_BACKLASH) =>
      harness.moves.moveTo(target, backlash),
    setSafetyMax(value) {
      harness.safetyMax = value;
      harness.moves?.handleLimitChange();
    },
    waitUntilIdle: () => clock.advanceUntil(() => harness.moves.isIdle),
    getEventTypes: () => harness.events.map((event) => event.type),
    getWriteTimes: (request) =>
      harness.traffic
        .filter(({ kind, text }) => kind === 'sent' && text === request)
        .map(({ timeMs }) => timeMs),
  };
  harness.connection = new FocuserConnection({
    port,
    deviceId: FAKE_ADAPTER.deviceId,
    settings: { ...DEFAULT_SERIAL_SETTINGS, ...settings },
    getSafetyMax: () => harness.safetyMax,
    logTraffic: (record) =>
      harness.traffic.push({ ...record, timeMs: Date.now() }),
    onPortOpened: () => {},
    onReadings: (readings) => Object.assign(harness.readings, readings),
    onEvent: (event) => harness.events.push(event),
    onFailure: (error) => harness.failures.push(error.code),
  });
  return harness;
}

/** Returns a connected, idle harness with empty logs. */
export async function openHarness(options) {
  const harness = createHarness(options);
  await harness.open();
  await clock.advanceBy(200);
  harness.port.writeLog.length = 0;
  harness.traffic.length = 0;
  return harness;
}

/** Returns a harness one second into a move from 1,000 to 20,000. */
export async function openMovingHarness(options) {
  const harness = await openHarness(options);
  harness.moveTo(20_000);
  await clock.advanceBy(1000);
  return harness;
}
