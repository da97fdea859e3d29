import { expect } from '@playwright/test';
import { bubble, tickOf, write } from './support/conversation';
import { signInAs, test } from './support/fixtures';

test('each tab of the dev app is its own device, with its own airplane mode', async ({
  people,
  open,
}) => {
  const [ana, ben] = await people('Ana Lima', 'Ben Okoye');
  const path = `/c/${ana.chatWith(ben)}`;
  const anaTab = await open(ana, path, { viewport: { width: 1100, height: 800 } });
  const benTab = await anaTab.context().newPage();
  await benTab.goto(path);
  await signInAs(benTab, ben.me.email);

  const airplaneMode = anaTab.getByRole('switch', { name: 'Airplane mode' });
  await airplaneMode.check();
  await write(anaTab, 'boarding');
  await anaTab.reload();
  await expect(tickOf(anaTab, 'boarding')).toHaveAccessibleName('Pending');
  await write(benTab, 'safe trip');
  await expect(tickOf(benTab, 'safe trip')).toHaveAccessibleName('Sent');

  await airplaneMode.uncheck();
  await expect(bubble(benTab, 'boarding')).toBeVisible();
  await expect(bubble(anaTab, 'safe trip')).toBeVisible();
});
