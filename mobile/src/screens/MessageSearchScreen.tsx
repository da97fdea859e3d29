import { cleanText } from '@linnet/protocol';
import { useState, type ReactElement } from 'react';
import { SearchOffline } from '@/components/search/SearchOffline';
import { SearchResults } from '@/components/search/SearchResults';
import { AboveKeyboard } from '@/components/ui/AboveKeyboard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SearchPill } from '@/components/ui/SearchPill';
import { useDebounced } from '@/hooks/useDebounced';
import { useOffline } from '@/hooks/useOffline';
import type { ScreenProps } from '@/navigation/routes';

const PAUSE_MS = 250;

const everywhere = { label: 'Search chats and messages', invitation: 'Find a chat or a message' };
const inOneChat = { label: 'Search this chat', invitation: 'Find a message in this chat' };

export function MessageSearchScreen({ route }: ScreenProps<'MessageSearch'>): ReactElement {
  const chatId = route.params?.chatId;
  const { label, invitation } = chatId === undefined ? everywhere : inOneChat;
  const offline = useOffline();
  const [typed, setTyped] = useState('');
  const query = useDebounced(cleanText(typed), PAUSE_MS);

  function body(): ReactElement {
    if (offline) return <SearchOffline />;
    if (query !== '') return <SearchResults query={query} chatId={chatId} />;
    return <EmptyState icon="search" title={invitation} hint="The start of a word is enough." />;
  }

  return (
    <Screen>
      <Header>
        <SearchPill
          autoFocus
          label={label}
          value={typed}
          onChangeText={setTyped}
          editable={!offline}
        />
      </Header>
      <AboveKeyboard>{body()}</AboveKeyboard>
    </Screen>
  );
}
