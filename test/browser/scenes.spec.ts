import { AxeBuilder } from '@axe-core/playwright';

import { openScene, SCENES } from '../../dev/automation/scenes';
import { VIEWPORTS } from '../../dev/automation/viewports';
import { sizes } from '../../src/lib/tokens';
import { expect, test } from './support/fixtures';

const CONTROL_SELECTOR = '[role=button], [role=tab], [role=radio], [role=switch], input, select';

async function findSeriousViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${colorScheme} ${id}: ${html}`));
}

function findSmallControls(page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map((control) => control.ariaLabel ?? control.outerHTML),
    sizes.minTouchTarget,
  );
}

/** Text is clipped when it is truncated, or reaches past the window outside a horizontal list. */
function findClippedTexts(page) {
  return page.locator('div[dir=auto]').evaluateAll((texts) =>
    texts
      .filter((text) => text.checkVisibility())
      .filter((text) => {
        const isTruncated =
          getComputedStyle(text).overflow !== 'visible' &&
          (text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + 1);
        const isInHorizontalList = text.closest('[role=radiogroup]') !== null;
        const isOutside = text.getBoundingClientRect().right > innerWidth + 1;
        return isTruncated || (isOutside && !isInHorizontalList);
      })
      .map((text) => text.textContent),
  );
}

for (const [sceneName, scene] of Object.entries(SCENES)) {
  test(`${sceneName} meets the accessibility rules`, async ({ page }) => {
    await openScene(page, scene, VIEWPORTS.phone);

    expect([
      ...(await findSeriousViolations(page, 'light')),
      ...(await findSeriousViolations(page, 'dark')),
      ...(await findSmallControls(page)),
    ]).toEqual([]);
  });

  test(`${sceneName} clips no text on the smallest phone at 200%`, async ({ page }) => {
    await openScene(page, scene, VIEWPORTS.smallPhoneLargeText);

    expect(await findClippedTexts(page)).toEqual([]);
  });
}
