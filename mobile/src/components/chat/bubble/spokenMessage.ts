import type { TickState } from '@linnet/protocol';
import { compact } from 'es-toolkit';
import { UNSENT } from '@/wording/preview';
import { tickLabels } from '@/wording/ticks';
import { clockTime } from '@/wording/time';
import { photoRatio, timeOf, type ShownMessage } from '../shownMessage';

/** "You: See you at eight, 19:02, Read". Only your own messages have a `tick`. */
export function spokenMessage(
  message: ShownMessage,
  sender: string,
  tick: TickState | null,
): string {
  const content = message.unsent
    ? [UNSENT]
    : [photoRatio(message) && 'Photo', message.text, message.editedAt && 'edited'];
  const state = message.waiting?.state === 'failed' ? 'Failed' : tick && tickLabels[tick];
  return `${sender}: ${compact([...content, clockTime(timeOf(message)), state]).join(', ')}`;
}
