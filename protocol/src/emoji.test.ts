import { expect, test } from 'vitest';
import { emojiSchema } from './emoji';

test.each(['👍', '❤️', '👍🏽', '🇻🇳', '1️⃣', '👨‍👩‍👧‍👦', '🏳️‍🌈', '🏴󠁧󠁢󠁷󠁬󠁳󠁿', '👩🏻‍❤️‍💋‍👨🏿'])('%s is one emoji', (emoji) => {
  expect(emojiSchema.safeParse(emoji).success).toBe(true);
});

test.each(['', 'a', '1', '👍👍', '👍 ', '🇻🇳🇻🇳', '\u200D👍', '👍\u200D'])('%j is not', (text) => {
  expect(emojiSchema.safeParse(text).success).toBe(false);
});
