import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
} satisfies BrowserContextOptions;

export function getLaunchOptions(): LaunchOptions {
  const configuredPath = process.env.CHROMIUM_PATH as string | undefined;
  const executablePath = configuredPath ?? which.sync('chromium', { nothrow: true });
  if (!executablePath) {
    throw new Error('chromium is not on PATH; install it, or set CHROMIUM_PATH to its executable');
  }
  return { executablePath };
}
