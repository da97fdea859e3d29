import { useEffect, useEffectEvent, type RefObject } from 'react';
import { Platform, type TextInput } from 'react-native';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import type { LocalPhoto } from '@/services/services';

/** Hands over a picture that is pasted into `field` in a browser. */
export function usePastedPhoto(
  field: RefObject<TextInput | null>,
  onPhoto: (photo: LocalPhoto) => void,
): void {
  const { photoLibrary } = useServices();
  const take = useAction((image: Blob) => photoLibrary.fromPaste(image).then(onPhoto));

  const onPaste = useEffectEvent((event: ClipboardEvent) => {
    const files = Array.from(event.clipboardData?.files ?? []);
    const image = files.find(({ type }) => type.startsWith('image/'));
    if (image) take.run(image);
  });

  useEffect(() => {
    const element = field.current;
    if (Platform.OS !== 'web' || !(element instanceof HTMLElement)) return;
    const listener = (event: ClipboardEvent): void => onPaste(event);
    element.addEventListener('paste', listener);
    return () => element.removeEventListener('paste', listener);
  }, [field]);
}
