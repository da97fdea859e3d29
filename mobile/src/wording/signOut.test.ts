import { expect, test } from 'vitest';
import { signOutWarning } from './signOut';

test.each([
  [0, 0, 'Everything will be here'],
  [0, 1, 'lose 1 draft that'],
  [2, 3, 'lose 2 messages and 3 drafts that'],
])('with %i unsent and %i drafts, Sign Out says "%s"', (unsent, drafts, expected) => {
  expect(signOutWarning(unsent, drafts)).toContain(expected);
});
