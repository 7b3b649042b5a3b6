import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { type ColorName, useTheme } from './theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** Until the font has loaded, every icon is blank and takes no space. */
export function loadIconFont(): Promise<void> {
  return MaterialCommunityIcons.loadFont();
}

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Screen readers skip it: the text or the control beside it carries the meaning. */
export function Icon({ name, color = 'textSecondary', size = 24 }: Props): ReactElement {
  const { colors } = useTheme();
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
