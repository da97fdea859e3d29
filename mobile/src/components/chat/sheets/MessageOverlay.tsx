import { useEffect, type ReactNode } from 'react';
import { BlockSheet } from '@/components/sheets/BlockSheet';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { ReportSheet } from '@/components/sheets/ReportSheet';
import { useAccount } from '@/hooks/useAccount';
import { useMessage } from '@/hooks/useMessage';
import { useUser } from '@/hooks/useUser';
import { useControls, useControlState, type OverlayKind } from '../controls';
import type { ShownMessage } from '../shownMessage';
import { ForwardSheet } from './ForwardSheet';
import { MessageSheet } from './MessageSheet';
import { PhotoViewer } from './PhotoViewer';
import { ReactionsSheet } from './ReactionsSheet';

/** The one sheet, or the photo viewer, that is open over a Conversation. */
export function MessageOverlay(): ReactNode {
  const overlay = useControlState('overlay');
  return overlay && <OpenOverlay kind={overlay.kind} opened={overlay.message} />;
}

function OpenOverlay({ kind, opened }: { kind: OverlayKind; opened: ShownMessage }): ReactNode {
  const controls = useControls();
  const { close } = controls;
  const { commands } = useAccount();
  const current = useMessage(opened.chatId, opened.id);
  const message: ShownMessage = current ?? opened;
  const sender = useUser(message.senderId);

  const gone = current ? current.unsent : !opened.waiting;
  useEffect(() => {
    if (gone) close();
  }, [gone, close]);

  if (kind === 'options') return <MessageSheet message={message} controls={controls} />;
  if (kind === 'photo') return <PhotoViewer message={message} onClose={close} />;
  if (message.waiting) return null;
  switch (kind) {
    case 'reactions':
      return <ReactionsSheet message={message} onClose={close} />;
    case 'forward':
      return <ForwardSheet message={message} onClose={close} />;
    case 'block':
      return sender && <BlockSheet user={sender} onClose={close} />;
    case 'report':
      return sender && <ReportSheet user={sender} messageId={message.id} onClose={close} />;
    case 'unsend':
      return (
        <ConfirmSheet
          title="Unsend this message?"
          message="It is removed for everyone in this chat. They may have read it already."
          confirmLabel="Unsend"
          onConfirm={() => commands.unsend(message)}
          onClose={close}
        />
      );
  }
}
