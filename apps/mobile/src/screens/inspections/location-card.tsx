import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { POINT_RESULT_APPEARANCES } from '../../components/reports/point-result-chip';
import type { InspectionSummary } from '../../services/inspections/inspection-list';
import { useAdapters } from '../../state/contexts';
import { Chip, type ChipProps } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { Card, Column, Divider, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { LocationGroup } from './group-inspections';
import { INSPECTION_NOTICES } from './inspection-notices';

function listChips(inspection: InspectionSummary, canRaiseNcr: boolean, t: TFunction): ChipProps[] {
  const { queueState, hasDraft, doneCount, pointCount, notOkCount, missingNcrCount } = inspection;
  const chips: ChipProps[] = [];
  if (queueState && queueState !== 'sent') {
    const state = queueState === 'failed' ? 'failed' : 'queued';
    chips.push({ ...INSPECTION_NOTICES[state], label: t(`reports.state.${state}`) });
  }
  if (hasDraft && doneCount === pointCount)
    chips.push({ icon: 'check-all', tone: 'primary', label: t('inspections.list.ready') });
  if (notOkCount > 0)
    chips.push({ ...POINT_RESULT_APPEARANCES.not_ok, label: t('inspections.notOkCount', { count: notOkCount }) });
  if (canRaiseNcr && missingNcrCount > 0) {
    const label = t('inspections.list.missingNcr', { count: missingNcrCount });
    chips.push({ icon: 'file-alert-outline', tone: 'warning', label });
  }
  return chips;
}

function InspectionRow({
  inspection,
  canRaiseNcr,
}: {
  inspection: InspectionSummary;
  canRaiseNcr: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createUuid } = useAdapters();
  const { id, title, locationName, doneCount, pointCount, isOpen } = inspection;
  const progressText = t('inspections.progress', { doneCount, pointCount });
  const chips = listChips(inspection, canRaiseNcr, t);

  function openInspection(): void {
    // The focus check ignores a double tap.
    if (navigation.isFocused()) navigation.navigate('Inspection', { reportId: createUuid(), inspectionId: id });
  }

  return (
    <Touchable
      label={[title, locationName, progressText, ...chips.map(({ label }) => label)].join(', ')}
      onPress={openInspection}
      style={styles.row}
    >
      <Column gap="sm" isFlexible>
        <Text>{title}</Text>
        <Row gap="md">
          <Column isFlexible>
            <ProgressBar
              label={progressText}
              fraction={pointCount > 0 ? doneCount / pointCount : 1}
              tone={isOpen ? 'primary' : 'success'}
            />
          </Column>
          <Text variant="caption" color="textSecondary">
            {progressText}
          </Text>
        </Row>
        {chips.length > 0 && (
          <Row isWrapping>
            {chips.map((chip) => (
              <Chip key={chip.label} {...chip} />
            ))}
          </Row>
        )}
      </Column>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

/** One day's inspections at one location. */
export function LocationCard({ group, canRaiseNcr }: { group: LocationGroup; canRaiseNcr: boolean }): ReactElement {
  return (
    <Card isPadded={false} style={styles.card}>
      <Row style={styles.heading}>
        <Icon name="map-marker-outline" color="primary" size={22} />
        <Text role="heading" variant="strong">
          {group.locationName}
        </Text>
      </Row>
      {group.inspections.map((inspection) => (
        <Fragment key={inspection.id}>
          <Divider />
          <InspectionRow inspection={inspection} canRaiseNcr={canRaiseNcr} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
  heading: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.md,
  },
});
