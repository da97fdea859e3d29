import type { Quote as QuotedMessage } from '@linnet/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { contentPreview } from '@/wording/preview';

interface Props {
  title: string;
  quote: Pick<QuotedMessage, 'text' | 'hasPhoto' | 'unsent'>;
}

export function Quote({ title, quote }: Props): ReactElement {
  return (
    <View className="min-h-11 flex-row overflow-hidden rounded-xl bg-pressed">
      <View className="w-1 bg-accent-text" />
      <View className="shrink px-2 py-1">
        <Text size={13} weight="semibold" numberOfLines={1}>
          {title}
        </Text>
        <View className="flex-row items-center gap-1">
          {quote.hasPhoto && <Icon name="photo" size={14} color="muted" />}
          <Text size={13} numberOfLines={1} className="shrink opacity-80">
            {contentPreview(quote)}
          </Text>
        </View>
      </View>
    </View>
  );
}
