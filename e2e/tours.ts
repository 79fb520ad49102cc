import { encodePresetFile } from '../test/presetFiles';
import { SAMPLE_PRESETS } from './AppPage';

const TOAST_DURATION_MS = 5100;

/** Each tour calls `captureState(name)` on every screen, sheet, dialog and state of one area. */
export const TOURS = {
  async visitFirstLaunch(app, captureState) {
    await app.launchApp({ settings: {} });
    await captureState('safety-first-launch');
    await app.pressControl('safety.later');
    await captureState('control-disconnected');
    await app.openTab('presets');
    await captureState('presets-empty');
    await app.openTab('control');
    await app.pressControl('control.tryDemo');
    await app.pressLabel('+100');
    await app.enterNumber(20_000);
    await captureState('safety-below-position');
    await app.pressControl('safety.setMaximum');
    await app.pressLabel('+100');
    await captureState('control-above-limit');
    await app.advanceClock(TOAST_DURATION_MS);
    await app.pressControl('control.history');
    await captureState('history-empty');
  },

  async visitControl(app, captureState) {
    await app.launchApp({ presets: SAMPLE_PRESETS });
    await app.connectAdapter();
    await captureState('control-idle');
    await app.pressControl('control.goTo');
    await app.enterNumber(45_000);
    await captureState('keypad-rejected');
    await app.pressControl('common.cancel');
    await app.goToPosition(41_000);
    await app.advanceClock(1500);
    await captureState('control-moving');
    await app.pressControl('control.customStep');
    await captureState('keypad-moving');
    await app.pressControl('common.cancel');
    await app.openTab('presets');
    await captureState('presets-moving');
    await app.pressControl('control.stop');
    await app.openTab('control');
    await app.pressControl('control.eyepiece');
    await captureState('eyepiece');
    await app.pressControl('eyepiece.close');
    await app.toggleFault('Silent');
    await app.advanceClock(7000 + TOAST_DURATION_MS);
    await captureState('control-error');
    await app.toggleFault('Unplugged');
    await captureState('control-unplugged');
  },

  async visitHistory(app, captureState) {
    await app.launchApp();
    await app.connectAdapter();
    await app.advanceClock(2000);
    for (const label of ['−100', '+10', '−100', '−10', '+10']) {
      await app.page.clock.fastForward('33:00');
      await app.advanceClock(2000);
      await app.pressLabel(label);
      await app.advanceClock(1000);
    }
    await app.toggleFault('Cold air');
    await app.page.clock.fastForward('20:00');
    await app.advanceClock(2500);
    await captureState('control-temperature-change');
    await app.pressControl('control.history');
    await captureState('history');
    await app.pressLabel('24,900');
    await captureState('history-confirm');
  },

  async visitDevices(app, captureState) {
    await app.launchApp();
    await app.openTab('devices');
    await captureState('devices-not-scanned');
    await app.toggleFault('Unplugged');
    await app.pressControl('devices.scan');
    await captureState('devices-empty');
    await app.toggleFault('Second adapter');
    await app.toggleFault('Silent');
    await app.selectAdapter();
    await app.pressLabel('Deny');
    await captureState('devices-denied');
    await app.pressControl('common.tryAgain');
    await app.pressLabel('Allow');
    await captureState('devices-connecting');
    await app.advanceClock(6500);
    await captureState('devices-not-responding');
    await app.pressControl('devices.searchBaudRates');
    await app.advanceClock(7000);
    await captureState('devices-baud-search');
    await app.openTab('control');
    await captureState('control-connecting');
    await app.pressControl('connection.disconnect');
    await app.toggleFault('No USB host');
    await app.openTab('devices');
    await app.pressControl('devices.scan');
    await captureState('devices-no-usb-host');
  },

  async visitDiagnostics(app, captureState) {
    await app.launchApp();
    await app.connectAdapter();
    await app.pressControl('connection.disconnect');
    await app.toggleFault('Lose the step count', 'button');
    await app.toggleFault('Temperature compensation');
    await app.selectAdapter();
    await app.waitForText('notices.positionChanged');
    await captureState('control-position-changed');
    await app.pressControl('notices.openDetails');
    await captureState('details');
    await app.pressControl('details.setPosition');
    await app.enterNumber(25_000);
    await app.pressControl('common.continue');
    await captureState('details-confirm-position');
    await app.pressControl('details.confirmPosition');
    await app.advanceClock(1000 + TOAST_DURATION_MS);
    await app.pressControl('common.back');
    await captureState('control-temperature-compensation');
    await app.openTab('settings');
    await app.pressControl('log.title');
    await app.pressControl('log.hidePolls', 'switch');
    await captureState('serial-log');
    await app.pressControl('log.clear');
    await captureState('serial-log-empty');
  },

  async visitPresets(app, captureState) {
    await app.launchApp({ presets: SAMPLE_PRESETS });
    await app.openTab('presets');
    await app.pressLabel('Camera A');
    await captureState('presets-disconnected');
    await app.pressControl('presets.openDevices');
    await app.connectAdapter();
    await app.openTab('presets');
    await captureState('presets');
    await app.pressLabel('Camera A');
    await captureState('presets-confirm-move');
    await app.pressControl('common.cancel');

    await app.getControl('Binoviewer').click({ delay: 800 });
    await captureState('presets-menu');
    await app.pressControl('common.edit', 'menuitem');
    await app.getControl(app.t('presets.name'), 'textbox').fill('camera a');
    await app.pressControl('common.save');
    await captureState('presets-edit');
    await app.pressControl('common.cancel');

    const { x, y, width, height } = await app
      .getControl('Camera A')
      .boundingBox();
    await app.page.mouse.move(x + width - 40, y + height / 2);
    await app.page.mouse.down();
    await app.page.mouse.move(x + width - 220, y + height / 2, { steps: 6 });
    await app.page.mouse.up();
    await app.advanceClock(1500);
    await captureState('presets-swiped');
    await app.page.mouse.click(x + width - 30, y + height / 2);
    await app.waitForText('presets.deleteTitle');
    await captureState('presets-delete');
  },

  async visitPresetFiles(app, captureState) {
    await app.launchApp({ presets: [...SAMPLE_PRESETS, { name: 'Damaged' }] });
    await app.advanceClock(TOAST_DURATION_MS);
    await app.openTab('presets');
    await app.importFile('not JSON');
    await captureState('import-failed');
    await app.pressControl('common.done');
    const longPreset = {
      name: 'A 🔭 with a name of forty characters, too',
      position: 10_000_000,
      note: '행성 촬영 🪐 '.repeat(20),
    };
    await app.importFile(
      encodePresetFile([
        ...SAMPLE_PRESETS,
        longPreset,
        { name: 'Camera B', position: -5 },
      ]),
    );
    await captureState('import-clash');
    await app.pressControl('presetImport.applyToAll', 'switch');
    await app.pressControl('presetImport.keepBoth');
    await captureState('import-result');
    await app.pressControl('common.done');
    await captureState('presets-search');
    await app.getControl(longPreset.name).click({ delay: 800 });
    await app.pressControl('common.edit', 'menuitem');
    await captureState('presets-edit-emoji');
    await app.pressControl('common.cancel');
    await app.getControl(app.t('presets.search'), 'textbox').fill('zzz');
    await captureState('presets-no-match');
  },

  async visitSettings(app, captureState) {
    await app.launchApp({
      settings: { safetyAcknowledged: true, safetyMax: 60_000, demoMode: true },
    });
    await app.openTab('settings');
    await captureState('settings');
    await app.pressControl('settings.baudRate');
    await captureState('settings-baud-rate');
    await app.pressControl('common.cancel');
    await app.pressControl('settings.timeout');
    await app.enterNumber(500);
    await captureState('settings-timeout');
    await app.pressControl('common.save');
    await app.getControl(app.t('about.title')).scrollIntoViewIfNeeded();
    await captureState('settings-end');
    await app.pressControl('about.title');
    await captureState('about');
    await app.pressLabel('MIT License');
    await captureState('about-license');
    await app.pressControl('common.done');
    await app.pressControl('common.back');
    await app.pressControl('settings.themes.light', 'radio');
    await captureState('settings-theme-change');
  },
};
