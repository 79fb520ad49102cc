import { expect, test } from '@playwright/test';
import { PNG } from 'pngjs';

import { AppPage } from './AppPage';
import { TOURS } from './tours';

function countNonRedPixels(screenshot) {
  const { data } = PNG.sync.read(screenshot);
  let pixelCount = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    if (data[offset + 1] > 0 || data[offset + 2] > 0) pixelCount += 1;
  }
  return pixelCount;
}

for (const [name, runTour] of Object.entries(TOURS)) {
  test(`${name}: no pixel has green or blue in red and Korean`, async ({
    page,
  }) => {
    await runTour(
      new AppPage(page, { theme: 'red', language: 'ko' }),
      async (stateName) => {
        expect
          .soft(countNonRedPixels(await page.screenshot()), stateName)
          .toBe(0);
      },
    );
  });
}

test('the pixel count detects the dark theme', async ({ page }) => {
  await new AppPage(page).launchApp();

  expect(countNonRedPixels(await page.screenshot())).toBeGreaterThan(0);
});

test('a restart renders no text in another theme or language', async ({
  page,
}) => {
  await page.addInitScript(() => {
    window.firstLabels = new Promise((resolve) => {
      new MutationObserver(() => {
        const labels = [
          ...document.querySelectorAll('[role=tab] [dir]:not([aria-hidden])'),
        ];
        if (labels.length > 0) {
          resolve(
            labels.map((label) => [
              label.textContent,
              getComputedStyle(label).color,
            ]),
          );
        }
      }).observe(document, { childList: true, subtree: true });
    });
  });

  await new AppPage(page, { theme: 'red', language: 'ko' }).launchApp();

  expect((await page.evaluate(() => window.firstLabels))[0]).toEqual([
    '제어',
    'rgb(255, 0, 0)',
  ]);
});
