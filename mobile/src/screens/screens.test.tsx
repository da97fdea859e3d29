import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp, onlinePerson, press, type } from '../../../test/native/phone';
import type { Client } from '../../../test/support/client';

let ana: Client;
let ben: Client;
let tripId: string;

beforeAll(async () => {
  [ana, ben] = await Promise.all([onlinePerson('Ana Lima'), onlinePerson('Ben Okoye')]);
  const cleo = await onlinePerson('Cleo Park');
  tripId = await ana.createGroup('Trip', [ben, cleo]);
  const question = await ben.send(tripId, 'Which train?');
  const answer = await ana.send(tripId, 'The early one', { replyToId: question.id });
  await ben.call(`PUT ${answer.path}/reaction`, { emoji: '👍' });
  await ben.send(ben.chatWith(ana), 'Lunch today?');
  await ben.call('PUT /me', { bio: 'Keen on trains' });
  await ana.call(`PUT /me/blocks/${cleo.uid}`);
});

test('Sign-in leads through Profile Setup to an empty Chat List', async () => {
  const username = `dana${Date.now()}`;
  await launchApp({ signInWithGoogle: async () => `test:dana.cruz@${username}.example.com` });
  await press('Continue with Google');
  expect(await screen.findByDisplayValue('Dana Cruz')).toBeOnTheScreen();

  await type('Username', username);
  await press('Save');
  expect(await screen.findByText(/No conversations yet/)).toBeOnTheScreen();
});

test.each<[string, () => string, string | RegExp]>([
  ['Chat List', () => '', 'Lunch today?'],
  ['Find People', () => '/people', 'Ben Okoye'],
  ['New Group', () => '/new-group', 'Ben Okoye'],
  ['Group Info', () => `/c/${tripId}/info`, 'Cleo Park'],
  ['Add Members', () => `/c/${tripId}/add`, 'Add Members'],
  ['Contact Info', () => `/u/${ben.me.username}`, 'Keen on trains'],
  ['Profile', () => '/profile', 'Delete Account'],
  ['Blocked people', () => '/profile/blocked', 'Cleo Park'],
])('%s renders', async (_, link, text) => {
  await launchApp({ person: ana, link: link() });
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('message search shows what it finds', async () => {
  await launchApp({ person: ana, link: '/search' });
  await type(/^Search/, 'whi');
  expect(await screen.findByText(/Which train\?/)).toBeOnTheScreen();
});

test('a Conversation sends a message, and a screen reader opens its Message Info', async () => {
  await launchApp({ person: ana, link: `/c/${tripId}` });
  expect(await screen.findByLabelText(/^You: The early one/)).toBeOnTheScreen();

  await type('Message', 'See you there');
  await press('Send');
  await ben.hear('message:new', ({ text }) => text === 'See you there');

  const bubble = await screen.findByLabelText(/^You: See you there, .*Sent/);
  fireEvent(bubble, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  expect(await screen.findByText('Cleo Park')).toBeOnTheScreen();
});
