import type { ReactElement } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { Text } from '@/components/ui/Text';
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
    <View className={`absolute bottom-2.5 flex-row items-center gap-1 ${className}`}>
      <Text size={12} color="muted">
        {stampText(message)}
      </Text>
      {own && <LiveTicks message={message} />}
    </View>
  );
}

/** A blank to end a text with, so the stamp shares its last line if that has room. */
export function RoomForStamp({ message, own }: Props): ReactElement {
  // Android itself scales a view that is inside a text.
  const scale = Platform.OS === 'android' ? 1 : PixelRatio.getFontScale();
  const textWidth = stampText(message).length * LETTER_WIDTH * scale;
  return <View style={{ width: GAP + textWidth + (own ? TICKS_WIDTH : 0), height: 1 }} />;
}

function stampText(message: ShownMessage): string {
  return `${message.editedAt && !message.unsent ? 'edited ' : ''}${clockTime(timeOf(message))}`;
}
