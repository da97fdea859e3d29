import type { ReactElement } from 'react';
import { errorText } from '@/services/errors';
import { EmptyState } from './EmptyState';

interface Props {
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry }: Props): ReactElement {
  return (
    <EmptyState
      icon="error-outline"
      title={errorText(error)}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
