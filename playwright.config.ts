import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './scripts/findChromiumPath';

const port = process.env.PREVIEW_PORT ?? '8090';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromiumPath() },
  },
  webServer: { command: `expo serve --port ${port} dev/preview/dist`, port: Number(port) },
});
