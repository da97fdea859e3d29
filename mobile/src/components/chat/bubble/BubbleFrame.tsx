import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useTickState } from '@/hooks/useTickState';
import { useControls } from '../controls';
import { photoRatio, type ShownMessage } from '../shownMessage';
import { useSenderName } from '../useSenderName';
import { spokenMessage } from './spokenMessage';

interface Props extends ViewProps {
  message: ShownMessage;
  own: boolean;
}

/** A bubble as a screen reader meets it: one stop, with an action for each thing in it to tap. */
export function BubbleFrame({ message, own, ...view }: Props): ReactElement {
  const controls = useControls();
  const sender = useSenderName(message.senderId);
  const tick = useTickState(message);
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
      aria-label={spokenMessage(message, sender, own ? tick : null)}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(({ name }) => name === nativeEvent.actionName)?.run()
      }
      {...view}
    />
  );
}
