import { zodResolver } from '@hookform/resolvers/zod';
import { profileBody } from '@linnet/protocol';
import { pick } from 'es-toolkit';
import { useForm, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { errorText, isRefusal } from '@/services/errors';
import { showToast } from '@/stores/toast';
import { useAccount } from './useAccount';
import { useMe } from './useMe';

const schema = profileBody.omit({ photoUrl: true }).required();
const resolver = zodResolver(schema);
const fieldNames = schema.keyof().options;

/** Long enough that a username's first letters are not called too short while they are typed. */
const ERROR_DELAY_MS = 400;

export type ProfileValues = z.infer<typeof schema>;

interface ProfileForm {
  control: Control<ProfileValues>;
  changed: boolean;
  saving: boolean;
  save: () => void;
}

export function useProfileForm(onSaved?: () => void): ProfileForm {
  const { commands } = useAccount();
  const { username, displayName, bio } = useMe();
  const form = useForm({
    resolver,
    mode: 'onChange',
    delayError: ERROR_DELAY_MS,
    // A change made on another device shows up in every field but those being edited here.
    values: { username: username ?? '', displayName, bio },
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { dirtyFields, isSubmitting } = form.formState;
  const edited = fieldNames.filter((name) => dirtyFields[name]);

  const submit = form.handleSubmit(async (cleaned) => {
    const typed = form.getValues();
    try {
      await commands.saveProfile(pick(cleaned, edited));
      for (const name of edited) {
        const typedSince = form.getValues(name) !== typed[name];
        if (!typedSince) form.resetField(name, { defaultValue: cleaned[name] });
      }
      onSaved?.();
    } catch (error) {
      if (isRefusal(error, 'conflict')) form.setError('username', { message: errorText(error) });
      else showToast(errorText(error));
    }
  });

  return {
    control: form.control,
    changed: edited.length > 0,
    saving: isSubmitting,
    save: () => void submit(),
  };
}
