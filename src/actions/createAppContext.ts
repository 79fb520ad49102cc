import type { i18n as I18n } from 'i18next';

import { createI18n } from '@/i18n/createI18n';
import type { Services } from '@/services/types';
import { createStores, type Stores } from '@/stores/createStores';
import type { ThemeName } from '@/theme/palettes';

import { ConnectionManager } from './ConnectionManager';
import { type ControllerActions, createControllerActions } from './controller';
import { createDeviceActions, type DeviceActions } from './devices';
import { confirmBrightScreen, showToast } from './feedback';
import { createFileExportActions, type FileExportActions } from './fileExports';
import { createMovementActions, type MovementActions } from './movement';
import { createPresetImport, type ImportPresets } from './presetImport';
import { createPresetActions, type PresetActions } from './presets';
import { createSafetyActions, type SafetyActions } from './safety';
import type { ActionDependencies } from './types';

export interface Actions {
  connection: ConnectionManager;
  devices: DeviceActions;
  movement: MovementActions;
  safety: SafetyActions;
  controller: ControllerActions;
  presets: PresetActions;
  files: FileExportActions;
  importPresets: ImportPresets;
  changeTheme(theme: ThemeName): Promise<void>;
}

export interface AppContext {
  services: Services;
  stores: Stores;
  actions: Actions;
  i18n: I18n;
}

function createActions(dependencies: ActionDependencies): Actions {
  const connection = new ConnectionManager(dependencies);
  return {
    connection,
    devices: createDeviceActions(dependencies, connection),
    movement: createMovementActions(dependencies, connection),
    safety: createSafetyActions(dependencies),
    controller: createControllerActions(dependencies, connection),
    presets: createPresetActions(dependencies),
    files: createFileExportActions(dependencies),
    importPresets: createPresetImport(dependencies),
    async changeTheme(theme) {
      if (
        theme === 'red' ||
        (await confirmBrightScreen(dependencies, 'themeChange'))
      ) {
        dependencies.stores.settings.updateFields({ theme });
      }
    },
  };
}

/** Starts the app. It resolves once the stored values are loaded, so the first frame has the user's theme and language. */
export async function createAppContext(
  services: Services,
): Promise<AppContext> {
  const i18n = createI18n();
  const stores = createStores(services, i18n.t);
  const dependencies = { services, stores, t: i18n.t };
  const { settings, serialSettings, presets, lastPositions } = stores;

  await Promise.all(
    [settings, serialSettings, presets, lastPositions].map((store) =>
      store.load(),
    ),
  );
  await i18n.changeLanguage(settings.getValue().language);
  settings.subscribe(({ value: { language } }) => {
    if (language !== i18n.language) void i18n.changeLanguage(language);
  });
  if (presets.getState().problem) {
    showToast(dependencies, i18n.t('storage.presetsNotRead'));
  }
  if (settings.getState().problem ?? serialSettings.getState().problem) {
    showToast(dependencies, i18n.t('storage.settingsNotRead'));
  }

  const actions = createActions(dependencies);
  const { safetyAcknowledged, demoMode } = settings.getValue();
  if (!safetyAcknowledged) actions.safety.openSheet();
  if (demoMode) await actions.connection.connectDemo();
  else actions.devices.checkUsbHost();

  return { services, stores, actions, i18n };
}
