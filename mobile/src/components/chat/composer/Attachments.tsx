import { quoteOf, type Message } from '@linnet/protocol';
import { Image } from 'expo-image';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useMessage } from '@/hooks/useMessage';
import type { LocalPhoto } from '@/services/services';
import { useControls, useControlState } from '../controls';
import { Quote } from '../Quote';
import { useSenderName } from '../useSenderName';

const THUMBNAIL = { width: 64, height: 64, borderRadius: 12 };

/** What goes with the text: the message that it changes, or the one it answers and a photo. */
export function Attachments(): ReactElement {
  const { state } = useControls();
  const edited = useStore(state, ({ editing }) => editing?.message);
  const replyingTo = useControlState('replyingTo');
  const photo = useControlState('photo');

  if (edited) {
    return (
      <Attachment key={edited.id} part="editing" removeLabel="Cancel editing">
        <Quote title="Editing" quote={quoteOf(edited)} />
      </Attachment>
    );
  }
  return (
    <>
      {replyingTo && (
        <Attachment key={replyingTo.id} part="replyingTo" removeLabel="Cancel reply">
          <Original message={replyingTo} />
        </Attachment>
      )}
      {photo && (
        <Attachment part="photo" removeLabel="Remove photo">
          <ChosenPhoto photo={photo} />
        </Attachment>
      )}
    </>
  );
}

interface AttachmentProps {
  part: 'editing' | 'replyingTo' | 'photo';
  removeLabel: string;
  children: ReactNode;
}

function Attachment({ part, removeLabel, children }: AttachmentProps): ReactElement {
  const { state, field } = useControls();
  useEffect(() => field.current?.focus(), [field]);
  return (
    <View className="flex-row items-center gap-1 pl-3 pr-1.5 pt-2">
      <View className="flex-1">{children}</View>
      <IconButton
        icon="close"
        label={removeLabel}
        color="muted"
        size={20}
        onPress={() => state.setState({ [part]: undefined })}
      />
    </View>
  );
}

function Original({ message }: { message: Message }): ReactElement {
  const current = useMessage(message.chatId, message.id) ?? message;
  return <Quote title={useSenderName(message.senderId)} quote={quoteOf(current)} />;
}

function ChosenPhoto({ photo }: { photo: LocalPhoto }): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <Image source={photo.uri} accessibilityLabel="Chosen photo" style={THUMBNAIL} />
      <Text size={13} color="muted" className="flex-1">
        Add a caption, or send it as it is.
      </Text>
    </View>
  );
}
