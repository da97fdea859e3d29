import type { User } from '@linnet/protocol';
import type { ReactElement } from 'react';
import { PersonRow } from '@/components/lists/PersonRow';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAction } from '@/hooks/useAction';
import { useBlocking } from '@/hooks/useBlocks';

export function BlockedPersonRow({ user }: { user: User }): ReactElement {
  const { run, busy } = useAction(useBlocking().unblock);

  const unblock = (
    <Touchable
      aria-label={`Unblock ${user.displayName}`}
      feedback="dim"
      disabled={busy}
      onPress={() => run(user)}
      className="min-h-11 min-w-[88px] items-center justify-center rounded-full bg-well px-4"
    >
      {busy ? (
        <Spinner />
      ) : (
        <Text size={14} weight="semibold" color="accentText">
          Unblock
        </Text>
      )}
    </Touchable>
  );

  return <PersonRow user={user} trailing={unblock} />;
}
