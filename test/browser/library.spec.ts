import type { Page } from '@playwright/test';

import { openTab, pressButton } from '../../dev/automation/learnerActions';
import { expect, test } from './support/fixtures';

// The reorderable list follows only a mouse in a browser.
test.use({ hasTouch: false, isMobile: false });

/** Longer than the delay after which a press on a handle starts the drag. */
const PRESS_DURATION_MS = 300;

function getOrderRows(page: Page) {
  return page.getByRole('button', { name: /, \d+ of \d+$/ });
}

async function getLeadingIds(page: Page, rowCount: number) {
  const labels = await getOrderRows(page).evaluateAll((rows) => rows.map((row) => row.ariaLabel));
  return labels
    .slice(0, rowCount)
    .map((label) => label[0])
    .join('');
}

async function getHandleCenter(page: Page, charId: string) {
  const { x, y, width, height } = await page.getByTestId(`drag-handle-${charId}`).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Leaves the mouse button pressed. */
async function dragHandle(page: Page, charId: string, toY: number) {
  const { x, y } = await getHandleCenter(page, charId);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.waitForTimeout(PRESS_DURATION_MS);
  await page.mouse.move(x, toY, { steps: 40 });
}

test.beforeEach(async ({ page }) => {
  await page.goto('/?scenario=onboarded&date=2027-01-10');
  await openTab(page, 'Library');
});

test('keeps an exclusion and a dragged order after a reload', async ({ page }) => {
  await page.getByRole('searchbox').fill('ri');
  await page.getByRole('switch', { name: 'Include 日' }).click();
  await pressButton(page, 'Edit order');
  await dragHandle(page, '山', (await getHandleCenter(page, '一')).y);
  await page.mouse.up();
  await expect(page.getByText('山 is now 1 of 299')).toBeVisible();

  await page.reload();
  await openTab(page, 'Library');

  await expect(page.getByRole('switch', { name: 'Include 日' })).not.toBeChecked();
  await pressButton(page, 'Edit order');
  await expect.poll(() => getLeadingIds(page, 5)).toBe('山一人大二');
});

test('keeps a row visible while holding it at the bottom edge scrolls the list', async ({
  page,
}) => {
  await pressButton(page, 'Edit order');
  const getScrollOffset = () => page.getByTestId('order-list').evaluate((list) => list.scrollTop);
  await page.getByTestId('drag-handle-子').scrollIntoViewIfNeeded();

  // FlatList never unmounts its first ten rows, so this drags the twelfth.
  await dragHandle(page, '小', page.viewportSize().height - 30);

  await expect.poll(getScrollOffset, { timeout: 60_000 }).toBeGreaterThan(5000);
  await expect(page.getByTestId('drag-handle-小')).toBeInViewport();
});

test('drags a row after Move to top, with reduced motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await pressButton(page, 'Edit order');
  await pressButton(page, 'Move to top: 山');

  await dragHandle(page, '山', (await getHandleCenter(page, '人')).y);
  await page.mouse.up();

  await expect.poll(() => getLeadingIds(page, 5)).toBe('一人山日大');
});

test('mounts only a part of the 300 rows', async ({ page }) => {
  await page.getByRole('switch', { name: 'Include 一' }).hover();

  await page.mouse.wheel(0, 3000);

  await expect(page.getByRole('switch', { name: 'Include 一' })).not.toBeInViewport();
  expect(await page.getByRole('switch').count()).toBeLessThan(100);
});

test('returns to the top of the list for a new filter', async ({ page }) => {
  const firstSwitch = page.getByRole('switch', { name: 'Include 一' });
  await firstSwitch.hover();
  await page.mouse.wheel(0, 600);
  await expect(firstSwitch).not.toBeInViewport();

  await page.getByRole('radio', { name: 'New' }).click();

  await expect(firstSwitch).toBeInViewport();
});
