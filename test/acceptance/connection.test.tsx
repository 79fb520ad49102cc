import { FakeSerialPort } from '../../dev/FakeSerialPort';
import { countWrites, getMoveTargets } from '../connectionHarness';
import {
  advanceTime,
  getButton,
  getPositionText,
  goToPosition,
  launchApp,
  launchConnected,
  openTab,
  pressControl,
  screen,
  selectAdapter,
  setAppState,
} from '../launchApp';

describe('scanning', () => {
  it('check 2: lists a device by its IDs without a permission request, an open or a write', async () => {
    const { port } = await launchApp();
    port.answerPermissionRequest = jest.fn();

    await openTab('Devices');
    await pressControl('Scan');

    expect(screen.getByText('CH34x · 1A86:7523')).toBeVisible();
    expect(port.answerPermissionRequest).not.toHaveBeenCalled();
    expect(port.openLog).toEqual([]);
    expect(port.writeLog).toEqual([]);
  });

  it('offers Rescan and cable advice when nothing is found', async () => {
    const { port } = await launchApp();
    port.detach();

    await openTab('Devices');
    await pressControl('Scan');

    expect(screen.getByText('No serial devices found.')).toBeVisible();
    expect(screen.getByText(/C-to-C cables often fail/)).toBeVisible();
    expect(getButton('Rescan')).toBeEnabled();
  });

  it('offers only the demo on a phone without USB host support', async () => {
    await launchApp({
      port: Object.assign(new FakeSerialPort(), { isUsbHostSupported: false }),
    });

    await openTab('Devices');

    expect(
      screen.getByText('This phone has no USB host support'),
    ).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Scan' })).toBeNull();
    expect(getButton('Demo device')).toBeEnabled();
  });
});

describe('connecting', () => {
  it('opens Control with the readouts once the focuser replies', async () => {
    await launchConnected({ focuser: { temperatureC: -3.5 } });

    expect(screen.getByText('Connected')).toBeVisible();
    expect(getPositionText()).toBe('1,000');
    expect(screen.getByLabelText('Temperature, −3.5 °C')).toBeVisible();
    expect(screen.getByLabelText('Device max, 50,000')).toBeVisible();
  });

  it('shows a dash for the temperature without a probe', async () => {
    await launchConnected({ focuser: { hasProbe: false } });

    expect(screen.getByLabelText('Temperature, —')).toBeVisible();
  });

  it('check 3: stays disconnected with a message when permission is denied', async () => {
    const { port } = await launchApp();
    port.answerPermissionRequest = async () => false;

    await selectAdapter();

    expect(screen.getByText('USB permission denied')).toBeVisible();
    await openTab('Control');
    expect(screen.getByText('Disconnected')).toBeVisible();
    expect(port.openLog).toEqual([]);
  });

  it('ignores a second tap while connecting', async () => {
    const { port } = await launchApp();
    port.timing.bootDelayMs = 2000;
    await selectAdapter();

    await pressControl('USB Serial');
    await advanceTime(3000);

    expect(port.openLog).toHaveLength(1);
    expect(screen.getByText('Connected')).toBeVisible();
  });

  it('discards a permission that is granted after the attempt was cancelled', async () => {
    const { port } = await launchApp();
    port.answerPermissionRequest = () =>
      new Promise((resolve) => setTimeout(resolve, 2000, true));
    await selectAdapter();

    await pressControl('Cancel');
    await advanceTime(5000);

    expect(port.openLog).toEqual([]);
  });

  it('connects although the permission dialog sent the app to the background', async () => {
    const { port } = await launchApp();
    port.answerPermissionRequest = () =>
      new Promise((resolve) => setTimeout(resolve, 2000, true));
    await selectAdapter();

    await setAppState('background');
    await advanceTime(20_000);
    await setAppState('active');
    await advanceTime(500);

    expect(screen.getByText('Connected')).toBeVisible();
  });

  it('keeps the screen awake only while connected', async () => {
    const { phone } = await launchConnected();
    expect(phone.isKeptAwake).toBe(true);

    await pressControl('Disconnect');

    expect(phone.isKeptAwake).toBe(false);
  });
});

