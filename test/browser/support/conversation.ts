import type { Locator, Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

export const header = (page: Page) => button(page, /^(Contact|Group) Info, /);
export const composer = (page: Page) => page.getByRole('textbox', { name: 'Message', exact: true });
export const messageList = (page: Page) => page.getByRole('region', { name: 'Messages' });

/** The bubble that says just this. A photo says "Photo", and then its caption after a comma. */
export const bubble = (page: Page, text: string) =>
  page.getByRole('article', { name: new RegExp(`: ${escapeRegExp(text)}, `) });

export const tickOf = (page: Page, text: string) =>
  bubble(page, text).getByRole('img', { name: /^(Pending|Sent|Delivered|Read)$/ });

export const topOf = async (target: Locator) => (await target.boundingBox())?.y;

export const longPress = (target: Locator) => target.click({ delay: 700 });

export async function write(page: Page, text: string) {
  await composer(page).fill(text);
  await button(page, 'Send').click();
}

/** Takes an action from a message's sheet. */
export async function choose(page: Page, text: string, action: string) {
  await longPress(bubble(page, text));
  await button(page.getByRole('dialog'), action).click();
}

/** The bubbles' labels from top to bottom. The list recycles rows, so the page's order differs. */
export function bubblesInOrder(page: Page) {
  return page
    .getByRole('article')
    .evaluateAll((bubbles) =>
      bubbles
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map(({ ariaLabel }) => ariaLabel),
    );
}
