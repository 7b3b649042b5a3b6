import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { type ColorName, TEXT_STYLES, useTheme } from './theme';

/** A screen title is large already. At twice its size, a word such as "Inspecciones" is wider than a phone. */
const MAX_SCREEN_TITLE_SCALE = 1.5;

interface Props extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...textProps }: Props): ReactElement {
  const { colors } = useTheme();
  // Without flexShrink, native text in a row overflows instead of wrapping.
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'screen' ? MAX_SCREEN_TITLE_SCALE : undefined}
      style={[TEXT_STYLES[variant], { color: colors[color], flexShrink: 1 }, style]}
      {...textProps}
    />
  );
}
