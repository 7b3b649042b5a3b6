import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';
import { useDayFormatter } from './use-day-formatter';

/** Starts a day in a list. It is opaque, so that it can stick above the rows. */
export function DayHeading({ date, children }: { date: string; children?: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const formatDay = useDayFormatter();
  return (
    <Row isWrapping style={[styles.heading, { backgroundColor: colors.background }]}>
      <Text role="heading" variant="section">
        {formatDay(date)}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
