import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDayFormatter } from '../../components/dates/use-day-formatter';
import { CorrectionNotice } from '../../components/follow-up/correction-notice';
import type { EditorChecklist } from '../../services/inspections/inspection-editor';
import { useSession } from '../../state/contexts';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { INSPECTION_NOTICES, type InspectionNotice } from './inspection-notices';

interface Props {
  draftId: string;
  checklist: EditorChecklist;
  isReadOnly: boolean;
  onAddOwnResults: () => void;
}

function chooseNotice(
  { points, submission, isPlanned }: EditorChecklist,
  isReadOnly: boolean,
): InspectionNotice | null {
  if (submission?.queueState === 'failed') return 'failed';
  if (isReadOnly) return submission && submission.queueState !== 'sent' ? 'queued' : 'completed';
  if (!isPlanned) return 'unplanned';
  const answeredCount = points.filter(({ findings }) => findings.length > 0).length;
  const hasNewPoints = points.some(({ findings, isRemoved }) => findings.length === 0 && !isRemoved);
  return answeredCount > 0 && hasNewPoints ? 'pointsAdded' : null;
}

/** The inspection's title, location and day, and a notice when it is not simply open. */
export function InspectionHeading({ draftId, checklist, isReadOnly, onAddOwnResults }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  const formatDay = useDayFormatter();
  const notice = chooseNotice(checklist, isReadOnly);
  const ownFindings = checklist.points.map(({ findings }) => findings.find(({ authorId }) => authorId === user.id));
  const reportId = checklist.submission?.id ?? ownFindings.find(Boolean)?.reportId;

  const buttons = [
    reportId && (
      // Replaces this screen, since Edit on the report opens another editor of the same inspection.
      <Button
        key="report"
        label={t('inspections.viewReport')}
        onPress={() => navigation.dispatch(StackActions.replace('ReportDetail', { reportId }))}
      />
    ),
    isReadOnly && ownFindings.includes(undefined) && (
      <Button key="results" label={t('inspections.addOwnResults')} onPress={onAddOwnResults} />
    ),
  ].filter(Boolean);

  return (
    <Column gap="md">
      <Column gap="xs">
        <Text role="heading" variant="section">
          {checklist.title}
        </Text>
        <Row gap="xs">
          <Icon name="map-marker-outline" size={20} />
          <Text color="textSecondary">{`${checklist.locationName} · ${formatDay(checklist.date)}`}</Text>
        </Row>
      </Column>
      <CorrectionNotice reportId={draftId} />
      {notice && (
        <Banner
          {...INSPECTION_NOTICES[notice]}
          title={t(`inspections.notice.${notice}.title`)}
          message={t(`inspections.notice.${notice}.message`)}
        >
          {buttons.length > 0 && buttons}
        </Banner>
      )}
    </Column>
  );
}
