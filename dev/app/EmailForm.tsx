import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/theme/useTheme';

const emailSchema = z.email({ pattern: z.regexes.html5Email });

export function EmailForm({ onSubmit }: { onSubmit: (email: string) => void }): ReactElement {
  const colors = useColors();
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const { data: email } = emailSchema.safeParse(typed.trim().toLowerCase());
  const isWrong = tried && email === undefined;

  function submit(): void {
    setTried(true);
    if (email !== undefined) onSubmit(email);
  }

  return (
    <View style={styles.form}>
      <Text aria-hidden size={13} weight="semibold" color="muted">
        Email
      </Text>
      <TextInput
        aria-label="Email"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        placeholder="you@example.com"
        placeholderTextColor={colors.muted}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        className="bg-field font-regular text-ink placeholder:text-muted"
        style={[styles.field, { borderColor: isWrong ? colors.dangerText : colors.line }]}
      />
      <Text
        aria-live="polite"
        size={13}
        color={isWrong ? 'dangerText' : 'muted'}
        style={styles.note}
      >
        {isWrong ? 'Type an address like you@example.com' : 'Any new address makes a new account.'}
      </Text>
      <Button label="Sign in" onPress={submit} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 6 },
  field: { minHeight: 48, paddingHorizontal: 14, borderRadius: 12, borderWidth: 1, fontSize: 16 },
  note: { marginBottom: 8 },
});
