import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { getLaunchOptions } from '../e2e/chromium';

const SIZE = 1024;

/** Renders assets/icon/source.svg to the two PNG files that app.json names. */
async function renderIcons(): Promise<void> {
  const svg = readFileSync('assets/icon/source.svg', 'utf8');
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({
    viewport: { width: SIZE, height: SIZE },
  });

  await page.setContent(`<body style="margin:0;overflow:hidden">${svg}</body>`);
  await page.screenshot({ path: 'assets/icon/mark.png', omitBackground: true });

  // A launcher without adaptive icons shows the whole image, so this one drops the safe margin.
  await page.addStyleTag({
    content: 'body { background: #000 } svg { transform: scale(1.4) }',
  });
  await page.screenshot({ path: 'assets/icon/launcher.png' });
  await browser.close();
}

void renderIcons();
