import { expect, test } from 'vitest';
import { usernameSchema } from './username';

test('capitals, outer spaces and a leading @ are tidied', () => {
  expect(usernameSchema.parse(' @Ben_O2 ')).toBe('ben_o2');
});

test.each([
  ['ab', '3–20 characters'],
  ['a'.repeat(21), '3–20 characters'],
  ['ben o', 'only letters'],
  ['bén', 'only letters'],
  ['1ben', 'start with a letter'],
  ['_ben', 'start with a letter'],
])('%j is refused with its reason', (typed, reason) => {
  expect(usernameSchema.safeParse(typed).error?.issues[0]?.message).toContain(reason);
});
