import type { Page } from '@playwright/test';

export interface Viewport {
  width: number;
  height: number;
  fontScale: number;
  /** The safe area of a typical device of this size. */
  insets: { top?: number; bottom?: number; left?: number; right?: number };
}

const SMALL_PHONE = { width: 320, height: 568, fontScale: 1, insets: { top: 20 } };
const PHONE = { width: 390, height: 844, fontScale: 1, insets: { top: 47, bottom: 34 } };
const TABLET_INSETS = { top: 24, bottom: 20 };

export const VIEWPORTS = {
  phone: PHONE,
  smallPhone: SMALL_PHONE,
  phoneLargeText: { ...PHONE, fontScale: 2 },
  smallPhoneLargeText: { ...SMALL_PHONE, fontScale: 2 },
  phoneLandscape: {
    width: 844,
    height: 390,
    fontScale: 1,
    insets: { left: 47, right: 47, bottom: 21 },
  },
  tabletPortrait: { width: 820, height: 1180, fontScale: 1, insets: TABLET_INSETS },
  tabletLandscape: { width: 1180, height: 820, fontScale: 1, insets: TABLET_INSETS },
} satisfies Record<string, Viewport>;

/** Sets the size and the safe area. `fontScale` is a URL parameter of the preview. */
export async function applyViewport(
  page: Page,
  { width, height, insets }: Viewport,
): Promise<void> {
  await page.setViewportSize({ width, height });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
