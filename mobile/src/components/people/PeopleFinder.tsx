import type { User } from '@linnet/protocol';
import type { ReactElement } from 'react';
import { PersonRow } from '@/components/lists/PersonRow';
import { usePeopleSearch } from '@/hooks/usePeopleSearch';
import { PeopleList } from './PeopleList';

export function PeopleFinder({ onFind }: { onFind: (user: User) => void }): ReactElement {
  const search = usePeopleSearch();

  function choose(user: User): void {
    onFind(user);
    search.field.onChangeText('');
  }

  return (
    <PeopleList
      autoFocus
      search={search}
      renderPerson={(user) => <PersonRow user={user} onPress={() => choose(user)} />}
    />
  );
}
