import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import { IconBadge } from './icon-badge';
import { Column } from './layout';
import { Text } from './text';
import { SPACING, type Tone } from './theme';
import { Touchable } from './touchable';

interface Props extends AccessibilityProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  onPress: () => void;
  /** Replaces the chevron. */
  accessory?: ReactNode;
}

export function ListRow({
  icon,
  tone,
  title,
  subtitle,
  onPress,
  accessory,
  ...accessibilityProps
}: Props): ReactElement {
  return (
    <Touchable
      label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={onPress}
      style={styles.row}
      {...accessibilityProps}
    >
      <IconBadge icon={icon} tone={tone} />
      <Column isFlexible>
        <Text variant="strong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {accessory ?? <Icon name="chevron-right" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
