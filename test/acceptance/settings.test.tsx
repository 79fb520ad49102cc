import { DEFAULT_SERIAL_SETTINGS } from '@/focuser/serialSettings';

import { countWrites } from '../connectionHarness';
import {
  advanceTime,
  dispatchEvent,
  editNumber,
  getButton,
  launchApp,
  launchConnected,
  launchFreshInstall,
  openTab,
  pressControl,
  screen,
  selectAdapter,
} from '../launchApp';

const RED_ONLY = /^#[0-9A-F]{2}0000$/;

async function launchSettings(options, launch = launchApp) {
  const app = await launch(options);
  await openTab('Settings');
  return app;
}

async function chooseOption(rowLabel, optionLabel) {
  await pressControl(rowLabel);
  await pressControl(optionLabel, 'radio');
}

describe('serial settings', () => {
  it('check 12: shows and uses a changed baud rate after a restart', async () => {
    const { port, restartApp } = await launchSettings();
    await chooseOption('Baud rate', '19200');

    await restartApp();
    await openTab('Settings');
    expect(getButton('Baud rate')).toHaveTextContent(/19200/);
    await selectAdapter();

    expect(port.openLog).toMatchObject([{ baudRate: 19_200 }]);
  });

  it('reach the port on the next connect', async () => {
    const { port } = await launchSettings();
    await chooseOption('Baud rate', '57600');
    await chooseOption('Data bits', '7');
    await chooseOption('Stop bits', '2');
    await chooseOption('Parity', 'Even');
    await chooseOption('Flow control', 'RTS/CTS');

    await selectAdapter();

    expect(port.openLog).toMatchObject([
      {
        baudRate: 57_600,
        dataBits: 7,
        stopBits: 2,
        parity: 'even',
        flowControl: 'rtscts',
      },
    ]);
  });

  it('give the timeout to the queue on the next connect', async () => {
    const { port } = await launchSettings();
    await editNumber('Timeout', 300);
    await selectAdapter();
    port.writeLog.length = 0;

    port.isSilent = true;
    await advanceTime(2500);

    expect(countWrites(port, ':01#')).toBe(2);
    expect(screen.getByText('Focuser not responding')).toBeVisible();
  });

  it('show a hint under a timeout below 1,000 ms', async () => {
    await launchSettings();

    await editNumber('Timeout', 999);

    expect(screen.getByText(/pauses for up to 750 ms/)).toBeVisible();
  });

  it('can be restored to their defaults', async () => {
    const { storage } = await launchSettings({
      stored: { serialSettings: { baudRate: 2400, parity: 'odd' } },
    });

    await pressControl('Restore defaults');

    expect(storage.getData('serialSettings')).toEqual(DEFAULT_SERIAL_SETTINGS);
  });

  it('offer Reconnect when they differ from the open connection', async () => {
    const { port } = await launchSettings({}, launchConnected);
    await chooseOption('Stop bits', '2');

    await pressControl('Reconnect');
    await advanceTime(500);

    expect(port.openLog.map(({ stopBits }) => stopBits)).toEqual([1, 2]);
  });
});

describe('numbers', () => {
  it.each([
    ['Timeout', 99, 'Save', '100 to 10,000'],
    ['Timeout', 10_001, 'Save', '100 to 10,000'],
    ['Step size 1', 0, 'Save', '1 to 10,000,000'],
    ['Safety maximum', 100_000_000, 'Set maximum', '1 to 10,000,000'],
  ])(
    '%s rejects %d with its range and stores nothing',
    async (label, value, submitLabel, expectedRange) => {
      const { storage } = await launchSettings();
      const itemsBefore = new Map(storage.items);

      await editNumber(label, value, submitLabel);

      expect(
        screen.getByText(`Enter a whole number from ${expectedRange}.`),
      ).toBeVisible();
      expect(storage.items).toEqual(itemsBefore);
    },
  );

  it('allow a step size of 1, which Control then offers', async () => {
    await launchSettings();

    await editNumber('Step size 1', 1);
    await openTab('Control');

    expect(getButton('+1')).toBeVisible();
  });
});

describe('theme and language', () => {
  it('check 11: are red and Korean after a restart', async () => {
    const { restartApp } = await launchSettings();
    await pressControl('Red night', 'radio');
    await pressControl('한국어', 'radio');

    const { phone } = await restartApp();

    expect(screen.getByText('연결 안 됨')).toHaveStyle({ color: '#FF0000' });
    expect(phone.windowTheme).toEqual({
      backgroundColor: '#000000',
      isDark: true,
      isNavigationBarHidden: true,
    });
  });

  it.each([
    ['ko', '포커서를 움직이기 전에'],
    ['fr', 'Before you move the focuser'],
  ])(
    'follow a phone in "%s" on the first launch',
    async (deviceLanguageCode, expectedText) => {
      await launchFreshInstall({ services: { deviceLanguageCode } });

      expect(screen.getByText(expectedText)).toBeVisible();
    },
  );

  it('give the native snackbar only red', async () => {
    const { phone } = await launchConnected({
      position: 0,
      settings: { theme: 'red' },
    });

    await pressControl('−10');

    expect(phone.toasts).toMatchObject([
      {
        textColor: expect.stringMatching(RED_ONLY),
        backgroundColor: expect.stringMatching(RED_ONLY),
      },
    ]);
  });

  it('give the native menu only red', async () => {
    const { phone } = await launchApp({
      settings: { theme: 'red' },
      stored: { presets: [{ name: 'Camera A', position: 1 }] },
    });
    await openTab('Presets');

    await dispatchEvent(getButton('Camera A'), 'longPress');

    expect(phone.openMenu.items.map(({ titleColor }) => titleColor)).toEqual([
      '#FF0000',
      '#FF0000',
    ]);
  });

  it('ask before leaving the red theme', async () => {
    const { storage } = await launchSettings({ settings: { theme: 'red' } });

    await pressControl('Light', 'radio');

    expect(screen.getByText('Leave the red night theme?')).toBeVisible();
    expect(storage.getData('appSettings').theme).toBe('red');
  });
});

describe('night brightness', () => {
  it.each([
    ['red', 0.1],
    ['dark', null],
  ])('in the %s theme is %p by default', async (theme, expectedBrightness) => {
    const { phone } = await launchApp({ settings: { theme } });

    expect(phone.brightness).toBe(expectedBrightness);
  });

  it('follows its setting', async () => {
    const { phone } = await launchSettings({ settings: { theme: 'red' } });

    await pressControl('2%', 'radio');

    expect(phone.brightness).toBe(0.02);
  });
});

describe('storage', () => {
  it('keeps the valid settings beside an invalid one, and says so', async () => {
    const { phone } = await launchApp({ settings: { theme: 'purple' } });

    expect(getButton('Safety max')).toHaveTextContent(/30,000/);
    expect(phone.lastToastText).toMatch(/settings could not be read/);
  });

  it('shows a toast when a write fails', async () => {
    const { phone, storage } = await launchSettings();
    storage.failsWrites = true;

    await pressControl('Haptic feedback', 'switch');

    expect(phone.lastToastText).toMatch(/could not be saved/);
  });
});

it('starts the demo from its toggle', async () => {
  await launchSettings();

  await pressControl('Demo mode', 'switch');
  await openTab('Control');

  expect(screen.getByText('DEMO')).toBeVisible();
});

it('shows the USB library notice under About', async () => {
  await launchSettings();
  await pressControl('About Drawtube');

  await pressControl('MIT License');

  expect(screen.getByText(/^usb-serial-for-android ©/)).toBeVisible();
});
