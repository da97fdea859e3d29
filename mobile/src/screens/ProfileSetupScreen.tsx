import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FormScroll } from '@/components/forms/FormScroll';
import { ProfileForm } from '@/components/forms/ProfileForm';
import { SignOutSheet } from '@/components/sheets/SignOutSheet';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/useMe';
import { useSheet } from '@/hooks/useSheet';

export function ProfileSetupScreen(): ReactElement {
  const { email } = useMe();
  const signOut = useSheet();

  return (
    <Screen>
      <Header title="Profile Setup" back={false} />
      <FormScroll>
        <ProfileForm />
        <View className="px-4 pb-4 pt-6">
          <Text size={13} color="muted" className="text-center">
            Signed in as {email}
          </Text>
          <Button label="Sign Out" variant="plain" className="self-center" onPress={signOut.open} />
        </View>
      </FormScroll>
      {signOut.isOpen && <SignOutSheet onClose={signOut.close} />}
    </Screen>
  );
}
