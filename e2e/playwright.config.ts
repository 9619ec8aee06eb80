import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { findChromium } from './support/find-chromium.ts';

const DISABLED_CHROMIUM_FEATURES = [
  // These start renderers for the browser's own UI in every context.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
  // Our switch replaces Playwright's, so its relevant entries are repeated.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'MediaRouter',
  'OptimizationHints',
  'PaintHolding',
];

// Workers inherit the value, so concurrent runs never share an output directory.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './support/global-setup.ts',
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // The tests mostly wait. More workers could exceed PostgreSQL's connection limit.
  workers: Math.min(availableParallelism(), 4),
  retries: 0,
  reporter: 'list',
  // Generous, because they only bound a failure on a loaded 2-core machine.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        `--disable-features=${DISABLED_CHROMIUM_FEATURES.join(',')}`,
        // No request leaves the machine; `watchContext` reports each attempt.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
        '--no-proxy-server',
      ],
    },
  },
});
