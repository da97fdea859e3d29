import type { GroupEvent } from '@linnet/protocol';
import { aUser } from '@linnet/test/fakes/samples';
import { expect, test } from 'vitest';
import { messagePreview } from './preview';
import { typingText } from './typing';

const cast = {
  myUid: 'me',
  users: {
    ben: { ...aUser('ben'), displayName: 'Ben Okafor' },
    cy: aUser('cy'),
    gone: { ...aUser('gone'), deleted: true },
  },
};

test.each([
  [{ text: 'See you\n\n  at six' }, 'See you at six'],
  [{ text: '', photoUrl: '/media/a.jpg' }, 'Photo'],
  [{ text: 'The view', photoUrl: '/media/a.jpg' }, 'The view'],
  [{ text: '', unsent: true as const }, 'Message unsent'],
])('%j is previewed as "%s"', (content, preview) => {
  expect(messagePreview({ senderId: 'ben', ...content }, 'direct', cast)).toBe(preview);
});

test('a long message is never cut inside a character', () => {
  const preview = messagePreview(
    { senderId: 'ben', text: `a${'😀'.repeat(3999)}` },
    'direct',
    cast,
  );
  expect(preview).toBe(`a${'😀'.repeat(139)}`);
});

test('in a group the preview names the sender', () => {
  expect(messagePreview({ senderId: 'ben', text: 'hi' }, 'group', cast)).toBe('Ben: hi');
  expect(messagePreview({ senderId: 'me', text: 'hi' }, 'group', cast)).toBe('You: hi');
});

test.each<[string, string, GroupEvent]>([
  ['You created the group “Trip”', 'me', { type: 'created', uids: [], title: 'Trip' }],
  ['Ben added you and Cy', 'ben', { type: 'added', uids: ['cy', 'me'] }],
  ['You removed Deleted user', 'me', { type: 'removed', uids: ['gone'] }],
  ['Deleted user left', 'gone', { type: 'left', uids: [] }],
  ['Cy renamed the group to “Rome”', 'cy', { type: 'renamed', uids: [], title: 'Rome' }],
  ['Someone changed the group photo', 'unknown', { type: 'photo_changed', uids: [] }],
  ['Ben made you an admin', 'ben', { type: 'promoted', uids: ['me'] }],
  ['You are now an admin', 'ben', { type: 'succeeded', uids: ['me'] }],
  ['Cy is now an admin', 'ben', { type: 'succeeded', uids: ['cy'] }],
])('a system message reads "%s"', (text, senderId, event) => {
  expect(messagePreview({ senderId, text: '', event }, 'group', cast)).toBe(text);
});

test('typing names the typists only in a group', () => {
  expect(typingText([], 'group', cast)).toBeNull();
  expect(typingText(['ben'], 'direct', cast)).toBe('typing…');
  expect(typingText(['ben'], 'group', cast)).toBe('Ben is typing…');
  expect(typingText(['ben', 'cy'], 'group', cast)).toBe('Ben and Cy are typing…');
});
