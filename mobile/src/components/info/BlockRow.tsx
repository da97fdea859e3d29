import type { User } from '@linnet/protocol';
import type { ReactElement } from 'react';
import { BlockSheet } from '@/components/sheets/BlockSheet';
import { IconRow } from '@/components/ui/IconRow';
import { Spinner } from '@/components/ui/Spinner';
import { useAction } from '@/hooks/useAction';
import { useBlocking, useHasBlocked } from '@/hooks/useBlocks';
import { useSheet } from '@/hooks/useSheet';

export function BlockRow({ user }: { user: User }): ReactElement {
  const blocked = useHasBlocked(user);
  const unblock = useAction(useBlocking().unblock);
  const confirmation = useSheet();

  return (
    <>
      {blocked ? (
        <IconRow
          icon="lock-open"
          label="Unblock"
          detail="You blocked this person"
          trailing={unblock.busy && <Spinner />}
          onPress={() => unblock.run(user)}
        />
      ) : (
        <IconRow icon="block" label="Block" danger onPress={confirmation.open} />
      )}
      {confirmation.isOpen && <BlockSheet user={user} onClose={confirmation.close} />}
    </>
  );
}
