import { createI18n } from '../src/i18n/createI18n';

export const SAMPLE_PRESETS = [
  { name: 'Binoviewer', position: 8200, note: 'With 1.6× corrector' },
  {
    name: 'Camera A',
    position: 12_400,
    note: 'Reducer, L filter',
    temperatureC: 9.5,
  },
  { name: 'Camera A · Hα', position: 12_465, temperatureC: 9.1 },
  { name: 'Eyepiece 9 mm', position: 25_000 },
  { name: 'Eyepiece 24 mm', position: 33_100, note: '2″ diagonal' },
  { name: 'Planetary', position: 46_500, note: '3× Barlow' },
];

/** Drives the preview as a user would, by translated label. */
export class AppPage {
  constructor(page, { theme = 'dark', language = 'en' } = {}) {
    this.page = page;
    this.appearance = { theme, language };
    this.t = createI18n().getFixedT(language);
  }

  /** `settings` and `presets` are what an earlier run of the app left in storage. */
  async launchApp({
    settings = { safetyAcknowledged: true, safetyMax: 42_000 },
    presets = [],
  } = {}) {
    const storedValues = {
      appSettings: { ...this.appearance, ...settings },
      presets,
    };
    await this.page.clock.install({ time: new Date(2027, 0, 2, 21, 0) });
    await this.page.addInitScript((values) => {
      for (const [key, data] of Object.entries(values)) {
        if (localStorage.getItem(key) === null) {
          localStorage.setItem(key, JSON.stringify({ version: 1, data }));
        }
      }
    }, storedValues);
    await this.page.goto('/');
    await this.page
      .getByText(this.t('control.stopCaption'))
      .waitFor({ timeout: 120_000 });
  }

  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  pressLabel(label, role) {
    return this.getControl(label, role).click();
  }

  pressControl(key, role) {
    return this.pressLabel(this.t(key), role);
  }

  openTab(name) {
    return this.pressControl(`tabs.${name}`, 'tab');
  }

  waitForText(key, values) {
    return this.page
      .getByText(this.t(key, values))
      .filter({ visible: true })
      .first()
      .waitFor();
  }

  async enterNumber(value) {
    for (const digit of String(value)) await this.pressLabel(digit);
  }

  async goToPosition(target) {
    await this.pressControl('control.goTo');
    await this.enterNumber(target);
    await this.pressControl('control.go');
  }

  async toggleFault(label, role = 'switch') {
    await this.pressLabel('Fake adapter faults');
    await this.pressLabel(label, role);
    await this.pressLabel('Fake adapter faults');
  }

  async selectAdapter() {
    await this.openTab('devices');
    await this.pressControl('devices.scan');
    await this.pressLabel('USB Serial');
  }

  async connectAdapter() {
    await this.selectAdapter();
    await this.pressLabel('Allow');
    await this.waitForText('control.idle');
  }

  /** In the red theme, a warning precedes every system picker. */
  async pressBeforePicker(key) {
    await this.pressControl(key);
    if (this.appearance.theme === 'red') {
      await this.pressControl('common.continue');
    }
  }

  async importFile(content) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressBeforePicker('presets.import');
    await (
      await fileChooser
    ).setFiles({
      name: 'presets.json',
      mimeType: 'application/json',
      buffer: Buffer.from(content),
    });
  }

  /** Runs the page's timers, for waits that would be long in real time. */
  advanceClock(durationMs) {
    return this.page.clock.runFor(durationMs);
  }
}
