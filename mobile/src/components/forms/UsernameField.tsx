import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import type { ProfileValues } from '@/hooks/useProfileForm';
import { useUsernameCheck } from '@/hooks/useUsernameCheck';
import { TextField } from './TextField';

const HINT = 'People find you by your username.';

const feedback = {
  unknown: { hint: HINT },
  checking: { hint: HINT, trailing: <Spinner color="muted" /> },
  available: {
    hint: 'Username available',
    trailing: <Icon name="check-circle" size={20} color="online" />,
  },
  taken: { error: 'Username taken' },
};

interface UsernameFieldProps {
  control: Control<ProfileValues>;
  onSubmitEditing: () => void;
}

export function UsernameField({ control, onSubmitEditing }: UsernameFieldProps): ReactElement {
  const availability = useUsernameCheck(useWatch({ control, name: 'username' }));
  return (
    <TextField
      control={control}
      name="username"
      label="Username"
      prefix="@"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="done"
      onSubmitEditing={onSubmitEditing}
      {...feedback[availability]}
    />
  );
}
