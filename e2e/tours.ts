import { SAMPLE_PRESETS, serializeFile } from './AppPage';

const TOAST_DURATION_MS = 5100;

/** Each tour calls `capture(name)` on every screen, sheet, dialog and state of one area. */
export const TOURS = {
  async firstLaunch(app, capture) {
    await app.launch({ settings: {} });
    await capture('safety-first-launch');
    await app.press('safety.later');
    await capture('control-disconnected');
    await app.openTab('presets');
    await capture('presets-empty');
    await app.openTab('control');
    await app.press('control.tryDemo');
    await app.pressLabel('+100');
    await app.enterNumber(20_000);
    await capture('safety-below-position');
    await app.press('safety.setMaximum');
    await app.pressLabel('+100');
    await capture('control-above-limit');
    await app.advanceClock(TOAST_DURATION_MS);
    await app.press('control.history');
    await capture('history-empty');
  },

  async control(app, capture) {
    await app.launch({ presets: SAMPLE_PRESETS });
    await app.connect();
    await capture('control-idle');
    await app.press('control.goTo');
    await app.enterNumber(45_000);
    await capture('keypad-rejected');
    await app.press('common.cancel');
    await app.goTo(41_000);
    await app.advanceClock(1500);
    await capture('control-moving');
    await app.press('control.customStep');
    await capture('keypad-moving');
    await app.press('common.cancel');
    await app.openTab('presets');
    await capture('presets-moving');
    await app.press('control.stop');
    await app.openTab('control');
    await app.press('control.eyepiece');
    await capture('eyepiece');
    await app.press('eyepiece.close');
    await app.toggleFault('Silent');
    await app.advanceClock(7000 + TOAST_DURATION_MS);
    await capture('control-error');
    await app.toggleFault('Unplugged');
    await capture('control-unplugged');
  },

  async history(app, capture) {
    await app.launch();
    await app.connect();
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
    await capture('control-temperature-change');
    await app.press('control.history');
    await capture('history');
    await app.pressLabel('24,900');
    await capture('history-confirm');
  },

  async devices(app, capture) {
    await app.launch();
    await app.openTab('devices');
    await capture('devices-not-scanned');
    await app.toggleFault('Unplugged');
    await app.press('devices.scan');
    await capture('devices-empty');
    await app.toggleFault('Second adapter');
    await app.toggleFault('Silent');
    await app.selectAdapter();
    await app.pressLabel('Deny');
    await capture('devices-denied');
    await app.press('common.tryAgain');
    await app.pressLabel('Allow');
    await capture('devices-connecting');
    await app.advanceClock(6500);
    await capture('devices-not-responding');
    await app.press('devices.searchBaudRates');
    await app.advanceClock(7000);
    await capture('devices-baud-search');
    await app.openTab('control');
    await capture('control-connecting');
    await app.press('connection.disconnect');
    await app.toggleFault('No USB host');
    await app.openTab('devices');
    await app.press('devices.scan');
    await capture('devices-no-usb-host');
  },

  async diagnostics(app, capture) {
    await app.launch();
    await app.connect();
    await app.press('connection.disconnect');
    await app.toggleFault('Lose the step count', 'button');
    await app.toggleFault('Temperature compensation');
    await app.selectAdapter();
    await app.waitForText('notices.positionChanged');
    await capture('control-position-changed');
    await app.press('notices.openDetails');
    await capture('details');
    await app.press('details.setPosition');
    await app.enterNumber(25_000);
    await app.press('common.continue');
    await capture('details-confirm-position');
    await app.press('details.confirmPosition');
    await app.advanceClock(1000 + TOAST_DURATION_MS);
    await app.press('common.back');
    await capture('control-temperature-compensation');
    await app.openTab('settings');
    await app.press('log.title');
    await app.press('log.hidePolls', 'switch');
    await capture('serial-log');
    await app.press('log.clear');
    await capture('serial-log-empty');
  },

  async presets(app, capture) {
    await app.launch({ presets: SAMPLE_PRESETS });
    await app.openTab('presets');
    await app.pressLabel('Camera A');
    await capture('presets-disconnected');
    await app.press('presets.openDevices');
    await app.connect();
    await app.openTab('presets');
    await capture('presets');
    await app.pressLabel('Camera A');
    await capture('presets-confirm-move');
    await app.press('common.cancel');

    await app.getControl('Binoviewer').click({ delay: 800 });
    await capture('presets-menu');
    await app.press('common.edit', 'menuitem');
    await app.getControl(app.t('presets.name'), 'textbox').fill('camera a');
    await app.press('common.save');
    await capture('presets-edit');
    await app.press('common.cancel');

    const { x, y, width, height } = await app
      .getControl('Camera A')
      .boundingBox();
    await app.page.mouse.move(x + width - 40, y + height / 2);
    await app.page.mouse.down();
    await app.page.mouse.move(x + width - 220, y + height / 2, { steps: 6 });
    await app.page.mouse.up();
    await app.advanceClock(1500);
    await capture('presets-swiped');
    await app.page.mouse.click(x + width - 30, y + height / 2);
    await app.waitForText('presets.deleteTitle');
    await capture('presets-delete');
  },

  async presetFiles(app, capture) {
    await app.launch({ presets: [...SAMPLE_PRESETS, { name: 'Damaged' }] });
    await app.advanceClock(TOAST_DURATION_MS);
    await app.openTab('presets');
    await app.importFile('not JSON');
    await capture('import-failed');
    await app.press('common.done');
    const longPreset = {
      name: 'A 🔭 with a name of forty characters, too',
      position: 10_000_000,
      note: '행성 촬영 🪐 '.repeat(20),
    };
    await app.importFile(
      serializeFile([
        ...SAMPLE_PRESETS,
        longPreset,
        { name: 'Camera B', position: -5 },
      ]),
    );
    await capture('import-clash');
    await app.press('presetImport.applyToAll', 'switch');
    await app.press('presetImport.keepBoth');
    await capture('import-result');
    await app.press('common.done');
    await capture('presets-search');
    await app.getControl(longPreset.name).click({ delay: 800 });
    await app.press('common.edit', 'menuitem');
    await capture('presets-edit-emoji');
    await app.press('common.cancel');
    await app.getControl(app.t('presets.search'), 'textbox').fill('zzz');
    await capture('presets-no-match');
  },

  async settings(app, capture) {
    await app.launch({
      settings: { safetyAcknowledged: true, safetyMax: 60_000, demoMode: true },
    });
    await app.openTab('settings');
    await capture('settings');
    await app.press('settings.baudRate');
    await capture('settings-baud-rate');
    await app.press('common.cancel');
    await app.press('settings.timeout');
    await app.enterNumber(500);
    await capture('settings-timeout');
    await app.press('common.save');
    await app.getControl(app.t('about.title')).scrollIntoViewIfNeeded();
    await capture('settings-end');
    await app.press('about.title');
    await capture('about');
    await app.pressLabel('MIT License');
    await capture('about-license');
    await app.press('common.done');
    await app.press('common.back');
    await app.press('settings.themes.light', 'radio');
    await capture('settings-theme-change');
  },
};
