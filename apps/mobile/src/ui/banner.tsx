import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { CORNER_RADIUS, SPACING, type Tone, useTheme } from './theme';

interface Props {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  /** Buttons. */
  children?: ReactNode;
}

export function Banner({ tone, icon, title, message, children }: Props): ReactElement {
  const { tints } = useTheme();
  return (
    <Column gap="md" aria-live="polite" style={[styles.banner, { backgroundColor: tints[tone] }]}>
      <Row gap="md" style={styles.heading}>
        <Icon name={icon} color={tone} />
        <Column gap="xs" isFlexible>
          <Text variant="strong" color={tone}>
            {title}
          </Text>
          {message ? <Text variant="caption">{message}</Text> : null}
        </Column>
      </Row>
      {children ? <Row isWrapping>{children}</Row> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: CORNER_RADIUS, padding: SPACING.lg },
  heading: { alignItems: 'flex-start' },
});
