import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { AppPage, SAMPLE_PRESETS } from './AppPage';

const DEMO_SETTINGS = {
  safetyAcknowledged: true,
  safetyMax: 50_000,
  demoMode: true,
};

test('a new user scans, connects, sets a maximum, moves and stops', async ({
  page,
}) => {
  const app = new AppPage(page);
  await app.launchApp({ settings: {} });
  await app.pressControl('safety.later');
  await app.connectAdapter();
  await app.pressControl('control.safetyMax');
  await app.enterNumber(45_000);
  await app.pressControl('safety.setMaximum');

  await app.goToPosition(44_000);
  await app.advanceClock(1000);
  await app.pressControl('control.stop');

  await expect(page.getByText('Idle')).toBeVisible();
  await expect(page.getByLabel(/^Position [23]\d,\d{3}$/)).not.toHaveText(
    '25,000',
  );
});

test('the app makes no request beyond its own bundle', async ({
  page,
  baseURL,
}) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  const app = new AppPage(page);

  await app.launchApp();
  await app.connectAdapter();

  expect([...origins]).toEqual([baseURL]);
});

test('an exported download imports again', async ({ page }) => {
  const app = new AppPage(page);
  await app.launchApp({ presets: SAMPLE_PRESETS.slice(0, 1) });
  await app.openTab('presets');
  const download = page.waitForEvent('download');
  await app.pressControl('presets.export');

  await app.importFile(readFileSync(await (await download).path(), 'utf8'));
  await app.pressControl('presetImport.replace');

  await expect(page.getByText('Imported 1, skipped 0')).toBeVisible();
});

test('an arrow key steps in Eyepiece mode', async ({ page }) => {
  const app = new AppPage(page);
  await app.launchApp({ settings: DEMO_SETTINGS });
  await app.pressControl('control.eyepiece');
  await app.waitForText('eyepiece.upHint');

  await page.keyboard.press('ArrowUp');

  await expect(page.getByLabel('Position 25,010').last()).toBeVisible();
});

test('a held pad repeats until it is released', async ({ page }) => {
  const app = new AppPage(page);
  await app.launchApp({ settings: DEMO_SETTINGS });
  await app.pressControl('control.eyepiece');
  await app.getControl('+10').hover();

  await page.mouse.down();
  await app.advanceClock(2000);
  await page.mouse.up();
  await app.advanceClock(1000);

  await expect(page.getByText('Idle').last()).toBeVisible();
  await expect(page.getByLabel(/^Position \d/).last()).not.toHaveText(
    /25,0[01]0/,
  );
});
