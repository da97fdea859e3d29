import { limits, type User } from '@linnet/protocol';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SearchOffline } from '@/components/search/SearchOffline';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { SearchPill } from '@/components/ui/SearchPill';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { PeopleSearch } from '@/hooks/usePeopleSearch';

interface Props {
  search: PeopleSearch;
  renderPerson: (user: User) => ReactElement;
  autoFocus?: boolean;
  /** Goes above the search field and scrolls away with it, to leave room beside a keyboard. */
  children?: ReactNode;
}

export function PeopleList({ search, renderPerson, autoFocus, children }: Props): ReactElement {
  const showsContacts = ['idle', 'offline'].includes(search.status) && search.people.length > 0;
  return (
    <FlashList
      data={search.people}
      keyExtractor={({ uid }) => uid}
      renderItem={({ item }) => renderPerson(item)}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <>
          {children}
          <View className="px-4 py-1.5">
            <SearchPill label="Search by username" autoFocus={autoFocus} {...search.field} />
          </View>
          {showsContacts && <SectionTitle>People you chat with</SectionTitle>}
        </>
      }
      ListEmptyComponent={
        <View className="pt-10">
          <Nobody {...search} />
        </View>
      }
    />
  );
}

function Nobody({ status, error, retry }: PeopleSearch): ReactElement {
  switch (status) {
    case 'idle':
    case 'tooShort':
      return (
        <EmptyState
          icon="alternate-email"
          title="Everyone here has a username"
          hint={`Type at least ${limits.peoplePrefixMin} characters of it to find them.`}
        />
      );
    case 'offline':
      return <SearchOffline />;
    case 'pending':
      return <LoadingState />;
    case 'error':
      return <ErrorState error={error} onRetry={retry} />;
    case 'success':
      return (
        <EmptyState
          icon="person-search"
          title="No one with that username"
          hint="Check the spelling, or ask them for their link."
        />
      );
  }
}
