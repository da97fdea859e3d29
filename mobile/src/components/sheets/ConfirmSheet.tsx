import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { errorText } from '@/services/errors';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message?: string;
  confirmLabel: string;
  variant?: 'danger' | 'primary';
  disabled?: boolean;
  hasTypedText?: boolean;
  /** The sheet closes when this resolves, and shows the reason when it rejects. */
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
  /** What to fill in first. It is handed a way to confirm, for a keyboard's return key. */
  children?: (confirm: () => void) => ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  variant = 'danger',
  disabled = false,
  hasTypedText,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactElement {
  const { mutate, isPending, error } = useMutation({ mutationFn: () => onConfirm() });

  function confirm(): void {
    if (!disabled && !isPending) mutate(undefined, { onSuccess: () => onClose() });
  }

  return (
    <Sheet
      label={title}
      title={title}
      message={message}
      hasTypedText={hasTypedText}
      onClose={onClose}
    >
      <View className="gap-4 px-5">
        {children?.(confirm)}
        {error && (
          <Text role="alert" size={14} color="dangerText" className="text-center">
            {errorText(error)}
          </Text>
        )}
        <View className="gap-2 pt-1">
          <Button
            label={confirmLabel}
            variant={variant}
            busy={isPending}
            disabled={disabled}
            onPress={confirm}
          />
          <Button label="Cancel" variant="secondary" onPress={onClose} />
        </View>
      </View>
    </Sheet>
  );
}
