import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { TextField } from '@/components/forms/TextField';
import { useEngine } from '@/hooks/EngineProvider';
import { ConfirmSheet } from './ConfirmSheet';

const resolver = zodResolver(
  z.object({
    word: z
      .string()
      .trim()
      .regex(/^DELETE$/),
  }),
);

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const engine = useEngine();
  const form = useForm({ resolver, defaultValues: { word: '' } });

  return (
    <ConfirmSheet
      title="Delete your account?"
      message="Your profile, your username and every message and photo you have sent are removed for everyone, and you leave all your groups. This cannot be undone."
      confirmLabel="Delete"
      disabled={!form.formState.isValid}
      onConfirm={() => engine.deleteAccount()}
      onClose={onClose}
    >
      {(confirm) => (
        <TextField
          control={form.control}
          name="word"
          label="Type DELETE to confirm"
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          onSubmitEditing={confirm}
        />
      )}
    </ConfirmSheet>
  );
}
