import type { ReactElement } from 'react';
import { Linking, Text as Span, type GestureResponderEvent } from 'react-native';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/stores/toast';
import { UNSENT } from '@/wording/preview';
import { useControls } from '../controls';
import type { ShownMessage } from '../shownMessage';
import { isRightToLeft, splitAtLinks } from './textParts';

const RIGHT_TO_LEFT = { writingDirection: 'rtl', textAlign: 'right' } as const;

export function MessageText({ message }: { message: ShownMessage }): ReactElement | null {
  if (message.unsent) {
    return (
      <Text size={15} color="muted" className="italic">
        {UNSENT}
      </Text>
    );
  }
  if (message.text === '') return null;
  return (
    <Text className="max-w-full grow" style={isRightToLeft(message.text) && RIGHT_TO_LEFT}>
      {splitAtLinks(message.text).map(({ text, href }, index) =>
        href ? <Link key={index} text={text} href={href} /> : text,
      )}
    </Text>
  );
}

function Link({ text, href }: { text: string; href: string }): ReactElement {
  const { tap } = useControls();

  function follow(event: GestureResponderEvent): void {
    event.preventDefault();
    tap(() => void Linking.openURL(href).catch(() => showToast("Couldn't open that link")));
  }

  // With an `href`, a browser makes it a real link that a keyboard can follow and a menu can copy.
  return (
    <Span role="link" {...{ href }} onPress={follow} className="text-accent-text underline">
      {text}
    </Span>
  );
}
