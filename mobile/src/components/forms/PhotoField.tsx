import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { Touchable } from '@/components/ui/Touchable';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { useSheet } from '@/hooks/useSheet';
import type { LocalPhoto } from '@/services/services';

const BADGE = 'items-center justify-center rounded-full border-[3px] border-page';

interface PhotoFieldProps {
  hasPhoto: boolean;
  /** Saves an uploaded photo, or null for none. Until it has, the old one stays. */
  onChange: (photoUrl: string | null) => Promise<unknown>;
  /** The avatar as it is now. */
  children: ReactNode;
}

export function PhotoField({ hasPhoto, onChange, children }: PhotoFieldProps): ReactElement {
  const { api } = useAccount();
  const { pickPhoto, accessPrompt } = usePhotoPicker();
  const upload = useAction(async (photo: LocalPhoto) => onChange(await api.upload(photo)));
  const removal = useSheet();

  return (
    <View className="self-center px-4">
      <Touchable
        aria-label="Change Photo"
        aria-busy={upload.busy}
        feedback="dim"
        disabled={upload.busy}
        onPress={() => void pickPhoto().then((photo) => photo && upload.run(photo))}
        className="rounded-full"
      >
        {children}
        <View className={`${BADGE} absolute -bottom-1.5 -right-1.5 size-9 bg-accent`}>
          {upload.busy ? (
            <Spinner color="onAccent" />
          ) : (
            <Icon name="photo-camera" size={17} color="onAccent" />
          )}
        </View>
      </Touchable>
      {hasPhoto && !upload.busy && (
        <Touchable
          aria-label="Remove Photo"
          feedback="dim"
          onPress={removal.open}
          className="absolute -top-2.5 right-0.5 size-11 items-center justify-center rounded-full"
        >
          <View className={`${BADGE} size-7 bg-chip`}>
            <Icon name="close" size={14} color="muted" />
          </View>
        </Touchable>
      )}
      {removal.isOpen && (
        <ConfirmSheet
          title="Remove this photo?"
          confirmLabel="Remove"
          onConfirm={() => onChange(null)}
          onClose={removal.close}
        />
      )}
      {accessPrompt}
    </View>
  );
}
