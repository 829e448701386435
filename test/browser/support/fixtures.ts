import { test as baseTest, expect } from '@playwright/test';

import { startPreviewServer } from '../../../dev/automation/previewServer';

/** Every test fails on an uncaught error, and on a request beyond the preview's own files. */
export const test = baseTest.extend<object, { previewUrl: string }>({
  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const server = await startPreviewServer();
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ previewUrl }, provide) => provide(previewUrl),
  page: async ({ page, previewUrl }, provide) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.message}`));
    page.on('websocket', (socket) => problems.push(`WebSocket: ${socket.url()}`));
    page.on('response', (response) => {
      if (response.status() >= 400) problems.push(`Missing file: ${response.url()}`);
    });
    await page.context().route(
      (url) => url.origin !== previewUrl,
      (route) => {
        problems.push(`External request: ${route.request().url()}`);
        return route.abort();
      },
    );
    await provide(page);
    expect(problems).toEqual([]);
  },
});

export { expect };
