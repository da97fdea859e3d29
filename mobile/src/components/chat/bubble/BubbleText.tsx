import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { UNSENT } from '@/wording/preview';
import type { ShownMessage } from '../shownMessage';
import { Link } from './Link';
import { RoomForStamp, Stamp } from './Stamp';
import { isRightToLeft, splitAtLinks } from './textParts';

const RIGHT_TO_LEFT = { writingDirection: 'rtl', textAlign: 'right' } as const;

interface Props {
  message: ShownMessage;
  own: boolean;
  /** Whether nothing is above it in the bubble. */
  first: boolean;
}

export function BubbleText({ message, own, first }: Props): ReactElement {
  const { text, unsent } = message;
  const rightToLeft = isRightToLeft(text);
  return (
    <>
      <Text
        color={unsent ? 'muted' : 'ink'}
        className={`px-3 pb-3 ${first ? 'pt-3' : 'pt-1.5'} ${unsent ? 'italic' : ''}`}
        style={rightToLeft && RIGHT_TO_LEFT}
      >
        {splitAtLinks(unsent ? UNSENT : text).map((part, index) =>
          part.href ? <Link key={index} text={part.text} href={part.href} /> : part.text,
        )}
        <RoomForStamp message={message} own={own} />
      </Text>
      <Stamp message={message} own={own} className={rightToLeft ? 'left-3' : 'right-3'} />
    </>
  );
}
