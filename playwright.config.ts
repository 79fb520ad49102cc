import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './e2e/chromium';

export default defineConfig({
  timeout: 300_000,
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: 'http://localhost:8081',
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    launchOptions: getLaunchOptions(),
  },
  expect: { timeout: 15_000 },
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    {
      name: 'screenshots',
      testDir: 'e2e',
      testMatch: 'screenshots.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: {
    command: 'npm run dev',
    // Waiting for the bundle keeps the slow first build out of the tests' timeouts.
    url: 'http://localhost:8081/index.tsx.bundle?platform=web&dev=true&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable',
    env: { BROWSER: 'none' },
    timeout: 600_000,
    reuseExistingServer: !process.env.CI,
  },
});
