import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDayFormatter } from '../../components/dates/use-day-formatter';
import { PointResultChip } from '../../components/reports/point-result-chip';
import { findNcrPoint, type NcrPoint } from '../../services/inspections/ncr-points';
import { useSession } from '../../state/contexts';
import { useProjectQuery } from '../../state/use-project-query';
import { Field } from '../../ui/field';
import { Icon } from '../../ui/icon';
import { PickerButton } from '../../ui/input';
import { Card, Column, Row } from '../../ui/layout';
import { PageModal } from '../../ui/page-modal';
import { Text } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { EvidenceOffer, type NcrFormController } from './evidence-offer';
import { PointPicker } from './point-picker';

function LinkedPoint({ point, onPress }: { point: NcrPoint; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatDay = useDayFormatter();
  const { locationName, title, date } = point.inspection;
  return (
    <Touchable
      label={t('labels.field.inspectionPoint')}
      aria-valuetext={`${point.label}, ${locationName}`}
      onPress={onPress}
    >
      <Card gap="sm" style={[styles.card, { borderColor: colors.inputBorder }]}>
        <Column gap="xs" isFlexible>
          <Row isWrapping>
            <Text variant="captionStrong" color="textSecondary">
              {`${locationName} · ${t('inspections.point.number', { number: point.number })}`}
            </Text>
            <PointResultChip result={point.result} />
          </Row>
          <Text variant="strong">{point.label}</Text>
          <Text variant="caption" color="textSecondary">{`${title} · ${formatDay(date)}`}</Text>
        </Column>
        <Icon name="pencil-outline" color="primary" />
      </Card>
    </Touchable>
  );
}

/** The NCR's link to an inspection point, with an offer of what was recorded there. */
export function PointField({ controller }: { controller: NcrFormController }): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const [isOpen, setIsOpen] = useState(false);
  const {
    field: { ref, value: pointId, onChange },
    fieldState,
  } = useController({ control: controller.form.control, name: 'content.inspectionPointId' });
  const point = useProjectQuery(['ncr-point', pointId], async (_database, projectId) =>
    pointId ? findNcrPoint(session, projectId, pointId) : null,
  );
  const label = t('labels.field.inspectionPoint');

  function selectPoint(selectedId: string): void {
    onChange(selectedId);
    setIsOpen(false);
  }

  return (
    <Field ref={ref} label={label} error={fieldState.error?.message}>
      {point ? (
        <LinkedPoint point={point} onPress={() => setIsOpen(true)} />
      ) : (
        <PickerButton
          label={label}
          icon="clipboard-check-outline"
          valueText={
            pointId && point === null ? (controller.savedLabels[pointId] ?? t('inspections.point.removed')) : null
          }
          placeholder={t('inspections.ncr.choosePoint')}
          isInvalid={fieldState.invalid}
          onPress={() => setIsOpen(true)}
        />
      )}
      {point?.evidence && <EvidenceOffer key={point.id} controller={controller} evidence={point.evidence} />}
      <PageModal title={label} closeLabel={t('common.cancel')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <PointPicker initialLocation={point?.inspection ?? null} selectedId={pointId} onSelect={selectPoint} />
      </PageModal>
    </Field>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md } });
