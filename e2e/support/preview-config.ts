import type { PlaywrightTestConfig } from '@playwright/test';

import { REPOSITORY_ROOT } from '../../scripts/run-expo';
import { findChromium } from './find-chromium';

const PREVIEW_PORT = 8081;
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Runs `npm run dev`, or uses the one that is running, in Chromium at phone size. */
export function createPreviewConfig(options: { hasOfficialLists: boolean }): PlaywrightTestConfig {
  const listFlag = options.hasOfficialLists ? '' : '--test-lists-only';
  return {
    outputDir: `${REPOSITORY_ROOT}/test-results`,
    fullyParallel: true,
    workers: 2,
    // The first page load waits for Metro to build the bundle.
    timeout: 400_000,
    expect: { timeout: 30_000 },
    reporter: 'list',
    use: {
      baseURL: PREVIEW_URL,
      actionTimeout: 60_000,
      navigationTimeout: 0,
      viewport: PHONE_VIEWPORT,
      locale: 'en-GB',
      timezoneId: 'Europe/Rome',
      launchOptions: { executablePath: findChromium() },
    },
    webServer: {
      command: `npm run dev -- ${listFlag} --port ${PREVIEW_PORT} --no-dev`,
      cwd: REPOSITORY_ROOT,
      url: PREVIEW_URL,
      reuseExistingServer: !process.env.CI,
      timeout: 600_000,
    },
  };
}
