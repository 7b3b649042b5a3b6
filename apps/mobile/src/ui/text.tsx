import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { type ColorName, TEXT_STYLES, useTheme } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...textProps }: Props): ReactElement {
  const { colors } = useTheme();
  // Without flexShrink, native text in a row overflows instead of wrapping.
  return <NativeText style={[TEXT_STYLES[variant], { color: colors[color], flexShrink: 1 }, style]} {...textProps} />;
}
