import type { User } from '@linnet/protocol';
import type { ReactElement } from 'react';
import { useBlocking } from '@/hooks/useBlocks';
import { ConfirmSheet } from './ConfirmSheet';

export function BlockSheet({ user, onClose }: { user: User; onClose: () => void }): ReactElement {
  const { block } = useBlocking();
  return (
    <ConfirmSheet
      title={`Block ${user.displayName}?`}
      message="You won't be able to message each other. They can't add you to groups or see when you're online, and they aren't told. Groups you share go on."
      confirmLabel="Block"
      onConfirm={() => block(user)}
      onClose={onClose}
    />
  );
}
