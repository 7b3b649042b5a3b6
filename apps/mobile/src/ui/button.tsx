import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { type ColorName, CORNER_RADIUS, PRIMARY_TOUCH_SIZE, SPACING, type Tone, useTheme } from './theme';
import { Touchable } from './touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'outlined' | 'plain';
  tone?: Tone;
  icon?: IconName;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'outlined',
  tone = 'primary',
  icon,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const contentColor = variant === 'filled' ? 'onPrimary' : tone;
  const variantStyles = {
    filled: { backgroundColor: colors[tone], minHeight: PRIMARY_TOUCH_SIZE },
    outlined: { backgroundColor: colors.surface, borderColor: colors.inputBorder, borderWidth: 1 },
    plain: { paddingHorizontal: SPACING.sm },
  };
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isBusy}
      aria-busy={isBusy}
      style={[styles.button, variantStyles[variant], style]}
    >
      {isBusy && <ActivityIndicator color={colors[contentColor]} />}
      {!isBusy && icon && <Icon name={icon} color={contentColor} size={22} />}
      <Text variant="strong" color={contentColor} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  color?: ColorName;
}

export function IconButton({ label, icon, onPress, color = 'primary' }: IconButtonProps): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} style={styles.iconButton}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: CORNER_RADIUS,
    maxWidth: '100%',
  },
  label: { textAlign: 'center' },
  iconButton: { alignItems: 'center' },
});
