import { expect, test } from 'vitest';
import { leavingText } from './leaving';

const me = { isMe: true, isAdmin: true };
const admin = { isMe: false, isAdmin: true };
const member = { isMe: false, isAdmin: false };

test('the last member is warned that the group goes with them', () => {
  expect(leavingText([me])).toContain('deleted');
});

test('only the last admin is told who takes over', () => {
  expect(leavingText([me, member])).toContain('becomes admin');
  expect(leavingText([me, admin, member])).not.toContain('becomes admin');
});
