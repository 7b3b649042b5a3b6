import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/icon';

/** `directionDeg` is where the wind comes from. The arrow points where it blows, as on a weather chart. */
export function WindArrow({ directionDeg, size }: { directionDeg: number; size: number }): ReactElement {
  return (
    <View style={{ transform: [{ rotate: `${directionDeg + 180}deg` }] }}>
      <Icon name="navigation" color="primary" size={size} />
    </View>
  );
}
