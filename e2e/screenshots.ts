import { test } from '@playwright/test';

import { AppPage } from './AppPage';
import { TOURS } from './tours';

const ANIMATION_DURATION_MS = 600;

/** Theme, language, tour, and the states of that tour that the README shows. */
const SHOTS = [
  ['dark', 'en', 'visitControl', ['control-moving']],
  ['red', 'en', 'visitControl', ['control-moving', 'eyepiece']],
  ['light', 'ko', 'visitSettings', ['settings']],
  ['dark', 'en', 'visitPresets', ['presets']],
  ['dark', 'en', 'visitHistory', ['history']],
  ['dark', 'en', 'visitDevices', ['devices-not-responding']],
  ['dark', 'en', 'visitDiagnostics', ['details']],
];

for (const [theme, language, tourName, stateNames] of SHOTS) {
  test(`${tourName} in ${theme}`, async ({ page }) => {
    await TOURS[tourName](
      new AppPage(page, { theme, language }),
      async (stateName) => {
        if (!stateNames.includes(stateName)) return;
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        await page.screenshot({
          path: `docs/screenshots/${stateName}-${theme}.png`,
          style: '[aria-label="Fake adapter faults"] { display: none }',
        });
      },
    );
  });
}
