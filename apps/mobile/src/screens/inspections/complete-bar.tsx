import { type ChecklistPoint, isPointPending } from '@field-reporting/domain/reports/checklist';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import type { InspectionEditor } from '../../services/inspections/inspection-editor';
import { useAdapters } from '../../state/contexts';
import { useActionRunner } from '../../state/use-action-runner';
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
  const runAction = useActionRunner();
  const [isBusy, setIsBusy] = useState(false);
  const blockingCount = useAnswers(editor, (answers) =>
    wasBlocked ? points.filter((point) => isPointPending(point, answers)).length : 0,
  );

  async function completeInspection(): Promise<void> {
    Keyboard.dismiss();
    setIsBusy(true);
    const outcome = await editor.completeInspection(points).finally(() => setIsBusy(false));
    playHaptic(outcome === 'queued' ? 'success' : 'error');
    if (outcome === 'pending') onBlocked();
    if (outcome === 'unanswered') navigation.goBack();
    if (outcome === 'queued') navigation.dispatch(StackActions.replace('ReportDetail', { reportId: editor.reportId }));
  }

  return (
    <ActionBar onHeightChange={onHeightChange}>
      <Column gap="sm" isFlexible>
        {blockingCount > 0 && (
          <Text role="alert" aria-live="polite" variant="captionStrong" color="danger" style={styles.message}>
            {t('inspections.pendingCount', { count: blockingCount })}
          </Text>
        )}
        <Button
          variant="filled"
          icon="check-all"
          label={t('inspections.complete')}
          isBusy={isBusy}
          onPress={() => runAction(completeInspection)}
        />
      </Column>
    </ActionBar>
  );
}

const styles = StyleSheet.create({ message: { textAlign: 'center' } });
