import type { Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';

export const tab = (page: Page, name: 'Chats' | 'People' | 'Profile') =>
  page.getByRole('tab', { name });

/** A row of the Chat List or of search results. */
export const chatRow = (page: Page, title: string) =>
  page.getByRole('button', { name: new RegExp(`^${escapeRegExp(title)} `) });

export const unreadOf = (page: Page, title: string) =>
  chatRow(page, title).getByRole('img', { name: 'unread' });

export const usernameSearch = (page: Page) =>
  page.getByRole('textbox', { name: 'Search by username' });
