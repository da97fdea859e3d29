import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useBlocking, useHasBlocked } from '@/hooks/useBlocks';
import { usePeer } from '@/hooks/usePeer';
import { useControls } from '../controls';
import { Composer } from './Composer';

/** The foot of a Conversation: the composer, or the reason why there is none. */
export function ComposerPanel(): ReactElement {
  return (
    <View className="bg-panel" style={{ paddingBottom: useSafeAreaInsets().bottom }}>
      <ComposerOrReason />
    </View>
  );
}

function ComposerOrReason(): ReactElement {
  const peer = usePeer(useControls().chatId);
  const blocked = useHasBlocked(peer);
  const unblock = useAction(useBlocking().unblock);

  if (peer?.deleted) {
    return (
      <Text size={14} color="muted" className="px-6 py-4 text-center">
        This account was deleted, so you can’t write here.
      </Text>
    );
  }
  if (peer && blocked) {
    return (
      <View className="flex-row items-center py-1 pl-4 pr-1">
        <Text size={14} color="muted" className="flex-1 py-2">
          You blocked {peer.displayName}.
        </Text>
        <Button
          label="Unblock"
          variant="plain"
          busy={unblock.busy}
          onPress={() => unblock.run(peer)}
        />
      </View>
    );
  }
  return <Composer />;
}
