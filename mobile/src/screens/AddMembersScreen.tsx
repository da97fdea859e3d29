import type { ReactElement } from 'react';
import { MemberPicker } from '@/components/people/MemberPicker';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useChatValue } from '@/hooks/useChatValue';
import type { ScreenProps } from '@/navigation/routes';

const needs = { count: 1, hint: 'New members can read earlier messages' };

export function AddMembersScreen({ route, navigation }: ScreenProps<'AddMembers'>): ReactElement {
  const { chatId } = route.params;
  const { commands } = useAccount();
  const memberIds = useChatValue(chatId, (chat) => Object.keys(chat?.memberIds ?? {}));
  const add = useAction(async (uids: string[]) => {
    await commands.addMembers(chatId, uids);
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Screen>
      <Header title="Add Members" />
      <MemberPicker memberIds={memberIds} action={{ label: 'Add', needs, ...add }} />
    </Screen>
  );
}
