import { limits } from '@linnet/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/avatars/Avatar';
import { Button } from '@/components/ui/Button';
import { useAccount } from '@/hooks/useAccount';
import { useMe } from '@/hooks/useMe';
import { useProfileForm } from '@/hooks/useProfileForm';
import { PhotoField } from './PhotoField';
import { TextField } from './TextField';
import { UsernameField } from './UsernameField';

export function ProfileForm({ onSaved }: { onSaved?: () => void }): ReactElement {
  const me = useMe();
  const { commands } = useAccount();
  const { control, changed, saving, save } = useProfileForm(onSaved);

  return (
    <View className="gap-4 px-4 pt-6">
      <PhotoField
        hasPhoto={me.photoUrl !== null}
        onChange={(photoUrl) => commands.saveProfile({ photoUrl })}
      >
        <Avatar user={me} size={96} />
      </PhotoField>
      <UsernameField control={control} onSubmitEditing={save} />
      <TextField
        control={control}
        name="displayName"
        label="Display name"
        limit={limits.displayName}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      <TextField
        control={control}
        name="bio"
        label="Bio"
        limit={limits.bio}
        placeholder="A few words about you (optional)"
        multiline
      />
      {/* Without a username Save stays on, so that a tap says what is missing. */}
      <Button
        label="Save"
        busy={saving}
        disabled={!changed && me.username !== null}
        onPress={save}
      />
    </View>
  );
}
