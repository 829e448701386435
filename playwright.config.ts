import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_CONTEXT } from './dev/automation/chromium';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: { ...PHONE_CONTEXT, launchOptions: getLaunchOptions() },
});
