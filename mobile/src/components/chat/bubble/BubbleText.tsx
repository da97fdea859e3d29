import type { ReactElement } from 'react';
import { PlainText } from '@/components/ui/plain';
import { textClasses } from '@/components/ui/Text';
import { UNSENT } from '@/wording/preview';
import type { ShownMessage } from '../shownMessage';
import { Link } from './Link';
import { RoomForStamp, Stamp } from './Stamp';
import { isRightToLeft, splitAtLinks } from './textParts';

interface Props {
  message: ShownMessage;
  own: boolean;
  /** Whether nothing is above it in the bubble. */
  first: boolean;
}

export function BubbleText({ message, own, first }: Props): ReactElement {
  const { text, unsent } = message;
  const rightToLeft = isRightToLeft(text);
  const face = unsent ? `${textClasses({ color: 'muted' })} italic` : textClasses({});
  return (
    <>
      <PlainText
        rightToLeft={rightToLeft}
        className={`${face} px-3 pb-3 web:whitespace-pre-wrap web:break-words ${first ? 'pt-3' : 'pt-1.5'}`}
      >
        {splitAtLinks(unsent ? UNSENT : text).map((part, index) =>
          part.href ? <Link key={index} text={part.text} href={part.href} /> : part.text,
        )}
        <RoomForStamp message={message} own={own} />
      </PlainText>
      <Stamp message={message} own={own} className={rightToLeft ? 'left-3' : 'right-3'} />
    </>
  );
}
