import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './scripts/chromium';
import { PHONE } from './test/browser/phone';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: 'build/browser-tests',
  globalSetup: './test/browser/servePreview.ts',
  reporter: 'list',
  forbidOnly: true,
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    ...PHONE,
    launchOptions: chromiumOptions(),
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
