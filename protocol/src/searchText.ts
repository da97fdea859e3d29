// Latin, Greek and Cyrillic accents; Hebrew and Arabic vowel points; variation selectors.
const ACCENTS = /\p{Variation_Selector}|(?=\p{Mn})[\u0300-\u06FF]/gu;
// These scripts put no spaces between words, so each character counts as the start of one.
const UNSPACED =
  /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]/gu;
// Letters that Unicode does not take apart into a plain letter and an accent.
const PLAIN: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};
const WORD = /[\p{L}\p{N}\p{M}]+/gu;

/**
 * Text as search sees it: bare lowercase words, each after a space. A term put through the same
 * function is then found, as a substring, only at the start of a word.
 */
export function searchTextOf(text: string): string {
  const bare = text.normalize('NFKD').replace(ACCENTS, '').normalize('NFC').toLowerCase();
  const plain = bare.replace(/[ß-ς]/g, (letter) => PLAIN[letter] ?? letter);
  const words = plain.replace(UNSPACED, ' $& ').match(WORD);
  return words ? ` ${words.join(' ')}` : '';
}

/** A text matches a search if its search text holds every one of these. */
export function searchTermsOf(search: string): string[] {
  return search.split(/\s+/).map(searchTextOf).filter(Boolean);
}
