import { getMoveTargets } from '../connectionHarness';
import {
  advanceTime,
  editNumber,
  getButton,
  getPositionText,
  launchApp,
  launchConnected,
  openTab,
  pressControl,
  screen,
  selectAdapter,
} from '../launchApp';

async function launchFailedAttempt(portFaults, serialSettings = {}) {
  const app = await launchApp({ stored: { serialSettings } });
  Object.assign(app.port, portFaults);
  await selectAdapter();
  await advanceTime(6000);
  return app;
}

describe('a failed connection', () => {
  it.each([
    ['The port could not be opened', { openErrorCode: 'openFailed' }, {}],
    ['Stop bits not supported', {}, { stopBits: 1.5 }],
    ['Flow control not supported', {}, { flowControl: 'xonxoff' }],
    ['Too few data bits', {}, { dataBits: 6 }],
    ['Focuser not responding', { isSilent: true }, {}],
    ['Unreadable replies', { isGarbled: true }, {}],
  ])(
    'is named "%s" below the stage that passed',
    async (expectedTitle, portFaults, serialSettings) => {
      await launchFailedAttempt(portFaults, serialSettings);

      expect(screen.getByText('USB permission granted')).toBeVisible();
      expect(screen.getByText(expectedTitle)).toBeVisible();
    },
  );

  it('tries no other baud rate without a tap', async () => {
    const { port } = await launchFailedAttempt({ isSilent: true });

    await advanceTime(60_000);

    expect(port.openLog).toHaveLength(1);
  });
});

describe('trying other baud rates', () => {
  it('finds and stores the rate of a 115200-baud controller', async () => {
    const { storage } = await launchFailedAttempt({
      controllerBaudRate: 115_200,
    });

    await pressControl('Try other baud rates');
    await advanceTime(500);

    expect(screen.getByText('CH34x · 115200 8N1')).toBeVisible();
    expect(storage.getData('serialSettings').baudRate).toBe(115_200);
  });

  it('goes by likelihood, skips 1200 and sends only the handshake query', async () => {
    const { port } = await launchFailedAttempt(
      { isSilent: true },
      { baudRate: 4800 },
    );

    await pressControl('Try other baud rates');
    await advanceTime(40_000);

    expect(port.openLog.map(({ baudRate }) => baudRate)).toEqual([
      4800, 9600, 115_200, 57_600, 38_400, 19_200, 2400,
    ]);
    expect(new Set(port.writeLog)).toEqual(new Set([':02#']));
  });

  it('ends on a silent device with a message, a closed port and unchanged settings', async () => {
    const { port, storage } = await launchFailedAttempt({ isSilent: true });

    await pressControl('Try other baud rates');
    await advanceTime(40_000);

    expect(screen.getByText(/No baud rate got an answer/)).toBeVisible();
    expect(port.isOpen).toBe(false);
    expect(storage.getData('serialSettings')).toEqual({});
  });

  it('shows its progress', async () => {
    await launchFailedAttempt({ isSilent: true });

    await pressControl('Try other baud rates');
    await advanceTime(7000);

    expect(screen.getByText('Trying 57600 baud (2 of 6)')).toBeVisible();
  });

  it.each([
    ['cancelled', () => pressControl('Cancel')],
    ['unplugged', (port) => setTimeout(() => port.detach())],
  ])('opens no further rate once %s', async (_name, interrupt) => {
    const { port } = await launchFailedAttempt({ controllerBaudRate: 57_600 });
    await pressControl('Try other baud rates');
    await advanceTime(1000);

    await interrupt(port);
    await advanceTime(40_000);
    await openTab('Control');

    expect(port.openLog).toHaveLength(2);
    expect(port.isOpen).toBe(false);
    expect(screen.getByText('Disconnected')).toBeVisible();
  });
});

describe('the serial log', () => {
  async function openLog() {
    await openTab('Settings');
    await pressControl('Serial log');
  }

  it('opens from an error and shows ignored frames escaped', async () => {
    await launchFailedAttempt({ isGarbled: true });

    await pressControl('Serial log');

    expect(screen.getAllByText('\\xfe\\x00\\x9c~#')[0]).toBeVisible();
  });

  it('can hide routine polls', async () => {
    await launchConnected();
    await advanceTime(2000);
    await openLog();
    expect(screen.getAllByText(':01#')[0]).toBeVisible();

    await pressControl('Hide routine polls', 'switch');

    expect(screen.queryByText(':01#')).toBeNull();
  });

  it('survives a disconnect and saves oldest first', async () => {
    const { phone } = await launchConnected();
    await pressControl('Disconnect');
    await openLog();

    await pressControl('Save as text file');

    expect(phone.savedFiles[0].text).toMatch(
      /^\S+Z event {4}Opening CH34x 1A86:7523 at 9600 8N1.*\n\S+ sent {5}:02#\n[^]*Port closed\n$/,
    );
  });

  it('can be cleared', async () => {
    await launchConnected();
    await openLog();

    await pressControl('Clear log');

    expect(screen.getByText('The log is empty.')).toBeVisible();
  });
});

