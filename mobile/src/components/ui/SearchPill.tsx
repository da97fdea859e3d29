import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { useSheetKeyboard } from '@/components/sheets/useSheetKeyboard';
import { useColors } from '@/theme/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Takes the keyboard whenever its screen comes into view with nothing typed. */
  autoFocus?: boolean;
  editable?: boolean;
}

export function SearchPill({ label, autoFocus, editable = true, ...input }: Props): ReactElement {
  const colors = useColors();
  const sheetKeyboard = useSheetKeyboard();
  const field = useRef<TextInput>(null);
  const wantsFocus = useIsFocused() && autoFocus && editable && input.value === '';

  useEffect(() => {
    if (wantsFocus) field.current?.focus();
  }, [wantsFocus]);

  const clear = (): void => {
    input.onChangeText('');
    field.current?.focus();
  };

  return (
    <View className={`min-h-11 flex-row items-center pl-3 ${editable ? '' : 'opacity-50'}`}>
      <View className="absolute inset-x-0 inset-y-0.5 rounded-full bg-well" />
      <Icon name="search" size={20} color="muted" />
      <TextInput
        ref={field}
        aria-label={label}
        aria-disabled={!editable}
        readOnly={!editable}
        placeholder={label}
        placeholderTextColor={colors.muted}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        className="relative min-h-11 min-w-0 flex-1 px-2 py-0 font-regular text-[16px] text-ink web:outline-none"
        {...sheetKeyboard}
        {...input}
      />
      {input.value !== '' && (
        <IconButton icon="close" label="Clear" size={18} color="muted" onPress={clear} />
      )}
    </View>
  );
}
