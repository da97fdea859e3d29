import { screen } from '@testing-library/react-native';
import { uniq } from 'es-toolkit';
import { launchApp, onlinePerson, type } from '../../../test/native/phone';

// Each half minute renders the times on screen, which is none of the three.
jest.mock('@/hooks/useNow', () => ({ useNow: Date.now }));

const nativeElements = () => screen.UNSAFE_root.findAll((node) => typeof node.type === 'string');

/** The labels and texts of all that `action` renders: a component's render gives its elements new props. */
async function renderedBy(action) {
  const before = new Set(nativeElements().map(({ props }) => props));
  await action();
  const names = nativeElements()
    .filter(({ props }) => !before.has(props))
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel ?? props.children)
    .filter((name) => typeof name === 'string');
  return uniq(names).sort();
}

test('in the whole app, a tick, a typing event and a key press render only what shows them', async () => {
  const [ana, ben] = await Promise.all([onlinePerson('Ana'), onlinePerson('Ben')]);
  const chatId = ana.chatWith(ben);
  const first = await ana.send(chatId, 'One');
  await ana.send(chatId, 'Two');
  await launchApp({ person: ana, link: `/c/${chatId}` });
  await screen.findByLabelText(/^You: One/);
  await ben.emit('receipt', { chatId, deliveredUpTo: first.serverAt });
  await screen.findByLabelText('Delivered');

  const byTick = await renderedBy(async () => {
    await ben.emit('receipt', { chatId, readUpTo: first.serverAt });
    await screen.findByLabelText('Read');
  });
  expect(byTick).toEqual(['Read', expect.stringMatching(/^You: One, .*Read$/)]);

  const byTyping = await renderedBy(async () => {
    await ben.emit('typing', { chatId });
    await screen.findByText('typing…');
  });
  expect(byTyping).toEqual(['Ben', 'Contact Info, Ben, typing…', 'typing…']);

  await ben.emit('typing', { chatId, stop: true });
  await screen.findByText('online');
  await type('Message', 'H');
  const byKey = await renderedBy(() => type('Message', 'Hi'));
  // The draft shows in the chat's row, under the Conversation.
  expect(byKey).toEqual(['Draft:', 'Hi', 'Message', 'Send']);
});
