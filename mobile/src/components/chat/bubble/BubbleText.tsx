import type { ReactElement } from 'react';
import { PixelRatio, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Ticks } from '@/components/ui/Ticks';
import { useTickState } from '@/hooks/useTickState';
import { UNSENT } from '@/wording/preview';
import { clockTime } from '@/wording/time';
import { timeOf, type ShownMessage } from '../shownMessage';
import { Link } from './Link';
import { isRightToLeft, splitAtLinks } from './textParts';

const RIGHT_TO_LEFT = { writingDirection: 'rtl', textAlign: 'right' } as const;

/** Generous widths, since measuring the time would lay every bubble out twice. */
const LETTER_WIDTH = 7;
const TICKS_WIDTH = 20;
const GAP = 8;

interface Props {
  message: ShownMessage;
  own: boolean;
  /** Whether nothing is above it in the bubble. */
  first: boolean;
}

/** The text ends in a blank, and the time lies over it: on the last line, if that has room. */
export function BubbleText({ message, own, first }: Props): ReactElement {
  const { text, unsent, editedAt } = message;
  const rightToLeft = isRightToLeft(text);
  const time = `${editedAt && !unsent ? 'edited ' : ''}${clockTime(timeOf(message))}`;
  const timeWidth = time.length * LETTER_WIDTH * PixelRatio.getFontScale();

  return (
    <>
      <Text
        color={unsent ? 'muted' : 'ink'}
        className={`px-3 pb-2.5 ${first ? 'pt-2.5' : 'pt-1.5'} ${unsent ? 'italic' : ''}`}
        style={rightToLeft && RIGHT_TO_LEFT}
      >
        {splitAtLinks(unsent ? UNSENT : text).map((part, index) =>
          part.href ? <Link key={index} text={part.text} href={part.href} /> : part.text,
        )}
        <View style={{ width: GAP + timeWidth + (own ? TICKS_WIDTH : 0), height: 1 }} />
      </Text>
      <View
        className={`absolute bottom-2 flex-row items-center gap-1 ${rightToLeft ? 'left-3' : 'right-3'}`}
      >
        <Text size={12} color="muted">
          {time}
        </Text>
        {own && <BubbleTicks message={message} />}
      </View>
    </>
  );
}

function BubbleTicks({ message }: { message: ShownMessage }): ReactElement {
  return <Ticks state={useTickState(message)} />;
}
