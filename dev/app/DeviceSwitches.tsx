import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSwitches, type Switches } from './switches';
import { SystemTheme } from './SystemTheme';

const APP_COLUMN = 480;
const PANEL = 240;
const GAP = 16;

/** Sits beside the app's column, and is left out when the window has no room for it there. */
export function DeviceSwitches(): ReactElement | null {
  const margin = (useWindowDimensions().width - APP_COLUMN) / 2;
  if (margin < PANEL + 2 * GAP) return null;
  return (
    <View role="complementary" style={[styles.place, { left: margin + APP_COLUMN + GAP }]}>
      <SystemTheme>
        <View className="border-line bg-card" style={styles.panel}>
          <Text size={13} weight="semibold" color="muted" style={styles.title}>
            This tab is its own device
          </Text>
          <SwitchRow name="airplaneMode" icon="airplanemode-active" label="Airplane mode" />
          <SwitchRow name="refusePhotos" icon="no-photography" label="Refuse photo access" />
        </View>
      </SystemTheme>
    </View>
  );
}

interface SwitchRowProps {
  name: keyof Switches;
  icon: IconName;
  label: string;
}

function SwitchRow({ name, icon, label }: SwitchRowProps): ReactElement {
  const isOn = useSwitches((switches) => switches[name]);
  const color = isOn ? 'accentText' : 'muted';
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={label}
      onPress={() => useSwitches.setState({ [name]: !isOn })}
    >
      <View style={styles.row}>
        <Icon name={icon} size={18} color={color} />
        <Text size={13} weight="medium" style={styles.label}>
          {label}
        </Text>
        <Icon name={isOn ? 'toggle-on' : 'toggle-off'} size={40} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', top: GAP, width: PANEL },
  panel: { borderRadius: 16, borderWidth: 1, paddingBottom: 6, overflow: 'hidden' },
  title: { padding: 14, paddingBottom: 4 },
  row: { minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 14 },
  label: { flex: 1 },
});
