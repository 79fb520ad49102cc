import type { TFunction } from 'i18next';
import type { StoreApi } from 'zustand/vanilla';

import type { SerialSettings } from '@/focuser/serialSettings';
import type { Preset } from '@/presets/presetSchema';
import type { Services } from '@/services/types';

import { createDevicesStore, type DevicesState } from './devices.store';
import { createHistoryStore, type HistoryState } from './history.store';
import { createLastPositionsStore } from './lastPositions.store';
import { createOverlaysStore, type OverlaysState } from './overlays.store';
import type { PersistedStore } from './persistedStore';
import { createPresetsStore } from './presets.store';
import type { RecordStore } from './recordStore';
import { createSerialLogStore, type SerialLogState } from './serialLog.store';
import { createSerialSettingsStore } from './serialSettings.store';
import { type AppSettings, createSettingsStore } from './settings.store';
import { createStatusStore, type FocuserStatus } from './status.store';

export interface Stores {
  settings: RecordStore<AppSettings>;
  serialSettings: RecordStore<SerialSettings>;
  presets: PersistedStore<Preset[]>;
  lastPositions: PersistedStore<Record<string, number>>;
  status: StoreApi<FocuserStatus>;
  devices: StoreApi<DevicesState>;
  history: StoreApi<HistoryState>;
  serialLog: StoreApi<SerialLogState>;
  overlays: StoreApi<OverlaysState>;
}

export function createStores(services: Services, t: TFunction): Stores {
  const overlays = createOverlaysStore();
  const storageOptions = {
    storage: services.storage,
    onWriteFailed: () =>
      overlays.getState().showToast(t('storage.writeFailed')),
  };
  return {
    settings: createSettingsStore(storageOptions, services.deviceLanguageCode),
    serialSettings: createSerialSettingsStore(storageOptions),
    presets: createPresetsStore(storageOptions, services.createId),
    lastPositions: createLastPositionsStore(storageOptions),
    status: createStatusStore(),
    devices: createDevicesStore(),
    history: createHistoryStore(),
    serialLog: createSerialLogStore(),
    overlays,
  };
}
