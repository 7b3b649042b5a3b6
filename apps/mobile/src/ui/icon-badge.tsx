import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { CORNER_RADIUS, type Tone, useTheme } from './theme';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconBadge({ icon, tone = 'primary', size = 40 }: Props): ReactElement {
  const { tints } = useTheme();
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: tints[tone] }]}>
      <Icon name={icon} color={tone} size={size * 0.6} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER_RADIUS },
});
