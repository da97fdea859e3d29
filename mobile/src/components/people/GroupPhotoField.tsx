import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { NewGroupValues } from '@/hooks/useNewGroup';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';

export function GroupPhotoField({ control }: { control: Control<NewGroupValues> }): ReactElement {
  const { value: photo, onChange } = useController({ control, name: 'photo' }).field;
  const { pickPhoto, accessPrompt } = usePhotoPicker();

  return (
    <>
      <Touchable
        aria-label={photo ? 'Change Photo' : 'Add Photo'}
        feedback="dim"
        onPress={() => void pickPhoto().then((picked) => onChange(picked ?? photo))}
        className="size-14 items-center justify-center overflow-hidden rounded-full bg-tint"
      >
        <Icon name="photo-camera" color="accentText" />
        {photo && (
          <Image accessibilityLabel="" source={photo.uri} style={StyleSheet.absoluteFill} />
        )}
      </Touchable>
      {accessPrompt}
    </>
  );
}
