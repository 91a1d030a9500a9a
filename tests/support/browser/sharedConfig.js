import { existsSync } from 'node:fs';
import path from 'node:path';

import { METRO_URL } from './metro';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../../..');

// Workers load the config again, and inherit this value from the main process.
process.env.TEST_RUN_STARTED_AT_MS ??= String(Date.now());
export const RUN_STARTED_AT_MS = Number(process.env.TEST_RUN_STARTED_AT_MS);

function findChromiumOnPath() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap((directory) => ['chromium', 'chromium-browser'].map((fileName) => path.join(directory, fileName)))
    .find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) {
    throw new Error('no chromium executable on PATH; set CHROMIUM_PATH');
  }
  return executablePath;
}

/** @type {import('@playwright/test').PlaywrightTestConfig} */
export const sharedConfig = {
  tsconfig: path.join(REPOSITORY_ROOT, 'jsconfig.json'),
  globalSetup: require.resolve('./metro'),
  // Playwright empties outputDir when it starts, so concurrent runs need one each.
  outputDir: path.join(REPOSITORY_ROOT, 'test-results', String(RUN_STARTED_AT_MS)),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: METRO_URL,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromiumOnPath(), args: ['--disable-gpu'] },
  },
  webServer: {
    command: 'npm run dev:app',
    cwd: REPOSITORY_ROOT,
    env: { EXPO_UNSTABLE_HEADLESS: '1' },
    url: `${METRO_URL}/phone.html`,
    reuseExistingServer: true,
  },
};
