import { noop } from 'es-toolkit';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useStrandedTexts } from '@/hooks/useStrandedTexts';
import { showToast } from '@/stores/toast';
import { Sheet } from './Sheet';

/** A last chance to keep what was written for a group that is gone. */
export function StrandedSheet(): ReactElement | null {
  const stranded = useStrandedTexts();
  const text = stranded?.texts.join('\n') ?? '';
  const copy = useAction(async () => {
    if (await setStringAsync(text)) showToast('Copied');
  });

  if (!stranded) return null;
  return (
    <Sheet
      label="Not sent"
      title="Not sent"
      message="You wrote this for a group that you have left or been removed from."
      hasTypedText
      onClose={noop}
    >
      <View className="gap-2 px-5">
        <Text selectable numberOfLines={8} className="mb-2 rounded-xl bg-well p-3">
          {text || 'Photo'}
        </Text>
        {text !== '' && <Button label="Copy" onPress={copy.run} />}
        <Button label="Discard" variant="secondary" onPress={stranded.discard} />
      </View>
    </Sheet>
  );
}
