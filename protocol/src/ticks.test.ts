import { expect, test } from 'vitest';
import { tickState } from './ticks';

const message = { senderId: 'ana', serverAt: 10 };
const member = (uid, deliveredUpTo, readUpTo, joinedAt = 1) => ({
  uid,
  deliveredUpTo,
  readUpTo,
  joinedAt,
});

test.each([
  ['nobody else is left', [], 'sent'],
  ['one of two has it', [member('ben', 10, 0), member('cleo', 9, 0)], 'sent'],
  ['both have it', [member('ben', 10, 0), member('cleo', 12, 0)], 'delivered'],
  ['one member of three has read it', [member('ben', 10, 10), member('cleo', 10, 9)], 'delivered'],
  ['both have read it', [member('ben', 10, 10), member('cleo', 10, 10)], 'read'],
  ['someone joined after it was read', [member('ben', 10, 10), member('dev', 0, 0, 11)], 'read'],
  ['only a later member has read it', [member('dev', 12, 12, 11)], 'sent'],
])('when %s', (_situation, others, expected) => {
  expect(tickState(message, [member('ana', 0, 0), ...others])).toBe(expected);
});

test('a message that the server has not confirmed is pending', () => {
  expect(tickState({ senderId: 'ana' }, [member('ben', 99, 99)])).toBe('pending');
});
