import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useControls } from '../controls';

export function JumpToLatest(): ReactElement {
  const { history } = useControls();
  return (
    <Touchable
      aria-label="Jump to latest"
      feedback="dim"
      onPress={() => history.current?.jumpToLatest()}
      className="absolute bottom-2 right-2 rounded-full p-1"
    >
      <View className="size-9 items-center justify-center rounded-full border border-line bg-card shadow-md">
        <Icon name="keyboard-arrow-down" color="accentText" />
      </View>
    </Touchable>
  );
}
