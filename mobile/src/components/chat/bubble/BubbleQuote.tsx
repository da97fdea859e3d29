import { DELETED_USER_NAME, type Quote as QuotedMessage } from '@linnet/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';
import { contentPreview } from '@/wording/preview';
import { useControls } from '../controls';
import { Quote } from '../Quote';
import { useSenderName } from '../useSenderName';

const ERASED = { text: 'Message deleted', hasPhoto: false, unsent: false };

/** There is no `quote` when the original went with its sender's account. */
export function BubbleQuote({ quote }: { quote: QuotedMessage | undefined }): ReactElement {
  return (
    <View className="px-1.5 pt-1.5">
      {quote ? (
        <LinkToOriginal quote={quote} />
      ) : (
        <Quote title={DELETED_USER_NAME} quote={ERASED} />
      )}
    </View>
  );
}

function LinkToOriginal({ quote }: { quote: QuotedMessage }): ReactElement {
  const { tap, history } = useControls();
  const sender = useSenderName(quote.senderId);
  return (
    <Touchable
      aria-label={`In reply to ${sender}: ${contentPreview(quote)}`}
      feedback="dim"
      onPress={() => tap(() => history.current?.jumpTo(quote.serverAt))}
      className="rounded-xl"
    >
      <Quote title={sender} quote={quote} />
    </Touchable>
  );
}