describe('Focuser details', () => {
  it('shows what the controller answers, and a dash for what it does not', async () => {
    await launchConnected({
      focuser: { replyOverrides: new Map([['89', null]]) },
    });

    await pressControl('Focuser details');

    expect(screen.getByLabelText('Firmware version, 338')).toBeVisible();
    expect(screen.getByLabelText('Motor supply, —')).toBeVisible();
  });

  it('sets the motor speed and shows the value that it reads back', async () => {
    const { port } = await launchConnected();
    await pressControl('Focuser details');

    await pressControl('Slow', 'radio');
    await advanceTime(500);

    expect(port.writeLog.slice(-2)).toEqual([':150#', ':43#']);
    expect(screen.getByRole('radio', { name: 'Slow' })).toBeChecked();
  });

  it('disables both settings during a move', async () => {
    await launchConnected();
    await pressControl('+1000');

    await pressControl('Focuser details');

    expect(screen.getByRole('radio', { name: 'Slow' })).toBeDisabled();
    expect(getButton('Set current position')).toBeDisabled();
  });

  it('validates a new position like a target', async () => {
    await launchConnected();
    await pressControl('Focuser details');

    await editNumber('Set current position', 30_001, 'Continue');

    expect(
      screen.getByText('30,001 is above your safety maximum of 30,000.'),
    ).toBeVisible();
  });
});

describe('Control', () => {
  it("says when the controller's temperature compensation is on", async () => {
    await launchConnected({ focuser: { hasTemperatureCompensation: true } });

    expect(screen.getByText(/moves the motor by itself/)).toBeVisible();
  });

  it('names a missing motor supply when a move is ignored', async () => {
    const { phone } = await launchConnected({
      focuser: { hasMotorSupply: false },
    });

    await pressControl('+100');
    await advanceTime(500);

    expect(phone.lastToastText).toMatch(/no motor power supply/);
  });
});

describe('the changed position notice', () => {
  const NOTICE = 'Position was 12,400, now 5,000';

  async function launchWithLostCount() {
    const { port, restartApp } = await launchConnected({ position: 12_400 });
    port.focuser.overwritePosition(5000);
    const app = await restartApp();
    await selectAdapter();
    return app;
  }

  it('leads to a correction that moves nothing', async () => {
    const { port } = await launchWithLostCount();
    expect(screen.getByText(NOTICE)).toBeVisible();

    await pressControl('Open Focuser details');
    await editNumber('Set current position', 12_400, 'Continue');
    await pressControl('Set position');
    await advanceTime(1000);
    await pressControl('Back');

    expect(getPositionText()).toBe('12,400');
    expect(screen.queryByText(NOTICE)).toBeNull();
    expect(getMoveTargets(port)).toEqual([]);
  });

  it('stays while the user moves the focuser to check it', async () => {
    await launchWithLostCount();

    await pressControl('+100');
    await advanceTime(1000);

    expect(screen.getByText(NOTICE)).toBeVisible();
  });

  it('prefills nothing', async () => {
    await launchWithLostCount();
    await pressControl('Open Focuser details');

    await pressControl('Set current position');

    expect(screen.getByDisplayValue('')).toBeVisible();
  });

  it.each([
    ['returns when it was left open', () => {}, 1],
    ['does not return once dismissed', () => pressControl('Dismiss'), 0],
  ])('%s', async (_name, respond, expectedCount) => {
    const { restartApp } = await launchWithLostCount();
    await respond();

    await restartApp();
    await selectAdapter();

    expect(screen.queryAllByText(NOTICE)).toHaveLength(expectedCount);
  });

  it('does not appear after a disconnect that halted a move', async () => {
    const { port } = await launchConnected();
    await pressControl('+1000');
    await advanceTime(500);
    await pressControl('Disconnect');
    await advanceTime(1000);
    port.timing.bootDelayMs = 100;

    await selectAdapter();
    await advanceTime(1000);

    expect(screen.getByText('Connected')).toBeVisible();
    expect(screen.queryByText(/^Position was/)).toBeNull();
  });

  it('stores no demo position', async () => {
    const { storage } = await launchApp({ settings: { demoMode: true } });

    await pressControl('+100');
    await advanceTime(1000);

    expect(storage.items.has('lastPositions')).toBe(false);
  });
});
