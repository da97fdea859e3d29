import { z } from 'zod';

const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
// U+2800 is the empty Braille cell, which no Unicode class calls invisible.
const VISIBLE = /[^\p{White_Space}\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** What Linnet keeps of typed text. Text with nothing visible in it comes out empty. */
export function cleanText(typed: string): string {
  const text = typed
    .replace(SURROGATES, (found) => (found.length === 2 ? found : '\uFFFD'))
    .replaceAll('\0', '')
    .trim();
  return VISIBLE.test(text) ? text : '';
}

/** Length in code points, the unit of every text limit. */
export function textLength(text: string): number {
  return text.replace(SURROGATES, '_').length;
}

export function optionalText(label: string, max: number): z.ZodString {
  return z
    .string(`${label} must be text`)
    .overwrite(cleanText)
    .refine((text) => textLength(text) <= max, `${label} can have at most ${max} characters`);
}

export function requiredText(label: string, max: number): z.ZodString {
  return optionalText(label, max).min(1, `${label} can't be empty`);
}
