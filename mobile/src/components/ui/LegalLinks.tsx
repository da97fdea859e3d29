import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { Text } from './Text';
import { Touchable } from './Touchable';

const pages = [
  { label: 'Privacy', path: '/privacy' },
  { label: 'Terms', path: '/terms' },
  { label: 'Data deletion', path: '/delete-account' },
];

export function LegalLinks(): ReactElement {
  const { serverUrl } = useServices();
  const open = useAction((path: string) => Linking.openURL(serverUrl + path));
  return (
    <View className="flex-row flex-wrap justify-center">
      {pages.map(({ label, path }) => (
        <Touchable
          key={path}
          role="link"
          onPress={() => open.run(path)}
          className="min-h-11 justify-center rounded-full px-3"
        >
          <Text size={13} weight="medium" color="accentText">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
