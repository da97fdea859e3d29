import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { GroupCard } from '@/components/info/GroupCard';
import { MemberRow } from '@/components/info/MemberRow';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconRow } from '@/components/ui/IconRow';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useAccount } from '@/hooks/useAccount';
import { useChatValue } from '@/hooks/useChatValue';
import { useChatList } from '@/hooks/useChatList';
import { useMembers } from '@/hooks/useMembers';
import { useSheet } from '@/hooks/useSheet';
import type { ScreenProps } from '@/navigation/routes';
import { count } from '@/wording/count';
import { leavingText } from '@/wording/leaving';

export function GroupInfoScreen({ route }: ScreenProps<'GroupInfo'>): ReactElement {
  const { chatId } = route.params;
  const isMyGroup = useChatValue(chatId, (chat) => chat?.type === 'group');
  return (
    <Screen>
      <Header title="Group Info" />
      {isMyGroup ? <Group chatId={chatId} /> : <NoGroup />}
    </Screen>
  );
}

function Group({ chatId }: { chatId: string }): ReactElement {
  const { commands } = useAccount();
  const members = useMembers(chatId);
  const leaving = useSheet();

  return (
    <>
      <FlatList
        data={members}
        keyExtractor={({ user }) => user.uid}
        renderItem={({ item }) => <MemberRow chatId={chatId} member={item} />}
        contentContainerClassName="pb-4"
        ListHeaderComponent={
          <>
            <GroupCard chatId={chatId} />
            <SectionTitle>{count(members.length, 'member')}</SectionTitle>
          </>
        }
        ListFooterComponent={
          <IconRow icon="logout" label="Leave Group" danger onPress={leaving.open} />
        }
        ListFooterComponentStyle={{ paddingTop: 12, paddingLeft: 2 }}
      />
      {leaving.isOpen && (
        <ConfirmSheet
          title="Leave this group?"
          message={leavingText(members)}
          confirmLabel="Leave"
          onConfirm={() => commands.leaveGroup(chatId)}
          onClose={leaving.close}
        />
      )}
    </>
  );
}

function NoGroup(): ReactElement {
  const { status } = useChatList();
  if (status === 'loading') return <LoadingState />;
  return <EmptyState icon="group-off" title="You are not in this group" />;
}
