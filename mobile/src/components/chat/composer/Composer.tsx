import { cleanText, limits, textLength } from '@linnet/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { LeaveGuard } from '@/components/sheets/LeaveGuard';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { isUnsaved, useControls } from '../controls';
import { Attachments } from './Attachments';
import { MessageField } from './MessageField';
import { SendButton } from './SendButton';
import { useComposition } from './useComposition';
import { usePastedPhoto } from './usePastedPhoto';

const COUNTER_FROM = limits.messageText - 200;

export function Composer(): ReactElement {
  const { state, field, attach } = useControls();
  const hasUnsavedEdit = useStore(state, ({ editing }) => isUnsaved(editing));
  const { pickPhoto, accessPrompt } = usePhotoPicker();
  usePastedPhoto(field, attach);

  return (
    <>
      <Attachments />
      <View className="flex-row items-end gap-1 px-1.5 py-1.5">
        <IconButton
          icon="add-photo-alternate"
          label="Add photo"
          color="muted"
          size={26}
          onPress={() => void pickPhoto().then((photo) => photo && attach(photo))}
        />
        <Writing />
      </View>
      {accessPrompt}
      <LeaveGuard hasTypedText={hasUnsavedEdit} question="Discard your edit?" />
    </>
  );
}

/** The only part that a key press renders. */
function Writing(): ReactElement {
  const { field } = useControls();
  const { text, hasPhoto, action, busy, change, submit } = useComposition();
  const length = textLength(cleanText(text));
  const tooLong = length > limits.messageText;
  const ready = (length > 0 || hasPhoto) && !tooLong && !busy;

  function submitIfReady(): void {
    if (ready) submit();
    field.current?.focus();
  }

  return (
    <>
      <View className="flex-1 py-0.5">
        {length >= COUNTER_FROM && (
          <Text
            role={tooLong ? 'alert' : undefined}
            size={12}
            weight="medium"
            color={tooLong ? 'dangerText' : 'muted'}
            className="px-3 pb-1 text-right"
          >
            {length}/{limits.messageText}
            {tooLong && ` · ${length - limits.messageText} too many`}
          </Text>
        )}
        <MessageField value={text} onChangeText={change} onEnter={submitIfReady} />
      </View>
      <SendButton action={action} disabled={!ready} onPress={submitIfReady} />
    </>
  );
}
