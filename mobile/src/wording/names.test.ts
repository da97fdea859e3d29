import { aChat, aUser } from '@linnet/test/fakes/samples';
import { expect, test } from 'vitest';
import { chatTitle, initials, nameList } from './names';

const [ana, ben, cy] = [aUser('ana'), aUser('ben'), aUser('cy')];

test('a direct chat is titled with the other person, and a group with its name', () => {
  const cast = { myUid: ana.uid, users: { [ben.uid]: ben } };
  expect(chatTitle(aChat(ana, ben), cast)).toBe('Ben');
  expect(chatTitle(aChat(ana, ben, cy), cast)).toBe('Trip');
});

test('a chat with someone who deleted their account is titled "Deleted user"', () => {
  const cast = { myUid: ana.uid, users: { [ben.uid]: { ...ben, deleted: true } } };
  expect(chatTitle(aChat(ana, ben), cast)).toBe('Deleted user');
});

test.each([
  [['Ana'], 'Ana'],
  [['Ana', 'Ben'], 'Ana and Ben'],
  [['Ana', 'Ben', 'Cy'], 'Ana, Ben and Cy'],
  [['Ana', 'Ben', 'Cy', 'Dee'], 'Ana, Ben and 2 others'],
])('%j are listed as "%s"', (names, listed) => {
  expect(nameList(names)).toBe(listed);
});

test.each([
  ['Ana Maria de Lima', 'AL'],
  ['ben', 'B'],
  ['(Cy) 🌿', 'C'],
  ['E\u0301mile Zola', 'E\u0301Z'],
  ['山田 太郎', '山太'],
  ['🌿🌿', '🌿'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(initials(name)).toBe(expected);
});
