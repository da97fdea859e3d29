import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionDisc } from '@/components/ui/ActionDisc';
import { useAccount } from '@/hooks/useAccount';
import { showToast } from '@/stores/toast';
import type { Controls } from '../controls';
import type { ShownMessage } from '../shownMessage';

interface Props {
  message: ShownMessage;
  controls: Controls;
}

export function MessageActions({ message, controls }: Props): ReactElement {
  const { uid, outbox } = useAccount();
  const { open, close, reply, edit } = controls;
  const sent = !message.waiting;
  const own = message.senderId === uid;

  async function copy(): Promise<void> {
    close();
    showToast((await setStringAsync(message.text)) ? 'Copied' : "Couldn't copy that");
  }

  function discard(): void {
    close();
    outbox.discard(message.id);
  }

  return (
    <View className="flex-row justify-center">
      {sent && <ActionDisc icon="reply" label="Reply" onPress={() => reply(message)} />}
      {message.text !== '' && (
        <ActionDisc icon="content-copy" label="Copy" onPress={() => void copy()} />
      )}
      {sent && (
        <ActionDisc icon="shortcut" label="Forward" onPress={() => open('forward', message)} />
      )}
      {sent && own && (
        <>
          <ActionDisc icon="edit" label="Edit" onPress={() => edit(message)} />
          <ActionDisc icon="undo" label="Unsend" onPress={() => open('unsend', message)} />
        </>
      )}
      {!own && (
        <>
          <ActionDisc icon="flag" label="Report" onPress={() => open('report', message)} />
          <ActionDisc icon="block" label="Block" onPress={() => open('block', message)} />
        </>
      )}
      {message.waiting?.state === 'failed' && (
        <ActionDisc icon="delete-outline" label="Discard" onPress={discard} />
      )}
    </View>
  );
}
