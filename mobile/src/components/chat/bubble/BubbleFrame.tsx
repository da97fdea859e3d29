import { compact, pick } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useTickState } from '@/hooks/useTickState';
import { useControls } from '../controls';
import { photoRatio, type ShownMessage } from '../shownMessage';
import { useSenderName } from '../useSenderName';
import { spokenMessage } from './spokenMessage';

interface Props {
  message: ShownMessage;
  className: string;
  children: ReactNode;
}

/** A bubble as a screen reader meets it. */
export function BubbleFrame({ message, own, ...frame }: Props & { own: boolean }): ReactElement {
  const sender = useSenderName(message.senderId);
  const tick = useTickState(message);
  const label = spokenMessage(message, sender, own ? tick : null);

  return Platform.OS === 'web' ? (
    <article aria-label={label} {...frame} />
  ) : (
    <OneStop message={message} label={label} {...frame} />
  );
}

/** On a phone it is one stop, with an action for each thing in it to tap. */
function OneStop({ message, label, ...view }: Props & { label: string }): ReactElement {
  const controls = useControls();
  const { replyTo } = message;

  const actions = compact([
    !message.unsent && {
      name: 'activate',
      label: 'Options',
      run: () => controls.open('options', message),
    },
    photoRatio(message) !== null && {
      name: 'viewPhoto',
      label: 'View photo',
      run: () => controls.open('photo', message),
    },
    replyTo && {
      name: 'goToOriginal',
      label: 'Go to the original',
      run: () => controls.history.current?.jumpTo(replyTo.serverAt),
    },
  ]);

  return (
    <View
      accessible
      role="article"
      aria-label={label}
      accessibilityActions={actions.map((action) => pick(action, ['name', 'label']))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(({ name }) => name === nativeEvent.actionName)?.run()
      }
      {...view}
    />
  );
}
