import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { Text } from './text';
import { SPACING, useTheme } from './theme';
import { Touchable } from './touchable';

interface Props {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, since the system's switch is too small for a glove. */
export function SwitchRow({ label, isOn, onChange }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable role="switch" label={label} aria-checked={isOn} onPress={() => onChange(!isOn)} style={styles.row}>
      <Text>{label}</Text>
      <View aria-hidden style={{ pointerEvents: 'none' }}>
        <Switch value={isOn} trackColor={{ true: colors.primary, false: colors.inputBorder }} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.md },
});
