import { calculateProgress, type ChecklistPoint } from '@field-reporting/domain/reports/checklist';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { POINT_RESULT_APPEARANCES } from '../../components/reports/point-result-chip';
import type { InspectionEditor } from '../../services/inspections/inspection-editor';
import { IconButton } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';
import { useAnswers } from './use-answers';

interface Props {
  editor: InspectionEditor;
  points: ChecklistPoint[];
  onShowPending: () => void;
}

export function InspectionProgress({ editor, points, onShowPending }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const doneCount = useAnswers(editor, (answers) => calculateProgress(points, answers).doneCount);
  const notOkCount = useAnswers(editor, (answers) => calculateProgress(points, answers).notOkCount);
  const isDone = doneCount === points.length;
  const label = t('inspections.progress', { doneCount, pointCount: points.length });
  return (
    <Row
      testID="inspection-progress"
      style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.divider }]}
    >
      <Column gap="sm" isFlexible style={styles.progress}>
        <Row isWrapping style={styles.counts}>
          <Text variant="strong">{label}</Text>
          {notOkCount > 0 && (
            <Chip {...POINT_RESULT_APPEARANCES.not_ok} label={t('inspections.notOkCount', { count: notOkCount })} />
          )}
        </Row>
        <ProgressBar
          label={label}
          fraction={isDone ? 1 : doneCount / points.length}
          tone={isDone ? 'success' : 'primary'}
        />
      </Column>
      {!isDone && (
        <IconButton label={t('inspections.firstPending')} icon="chevron-double-down" onPress={onShowPending} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.lg, borderBottomWidth: 1 },
  progress: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  // As high as the chip, so that the first Not OK does not move the list under the user's finger.
  counts: { justifyContent: 'space-between', minHeight: 26, alignContent: 'center' },
});
