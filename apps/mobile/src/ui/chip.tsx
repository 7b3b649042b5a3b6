import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { CORNER_RADIUS, SPACING, type Tone, useTheme } from './theme';

export interface ChipAppearance {
  icon: IconName;
  tone: Tone;
}

export interface ChipProps extends ChipAppearance {
  label: string;
}

/** A state, shown by icon, word and colour together. */
export function Chip({ label, icon, tone }: ChipProps): ReactElement {
  const { tints } = useTheme();
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor: tints[tone] }]}>
      <Icon name={icon} color={tone} size={16} />
      <Text variant="captionStrong" color={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: CORNER_RADIUS, paddingHorizontal: SPACING.sm, paddingVertical: 3, maxWidth: '100%' },
});
