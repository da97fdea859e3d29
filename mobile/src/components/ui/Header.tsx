import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { OfflineStrip } from './OfflineStrip';
import { Text } from './Text';

interface Props {
  title?: string;
  /** Takes the title's place. */
  children?: ReactNode;
  actions?: ReactNode;
  back?: boolean;
}

export function Header({ title, children, actions, back = true }: Props): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  function goBack(): void {
    // A link that was followed across sign-in has no screen under it.
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.reset({ routes: [{ name: 'Tabs' }] });
  }

  return (
    <View className="bg-bar" style={{ paddingTop: insets.top }}>
      <View
        className={`min-h-14 flex-row items-center ${back ? 'pl-1' : 'pl-4'} ${actions ? 'pr-1.5' : 'pr-4'}`}
      >
        {back && (
          <IconButton icon="arrow-back" label="Back" size={28} className="mr-1" onPress={goBack} />
        )}
        <View className="flex-1">
          {children ?? (
            <Text role="heading" size={20} weight="bold" numberOfLines={1}>
              {title}
            </Text>
          )}
        </View>
        {actions}
      </View>
      <OfflineStrip />
    </View>
  );
}
