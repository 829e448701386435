import path from 'node:path';
import { parseArgs } from 'node:util';

import { type Browser, chromium } from '@playwright/test';

import { getLaunchOptions, PHONE_CONTEXT } from '../dev/automation/chromium';
import { startPreviewServer } from '../dev/automation/previewServer';
import { openScene, SCENES } from '../dev/automation/scenes';
import { type Viewport, VIEWPORTS } from '../dev/automation/viewports';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'screenshots');
const THEME_CHANGE_DURATION_MS = 400;

/** Returns the entries of `record` whose keys match `pattern`. */
function selectEntries<Value>(record: Record<string, Value>, pattern = ''): [string, Value][] {
  const entries = Object.entries(record).filter(([name]) => new RegExp(pattern).test(name));
  if (entries.length === 0) {
    throw new Error(`Pattern "${pattern}" matches none of ${Object.keys(record).join(', ')}`);
  }
  return entries;
}

async function captureViewport(
  browser: Browser,
  baseURL: string,
  [viewportName, viewport]: [string, Viewport],
  scenePattern?: string,
): Promise<void> {
  for (const [sceneName, scene] of selectEntries(SCENES, scenePattern)) {
    const page = await browser.newPage({ ...PHONE_CONTEXT, baseURL, deviceScaleFactor: 2 });
    await openScene(page, scene, viewport).catch((cause: unknown) => {
      throw new Error(`Scene ${sceneName} failed in viewport ${viewportName}`, { cause });
    });
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(THEME_CHANGE_DURATION_MS);
      const fileName = `${sceneName}-${colorScheme}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, viewportName, fileName) });
    }
    await page.close();
  }
  console.log(`Captured screenshots/${viewportName}/`);
}

async function captureScreenshots(): Promise<void> {
  const { values } = parseArgs({
    options: { scene: { type: 'string' }, viewport: { type: 'string' } },
  });
  const viewports = selectEntries<Viewport>(VIEWPORTS, values.viewport);
  const server = await startPreviewServer();
  const browser = await chromium.launch(getLaunchOptions());
  try {
    await Promise.all(
      viewports.map((viewport) => captureViewport(browser, server.url, viewport, values.scene)),
    );
  } finally {
    await browser.close();
    server.close();
  }
}

captureScreenshots().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
