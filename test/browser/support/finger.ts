import type { Page } from '@playwright/test';

/** For a touch that moves or rests, since Playwright itself can only tap. */
export async function fingerOn(page: Page) {
  const screen = await page.context().newCDPSession(page);
  return (
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    ...touchPoints: { x: number; y: number }[]
  ) => screen.send('Input.dispatchTouchEvent', { type, touchPoints });
}
