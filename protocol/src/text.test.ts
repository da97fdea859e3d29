import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cleanText, textLength } from './text';

const awkward = fc.constantFrom('\0', '\uD83D', '\uDE00', ' ', '\n', '\u200B', 'a', '😀');
const anyText = fc.oneof(fc.string({ unit: awkward }), fc.string({ unit: 'binary' }));

test('clean text is well formed, has no NUL, and is not changed by cleaning again', () => {
  fc.assert(
    fc.property(anyText, (typed) => {
      const text = cleanText(typed);
      expect(text.isWellFormed()).toBe(true);
      expect(text).not.toContain('\0');
      expect(cleanText(text)).toBe(text);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('length counts code points', () => {
  fc.assert(
    fc.property(anyText, (text) => textLength(text) === [...text].length),
    { seed: 2, numRuns: 2000 },
  );
});

test.each([' \t\n', '\u200B\u200D', '\u3164', '\u2800', '\u202E', '\u0007'])(
  '%j has nothing visible, so it is empty',
  (typed) => {
    expect(cleanText(typed)).toBe('');
  },
);

test.each(['👩‍👩‍👧', 'e\u0301', 'a  b\n\nc', 'می\u200Cخواهم'])('%j is kept as typed', (typed) => {
  expect(cleanText(typed)).toBe(typed);
});
