import type { User } from '@linnet/protocol';
import { useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Avatar } from '@/components/avatars/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

export interface PickerAction {
  label: string;
  /** How many people it needs, and what to say until it has them. */
  needs: { count: number; hint: string };
  busy: boolean;
  run: (uids: string[]) => void;
}

interface Props {
  chosen: User[];
  action: PickerAction;
  onRemove: (user: User) => void;
}

export function ChosenTray({ chosen, action, onRemove }: Props): ReactElement {
  const faces = useRef<ScrollView>(null);
  const tooFew = chosen.length < action.needs.count;

  return (
    <View className="min-h-[72px] flex-row items-center gap-3 border-t border-line pr-4">
      <View className="flex-1 flex-row items-center">
        <ScrollView
          ref={faces}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={() => faces.current?.scrollToEnd()}
          className="grow-0"
          contentContainerClassName="py-3 pl-4"
        >
          {chosen.map((user) => (
            <Touchable
              key={user.uid}
              aria-label={`Remove ${user.displayName}`}
              feedback="dim"
              onPress={() => onRemove(user)}
              className="mr-3 rounded-full"
            >
              <Avatar user={user} size={44} />
              <View className="absolute -right-1.5 -top-1 size-5 items-center justify-center rounded-full border-2 border-page bg-inverse">
                <Icon name="close" size={12} color="onInverse" />
              </View>
            </Touchable>
          ))}
        </ScrollView>
        {tooFew && (
          <Text size={13} color="muted" className="flex-1">
            {action.needs.hint}
          </Text>
        )}
      </View>
      <Touchable
        aria-label={action.label}
        aria-busy={action.busy}
        disabled={tooFew || action.busy}
        feedback="dim"
        onPress={() => action.run(chosen.map(({ uid }) => uid))}
        className={`size-12 items-center justify-center rounded-full ${tooFew ? 'bg-chip' : 'bg-accent'}`}
      >
        {action.busy ? (
          <Spinner color="onAccent" />
        ) : (
          <Icon name="arrow-forward" color={tooFew ? 'muted' : 'onAccent'} />
        )}
      </Touchable>
    </View>
  );
}