describe('losing the connection', () => {
  it('check 10: shows Disconnected and a toast, and disables the move controls, when unplugged', async () => {
    const { port, phone } = await launchConnected();

    setTimeout(() => port.detach());
    await advanceTime();

    expect(screen.getByText('Disconnected')).toBeVisible();
    expect(phone.lastToastText).toBe('Focuser unplugged.');
    ['Go', '+100', '−1000', 'Plus custom step'].forEach((name) =>
      expect(getButton(name)).toBeDisabled(),
    );
  });

  it('warns that the motor may still be moving when unplugged during a move', async () => {
    const { port, phone } = await launchConnected();
    await goToPosition(20_000);

    setTimeout(() => port.detach(), 500);
    await advanceTime(500);

    expect(phone.lastToastText).toMatch(/may still be moving/);
  });

  it('neither reconnects by itself nor replays a move', async () => {
    const { port } = await launchConnected();
    await pressControl('+100');
    setTimeout(() => port.detach(), 50);
    setTimeout(() => port.attach(), 100);
    await advanceTime(10_000);
    expect(port.openLog).toHaveLength(1);

    await selectAdapter();
    await advanceTime(5000);

    expect(getMoveTargets(port)).toEqual([1100]);
  });

  it('marks the readouts stale and leaves only STOP enabled after two timeouts', async () => {
    const { port } = await launchConnected();

    port.isSilent = true;
    await advanceTime(6500);

    expect(screen.getByText('Focuser not responding')).toBeVisible();
    expect(screen.getByText('Last known')).toBeVisible();
    expect(getButton('+100')).toBeDisabled();
    expect(getButton('STOP')).toBeEnabled();
  });

  it('hints at the protocol and baud rate after three unreadable replies', async () => {
    const { port } = await launchConnected();

    port.isGarbled = true;
    await advanceTime(6500);

    expect(screen.getByText(/check protocol\/baud/)).toBeVisible();
  });

  it('recovers through Reconnect', async () => {
    const { port } = await launchConnected();
    port.isSilent = true;
    await advanceTime(6500);
    port.isSilent = false;

    await pressControl('Reconnect');
    await advanceTime(500);

    expect(screen.getByText('Connected')).toBeVisible();
  });
});

describe('demo mode', () => {
  it('survives a restart and makes no USB call', async () => {
    const { port, restartApp } = await launchApp();
    await pressControl('Try the demo');
    const spies = [
      'hasUsbHost',
      'list',
      'requestPermission',
      'open',
      'write',
      'onData',
      'onDetach',
      'close',
    ].map((name) => jest.spyOn(port, name));
    port.close = () => {};

    await restartApp();

    expect(screen.getByText('DEMO')).toBeVisible();
    expect(getPositionText()).toBe('25,000');
    spies.forEach((spy) => expect(spy).not.toHaveBeenCalled());
  });

  it.each(['Presets', 'Devices', 'Settings'])(
    'is labelled on the %s tab',
    async (tabName) => {
      await launchApp({ settings: { demoMode: true } });

      await openTab(tabName);

      expect(screen.getByText('Simulated focuser')).toBeVisible();
    },
  );

  it('ends when the user scans', async () => {
    const { storage } = await launchApp({ settings: { demoMode: true } });

    await openTab('Devices');
    await pressControl('Scan');

    expect(screen.queryByText('DEMO')).toBeNull();
    expect(storage.getData('appSettings').demoMode).toBe(false);
  });

  it('halts and saves a moving focuser before it takes over', async () => {
    const { port } = await launchConnected();
    await goToPosition(20_000);
    await advanceTime(500);

    await openTab('Devices');
    await pressControl('Demo device');
    await advanceTime(1000);

    expect([
      countWrites(port, ':27#'),
      countWrites(port, ':48#'),
      port.isOpen,
    ]).toEqual([1, 1, false]);
    expect(screen.getByText('DEMO')).toBeVisible();
  });
});
