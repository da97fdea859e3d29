import type { ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/theme/useTheme';
import { samplePeople } from '../samples/people';
import { useAccountChoice } from './accountChoice';
import { AccountRow } from './AccountRow';
import { EmailForm } from './EmailForm';
import { SystemTheme } from './SystemTheme';

const TITLE = 'Choose an account';

/** Stands in for Google's account sheet. */
export function AccountChooser(): ReactElement | null {
  const { answer } = useAccountChoice();
  if (!answer) return null;
  return (
    <Modal transparent aria-label={TITLE} onRequestClose={() => answer(null)}>
      <SystemTheme>
        <Card answer={answer} />
      </SystemTheme>
    </Modal>
  );
}

function Card({ answer }: { answer: (email: string | null) => void }): ReactElement {
  const colors = useColors();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.scrim }}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
        <View style={[styles.card, { backgroundColor: colors.card }]}>
          <View style={styles.heading}>
            <Text role="heading" size={20} weight="bold">
              {TITLE}
            </Text>
            <Text size={13} color="muted">
              In development, anyone can be anyone.
            </Text>
          </View>
          {Object.values(samplePeople).map((person) => (
            <AccountRow key={person.email} person={person} onPress={() => answer(person.email)} />
          ))}
          <View style={[styles.form, { borderColor: colors.line }]}>
            <EmailForm onSubmit={answer} />
            <Button label="Cancel" variant="plain" onPress={() => answer(null)} />
          </View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

// Tailwind reads only the app's own source, so that no class of dev/ ends up in a release.
const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 16,
    paddingVertical: 48,
  },
  card: { width: '100%', maxWidth: 380, borderRadius: 24, paddingTop: 24, paddingBottom: 12 },
  heading: { gap: 4, paddingHorizontal: 24, paddingBottom: 12 },
  form: { gap: 4, marginHorizontal: 24, marginTop: 12, paddingTop: 16, borderTopWidth: 1 },
});
