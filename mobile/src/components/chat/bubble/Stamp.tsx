import type { ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { PlainText, PlainView } from '@/components/ui/plain';
import { textClasses } from '@/components/ui/Text';
import { clockTime } from '@/wording/time';
import { LiveTicks } from '../LiveTicks';
import { timeOf, type ShownMessage } from '../shownMessage';

/** Generous widths, since measuring the stamp would lay every bubble out twice. */
const LETTER_WIDTH = 7;
const TICKS_WIDTH = 20;
const GAP = 8;

interface Props {
  message: ShownMessage;
  own: boolean;
}

/** The time in a bubble's corner, with the ticks if the message is your own. */
export function Stamp({ message, own, className }: Props & { className: string }): ReactElement {
  return (
    <PlainView className={`absolute bottom-2.5 flex flex-row items-center gap-1 ${className}`}>
      <PlainText className={textClasses({ size: 12, color: 'muted' })}>
        {stampText(message)}
      </PlainText>
      {own && <LiveTicks message={message} />}
    </PlainView>
  );
}

/** A blank to end a text with, so the stamp shares its last line if that has room. */
export function RoomForStamp({ message, own }: Props): ReactElement {
  // Android itself scales a view that is inside a text.
  const scale = Platform.OS === 'android' ? 1 : PixelRatio.getFontScale();
  const textWidth = stampText(message).length * LETTER_WIDTH * scale;
  const width = GAP + textWidth + (own ? TICKS_WIDTH : 0);
  return <PlainView className="h-px web:inline-block" style={{ width }} />;
}

function stampText(message: ShownMessage): string {
  return `${message.editedAt && !message.unsent ? 'edited ' : ''}${clockTime(timeOf(message))}`;
}
