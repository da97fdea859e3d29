import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { BlockedPersonRow } from '@/components/profile/BlockedPersonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Header } from '@/components/ui/Header';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useBlockedPeople } from '@/hooks/useBlocks';

export function BlockedPeopleScreen(): ReactElement {
  return (
    <Screen>
      <Header title="Blocked people" />
      <BlockedPeople />
    </Screen>
  );
}

function BlockedPeople(): ReactElement {
  const { data: people, error, refetch } = useBlockedPeople();

  if (!people) return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  if (people.length === 0) {
    return (
      <EmptyState
        icon="block"
        title="You haven't blocked anyone"
        hint="You can block someone from their Contact Info."
      />
    );
  }
  return (
    <FlatList
      data={people}
      keyExtractor={({ uid }) => uid}
      renderItem={({ item }) => <BlockedPersonRow user={item} />}
    />
  );
}
