import { getMoveTargets } from '../connectionHarness';
import { MemoryStorage } from '../fakeServices';
import {
  advanceTime,
  dispatchEvent,
  editNumber,
  getButton,
  launchApp,
  launchConnected,
  openTab,
  pressControl,
  screen,
  typeText,
} from '../launchApp';
import { encodePresetFile } from '../presetFiles';

const CAMERA = { name: 'Camera A', position: 12_400, temperatureC: 9.5 };

async function launchPresets(presets, launch = launchApp, options = {}) {
  const app = await launch({ stored: { presets }, ...options });
  await openTab('Presets');
  return app;
}

function runRowAction(name, actionName) {
  return dispatchEvent(getButton(name), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

function getStoredPresets(storage) {
  return storage
    .getData('presets')
    .map(({ name, position }) => [name, position]);
}

describe('the list', () => {
  it('starts with the empty state', async () => {
    await launchPresets([]);

    expect(screen.getByText('No presets yet.')).toBeVisible();
    expect(
      screen.getByText('Save one from Control or add one here.'),
    ).toBeVisible();
  });

  it('is in natural name order', async () => {
    await launchPresets([
      { name: '24 mm', position: 1 },
      { name: '9 mm', position: 2 },
    ]);

    expect(
      screen.getAllByText(/ mm$/).map(({ props }) => props.children),
    ).toEqual(['9 mm', '24 mm']);
  });

  it('can be searched above ten presets', async () => {
    await launchPresets(
      Array.from({ length: 11 }, (_, index) => ({
        name: `Filter ${index}`,
        position: index,
      })),
    );

    await typeText('Search presets', 'ter 10');

    expect(
      screen.getAllByText(/^Filter/).map(({ props }) => props.children),
    ).toEqual(['Filter 10']);
  });

  it.each([
    [12_400, '+11,400'],
    [1000, 'Here now'],
    [30_001, 'Above safety max'],
  ])('marks a preset at %d as "%s"', async (position, expectedText) => {
    await launchPresets([{ name: 'Camera A', position }], launchConnected);

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

describe('recalling', () => {
  it('confirms with both temperatures before anything is sent', async () => {
    const { port } = await launchPresets([CAMERA], launchConnected, {
      focuser: { temperatureC: 4 },
    });

    await pressControl('Camera A');

    expect(screen.getByText('Move to 12,400?')).toBeVisible();
    expect(screen.getByLabelText('Temperature then, 9.5 °C')).toBeVisible();
    expect(screen.getByLabelText('Temperature now, 4.0 °C')).toBeVisible();
    expect(getMoveTargets(port)).toEqual([]);
  });

  it('moves after the confirmation and shows STOP on this tab', async () => {
    const { port } = await launchPresets([CAMERA], launchConnected);
    await pressControl('Camera A');

    await pressControl('Move');
    await advanceTime(500);

    expect(getMoveTargets(port)).toEqual([12_400]);
    expect(screen.getByText('Moving here')).toBeVisible();
    expect(getButton('STOP')).toBeEnabled();
  });

  it('rejects a preset above the limit', async () => {
    const { phone } = await launchPresets(
      [{ name: 'Planetary', position: 46_500 }],
      launchConnected,
    );

    await pressControl('Planetary');

    expect(phone.lastToastText).toBe(
      '46,500 is above your safety maximum of 30,000.',
    );
  });

  it('offers Devices while disconnected', async () => {
    await launchPresets([CAMERA]);
    await pressControl('Camera A');

    await pressControl('Open Devices');

    expect(screen.getByRole('tab', { name: 'Devices' })).toBeSelected();
  });
});

describe('editing', () => {
  it('saves the current position and temperature under an unused name, without typing', async () => {
    const { storage } = await launchConnected({
      stored: { presets: [{ name: 'focus 2', position: 5 }] },
      focuser: { temperatureC: 4 },
    });

    await pressControl('Save as preset');
    await pressControl('Save');

    expect(storage.getData('presets')[1]).toMatchObject({
      name: 'Focus 2 (2)',
      position: 1000,
      temperatureC: 4,
    });
  });

  it('disables Save as preset during a move', async () => {
    await launchConnected();

    await pressControl('+1000');

    expect(getButton('Save as preset')).toBeDisabled();
  });

  it('adds a preset with a typed position', async () => {
    const { storage } = await launchPresets([]);

    await pressControl('Add preset');
    await typeText('Name', '  Guide scope ');
    await editNumber('Position', 800, 'Done');
    await pressControl('Save');

    expect(getStoredPresets(storage)).toEqual([['Guide scope', 800]]);
  });

  it('refuses a name that differs from another only in case', async () => {
    await launchPresets([CAMERA], launchConnected);
    await pressControl('Add preset');
    await pressControl('Use current position');

    await typeText('Name', 'CAMERA a');
    await pressControl('Save');

    expect(screen.getByText('Another preset has this name.')).toBeVisible();
  });

  it('updates a preset to the current position from the long-press menu', async () => {
    const { phone, storage } = await launchPresets([CAMERA], launchConnected);
    await dispatchEvent(getButton('Camera A'), 'longPress');
    setTimeout(() => phone.openMenu.onSelect('edit'));
    await advanceTime();

    await pressControl('Use current position');
    await pressControl('Save');

    expect(getStoredPresets(storage)).toEqual([['Camera A', 1000]]);
  });

  it('asks before a tap outside the dialog discards typed text', async () => {
    await launchPresets([CAMERA]);
    await runRowAction('Camera A', 'edit');
    await typeText('Note (optional)', 'With the reducer');

    await pressControl('Close');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  it('stores an emoji unchanged although the red theme masks it', async () => {
    const { storage } = await launchPresets(
      [{ name: 'Saturn 🪐', position: 5 }],
      launchApp,
      { settings: { theme: 'red' } },
    );
    await runRowAction('Saturn 🪐', 'edit');
    expect(screen.getByDisplayValue('Saturn ◇')).toBeVisible();

    await pressControl('Save');

    expect(getStoredPresets(storage)).toEqual([['Saturn 🪐', 5]]);
  });

  it('keeps a preset whose deletion is cancelled', async () => {
    const { storage } = await launchPresets([CAMERA]);
    await runRowAction('Camera A', 'delete');

    await pressControl('Cancel');

    expect(getStoredPresets(storage)).toEqual([['Camera A', 12_400]]);
  });
});

describe('backing up', () => {
  it('check 8: restores an exported and deleted preset', async () => {
    const { phone } = await launchConnected({ position: 12_400 });
    await pressControl('Save as preset');
    await typeText('Name', 'Camera A');
    await pressControl('Save');
    await openTab('Presets');
    await pressControl('Export');
    await runRowAction('Camera A', 'delete');
    await pressControl('Delete');
    expect(screen.getByText('No presets yet.')).toBeVisible();

    phone.fileToPick = Buffer.from(phone.savedFiles[0].text);
    await pressControl('Import');

    expect(screen.getByText('Imported 1, skipped 0')).toBeVisible();
    await pressControl('Done');
    expect(getButton('Camera A')).toHaveTextContent(/12,400/);
  });

  it('check 9: skips a preset with a negative position and says why', async () => {
    const { phone } = await launchPresets([]);
    const presets = [CAMERA, { name: 'Camera B', position: -5 }];
    phone.fileToPick = encodePresetFile(presets);

    await pressControl('Import');

    expect(screen.getByText('Imported 1, skipped 1')).toBeVisible();
    expect(screen.getByText('Entry 2 · Camera B')).toBeVisible();
    expect(screen.getByText(/position must be a whole number/)).toBeVisible();
  });
});

describe('storage', () => {
  it('shows the stored presets once a failed read succeeds', async () => {
    const storage = new MemoryStorage({ presets: [CAMERA] });
    storage.failsReads = true;
    await launchApp({ storage });
    await pressControl('Later');
    await openTab('Presets');
    storage.failsReads = false;

    await pressControl('Try again');

    expect(getButton('Camera A')).toBeVisible();
  });

  it('lists the valid presets beside an invalid one, and can save the original text', async () => {
    const { phone, storage } = await launchPresets([
      CAMERA,
      { name: 'No position' },
    ]);

    await pressControl('Save a copy');

    expect(getButton('Camera A')).toBeVisible();
    expect(phone.savedFiles[0].text).toBe(storage.items.get('presets'));
  });
});
