import { limits, tidyUsername, type User } from '@linnet/protocol';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from './useAccount';
import { useContacts } from './useContacts';
import { useDebounced } from './useDebounced';
import { useOffline } from './useOffline';

const PAUSE_MS = 200;

export interface PeopleSearch {
  field: { value: string; onChangeText: (text: string) => void; editable: boolean };
  /** With nothing typed, those you already chat with. */
  people: User[];
  status: 'idle' | 'offline' | 'tooShort' | 'pending' | 'error' | 'success';
  error: unknown;
  retry: () => unknown;
}

export function usePeopleSearch(): PeopleSearch {
  const { api, cache } = useAccount();
  const contacts = useContacts();
  const offline = useOffline();
  const [typed, setTyped] = useState('');
  const prefix = offline ? '' : tidyUsername(typed);
  const asked = useDebounced(prefix, PAUSE_MS);

  const search = useQuery({
    queryKey: ['people', asked],
    async queryFn() {
      const found = await api.searchPeople(asked);
      cache.meetUsers(found);
      return found;
    },
    enabled: asked.length >= limits.peoplePrefixMin,
    placeholderData: keepPreviousData,
  });

  const isLongEnough = prefix.length >= limits.peoplePrefixMin;

  function status(): PeopleSearch['status'] {
    if (offline) return 'offline';
    if (!isLongEnough) return prefix === '' ? 'idle' : 'tooShort';
    return asked !== prefix || search.isFetching ? 'pending' : search.status;
  }

  // Narrowing those already shown makes each key count before the server has answered.
  const candidates = (isLongEnough && search.data) || contacts;
  return {
    field: { value: typed, onChangeText: setTyped, editable: !offline },
    people:
      status() === 'error' ? [] : candidates.filter(({ username }) => username?.startsWith(prefix)),
    status: status(),
    error: search.error,
    retry: search.refetch,
  };
}
