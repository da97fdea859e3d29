import { directChatId, type User } from '@linnet/protocol';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { PeopleFinder } from '@/components/people/PeopleFinder';
import { AboveKeyboard } from '@/components/ui/AboveKeyboard';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/useAccount';
import { useOpenChat } from '@/hooks/useOpenChat';
import type { TabRoutes } from '@/navigation/routes';

export function PeopleScreen({ navigation }: BottomTabScreenProps<TabRoutes>): ReactElement {
  const { uid } = useAccount();
  const openChat = useOpenChat();

  function writeTo(user: User): void {
    // The back arrow then leads to the Chat List, where the new chat is.
    navigation.navigate('Chats');
    openChat(directChatId(uid, user.uid));
  }

  return (
    <Screen edges={['left', 'right']}>
      <Header title="Find People" back={false} />
      <AboveKeyboard>
        <PeopleFinder onFind={writeTo} />
      </AboveKeyboard>
    </Screen>
  );
}
