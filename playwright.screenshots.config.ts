import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

export default defineConfig({
  ...baseConfig,
  testMatch: 'screenshots.ts',
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  projects: [
    { name: 'light', use: { colorScheme: 'light' } },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'small', grep: /@main/, use: { viewport: { width: 320, height: 568 } } },
    { name: 'tablet', grep: /@main/, use: { viewport: { width: 820, height: 1180 } } },
  ],
});
