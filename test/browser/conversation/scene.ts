import type { Page, Route } from '@playwright/test';
import type { Client } from '../../support/client';
import { test as base } from '../support/fixtures';

interface Scene {
  /** Both are connected, apart from any page of theirs. */
  ana: Client;
  ben: Client;
  chatId: string;
  /** A new device that shows the chat between the two. */
  openChat: (person: Client) => Promise<Page>;
}

export const test = base.extend<{ scene: Scene }>({
  async scene({ people, open }, provide) {
    const [ana, ben] = await people('Ana', 'Ben');
    await Promise.all([ana.connect(), ben.connect()]);
    const chatId = ana.chatWith(ben);
    await provide({ ana, ben, chatId, openChat: (person) => open(person, `/c/${chatId}`) });
  },
});

/** Sends "note <from>" to "note <to>". */
export async function sendNotes(sender: Client, chatId: string, from: number, to: number) {
  const sent = [];
  for (let number = from; number <= to; number++) {
    sent.push(await sender.send(chatId, `note ${number}`));
  }
  return sent;
}

/** Keeps the page's next request to `url` waiting, until the test lets it continue. */
export function holdRequest(page: Page, url: string | RegExp) {
  return new Promise<Route>((held) => void page.route(url, held, { times: 1 }));
}
