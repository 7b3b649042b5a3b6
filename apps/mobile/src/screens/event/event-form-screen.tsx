import type { Draft } from '@field-reporting/domain/reports/draft-content';
import { EVENT_SEVERITIES, EVENT_TYPES, type QhsseEvent } from '@field-reporting/domain/reports/qhsse-event';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/form/choice-field';
import { LocationPicker } from '../../components/form/location-picker';
import { NumberField } from '../../components/form/number-field';
import { ReportForm } from '../../components/form/report-form';
import { TextField } from '../../components/form/text-field';
import { useReportForm } from '../../components/form/use-report-form';
import { EVENT_TYPE_ICONS } from '../../components/report-icons';
import { getCurrentTimestamp } from '../../services/current-time';
import { useAdapters } from '../../state/contexts';
import { Field } from '../../ui/field';
import type { ScreenProps } from '../route-params';

export function EventFormScreen({ route }: ScreenProps<'EventForm'>): ReactElement {
  const { t } = useTranslation();
  const { clock } = useAdapters();
  const controller = useReportForm<Draft<QhsseEvent>>({
    type: 'qhsse_event',
    reportId: route.params.reportId,
    createContent: () => ({
      type: null,
      occurredAt: getCurrentTimestamp(clock),
      locationId: null,
      gps: null,
      severity: null,
      description: '',
      immediateAction: '',
      personsInvolved: 1,
      injury: null,
    }),
  });
  const { control } = controller.form;

  return (
    <ReportForm controller={controller}>
      <ChoiceField
        control={control}
        name="content.type"
        label={t('labels.field.type')}
        choices={EVENT_TYPES.map((type) => ({
          value: type,
          label: t(`labels.eventType.${type}`),
          icon: EVENT_TYPE_ICONS[type],
        }))}
      />
      <Controller
        control={control}
        name="content.locationId"
        render={({ field, fieldState }) => (
          <Field ref={field.ref} label={t('labels.field.location')} error={fieldState.error?.message}>
            <LocationPicker locationId={field.value} onChange={field.onChange} isInvalid={fieldState.invalid} />
          </Field>
        )}
      />
      <ChoiceField
        control={control}
        name="content.severity"
        label={t('labels.field.severity')}
        choices={EVENT_SEVERITIES.map((severity) => ({
          value: severity,
          label: `${severity} ${t(`labels.eventSeverity.${severity}`)}`,
        }))}
      />
      <TextField control={control} name="content.description" label={t('labels.field.description')} multiline />
      <TextField
        control={control}
        name="content.immediateAction"
        label={t('labels.field.immediateAction')}
        multiline
        isOptional
      />
      <NumberField control={control} name="content.personsInvolved" label={t('labels.field.personsInvolved')} />
      <ChoiceField
        control={control}
        name="content.injury"
        label={t('labels.field.injury')}
        choices={[
          { value: false, label: t('labels.no') },
          { value: true, label: t('labels.yes') },
        ]}
      />
    </ReportForm>
  );
}
