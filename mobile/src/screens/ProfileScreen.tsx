import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FormScroll } from '@/components/forms/FormScroll';
import { ProfileForm } from '@/components/forms/ProfileForm';
import { ExportRow } from '@/components/profile/ExportRow';
import { ThemeChoice } from '@/components/profile/ThemeChoice';
import { DeleteAccountSheet } from '@/components/sheets/DeleteAccountSheet';
import { ShareUsernameSheet } from '@/components/sheets/ShareUsernameSheet';
import { SignOutSheet } from '@/components/sheets/SignOutSheet';
import { Header } from '@/components/ui/Header';
import { IconRow } from '@/components/ui/IconRow';
import { LegalLinks } from '@/components/ui/LegalLinks';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useMe } from '@/hooks/useMe';
import { useSheet } from '@/hooks/useSheet';
import { showToast } from '@/stores/toast';

export function ProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const { email } = useMe();
  const share = useSheet();
  const signOut = useSheet();
  const deletion = useSheet();

  return (
    <Screen edges={['left', 'right']}>
      <Header title="Profile" back={false} />
      <FormScroll>
        <ProfileForm onSaved={() => showToast('Profile saved')} />
        <View className="pt-4">
          <IconRow
            icon="qr-code-2"
            label="Share my username"
            detail="As a link or a QR code"
            onPress={share.open}
          />
        </View>

        <SectionTitle>Theme</SectionTitle>
        <ThemeChoice />

        <SectionTitle>Account</SectionTitle>
        <IconRow
          icon="block"
          label="Blocked people"
          onPress={() => navigation.navigate('BlockedPeople')}
        />
        <ExportRow />
        <IconRow icon="logout" label="Sign Out" detail={email} onPress={signOut.open} />
        <IconRow icon="delete-outline" label="Delete Account" danger onPress={deletion.open} />
        <View className="p-4">
          <LegalLinks />
        </View>
      </FormScroll>

      {share.isOpen && <ShareUsernameSheet onClose={share.close} />}
      {signOut.isOpen && <SignOutSheet onClose={signOut.close} />}
      {deletion.isOpen && <DeleteAccountSheet onClose={deletion.close} />}
    </Screen>
  );
}
