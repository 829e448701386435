import {
  answerQuestion,
  getQuestionCharId,
  openTab,
  pressButton,
} from '../../dev/automation/learnerActions';
import { toTouchPoints, traceCharacter } from '../../dev/automation/touch';
import { applyViewport, VIEWPORTS } from '../../dev/automation/viewports';
import { getCharacter } from '../../src/data/catalog';
import { expect, test } from './support/fixtures';

test('finishes the first lesson by touch, and finds it after a reload', async ({ page }) => {
  await page.goto('/?date=2027-01-10');
  await pressButton(page, 'Start learning');
  await pressButton(page, 'Start');
  for (const charId of '一人日大山') {
    await traceCharacter(page, charId);
    await pressButton(page, 'Next');
  }
  await expect(page.getByText('Five for today')).toBeVisible();

  await page.reload();

  await expect(page.getByText('5/5')).toBeVisible();
  await expect(page.getByRole('img', { name: '5 Introduced' })).toBeVisible();
});

test('takes a character from new to Remembered across four days', async ({ page }) => {
  await page.goto('/?scenario=onboarded&date=2027-01-10');
  await pressButton(page, 'Start');
  for (const charId of '一人日') {
    await traceCharacter(page, charId);
    await pressButton(page, 'Next');
  }

  for (const [date, expectedDays] of [
    ['2027-01-11', '1 of 3 days'],
    ['2027-01-14', '2 of 3 days'],
    ['2027-01-22', '3 of 3 days'],
  ]) {
    await page.goto(`/?date=${date}`);
    await pressButton(page, 'Start');
    for (const charId of '一人日') {
      await traceCharacter(page, charId);
      await pressButton(page, getCharacter(charId).meaning);
      await expect(page.getByText(expectedDays)).toBeVisible();
      await pressButton(page, 'Next');
    }
  }

  await pressButton(page, 'Close');
  await expect(page.getByRole('img', { name: '3 Remembered' })).toBeVisible();
});

test('stays on the first-run sheet after a tap outside it and Escape', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Start learning' })).toBeInViewport();

  await page.touchscreen.tap(195, 20);
  await page.keyboard.press('Escape');

  await expect(page.getByRole('button', { name: 'Start learning' })).toBeInViewport();
});

test('draws ink under the finger before it lifts', async ({ page }) => {
  await page.goto('/?scenario=onboarded');
  await pressButton(page, 'Start');
  const [start, end] = await toTouchPoints(page, [
    [100, 400],
    [900, 400],
  ]);

  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 5 });

  await expect(page.getByTestId('live-ink')).toHaveAttribute('d', /^M(99|100).*L(899|900)/);
});

test('accepts a stroke while a second finger rests on the canvas', async ({ page }) => {
  await page.goto('/?scenario=onboarded');
  await pressButton(page, 'Start');
  const [palm, ...strokePoints] = await toTouchPoints(page, [
    [900, 0],
    ...getCharacter('一').medians[0],
  ]);
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await dispatchTouch('touchStart', [{ ...palm, id: 0 }]);
  for (const [pointIndex, point] of strokePoints.entries()) {
    await dispatchTouch(pointIndex === 0 ? 'touchStart' : 'touchMove', [
      { ...palm, id: 0 },
      { ...point, id: 1 },
    ]);
  }
  await dispatchTouch('touchEnd', [{ ...strokePoints.at(-1), id: 1 }]);

  await expect(page.getByText('1 stroke, no misses')).toBeVisible();
});

for (const viewportName of ['phone', 'smallPhone', 'tabletPortrait'] as const) {
  test(`keeps the canvas in position at the reveal, in viewport ${viewportName}`, async ({
    page,
  }) => {
    await applyViewport(page, VIEWPORTS[viewportName]);
    await page.goto('/?scenario=twoTraced');
    await pressButton(page, 'Continue');
    const expectedBox = await page.getByTestId('trace-canvas').boundingBox();

    await traceCharacter(page, '日');
    await expect(page.getByText('sun; day')).toBeVisible();

    expect(await page.getByTestId('trace-canvas').boundingBox()).toEqual(expectedBox);
  });
}

test('accepts the vertical of 十 on the smallest phone with the largest text', async ({ page }) => {
  await applyViewport(page, VIEWPORTS.smallPhoneLargeText);
  await page.goto('/?scenario=onboarded&fontScale=2');
  await openTab(page, 'Library');
  await page.getByRole('searchbox').fill('十');
  await pressButton(page, /^十/);
  await pressButton(page, 'Practice now');
  await page.evaluate(() => {
    addEventListener('scroll', () => (document.body.dataset.hasScrolled = ''), { capture: true });
  });

  await traceCharacter(page, '十');

  await expect(page.getByRole('img', { name: '2 strokes, no misses' })).toBeVisible();
  await expect(page.locator('body')).not.toHaveAttribute('data-has-scrolled');
});

test('continues a character after a rotation, on a 600 pt canvas', async ({ page }) => {
  await applyViewport(page, VIEWPORTS.tabletPortrait);
  await page.goto('/?scenario=twoTraced');
  await pressButton(page, 'Continue');
  await traceCharacter(page, '日', 2);

  await applyViewport(page, VIEWPORTS.tabletLandscape);

  await expect(page.getByText('Stroke 3 of 4', { exact: true })).toBeVisible();
  await expect(page.getByTestId('trace-canvas')).toHaveCSS('width', '600px');
});

test('leaves the next question untouched after a double tap on Next', async ({ page }) => {
  await applyViewport(page, VIEWPORTS.smallPhone);
  await page.goto('/?scenario=inProgress');
  await openTab(page, 'Recall');
  await pressButton(page, 'Test my recall');
  await answerQuestion(page);

  await page.getByRole('button', { name: 'Next' }).dblclick();

  await expect(page.getByRole('heading', { name: 'Question 2 of 5' })).toBeVisible();
  await expect(page.getByRole('button', { name: await getQuestionCharId(page) })).toBeEnabled();
  await expect(page.getByRole('button', { name: 'Hint: remove one' })).toBeEnabled();
});
