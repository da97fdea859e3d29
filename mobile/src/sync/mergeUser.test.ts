import { aUser } from '@linnet/test/fakes/samples';
import { expect, test } from 'vitest';
import { mergeUser } from './mergeUser';

const ben = aUser('ben');
const online = { ...ben, online: true, lastOnlineAt: 20 };

test('profile and presence each come from the later copy, in either order', () => {
  const renamed = { ...ben, displayName: 'Benno', changedAt: 2, online: false, lastOnlineAt: 10 };
  const merged = { ...renamed, online: true, lastOnlineAt: 20 };
  expect(mergeUser(online, renamed)).toEqual(merged);
  expect(mergeUser(renamed, online)).toEqual(merged);
});

test('presence that the server stops showing is forgotten, and no late copy restores it', () => {
  const hidden = { ...ben, changedAt: 2 };
  expect(mergeUser(online, hidden)).toEqual(hidden);
  expect(mergeUser(hidden, online)).toEqual(hidden);
});

test('a late copy brings back nothing of a deleted account', () => {
  const deleted = { ...ben, displayName: 'Deleted user', deleted: true, changedAt: 2 };
  expect(mergeUser(deleted, online)).toEqual(deleted);
});
