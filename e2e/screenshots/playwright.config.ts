import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config.ts';

export default defineConfig(baseConfig, {
  testDir: import.meta.dirname,
  testMatch: '*.screenshots.ts',
  globalSetup: './buildDevelopmentPreview.ts',
  use: { deviceScaleFactor: 2 },
});
