import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View, type ViewProps } from 'react-native';
import { CORNER_RADIUS, SPACING, useTheme } from './theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible = false, style, ...viewProps }: StackProps): ReactElement {
  return <View style={[gap && { gap: SPACING[gap] }, isFlexible && styles.flexible, style]} {...viewProps} />;
}

export function Row({
  gap = 'sm',
  isWrapping = false,
  style,
  ...stackProps
}: StackProps & { isWrapping?: boolean }): ReactElement {
  return <Column gap={gap} style={[styles.row, isWrapping && styles.wrapping, style]} {...stackProps} />;
}

/** `isPadded={false}` suits a card of `ListRow`s, which bring their own padding. */
export function Card({ isPadded = true, style, ...stackProps }: StackProps & { isPadded?: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <Column
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.divider },
        isPadded && styles.padded,
        style,
      ]}
      {...stackProps}
    />
  );
}

export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.divider }} />;
}

/** The body of a screen that has neither a list nor text input. */
export function ScrollScreen({ contentContainerStyle, ...scrollViewProps }: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      contentContainerStyle={[styles.padded, { gap: SPACING.xl }, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  card: { borderRadius: CORNER_RADIUS, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: SPACING.lg },
});
