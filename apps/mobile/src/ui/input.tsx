import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { CORNER_RADIUS, SPACING, TEXT_STYLES, useTheme } from './theme';
import { Touchable } from './touchable';

function useInputFrameStyle(isInvalid: boolean): ViewStyle {
  const { colors } = useTheme();
  return {
    ...styles.frame,
    backgroundColor: colors.surface,
    borderColor: isInvalid ? colors.danger : colors.inputBorder,
    borderWidth: isInvalid ? 2 : 1,
  };
}

interface InputProps extends TextInputProps {
  label: string;
  isInvalid?: boolean;
}

export function Input({ label, isInvalid = false, style, ...inputProps }: InputProps): ReactElement {
  const { colors } = useTheme();
  const frameStyle = useInputFrameStyle(isInvalid);
  return (
    <TextInput
      accessibilityLabel={label}
      placeholderTextColor={colors.textSecondary}
      style={[
        frameStyle,
        { color: colors.text, fontSize: TEXT_STYLES.body.fontSize },
        inputProps.multiline && styles.multiline,
        style,
      ]}
      {...inputProps}
    />
  );
}

interface PickerButtonProps {
  label: string;
  /** Null shows the placeholder. */
  valueText: string | null;
  placeholder: string;
  icon: IconName;
  isInvalid?: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon,
  isInvalid = false,
  onPress,
}: PickerButtonProps): ReactElement {
  const frameStyle = useInputFrameStyle(isInvalid);
  return (
    <Touchable
      label={label}
      aria-valuetext={valueText ?? placeholder}
      onPress={onPress}
      style={[frameStyle, styles.picker]}
    >
      <Icon name={icon} color="primary" />
      <Text color={valueText === null ? 'textSecondary' : 'text'}>{valueText ?? placeholder}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 52, borderRadius: CORNER_RADIUS, padding: SPACING.md },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.sm,
    flexGrow: 1,
    maxWidth: '100%',
  },
});
