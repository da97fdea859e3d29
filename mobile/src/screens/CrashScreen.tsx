import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { EmptyState } from '@/components/ui/EmptyState';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <EmptyState
      icon="error-outline"
      title="Something went wrong"
      hint="Your messages and drafts are safe."
      action={{ label: 'Try again', onPress: resetErrorBoundary }}
    />
  );
}
