import { directChatId, type User } from '@linnet/protocol';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ReportSheet } from '@/components/sheets/ReportSheet';
import { Button } from '@/components/ui/Button';
import { IconRow } from '@/components/ui/IconRow';
import { useAccount } from '@/hooks/useAccount';
import { useChatValue } from '@/hooks/useChatValue';
import { useOpenChat } from '@/hooks/useOpenChat';
import { useSheet } from '@/hooks/useSheet';
import { ActionDisc } from '@/components/ui/ActionDisc';
import { BlockRow } from './BlockRow';
import { ChatActions } from './ChatActions';

export function ContactActions({ user }: { user: User }): ReactElement {
  const navigation = useNavigation();
  const openChat = useOpenChat();
  const { uid } = useAccount();
  const chatId = directChatId(uid, user.uid);
  const hasChat = useChatValue(chatId, (chat) => chat !== undefined);
  const report = useSheet();

  const write = (): void => openChat(chatId);
  const edit = (): void => navigation.navigate('Tabs', { screen: 'Profile' }, { pop: true });

  if (user.uid === uid) {
    return <Button label="Edit your profile" icon="edit" className="m-6" onPress={edit} />;
  }
  return (
    <>
      {hasChat ? (
        <ChatActions chatId={chatId}>
          <ActionDisc icon="chat-bubble" label="Message" onPress={write} />
        </ChatActions>
      ) : (
        <Button label="Message" icon="chat-bubble" className="m-6" onPress={write} />
      )}
      <BlockRow user={user} />
      <IconRow icon="outlined-flag" label="Report" danger onPress={report.open} />
      {report.isOpen && <ReportSheet user={user} onClose={report.close} />}
    </>
  );
}
