import type { ReactElement } from 'react';
import { StrandedSheet } from '@/components/sheets/StrandedSheet';
import { useAccountEvent } from '@/hooks/useAccountEvent';
import { useCloseLostChats } from '@/hooks/useCloseLostChats';
import { useMessageAlerts } from '@/hooks/useMessageAlerts';
import { useUnreadBadge } from '@/hooks/useUnreadBadge';
import { showToast } from '@/stores/toast';
import { MessageBanner } from './MessageBanner';

/** The news that reaches someone who is signed in, whichever screen they are on. */
export function Alerts(): ReactElement {
  const { banner, dismiss } = useMessageAlerts();
  useUnreadBadge();
  useCloseLostChats();
  useAccountEvent('problem', showToast);

  return (
    <>
      {banner && <MessageBanner alert={banner} onDismiss={dismiss} />}
      <StrandedSheet />
    </>
  );
}
