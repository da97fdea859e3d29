import { countBy, sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAccount } from '@/hooks/useAccount';
import { useControls } from '../controls';
import type { ShownMessage } from '../shownMessage';

export function ReactionPills({ message }: { message: ShownMessage }): ReactElement {
  const { tap, open } = useControls();
  const { reactions = {} } = message;
  const mine = reactions[useAccount().uid];
  const counts = countBy(Object.values(reactions), (emoji) => emoji);
  const pills = sortBy(Object.entries(counts), [([, count]) => -count]);

  return (
    <Touchable
      aria-label={`Reactions: ${pills.map((pill) => pill.join(' ')).join(', ')}`}
      feedback="dim"
      onPress={() => tap(() => open('reactions', message))}
      // The padding makes a thumb's target, and the margins give that room back.
      className="-mb-2 -mt-4 max-w-[85%] flex-row flex-wrap gap-1 rounded-full px-2 py-[11px]"
    >
      {pills.map(([emoji, count]) => (
        <View
          key={emoji}
          className={`min-h-[22px] justify-center rounded-full border px-1.5 ${emoji === mine ? 'border-accent-text bg-tint' : 'border-line bg-card'}`}
        >
          <Text size={12} weight="semibold">
            {count > 1 ? `${emoji} ${count}` : emoji}
          </Text>
        </View>
      ))}
    </Touchable>
  );
}
