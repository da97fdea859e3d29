import { tokenize } from 'linkifyjs';

const WEB_ADDRESS = /^https?:\/\//i;
// Hebrew, Arabic and their neighbours in Unicode, as the text's first letter.
const STARTS_RIGHT_TO_LEFT = /^\P{L}*(?=\p{L})[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/u;

interface TextPart {
  text: string;
  href?: string;
}

/** The whole text, in order. Only a web address becomes a link. */
export function splitAtLinks(text: string): TextPart[] {
  return tokenize(text).map((token) => {
    const href = token.t === 'url' ? token.toHref('https') : '';
    return WEB_ADDRESS.test(href) ? { text: token.v, href } : { text: token.v };
  });
}

export function isRightToLeft(text: string): boolean {
  return STARTS_RIGHT_TO_LEFT.test(text);
}
