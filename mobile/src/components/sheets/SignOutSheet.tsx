import type { ReactElement } from 'react';
import { useEngine } from '@/hooks/EngineProvider';
import { useAccount } from '@/hooks/useAccount';
import { count } from '@/wording/count';
import { ConfirmSheet } from './ConfirmSheet';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const engine = useEngine();
  const unsent = useAccount().outbox.count();
  return (
    <ConfirmSheet
      title="Sign out of Linnet?"
      message={
        unsent > 0
          ? `You will lose ${count(unsent, 'message')} that this device has not sent yet.`
          : 'Everything will be here when you sign in again.'
      }
      confirmLabel="Sign Out"
      onConfirm={() => engine.signOut()}
      onClose={onClose}
    />
  );
}
