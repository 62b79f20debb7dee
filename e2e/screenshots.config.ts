import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

export default defineConfig(baseConfig, {
  testMatch: 'screenshots/*.ts',
  timeout: 300_000,
  // Chromium applies text-size-adjust only when it emulates a phone.
  use: { isMobile: true },
});
