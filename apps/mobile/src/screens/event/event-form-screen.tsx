import { EVENT_TYPES, isSeriousEvent } from '@field-reporting/domain/reports/qhsse-event';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/form/choice-field';
import { NumberField } from '../../components/form/number-field';
import { ReportForm } from '../../components/form/report-form';
import { TextField } from '../../components/form/text-field';
import { useReportForm } from '../../components/form/use-report-form';
import { EmergencyNotice } from '../../components/reports/emergency-notice';
import { EVENT_TYPE_ICONS } from '../../components/reports/report-icons';
import { getCurrentTimestamp } from '../../services/current-time';
import { useAdapters } from '../../state/contexts';
import type { ScreenProps } from '../route-params';
import type { EventDraft, EventFieldProps } from './event-field-props';
import { EventLocationField } from './event-location-field';
import { OccurredAtField } from './occurred-at-field';
import { SeverityField } from './severity-field';

function SeriousEventNotice({ controller }: EventFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const [type, injury, severity] = useWatch({
    control: controller.form.control,
    name: ['content.type', 'content.injury', 'content.severity'],
  });
  if (!isSeriousEvent({ type, injury, severity })) return null;
  return <EmergencyNotice title={t('forms.event.radioNotice')} advice={t('forms.event.radioAdvice')} />;
}

export function EventFormScreen({ route }: ScreenProps<'EventForm'>): ReactElement {
  const { t } = useTranslation();
  const { clock } = useAdapters();
  const controller = useReportForm<EventDraft>({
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

  // The three answers that make an event serious come first, so that the notice is seen before any typing.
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
      <ChoiceField
        control={control}
        name="content.injury"
        label={t('forms.event.injury')}
        choices={[
          { value: false, label: t('labels.no') },
          { value: true, label: t('labels.yes') },
        ]}
      />
      <SeverityField controller={controller} />
      <SeriousEventNotice controller={controller} />
      <EventLocationField controller={controller} />
      <OccurredAtField controller={controller} />
      <TextField
        control={control}
        name="content.description"
        label={t('labels.field.description')}
        placeholder={t('forms.event.descriptionHint')}
        multiline
      />
      <TextField
        control={control}
        name="content.immediateAction"
        label={t('labels.field.immediateAction')}
        placeholder={t('forms.event.immediateActionHint')}
        multiline
        isOptional
      />
      <NumberField control={control} name="content.personsInvolved" label={t('labels.field.personsInvolved')} />
    </ReportForm>
  );
}
