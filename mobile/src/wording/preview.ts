import { limits, type Chat, type Message, type Quote } from '@linnet/protocol';
import { shortName, type Cast } from './names';
import { systemMessageText } from './systemMessage';

export const UNSENT = 'Message unsent';

/** The start of a text, without its line breaks. */
export function oneLine(text: string): string {
  return Array.from(text.replace(/\s+/g, ' ')).slice(0, limits.quoteText).join('').trim();
}

export function contentPreview({
  text,
  hasPhoto,
  unsent,
}: Pick<Quote, 'text' | 'hasPhoto' | 'unsent'>): string {
  if (unsent) return UNSENT;
  return hasPhoto && text === '' ? 'Photo' : oneLine(text);
}

/** A message in one line, for a list or a notification. In a group it names the sender. */
export function messagePreview(
  message: Pick<Message, 'senderId' | 'text' | 'event' | 'photoUrl' | 'unsent'>,
  chatType: Chat['type'],
  cast: Cast,
): string {
  if (message.event) return systemMessageText(message, cast);
  const content = contentPreview({
    text: message.text,
    hasPhoto: message.photoUrl !== undefined,
    unsent: message.unsent === true,
  });
  return chatType === 'group' ? `${shortName(message.senderId, cast)}: ${content}` : content;
}
