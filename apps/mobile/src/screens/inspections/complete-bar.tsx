import { type ChecklistPoint, isPointPending } from '@field-reporting/domain/reports/checklist';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, StyleSheet } from 'react-native';
import type { InspectionEditor } from '../../services/inspections/inspection-editor';
import { useAdapters } from '../../state/contexts';
import { useExclusiveAction } from '../../state/use-exclusive-action';
import { Button } from '../../ui/button';
import { ActionBar } from '../../ui/form-layout';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useAnswers } from './use-answers';

interface Props {
  editor: InspectionEditor;
  points: ChecklistPoint[];
  wasBlocked: boolean;
  onBlocked: () => void;
  onHeightChange: (height: number) => void;
}

export function CompleteBar({ editor, points, wasBlocked, onBlocked, onHeightChange }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { playHaptic } = useAdapters();
  const { isRunning, runAction } = useExclusiveAction();
  const blockingCount = useAnswers(editor, (answers) =>
    wasBlocked ? points.filter((point) => isPointPending(point, answers)).length : 0,
  );
  const blockingText = blockingCount > 0 ? t('inspections.pendingCount', { count: blockingCount }) : null;
  // iOS has no live regions.
  useEffect(() => {
    if (blockingText) AccessibilityInfo.announceForAccessibility(blockingText);
  }, [blockingText]);

  async function completeInspection(): Promise<void> {
    Keyboard.dismiss();
    const outcome = await editor.completeInspection(points);
    playHaptic(outcome === 'queued' ? 'success' : 'error');
    if (outcome === 'pending') onBlocked();
    if (outcome === 'unanswered') navigation.goBack();
    if (outcome === 'queued') navigation.dispatch(StackActions.replace('ReportDetail', { reportId: editor.reportId }));
  }

  return (
    <ActionBar onHeightChange={onHeightChange}>
      <Column gap="sm" isFlexible>
        {blockingText !== null && (
          <Text role="alert" variant="captionStrong" color="danger" style={styles.message}>
            {blockingText}
          </Text>
        )}
        <Button
          variant="filled"
          icon="check-all"
          label={t('inspections.complete')}
          isBusy={isRunning}
          onPress={() => runAction(completeInspection)}
        />
      </Column>
    </ActionBar>
  );
}

const styles = StyleSheet.create({ message: { textAlign: 'center' } });
