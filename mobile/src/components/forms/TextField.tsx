import { cleanText, textLength } from '@linnet/protocol';
import { useId, useState, type ReactElement, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useSheetKeyboard } from '@/components/sheets/useSheetKeyboard';
import { Text } from '@/components/ui/Text';

interface TextFieldProps<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  /** Shows a counter. Text past the limit is never cut. */
  limit?: number;
  hint?: string;
  /** A fault that the form's schema cannot know of. */
  error?: string;
  prefix?: string;
  trailing?: ReactNode;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  limit,
  hint,
  error: outsideError,
  prefix,
  trailing,
  ...inputProps
}: TextFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [focused, setFocused] = useState(false);
  const sheetKeyboard = useSheetKeyboard();
  const noteId = useId();
  const error = fieldState.error?.message ?? outsideError;
  const restingBorder = focused ? 'border-accent-text' : 'border-line';

  return (
    <View>
      <View className="flex-row justify-between gap-3 px-1 pb-1.5">
        <Text aria-hidden size={13} weight="semibold" color="muted" className="shrink">
          {label}
        </Text>
        {limit !== undefined && <Counter length={textLength(cleanText(value))} limit={limit} />}
      </View>
      <View
        className={`flex-row items-center gap-0.5 rounded-xl border bg-field px-3.5 ${error ? 'border-danger-text' : restingBorder}`}
      >
        {prefix !== undefined && (
          <Text aria-hidden color="muted">
            {prefix}
          </Text>
        )}
        <TextInput
          {...inputProps}
          ref={ref}
          value={value}
          onChangeText={onChange}
          onFocus={(event) => {
            setFocused(true);
            sheetKeyboard.onFocus(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            sheetKeyboard.onBlur(event);
            onBlur();
          }}
          aria-label={label}
          aria-invalid={error !== undefined}
          aria-describedby={noteId}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 py-3 font-regular text-[16px] text-ink placeholder:text-muted web:outline-none ${inputProps.multiline ? 'max-h-40 min-h-[88px] web:[field-sizing:content]' : 'min-h-12'}`}
        />
        {trailing}
      </View>
      <View id={noteId} aria-live="polite" className="px-1">
        {(error ?? hint) !== undefined && (
          <Text size={13} color={error ? 'dangerText' : 'muted'} className="pt-1">
            {error ?? hint}
          </Text>
        )}
      </View>
    </View>
  );
}

function Counter({ length, limit }: { length: number; limit: number }): ReactElement {
  return (
    <Text size={13} color={length > limit ? 'dangerText' : 'muted'}>
      {length}/{limit}
    </Text>
  );
}
