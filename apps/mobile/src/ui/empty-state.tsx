import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from './icon';
import { IconBadge } from './icon-badge';
import { Column } from './layout';
import { Text } from './text';
import { SPACING } from './theme';

interface Props {
  icon: IconName;
  title: string;
  /** Names the next step. */
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props): ReactElement {
  return (
    <Column gap="md" style={styles.container}>
      <IconBadge icon={icon} size={64} />
      <Text variant="section" style={styles.text}>
        {title}
      </Text>
      <Text color="textSecondary" style={styles.text}>
        {message}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', padding: SPACING.xl },
  text: { textAlign: 'center' },
});
