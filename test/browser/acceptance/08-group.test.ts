import { expect } from '@playwright/test';
import { chatRow, usernameSearch } from '../support/chatList';
import { bubble, button, header, tickOf, write } from '../support/conversation';
import { test } from '../support/fixtures';

test('8. all three see the group "Trip", and "x" has two ticks only once B and C have it', async ({
  people,
  open,
}) => {
  const [ana, ben, cleo] = await people('Ana', 'Ben', 'Cleo');
  const [a, b] = await Promise.all([open(ana), open(ben)]);

  await button(a, 'New Group').click();
  await a.getByRole('textbox', { name: 'Group name' }).fill('Trip');
  for (const name of ['Ben', 'Cleo']) {
    await expect(button(a, 'Create')).toBeDisabled();
    await usernameSearch(a).fill(name);
    await a.getByRole('checkbox', { name }).click();
  }
  await button(a, 'Create').click();
  await expect(header(a)).toContainText('Trip');
  await write(a, 'x');

  // B's answer follows his receipt, so once A has the one she has the other.
  await chatRow(b, 'Trip').click();
  await expect(bubble(b, 'x')).toBeVisible();
  await write(b, 'got it');
  await expect(bubble(a, 'got it')).toBeVisible();
  await expect(tickOf(a, 'x')).toHaveAccessibleName('Sent');

  const c = await open(cleo);
  await expect(chatRow(c, 'Trip')).toBeVisible();
  await expect(tickOf(a, 'x')).toHaveAccessibleName('Delivered');
});
