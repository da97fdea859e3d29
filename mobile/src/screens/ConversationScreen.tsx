import { useIsFocused } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ComposerPanel } from '@/components/chat/composer/ComposerPanel';
import { ControlsContext, createControls } from '@/components/chat/controls';
import { ConversationHeader } from '@/components/chat/ConversationHeader';
import { History } from '@/components/chat/history/History';
import { MessageGestures } from '@/components/chat/history/MessageGestures';
import { MessageOverlay } from '@/components/chat/sheets/MessageOverlay';
import { Screen } from '@/components/ui/Screen';
import { useReading } from '@/hooks/useReading';
import type { ScreenProps } from '@/navigation/routes';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactElement {
  const { chatId } = route.params;
  const controls = useMemo(() => createControls(chatId), [chatId]);
  const insets = useSafeAreaInsets();

  useReading(chatId, useIsFocused());

  return (
    <ControlsContext key={chatId} value={controls}>
      <Screen edges={['left', 'right']}>
        <ConversationHeader chatId={chatId} />
        <KeyboardAvoidingView
          behavior="padding"
          // The keyboard covers the room that the composer leaves for the home bar.
          keyboardVerticalOffset={-insets.bottom}
          style={{ flex: 1 }}
        >
          <MessageGestures>
            <History opening={route.params} />
          </MessageGestures>
          <ComposerPanel />
        </KeyboardAvoidingView>
        <MessageOverlay />
      </Screen>
    </ControlsContext>
  );
}
