import type { ReactElement } from 'react';
import { useEngine } from '@/hooks/EngineProvider';
import { useAccount } from '@/hooks/useAccount';
import { signOutWarning } from '@/wording/signOut';
import { ConfirmSheet } from './ConfirmSheet';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const engine = useEngine();
  const { outbox, drafts } = useAccount();
  return (
    <ConfirmSheet
      title="Sign out of Linnet?"
      message={signOutWarning(outbox.count(), drafts.count())}
      confirmLabel="Sign Out"
      onConfirm={() => engine.signOut()}
      onClose={onClose}
    />
  );
}
