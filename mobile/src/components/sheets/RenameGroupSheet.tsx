import { zodResolver } from '@hookform/resolvers/zod';
import { limits, newGroupBody } from '@linnet/protocol';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { TextField } from '@/components/forms/TextField';
import { useAccount } from '@/hooks/useAccount';
import { ConfirmSheet } from './ConfirmSheet';

const resolver = zodResolver(newGroupBody.pick({ title: true }));

interface RenameGroupSheetProps {
  chatId: string;
  title: string;
  onClose: () => void;
}

export function RenameGroupSheet({ chatId, title, onClose }: RenameGroupSheetProps): ReactElement {
  const { commands } = useAccount();
  const form = useForm({ resolver, mode: 'onChange', defaultValues: { title } });
  const { isDirty, isValid } = form.formState;

  return (
    <ConfirmSheet
      title="Rename this group"
      confirmLabel="Save"
      variant="primary"
      disabled={!isDirty || !isValid}
      hasTypedText={isDirty}
      onConfirm={form.handleSubmit((change) => commands.changeGroup(chatId, change))}
      onClose={onClose}
    >
      {(confirm) => (
        <TextField
          control={form.control}
          name="title"
          label="Group name"
          limit={limits.groupName}
          enterKeyHint="done"
          onSubmitEditing={confirm}
        />
      )}
    </ConfirmSheet>
  );
}
