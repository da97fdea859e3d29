import { expect, test } from 'vitest';
import { excerpt, matches } from './highlight';

const marked = (text: string, query: string) =>
  excerpt(text, query)
    .map((stretch) => (stretch.matched ? `[${stretch.text}]` : stretch.text))
    .join('');

test.each([
  ['Meet at the Café', 'cafe', 'Meet at the [Café]'],
  ['Cafe\u0301s', 'CAFÉ', '[Cafe\u0301]s'],
  ['art, not a party: artists', 'art', '[art], not a party: [art]ists'],
  ['train at\nnine', 'nine tra', '[tra]in at [nine]'],
  ['Große Straße', 'strass', 'Große [Straß]e'],
  ['明日は東京でiPhoneを買う', '東京 iph', '明日は[東京]で[iPh]oneを買う'],
  ['😀 a+b (sum)', '(sum', '😀 a+b ([sum])'],
  ['nothing here?', '?', 'nothing here?'],
])('in "%s", "%s" marks %s', (text, query, expected) => {
  expect(marked(text, query)).toBe(expected);
});

test('an excerpt of a long message starts at a word shortly before the match', () => {
  expect(marked(`${'one two '.repeat(400)}needle`, 'nee')).toBe('…two one two one two [nee]dle');
});

test('a name matches when every term starts one of its words', () => {
  expect(matches('Zoë Okafor zoe_o', 'oka zoe')).toBe(true);
  expect(matches('Zoë Okafor zoe_o', '@zoe_o')).toBe(true);
  expect(matches('Zoë Okafor', 'kafor')).toBe(false);
  expect(matches('Zoë Okafor', '...')).toBe(false);
});
