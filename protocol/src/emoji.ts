import { z } from 'zod';

// A flag, a keycap, or up to four pictographs joined into one glyph (Unicode TS #51).
const ONE_EMOJI =
  /^(?:\p{Regional_Indicator}{2}|[#*0-9]\uFE0F?\u20E3|(?:(?:^|(?!^)\u200D)\p{Extended_Pictographic}\uFE0F?\p{Emoji_Modifier}?){1,4}[\u{E0020}-\u{E007F}]{0,7})$/u;

export const emojiSchema = z.string().regex(ONE_EMOJI, 'A reaction must be one emoji');
