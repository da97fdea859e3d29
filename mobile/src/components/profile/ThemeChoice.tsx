import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useThemeChoice } from '@/theme/useTheme';

const options = [
  { value: 'light', label: 'Light', icon: 'light-mode' },
  { value: 'dark', label: 'Dark', icon: 'dark-mode' },
  { value: 'system', label: 'System', icon: 'contrast' },
] as const;

export function ThemeChoice(): ReactElement {
  const { choice, choose } = useThemeChoice();
  return (
    <View role="radiogroup" aria-label="Theme" className="mx-4 flex-row rounded-2xl bg-field p-1">
      {options.map(({ value, label, icon }) => {
        const chosen = value === choice;
        const color = chosen ? 'onAccent' : 'muted';
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={chosen}
            feedback="dim"
            onPress={() => choose(value)}
            className={`min-h-11 flex-1 flex-row flex-wrap content-center items-center justify-center gap-x-1.5 rounded-xl ${chosen ? 'bg-accent' : 'bg-field'}`}
          >
            <Icon name={icon} size={18} color={color} />
            <Text size={14} weight="semibold" color={color}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
