import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';
import { useUploadProgress } from '@/hooks/useUploadProgress';
import { useControls } from '../controls';
import { MessagePhoto } from '../MessagePhoto';
import type { ShownMessage } from '../shownMessage';

/** A photo of a more extreme shape is cropped here, and whole in the viewer. */
const TALLEST = 3 / 4;
const WIDEST = 2;

interface Props {
  message: ShownMessage;
  ratio: number;
}

export function BubblePhoto({ message, ratio }: Props): ReactElement {
  const { tap, open } = useControls();
  return (
    <View className="p-[3px]">
      <Touchable
        aria-label="View photo"
        feedback="dim"
        onPress={() => tap(() => open('photo', message))}
        className="w-full overflow-hidden rounded-[15px] bg-pressed"
        style={{ aspectRatio: clamp(ratio, TALLEST, WIDEST) }}
      >
        <MessagePhoto message={message} style={StyleSheet.absoluteFill} />
      </Touchable>
      {message.waiting && <UploadProgress messageId={message.id} />}
    </View>
  );
}

function UploadProgress({ messageId }: { messageId: string }): ReactElement | null {
  const progress = useUploadProgress(messageId);
  if (progress === undefined) return null;
  const percent = Math.round(progress * 100);
  return (
    <View
      role="progressbar"
      aria-label="Uploading"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="pointer-events-none absolute inset-x-12 top-1/2 rounded-full bg-scrim p-1"
    >
      <View className="h-1 min-w-1 rounded-full bg-on-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}
