import {
  canAnswerPoint,
  type ChecklistPoint,
  getAnswer,
  hasEvidence,
  isNcrMissing,
  isPointPending,
} from '@field-reporting/domain/reports/checklist';
import type { PointResult } from '@field-reporting/domain/reports/inspection-report';
import { createMessage } from '@field-reporting/domain/validation/messages';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PointResultChip } from '../../components/reports/point-result-chip';
import { useLocale } from '../../i18n/use-locale';
import type { InspectionEditor } from '../../services/inspections/inspection-editor';
import { useAdapters, useSession } from '../../state/contexts';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { Icon, type IconName } from '../../ui/icon';
import { Card, Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CORNER_RADIUS, SPACING, TOUCH_SIZE, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PointEvidence } from './point-evidence';
import { PointFinding } from './point-finding';
import { ResultSelector } from './result-selector';
import { useAnswers } from './use-answers';

interface ActionProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

function CardAction({ label, icon, onPress }: ActionProps): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} style={styles.action}>
      <Icon name={icon} color="primary" size={20} />
      <Text variant="captionStrong" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}

/** Rendered on the card instead of in a dialog, so that the user can first add the comment and photos that the NCR offers. */
function NcrPrompt({ action }: { action: ActionProps }): ReactElement {
  const { t } = useTranslation();
  const { tints } = useTheme();
  return (
    <Column gap="sm" style={[styles.prompt, { backgroundColor: tints.warning }]}>
      <Text role="alert" variant="captionStrong" color="warning">
        {t('inspections.point.ncrPrompt')}
      </Text>
      <Button {...action} />
    </Column>
  );
}

interface Props {
  editor: InspectionEditor;
  point: ChecklistPoint;
  index: number;
  isReadOnly: boolean;
  /** True once Complete has been refused. */
  shouldHighlightPending: boolean;
  ncrDraftId: string | undefined;
  /** Null for a role that cannot raise NCRs. */
  onRaiseNcr: ((pointId: string, ncrDraftId: string | undefined) => void) | null;
  onExpand: (index: number) => void;
}

export const PointCard = memo(function PointCard({
  editor,
  point,
  index,
  isReadOnly,
  shouldHighlightPending,
  ncrDraftId,
  onRaiseNcr,
  onExpand,
}: Props): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { colors, tints } = useTheme();
  const { playHaptic } = useAdapters();
  const { user } = useSession();
  // The attachment editor of an expanded card takes the photos of an interrupted picker.
  const [wasExpanded, setWasExpanded] = useState(
    () => point.id === editor.interruptedPointId || hasEvidence(getAnswer(editor.answers.getValue(), point.id)),
  );
  const result = useAnswers(editor, (answers) => getAnswer(answers, point.id).result);
  const isPending = useAnswers(editor, (answers) => isPointPending(point, answers));
  const needsNcr = useAnswers(editor, (answers) => isNcrMissing(point, answers));
  const isEditable = useAnswers(editor, (answers) => !isReadOnly && canAnswerPoint(point, answers, user.id));
  const isExpanded = useAnswers(
    editor,
    (answers) => wasExpanded || result === 'not_ok' || hasEvidence(getAnswer(answers, point.id)),
  );

  const isHighlighted = shouldHighlightPending && isPending;
  const ncrAction: ActionProps | null = onRaiseNcr && {
    label: t(ncrDraftId ? 'inspections.point.continueNcr' : 'inspections.point.raiseNcr'),
    icon: 'file-alert-outline',
    onPress: () => onRaiseNcr(point.id, ncrDraftId),
  };
  const plainNcrAction = needsNcr ? null : ncrAction;

  function expandCard(): void {
    setWasExpanded(true);
    onExpand(index);
  }

  function changeResult(newResult: PointResult): void {
    playHaptic('selection');
    editor.updateAnswer(point.id, { result: newResult });
    void editor.saveAnswers();
    if (newResult === 'not_ok') expandCard();
    else setWasExpanded(hasEvidence(getAnswer(editor.answers.getValue(), point.id)));
  }

  return (
    <Card
      testID={`point-${index + 1}`}
      gap="md"
      style={[styles.card, isHighlighted && { borderColor: colors.danger, backgroundColor: tints.danger }]}
    >
      <Column>
        <Row isWrapping style={styles.edgeRow}>
          <Row isWrapping style={styles.badges}>
            <Text variant="captionStrong" color="textSecondary">
              {t('inspections.point.number', { number: index + 1 })}
            </Text>
            {point.ncrCount > 0 && (
              <Chip
                icon="file-alert-outline"
                tone="warning"
                label={t('inspections.point.ncrCount', { count: point.ncrCount })}
              />
            )}
            {point.isRemoved && (
              <Chip icon="playlist-remove" tone="textSecondary" label={t('inspections.point.removed')} />
            )}
          </Row>
          {isPending && <PointResultChip result="pending" />}
          {isEditable && result !== 'pending' && (
            <CardAction
              label={t('inspections.point.reset')}
              icon="undo-variant"
              onPress={() => changeResult('pending')}
            />
          )}
          {!isEditable && plainNcrAction && <CardAction {...plainNcrAction} />}
        </Row>
        <Text role="heading" variant="strong" style={styles.label}>
          {point.label}
        </Text>
      </Column>
      {point.findings.map((finding) => (
        <PointFinding key={finding.reportId} finding={finding} />
      ))}
      {isEditable && <ResultSelector pointLabel={point.label} value={result} onChange={changeResult} />}
      {isHighlighted && (
        <Row gap="xs">
          <Icon name="alert-circle" color="danger" size={18} />
          <Text variant="captionStrong" color="danger">
            {createMessage('pointPending')({ lang: locale })}
          </Text>
        </Row>
      )}
      {isEditable && isExpanded && <PointEvidence editor={editor} pointId={point.id} />}
      {ncrAction && needsNcr && <NcrPrompt action={ncrAction} />}
      {isEditable && (!isExpanded || plainNcrAction) && (
        <Row isWrapping style={[styles.edgeRow, styles.footer, isExpanded && styles.expandedFooter]}>
          {!isExpanded && (
            <CardAction label={t('inspections.point.addEvidence')} icon="camera-plus-outline" onPress={expandCard} />
          )}
          {plainNcrAction && <CardAction {...plainNcrAction} />}
        </Row>
      )}
    </Card>
  );
});

// The touch targets of the first and last rows replace the card's padding.
const styles = StyleSheet.create({
  card: { padding: SPACING.md, paddingTop: 0 },
  edgeRow: { justifyContent: 'space-between', minHeight: TOUCH_SIZE, alignContent: 'center', rowGap: 0 },
  footer: { marginTop: -SPACING.sm, marginBottom: -SPACING.sm },
  expandedFooter: { justifyContent: 'flex-end' },
  badges: { flexShrink: 1 },
  label: { marginTop: -SPACING.xs },
  action: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%' },
  prompt: { borderRadius: CORNER_RADIUS, padding: SPACING.md },
});
