import { randomUUID } from 'node:crypto';

import { createPreset } from '@/presets/presetSchema';

import { MemoryStorage } from '../../test/fakeServices';
import { createPresetsStore } from './presets.store';
import { createSettingsStore } from './settings.store';

const STORED_PRESET = createPreset(
  { name: 'Camera A', position: 12_400 },
  randomUUID(),
);
const NEW_PRESET = createPreset(
  { name: 'Camera B', position: 800 },
  randomUUID(),
);

function createStore(storage) {
  return createPresetsStore({ storage, onWriteFailed: () => {} }, randomUUID);
}

function createSettings(storage) {
  return createSettingsStore({ storage, onWriteFailed: () => {} }, 'en');
}

async function loadUnreadableStore(storage, create = createStore) {
  const store = create(storage);
  storage.failsReads = true;
  await store.load();
  return store;
}

it('reads the stored value before a first write', async () => {
  const storage = new MemoryStorage({ presets: [STORED_PRESET] });

  await createStore(storage).setValue([NEW_PRESET]);

  expect(storage.getData('presets')).toEqual([STORED_PRESET, NEW_PRESET]);
});

it('writes nothing while the stored value is unreadable', async () => {
  const storage = new MemoryStorage({ presets: [STORED_PRESET] });
  const store = await loadUnreadableStore(storage);

  const isWritten = await store.setValue([NEW_PRESET]);

  expect(isWritten).toBe(false);
  expect(storage.getData('presets')).toEqual([STORED_PRESET]);
});

it('merges and writes the unsaved changes once a read succeeds', async () => {
  const storage = new MemoryStorage({ presets: [STORED_PRESET] });
  const store = await loadUnreadableStore(storage);
  await store.setValue([NEW_PRESET]);
  storage.failsReads = false;

  await store.load();

  expect(storage.getData('presets')).toEqual([STORED_PRESET, NEW_PRESET]);
});

it('does not replace stored settings with defaults after a failed read', async () => {
  const storage = new MemoryStorage({ appSettings: { safetyMax: 12_000 } });
  const store = await loadUnreadableStore(storage, createSettings);
  storage.failsReads = false;

  store.updateFields({ theme: 'red' });
  await store.load();

  expect(storage.getData('appSettings')).toMatchObject({
    safetyMax: 12_000,
    theme: 'red',
  });
});

it('does not restore demo mode over a hardware connection made after a failed read', async () => {
  const storage = new MemoryStorage({ appSettings: { demoMode: true } });
  const store = await loadUnreadableStore(storage, createSettings);
  storage.failsReads = false;

  store.updateFields({ demoMode: false, safetyMax: 12_000 });
  await store.load();

  expect(store.getValue().demoMode).toBe(false);
});

it.each([
  ['truncated JSON', '{"version":1,"data":[{"name":"Cam'],
  ['a newer version', '{"version":2,"data":[]}'],
  ['one invalid entry', '{"version":1,"data":[{"name":"No position"}]}'],
])('keeps a copy of %s before overwriting it', async (_name, storedText) => {
  const storage = new MemoryStorage();
  storage.items.set('presets', storedText);
  const store = createStore(storage);
  await store.load();

  await store.setValue([NEW_PRESET]);

  expect([...storage.items.values()]).toContain(storedText);
  expect(storage.getData('presets')).toEqual([NEW_PRESET]);
});

it('includes a change whose write failed in the next write', async () => {
  const storage = new MemoryStorage();
  const store = createStore(storage);
  await store.load();
  storage.failsWrites = true;
  await store.setValue([STORED_PRESET]);
  storage.failsWrites = false;

  await store.setValue([...store.getValue(), NEW_PRESET]);

  expect(storage.getData('presets')).toEqual([STORED_PRESET, NEW_PRESET]);
});
