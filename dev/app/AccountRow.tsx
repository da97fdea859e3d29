import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { SamplePerson } from '../samples/people';
import { drawPortrait } from '../samples/portrait';

interface Props {
  person: SamplePerson;
  onPress: () => void;
}

export function AccountRow({ person, onPress }: Props): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <View style={styles.row}>
        <View aria-hidden style={styles.picture}>
          <SvgXml xml={drawPortrait(person.portrait)} width={40} height={40} />
        </View>
        <View style={styles.names}>
          <Text size={15} weight="semibold">
            {person.displayName}
          </Text>
          <Text size={13} color="muted" numberOfLines={1}>
            {person.email}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 24,
    paddingVertical: 7,
  },
  picture: { borderRadius: 20, overflow: 'hidden' },
  names: { flex: 1 },
});
