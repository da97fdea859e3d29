import fc from 'fast-check';
import { expect, test } from 'vitest';
import { chatIdSchema, directChatId, directPeerId } from './ids';

test('a pair has one chat id, which names a peer only to those two', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.uuid(), { minLength: 3, maxLength: 3 }), ([ana, ben, cleo]) => {
      const id = chatIdSchema.parse(directChatId(ana, ben).toUpperCase());
      expect(directChatId(ben, ana)).toBe(id);
      expect(directPeerId(id, ana)).toBe(ben);
      expect(directPeerId(id, cleo)).toBeNull();
      expect(directPeerId(id.split('_').reverse().join('_'), ana)).toBeNull();
      expect(directPeerId(directChatId(ana, ana), ana)).toBeNull();
      expect(directPeerId(ben, ana)).toBeNull();
    }),
    { seed: 3 },
  );
});
