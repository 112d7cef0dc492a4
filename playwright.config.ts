import { defineConfig } from '@playwright/test';
import { getLaunchOptions, PHONE_VIEWPORT } from './dev/testing/chromium';

// Next to the dev server's port, so that tests run beside `npm run dev`.
const port = Number(process.env.FURROWLINE_DEV_PORT ?? 5173) + 1;
const baseURL = `http://127.0.0.1:${port}`;

// A test's page lives for seconds, so optimising all but its hottest code costs more than it saves.
const V8_FLAGS =
  '--js-flags=--invocation-count-for-maglev=10000 --no-turbofan --liftoff-only';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL,
    locale: 'en-GB',
    timezoneId: 'Asia/Tokyo',
    viewport: PHONE_VIEWPORT,
    launchOptions: getLaunchOptions(V8_FLAGS),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'npm run dev -- --production --temporary',
    env: { FURROWLINE_DEV_PORT: String(port) },
    url: baseURL,
    timeout: 300_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  },
});
