import { readFileSync } from 'node:fs';

import { launchApp, openTab, pressControl, screen } from '../launchApp';
import { encodePresetFile } from '../presetFiles';

const STORED_PRESETS = [
  { name: 'Camera A', position: 100 },
  { name: 'Camera B', position: 200 },
];
const CLASHING_PRESETS = [
  { name: 'camera a', position: 111 },
  { name: 'Camera B', position: 222 },
];

function createPresets(prefix, count) {
  return Array.from({ length: count }, (_, index) => ({
    name: `${prefix} ${index}`,
    position: index,
  }));
}

async function launchPresets(presets, settings) {
  const app = await launchApp({ stored: { presets }, settings });
  await openTab('Presets');
  return {
    ...app,
    getStoredPresets: () =>
      app.storage
        .getData('presets')
        .map(({ name, position }) => ({ name, position })),
  };
}

async function importFile(bytes, presets = STORED_PRESETS) {
  const app = await launchPresets(presets);
  app.phone.fileToPick = bytes;
  await pressControl('Import');
  return app;
}

describe('import', () => {
  it.each([
    ['valid.json', 'Imported 2, skipped 0'],
    ['negative-position.json', 'Imported 1, skipped 1'],
    ['bom-crlf.json', 'Imported 2, skipped 0'],
    ['minimal-fields.json', 'Imported 2, skipped 0'],
    ['version-2.json', /from a newer version/],
    ['cp949.json', /not UTF-8 text/],
  ])('reports %s as %s', async (fileName, expectedText) => {
    await importFile(readFileSync(`test/fixtures/${fileName}`), []);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it.each([
    [/not valid JSON/, Buffer.from('name,position')],
    [
      /not a focuser preset file/,
      Buffer.from('{"format":"other","version":1,"presets":[]}'),
    ],
    [/over 5 MB/, Buffer.alloc(5 * 1024 * 1024 + 1)],
    [/more than 1,000 presets/, encodePresetFile(createPresets('Filter', 999))],
  ])('changes nothing and says %s', async (expectedText, bytes) => {
    const { getStoredPresets } = await importFile(bytes);

    expect(screen.getByText(expectedText)).toBeVisible();
    expect(getStoredPresets()).toEqual(STORED_PRESETS);
  });

  it('changes nothing when the picker is cancelled', async () => {
    const { getStoredPresets } = await importFile(null);

    expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
    expect(getStoredPresets()).toEqual(STORED_PRESETS);
  });

  it('is undone when it cannot be stored', async () => {
    const { phone, storage } = await launchPresets([]);
    phone.fileToPick = encodePresetFile(STORED_PRESETS);
    storage.failsWrites = true;

    await pressControl('Import');
    expect(screen.getByText('Nothing was imported')).toBeVisible();
    await pressControl('Done');

    expect(screen.getByText('No presets yet.')).toBeVisible();
  });
});

describe('a name clash', () => {
  it('shows both positions', async () => {
    await importFile(encodePresetFile(CLASHING_PRESETS));

    expect(screen.getByLabelText('On this phone, 100')).toBeVisible();
    expect(screen.getByLabelText('In the file, 111')).toBeVisible();
  });

  it('is answered for each preset in turn', async () => {
    const { getStoredPresets } = await importFile(
      encodePresetFile(CLASHING_PRESETS),
    );

    await pressControl('Replace');
    await pressControl('Keep both');

    expect(getStoredPresets()).toEqual([
      CLASHING_PRESETS[0],
      STORED_PRESETS[1],
      { name: 'Camera B (2)', position: 222 },
    ]);
  });

  it('can be answered for all, and a replaced preset counts as imported', async () => {
    const { getStoredPresets } = await importFile(
      encodePresetFile(CLASHING_PRESETS),
    );

    await pressControl('Apply to all', 'switch');
    await pressControl('Replace');

    expect(screen.getByText('Imported 2, skipped 0')).toBeVisible();
    expect(getStoredPresets()).toEqual(CLASHING_PRESETS);
  });

  it('applies no earlier answer when the import is cancelled', async () => {
    const { getStoredPresets } = await importFile(
      encodePresetFile(CLASHING_PRESETS),
    );
    await pressControl('Replace');

    await pressControl('Cancel import');

    expect(getStoredPresets()).toEqual(STORED_PRESETS);
  });

  it('cannot take the list over 1,000 presets', async () => {
    const presets = createPresets('Filter', 1000);
    await importFile(encodePresetFile(presets.slice(0, 1)), presets);

    await pressControl('Keep both');

    expect(screen.getByText(/more than 1,000 presets/)).toBeVisible();
  });
});

describe('export', () => {
  it('writes a timestamped file', async () => {
    const { phone } = await launchPresets(STORED_PRESETS);
    jest.setSystemTime(new Date(2027, 0, 2, 21, 5, 9));

    await pressControl('Export');

    expect(phone.savedFiles[0].name).toBe(
      'drawtube-presets-2027-01-02-210509.json',
    );
  });

  it.each([
    ['cancelled', undefined],
    ['failed', 'The file could not be saved. Try another folder.'],
  ])('when %s, shows the toast %p', async (saveOutcome, expectedText) => {
    const { phone } = await launchPresets(STORED_PRESETS);
    phone.saveOutcome = saveOutcome;

    await pressControl('Export');

    expect(phone.lastToastText).toBe(expectedText);
  });

  it('warns in the red theme before the bright picker opens', async () => {
    const { phone } = await launchPresets(STORED_PRESETS, { theme: 'red' });

    await pressControl('Export');

    expect(screen.getByText('The file picker is bright')).toBeVisible();
    expect(phone.savedFiles).toEqual([]);
  });
});
