import { expect, test } from '@playwright/test';

import { AppPage } from './AppPage';

const DEMO_SETTINGS = {
  safetyAcknowledged: true,
  safetyMax: 25_500,
  demoMode: true,
};

for (const [width, height] of [
  [390, 844],
  [360, 780],
  [360, 640],
  [844, 390],
]) {
  test.describe(`Control at ${width} × ${height}`, () => {
    test.use({ viewport: { width, height } });

    test('fits without scrolling', async ({ page }) => {
      const app = new AppPage(page);
      await app.launchApp({ settings: DEMO_SETTINGS });

      for (const label of [
        'Disconnect',
        'Eyepiece',
        'Plus custom step',
        'STOP',
      ]) {
        await expect(app.getControl(label)).toBeInViewport({ ratio: 0.99 });
      }
    });

    test('keeps a toast clear of STOP', async ({ page }) => {
      const app = new AppPage(page);
      await app.launchApp({ settings: DEMO_SETTINGS });

      await app.pressLabel('+1000');

      const toast = await page.getByRole('status').boundingBox();
      const stop = await app.getControl('STOP').boundingBox();
      expect(
        toast.y >= stop.y + stop.height || toast.y + toast.height <= stop.y,
      ).toBe(true);
    });
  });
}

test('no control on Control shifts when the connection state changes', async ({
  page,
}) => {
  const app = new AppPage(page);
  await app.launchApp();
  const getBoxes = () =>
    Promise.all(
      ['Go', '−100', 'STOP'].map((label) =>
        app.getControl(label).boundingBox(),
      ),
    );
  const disconnectedBoxes = await getBoxes();

  await app.connectAdapter();
  await app.toggleFault('Silent');
  await app.advanceClock(7000);
  await app.waitForText('control.lastKnown');

  expect(await getBoxes()).toEqual(disconnectedBoxes);
});

for (const tabName of ['control', 'presets', 'devices', 'settings']) {
  test(`every touch target on ${tabName} is at least 48 dp`, async ({
    page,
  }) => {
    const app = new AppPage(page);
    await app.launchApp({ settings: DEMO_SETTINGS });
    await app.openTab(tabName);

    const smallTargets = await page
      .locator('button, [role=radio], [role=switch], [role=tab]')
      .evaluateAll((elements) =>
        elements
          .filter(
            ({ offsetWidth, offsetHeight }) =>
              offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < 48,
          )
          .map((element) => element.ariaLabel),
      );

    expect(smallTargets).toEqual(['Fake adapter faults']);
  });
}
