import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';

export function SearchOffline(): ReactElement {
  return (
    <EmptyState
      icon="cloud-off"
      title="Search needs a connection"
      hint="You can still read your chats and write in them."
    />
  );
}
