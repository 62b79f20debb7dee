import { defineConfig } from '@playwright/test';

import { findChromium } from './support/find-chromium';
import { PREVIEW_ORIGIN } from './support/preview';

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './support/export-preview.ts',
  outputDir: '../output/playwright',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_ORIGIN,
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
});
