import { useEffect, type ReactElement } from 'react';
import { Platform, TextInput, type TextInputKeyPressEvent } from 'react-native';
import { useAccount } from '@/hooks/useAccount';
import { useControls } from '../controls';

/** What a browser reports for a key that an input method has taken. Safari gives no other sign. */
const INPUT_METHOD_KEY = 229;

/** An on-screen keyboard has no Shift+Enter, so there Enter breaks the line. */
const onDesktop = Platform.OS === 'web' && matchMedia('(pointer: fine)').matches;

interface Props {
  value: string;
  onChangeText: (text: string) => void;
  onEnter: () => void;
}

export function MessageField({ onEnter, ...input }: Props): ReactElement {
  const { chatId, field, state } = useControls();
  const { typing } = useAccount();

  // Leaving the screen takes the field away without a blur.
  useEffect(() => () => typing.stop(chatId), [typing, chatId]);

  function onKeyPress(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as KeyboardEvent;
    if (isComposing || keyCode === INPUT_METHOD_KEY) return;
    if (key === 'Escape') state.setState({ replyingTo: undefined, editing: undefined });
    if (key === 'Enter' && !shiftKey) {
      event.preventDefault();
      onEnter();
    }
  }

  return (
    <TextInput
      ref={field}
      multiline
      aria-label="Message"
      placeholder="Message"
      autoFocus={onDesktop}
      onKeyPress={onDesktop ? onKeyPress : undefined}
      onBlur={() => typing.stop(chatId)}
      className="max-h-[100px] min-h-10 rounded-[20px] border border-line bg-card px-3.5 py-2 font-regular text-[16px] leading-[22px] text-ink placeholder:text-muted web:outline-none web:[field-sizing:content]"
      {...input}
    />
  );
}
