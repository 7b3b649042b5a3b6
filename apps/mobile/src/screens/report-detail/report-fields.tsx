import type { ReportRow } from '@field-reporting/domain/reports/describe-report';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CardList } from '../../ui/card-list';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

/** A short value is beside its label, and a long one wraps below it. */
export function ReportFields({ rows }: { rows: ReportRow[] }): ReactElement {
  return (
    <CardList>
      {rows.map(({ key, label, value }) => (
        <Row key={key} accessible aria-label={`${label}: ${value}`} isWrapping style={styles.row}>
          <Text color="textSecondary">{label}</Text>
          <Text selectable>{value}</Text>
        </Row>
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'space-between',
    columnGap: SPACING.xl,
    rowGap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
