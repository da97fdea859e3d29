import { expect } from '@playwright/test';
import { bubble, button, composer, header } from '../support/conversation';
import { signInAs, test } from '../support/fixtures';
import { field } from '../support/forms';

test('11: deleting an account returns to Sign-in, leaves "Deleted user" and frees the username', async ({
  open,
  people,
}) => {
  const [ana, ben] = await people('Ana Lima', 'Ben Okafor');
  const chatId = ana.chatWith(ben);
  await (await ana.connect()).send(chatId, 'from Ana');
  await (await ben.connect()).send(chatId, 'from Ben');
  const [anaPage, benPage] = await Promise.all([open(ana, '/profile'), open(ben, `/c/${chatId}`)]);
  await expect(bubble(benPage, 'from Ana')).toBeVisible();

  await button(anaPage, 'Delete Account').click();
  await field(anaPage, 'Type DELETE to confirm').fill('DELET');
  await expect(button(anaPage, 'Delete')).toBeDisabled();
  await field(anaPage, 'Type DELETE to confirm').fill('DELETE');
  await button(anaPage, 'Delete').click();
  await expect(button(anaPage, 'Continue with Google')).toBeVisible();

  await expect(header(benPage)).toContainText('Deleted user');
  await expect(bubble(benPage, 'from Ana')).toBeHidden();
  await expect(bubble(benPage, 'from Ben')).toBeVisible();
  await expect(composer(benPage)).toBeHidden();

  await signInAs(anaPage, 'another.ana@example.com');
  await field(anaPage, 'Username').fill('ana');
  await button(anaPage, 'Save').click();
  await expect(button(anaPage, 'New Chat')).toBeVisible();
});
