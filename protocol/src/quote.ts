import { limits } from './limits';
import type { Message, Quote } from './shapes';

/** The preview of a message that its replies show. */
export function quoteOf(original: Message): Quote {
  return {
    id: original.id,
    senderId: original.senderId,
    serverAt: original.serverAt,
    changedAt: original.changedAt,
    text: Array.from(original.text).slice(0, limits.quoteText).join(''),
    hasPhoto: original.photoUrl !== undefined,
    unsent: original.unsent === true,
  };
}
