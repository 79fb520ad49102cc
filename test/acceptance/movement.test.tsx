import { getMoveTargets } from '../connectionHarness';
import {
  advanceTime,
  editNumber,
  getButton,
  getPositionText,
  goToPosition,
  launchApp,
  launchConnected,
  launchFreshInstall,
  openTab,
  pressControl,
  screen,
  selectAdapter,
  setAppState,
  typeText,
} from '../launchApp';

const SAFETY_SHEET_TITLE = 'Before you move the focuser';

describe('the safety maximum', () => {
  it('check 1: blocks a move on a fresh install and prompts for the maximum', async () => {
    await launchFreshInstall();
    await pressControl('Later');
    await pressControl('Try the demo');

    await pressControl('+100');
    await advanceTime(1000);

    expect(screen.getByText(SAFETY_SHEET_TITLE)).toBeVisible();
    expect(
      screen.getByText('Position now 25,000 · Device maximum 50,000'),
    ).toBeVisible();
  });

  it('does not start the blocked move once it is set', async () => {
    const { port } = await launchConnected({ settings: { safetyMax: null } });
    await pressControl('+100');

    await editNumber(null, 30_000, 'Set maximum');
    await advanceTime(1000);

    expect(getMoveTargets(port)).toEqual([]);
  });

  it('is asked for at launch only until the user answers', async () => {
    const { restartApp } = await launchFreshInstall();
    expect(
      screen.getByText(/The demo focuser starts at 25,000 of 50,000/),
    ).toBeVisible();

    await pressControl('Later');
    await restartApp();

    expect(screen.queryByText(SAFETY_SHEET_TITLE)).toBeNull();
  });

  it('warns about a value below the position', async () => {
    await launchConnected();
    await pressControl('Safety max');

    await typeText('Safety maximum', '900');

    expect(
      screen.getByText('This is below the current position, 1,000.'),
    ).toBeVisible();
  });

  it('prefills a value from demo mode for review on the next hardware connection', async () => {
    await launchApp({ settings: { demoMode: true } });
    await editNumber('Safety max', 45_000, 'Set maximum');

    await selectAdapter();

    expect(screen.getByText(/entered in demo mode/)).toBeVisible();
    expect(screen.getByDisplayValue('45,000')).toBeVisible();
  });

  it('unsets a value from demo mode on Later', async () => {
    const { storage } = await launchConnected({
      settings: { isSafetyMaxFromDemo: true },
    });

    await pressControl('Later');

    expect(storage.getData('appSettings').safetyMax).toBeNull();
  });

  it('moves no hardware under a value from demo mode whose review was dismissed', async () => {
    const { port } = await launchConnected({
      settings: { isSafetyMaxFromDemo: true },
    });
    await pressControl('Close');

    await pressControl('+100');
    await advanceTime(1000);

    expect(getMoveTargets(port)).toEqual([]);
  });

  it('keeps its stored value and warns when the device maximum is lower', async () => {
    const { storage } = await launchConnected({
      settings: { safetyMax: 60_000 },
    });

    expect(
      screen.getByText(/above the device maximum, so 50,000 applies/),
    ).toBeVisible();
    expect(storage.getData('appSettings').safetyMax).toBe(60_000);
  });

  it('halts a move when lowered below its target', async () => {
    const { motor } = await launchConnected();
    await goToPosition(20_000);
    await advanceTime(500);

    await editNumber('Safety max', 10_000, 'Set maximum');
    await advanceTime(100);

    expect(motor.isRunning).toBe(false);
  });
});

