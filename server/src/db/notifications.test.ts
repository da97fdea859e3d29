import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cutIntoPieces, joinPieces } from './notifications';

test('any text survives as distinct pieces that each fit a notification', () => {
  const longText = fc
    .tuple(fc.string({ unit: 'binary', minLength: 1 }), fc.integer({ min: 1, max: 9000 }))
    .map(([text, times]) => text.repeat(times));

  fc.assert(
    fc.property(fc.array(longText, { maxLength: 3 }), (texts) => {
      const heard = [];
      const hear = joinPieces((text) => heard.push(text));
      for (const pieces of texts.map(cutIntoPieces)) {
        expect(new Set(pieces).size).toBe(pieces.length);
        for (const bytes of pieces.map((piece) => Buffer.from(piece))) {
          expect(bytes.length).toBeLessThan(8000);
          hear(bytes.toString());
        }
      }
      expect(heard).toEqual(texts);
    }),
    { seed: 4 },
  );
});
