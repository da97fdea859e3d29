import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { errorText } from '@/services/errors';
import type { LocalPhoto } from '@/services/services';
import { showToast } from '@/stores/toast';
import { useServices } from './useServices';

interface PhotoPicker {
  /** Resolves to null when no photo came of it; the person has then been told why. */
  pickPhoto: () => Promise<LocalPhoto | null>;
  /** The sheet that follows a refusal. Render it anywhere. */
  accessPrompt: ReactNode;
}

export function usePhotoPicker(): PhotoPicker {
  const { photoLibrary } = useServices();
  const [refused, setRefused] = useState(false);

  async function pickPhoto(): Promise<LocalPhoto | null> {
    try {
      const picked = await photoLibrary.pick();
      setRefused(picked === 'refused');
      return typeof picked === 'string' ? null : picked;
    } catch (error) {
      showToast(errorText(error));
      return null;
    }
  }

  const accessPrompt = refused && (
    <ConfirmSheet
      title="Allow photo access in Settings"
      message="Linnet opens your photos only when you pick one."
      confirmLabel="Open Settings"
      variant="primary"
      onConfirm={() => photoLibrary.openSettings()}
      onClose={() => setRefused(false)}
    />
  );

  return { pickPhoto, accessPrompt };
}
