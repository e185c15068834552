import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_PORT, API_URL, PREVIEW_PORT, SCAN_TIME } from './e2e/settings';
import { EXPO_ENVIRONMENT } from './scripts/expo-environment';

const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

export default defineConfig({
  testDir: 'e2e',
  forbidOnly: Boolean(process.env.CI),
  // The browser, the API and the sign reader already occupy two cores.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: { executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium') },
    locale: 'en-US',
    screenshot: 'only-on-failure',
    timezoneId: 'America/New_York',
    viewport: { width: 390, height: 844 },
  },
  webServer: [
    {
      name: 'server',
      command: '.venv/bin/python -m dev --temporary',
      cwd: 'server',
      env: {
        CURBSIGHT_DEV_CLOCK_START: SCAN_TIME,
        CURBSIGHT_DEV_HOST: '127.0.0.1',
        CURBSIGHT_DEV_PORT: API_PORT,
      },
      url: `${API_URL}/ready`,
      timeout: 180_000,
      // The server drops its temporary database on SIGTERM.
      gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
    },
    {
      name: 'preview',
      command: `expo export --no-minify --output-dir .expo/e2e && expo serve .expo/e2e --port ${PREVIEW_PORT}`,
      cwd: 'dev/preview',
      env: EXPO_ENVIRONMENT,
      url: PREVIEW_URL,
      timeout: 600_000,
    },
  ],
});
