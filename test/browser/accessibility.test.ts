import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { jpeg } from '../support/pictures';
import { chatRow, tab, usernameSearch } from './support/chatList';
import { bubble, button, choose, composer, longPress } from './support/conversation';
import { signInAs, test } from './support/fixtures';
import { field, sheet } from './support/forms';

const LONG_NAME = 'Bartholomew Maximilian Featherstonehaugh-Smythe';
const smallPhone = { viewport: { width: 320, height: 640 }, reducedMotion: 'reduce' } as const;

/** Checks the screen in both themes, and leaves its pictures in test-results/ to be looked at. */
async function inspect(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    const path = test.info().outputPath(`${name}-${colorScheme}.png`);
    await page.screenshot({ path, animations: 'disabled' });
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
      );
    expect.soft(serious, `${name}, ${colorScheme}`).toEqual([]);
  }
}

async function inspectSheet(page: Page, name: string) {
  await expect(sheet(page)).toBeInViewport({ ratio: 0.9 });
  await inspect(page, name);
  await page.keyboard.press('Escape');
  await expect(sheet(page)).toBeHidden();
}

async function busyGroup(people) {
  const [ana, bart, noor] = await people('Ana Lima', LONG_NAME, 'Noor');
  await noor.call('PUT /me', { displayName: 'نور الهدى', bio: 'أحب الطيور والسفر' });
  await Promise.all([ana, bart, noor].map((person) => person.connect()));
  await noor.send(noor.chatWith(ana), 'مرحبًا، هل وصلتِ؟');
  const chatId = await ana.createGroup('The very long walk along the coast in autumn', [
    bart,
    noor,
  ]);
  const photo = await bart.send(chatId, 'The coast', {
    photoUrl: await bart.upload(await jpeg(400, 200)),
  });
  const own = await ana.send(chatId, 'Lovely coast', { replyToId: photo.id });
  await noor.call(`PUT ${own.path}/reaction`, { emoji: '❤️' });
  await noor.send(chatId, 'سأصل في الساعة السابعة مساءً، انتظروني!');
  return { ana, noor, chatId };
}

test.describe('axe finds no serious fault', () => {
  test.slow();

  test('on the way in, and on Profile', async ({ newDevice }) => {
    const page = await newDevice(smallPhone);
    await page.goto('/');
    await button(page, 'Continue with Google').waitFor();
    await inspect(page, 'sign-in');
    await signInAs(page, 'ana.lima@example.com');
    await field(page, 'Username').fill('ana');
    await inspect(page, 'profile-setup');
    await button(page, 'Save').click();
    await page.getByText('No conversations yet.').waitFor();
    await inspect(page, 'no-chats');

    await tab(page, 'Profile').click();
    await inspect(page, 'profile');
    for (const row of ['Share my username', 'Sign Out', 'Delete Account']) {
      await button(page, new RegExp(`^${row}`)).click();
      await inspectSheet(page, row);
    }
    await button(page, 'Blocked people').click();
    await inspect(page, 'blocked-people');
    await page.goto('/privacy');
    await inspect(page, 'privacy');
  });

  test('in the lists', async ({ people, open }) => {
    const page = await open((await busyGroup(people)).ana, '/', smallPhone);
    await chatRow(page, 'نور الهدى').waitFor();
    await inspect(page, 'chat-list');
    await button(page, 'Search').click();
    await field(page, 'Search chats and messages').fill('coast');
    await page.getByRole('button', { name: 'Lovely coast' }).waitFor();
    await inspect(page, 'search');
    await button(page, 'Back').click();
    await button(page, 'New Group').click();
    await usernameSearch(page).fill('ba');
    await page.getByRole('checkbox', { name: LONG_NAME }).click();
    await inspect(page, 'new-group');
    await button(page, 'Back').click();
    await tab(page, 'People').click();
    await usernameSearch(page).waitFor();
    await inspect(page, 'find-people');
  });

  test('in a Conversation', async ({ people, open }) => {
    const { ana, chatId } = await busyGroup(people);
    const page = await open(ana, `/c/${chatId}`, smallPhone);
    await bubble(page, 'Lovely coast').waitFor();
    await inspect(page, 'conversation');
    await longPress(bubble(page, 'Lovely coast'));
    await inspectSheet(page, 'message-info');
    await choose(page, 'Lovely coast', 'Forward');
    await expect(sheet(page)).toHaveCount(1);
    await inspectSheet(page, 'forward');
    await button(page, /^Reactions:/).click();
    await inspectSheet(page, 'reactions');
    await button(page, 'View photo').click();
    await inspectSheet(page, 'photo-viewer');

    await page.context().setOffline(true);
    await choose(page, 'Lovely coast', 'Reply');
    await expect(sheet(page)).toBeHidden();
    await composer(page).fill('x'.repeat(4001));
    await page
      .getByText(/offline/i)
      .filter({ visible: true })
      .last()
      .waitFor();
    await inspect(page, 'offline-reply');
  });

  test('on Group Info and Contact Info', async ({ people, open }) => {
    const { ana, chatId } = await busyGroup(people);
    const page = await open(ana, `/c/${chatId}/info`, smallPhone);
    await button(page, 'Rename').waitFor();
    await inspect(page, 'group-info');
    for (const control of ['Rename', 'Mute', 'Bartholomew', 'Leave Group']) {
      await button(page, new RegExp(`^${control}`)).click();
      await inspectSheet(page, control);
    }
    await button(page, 'Add Member').click();
    await inspect(page, 'add-members');

    await page.goto('/u/noor');
    await button(page, 'Block').waitFor();
    await inspect(page, 'contact-info');
    for (const control of ['Block', 'Report']) {
      await button(page, control).click();
      await inspectSheet(page, control);
    }
  });
});
