import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { ContactActions } from '@/components/info/ContactActions';
import { ContactCard } from '@/components/info/ContactCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Header } from '@/components/ui/Header';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useContactInfo } from '@/hooks/useContactInfo';
import type { ScreenProps, StackRoutes } from '@/navigation/routes';

export function ContactInfoScreen({ route }: ScreenProps<'ContactInfo'>): ReactElement {
  return (
    <Screen>
      <Header title="Contact Info" />
      <Contact {...route.params} />
    </Screen>
  );
}

function Contact(params: StackRoutes['ContactInfo']): ReactElement {
  const { user, unknown, error, retry } = useContactInfo(params);

  if (user) {
    return (
      <ScrollView contentContainerClassName="pb-4">
        <ContactCard user={user} />
        {!user.deleted && <ContactActions user={user} />}
      </ScrollView>
    );
  }
  if (unknown) {
    return (
      <EmptyState
        icon="person-search"
        title="No one with that username"
        hint="They may have changed it. Ask them for a new link."
      />
    );
  }
  return error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />;
}