describe('moving', () => {
  it('check 4: shows Moving, then Idle at the target', async () => {
    await launchApp({ settings: { demoMode: true } });

    await goToPosition(20_000);
    expect(screen.getByText('Moving → 20,000')).toBeVisible();
    await advanceTime(11_000);

    expect(screen.getByText('Idle')).toBeVisible();
    expect(getPositionText()).toBe('20,000');
  });

  it('check 5: rejects a target above the safety maximum and sends nothing', async () => {
    const { port } = await launchConnected();

    await goToPosition(40_000);
    await advanceTime(1000);

    expect(
      screen.getByText('40,000 is above your safety maximum of 30,000.'),
    ).toBeVisible();
    expect(getMoveTargets(port)).toEqual([]);
  });

  it.each(['12.5', '-5', '1e3', ''])(
    'rejects the typed target %j instead of guessing',
    async (text) => {
      const { port } = await launchConnected();
      await pressControl('Go to');
      await typeText('Go to position', text);

      await pressControl('Go');
      await advanceTime(1000);

      expect(
        screen.getByText('Enter a whole number from 0 to 30,000.'),
      ).toBeVisible();
      expect(getMoveTargets(port)).toEqual([]);
    },
  );

  it('check 6: ends at 1,063 after +100 and a custom step of −37', async () => {
    await launchConnected();

    await pressControl('+100');
    await editNumber('Custom step', 37);
    await pressControl('Minus custom step');
    await advanceTime(1000);

    expect(getPositionText()).toBe('1,063');
  });

  it('rejects a step below 0 with a toast that names the limit', async () => {
    const { phone } = await launchConnected({ position: 5 });

    await pressControl('−10');

    expect(phone.lastToastText).toBe('−5 is below the lowest position, 0.');
  });

  it('points to Go when a step is rejected above the limit', async () => {
    const { phone } = await launchConnected({ position: 35_000 });

    await pressControl('−10');

    expect(phone.lastToastText).toMatch(
      /Use Go with a position from 0 to 30,000/,
    );
  });

  it('announces the arrival to a screen reader, and no poll', async () => {
    const { phone } = await launchConnected();

    await pressControl('+1000');
    await advanceTime(10_000);

    expect(phone.announcements).toEqual(['Arrived at 2,000']);
  });

  it('says so when leaving the app dropped a waiting tap', async () => {
    const { phone } = await launchConnected();
    await pressControl('+1000');
    await advanceTime(100);
    await pressControl('+10');

    await setAppState('background');
    await setAppState('active');

    expect(phone.lastToastText).toBe(
      'A waiting move was cancelled when you left the app.',
    );
  });
});

describe('STOP', () => {
  it('check 7: halts a demo move from 0 to 40,000 within one poll', async () => {
    await launchApp({ settings: { demoMode: true, safetyMax: 50_000 } });
    await goToPosition(0);
    await advanceTime(51_000);
    await goToPosition(40_000);
    await advanceTime(3000);

    await pressControl('STOP');
    await advanceTime(500);

    expect(screen.getByText('Idle')).toBeVisible();
    expect(getPositionText()).toBe('1,500');
  });

  it.each([
    ['another tab', () => openTab('Settings')],
    ['another screen', () => pressControl('History')],
    ['a sheet', () => pressControl('Custom step')],
  ])('is one tap away on %s during a move', async (_name, navigate) => {
    const { motor } = await launchConnected();
    await goToPosition(20_000);
    await advanceTime(500);
    await navigate();

    await pressControl('STOP');
    await advanceTime(50);

    expect(motor.isRunning).toBe(false);
  });

  it('still works after a screen has crashed', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const captureVolumeKeys = () => {
      throw new Error('captureVolumeKeys failed');
    };
    const { motor } = await launchConnected({
      services: { captureVolumeKeys },
    });
    await goToPosition(20_000);
    await advanceTime(500);
    await pressControl('Eyepiece');
    logError.mockRestore();

    await pressControl('STOP');
    await advanceTime(50);

    expect(screen.getByText('Something went wrong.')).toBeVisible();
    expect(motor.isRunning).toBe(false);
  });

  it('always carries its caption', async () => {
    await launchApp();

    expect(getButton('STOP')).toBeVisible();
    expect(screen.getByText(/Not an emergency stop/)).toBeVisible();
  });
});
