import type { ReactElement } from 'react';
import { Linking, Text, type GestureResponderEvent } from 'react-native';
import { showToast } from '@/stores/toast';
import { useControls } from '../controls';

export function Link({ text, href }: { text: string; href: string }): ReactElement {
  const { tap } = useControls();

  function follow(event: GestureResponderEvent): void {
    event.preventDefault();
    tap(() => void Linking.openURL(href).catch(() => showToast("Couldn't open that link")));
  }

  // With an `href`, a browser makes it a real link that a keyboard can follow and a menu can copy.
  return (
    <Text
      role="link"
      {...{ href }}
      onPress={follow}
      className="text-accent-text underline web:[font:inherit]"
    >
      {text}
    </Text>
  );
}
