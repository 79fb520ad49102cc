import { setImmediate } from 'node:timers/promises';

import { ExpoRoot } from 'expo-router';
import {
  act,
  fireEvent,
  getMockContext,
  render,
  screen,
} from 'expo-router/testing-library';
import { useImperativeHandle } from 'react';
import { AppState } from 'react-native';

import { createAppContext } from '@/actions/createAppContext';
import { AppProviders } from '@/components/shell/AppProviders';

import { FakeFocuser } from '../dev/FakeFocuser';
import { FakeSerialPort } from '../dev/FakeSerialPort';
import { createFakeServices, FakePhone, MemoryStorage } from './fakeServices';

export { screen };

const waitForEventLoop = setImmediate;
const RETURNING_USER = { safetyAcknowledged: true, safetyMax: 30_000 };

process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Runs every timer and promise in the next `durationMs`, then lets React render. */
export function advanceTime(durationMs = 0) {
  return act(async () => {
    let isElapsed = false;
    setTimeout(() => (isElapsed = true), durationMs);
    await waitForEventLoop();
    while (!isElapsed) {
      jest.advanceTimersToNextTimer();
      await waitForEventLoop();
    }
  });
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function dispatchEvent(element, eventName, ...eventArguments) {
  fireEvent(element, eventName, ...eventArguments);
  await advanceTime();
}

export function openTab(name) {
  return pressControl(name, 'tab');
}

export function typeText(label, text) {
  return dispatchEvent(
    screen.getAllByLabelText(label).at(-1),
    'changeText',
    text,
  );
}

/** Opens a numeric field, enters `value` on the keypad and presses `submitLabel`. */
export async function editNumber(fieldLabel, value, submitLabel = 'Save') {
  if (fieldLabel) await pressControl(fieldLabel);
  for (const digit of String(value)) await pressControl(digit);
  await pressControl(submitLabel);
}

export function goToPosition(target) {
  return editNumber('Go to', target, 'Go');
}

export function getPositionText() {
  return screen.getByLabelText(/^Position [\d,—]+$/).props.children;
}

export async function selectAdapter() {
  await openTab('Devices');
  await pressControl('Scan');
  await pressControl('USB Serial');
  await advanceTime(300);
}

export async function setAppState(state) {
  const [, listener] = AppState.addEventListener.mock.calls.findLast(
    ([eventName]) => eventName === 'change',
  );
  act(() => listener(state));
  await advanceTime();
}

/** Starts the app on its real routes. `settings` and `stored` are what an earlier run left in storage. */
export async function launchApp({
  settings = {},
  stored = {},
  storage = new MemoryStorage({
    appSettings: { ...RETURNING_USER, ...settings },
    ...stored,
  }),
  position = 1000,
  focuser = {},
  port = new FakeSerialPort(
    Object.assign(new FakeFocuser({ position }), focuser),
  ),
  services = {},
} = {}) {
  const phone = new FakePhone();
  function MenuAnchor({ ref, ...menu }) {
    useImperativeHandle(ref, () => ({ show: () => (phone.openMenu = menu) }));
    return null;
  }
  const context = await createAppContext({
    ...createFakeServices(port, storage, phone),
    MenuAnchor,
    ...services,
  });
  render(
    <AppProviders context={context}>
      <ExpoRoot context={getMockContext('src/app')} location="/" />
    </AppProviders>,
  );
  await advanceTime();

  function restartApp() {
    screen.unmount();
    jest.clearAllTimers();
    void port.close();
    return launchApp({ storage, port });
  }
  return { port, storage, phone, restartApp, motor: port.focuser.motor };
}

export function launchFreshInstall(options) {
  return launchApp({ storage: new MemoryStorage(), ...options });
}

/** Starts the app and connects to the fake adapter, which leaves Control open. */
export async function launchConnected(options) {
  const app = await launchApp(options);
  await selectAdapter();
  app.port.writeLog.length = 0;
  return app;
}
