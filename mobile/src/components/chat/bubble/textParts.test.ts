import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isRightToLeft, splitAtLinks } from './textParts';

const linksIn = (text) => splitAtLinks(text).flatMap(({ href }) => href ?? []);

describe('links', () => {
  it.each([
    ['(see https://example.org/a_(b)).', 'https://example.org/a_(b)'],
    ['Try http://example.org/?a=1&b=2, then tell me', 'http://example.org/?a=1&b=2'],
    ['HTTPS://EXAMPLE.ORG!', 'HTTPS://EXAMPLE.ORG'],
    ['it is on example.org/menu', 'https://example.org/menu'],
  ])('finds the address in %s', (text, href) => {
    expect(linksIn(text)).toEqual([href]);
  });

  it.each([
    'javascript:alert(1)',
    'file:///etc/hosts',
    'ftp://example.org',
    'mailto:ana@example.org',
    'ana@example.org',
  ])('leaves %s as text', (text) => {
    expect(linksIn(text)).toEqual([]);
  });

  it('keeps every character of the message', () => {
    const piece = fc.oneof(fc.string({ unit: 'grapheme' }), fc.webUrl(), fc.constant('\n'));
    fc.assert(
      fc.property(fc.array(piece), (pieces) => {
        const parts = splitAtLinks(pieces.join(' '));
        expect(parts.map(({ text }) => text).join('')).toBe(pieces.join(' '));
      }),
      { seed: 1 },
    );
  });
});

describe('direction', () => {
  it.each(['مرحبا يا Ana', 'שלום', '👋 12 «שלום»'])('%s runs right to left', (text) => {
    expect(isRightToLeft(text)).toBe(true);
  });

  it.each(['Say שלום', '你好', '١٢ apples', '👋'])('%s runs left to right', (text) => {
    expect(isRightToLeft(text)).toBe(false);
  });
});
