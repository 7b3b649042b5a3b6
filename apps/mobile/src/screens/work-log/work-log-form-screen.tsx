import { WORK_PHASES } from '@field-reporting/domain/reports/work-log';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/form/choice-field';
import { DateField } from '../../components/form/date-field';
import { LocationPicker } from '../../components/form/location-picker';
import { ReportForm } from '../../components/form/report-form';
import { TextField } from '../../components/form/text-field';
import { useReportForm } from '../../components/form/use-report-form';
import { createWorkLogDraft } from '../../services/reports/new-work-log';
import { useProject, useSession } from '../../state/contexts';
import { useToday } from '../../state/use-now';
import { Field } from '../../ui/field';
import type { ScreenProps } from '../route-params';
import { ShiftFields } from './shift-fields';
import { TeamField } from './team-field';

export function WorkLogFormScreen({ route }: ScreenProps<'WorkLogForm'>): ReactElement {
  const { t } = useTranslation();
  const { reportId, activityId } = route.params;
  const session = useSession();
  const project = useProject();
  const today = useToday();
  const controller = useReportForm({
    type: 'work_log',
    reportId,
    createContent: () => createWorkLogDraft(session, project.id, { today, activityId }),
  });
  const { control } = controller.form;

  return (
    <ReportForm controller={controller}>
      <DateField control={control} name="content.date" label={t('labels.field.date')} />
      <TeamField controller={controller} />
      <Controller
        control={control}
        name="content.locationId"
        render={({ field, fieldState }) => (
          <Field ref={field.ref} label={t('labels.field.location')} error={fieldState.error?.message}>
            <LocationPicker
              locationId={field.value}
              onChange={field.onChange}
              isInvalid={fieldState.invalid}
              savedLabels={controller.savedLabels}
            />
          </Field>
        )}
      />
      <ChoiceField
        control={control}
        name="content.phase"
        label={t('labels.field.phase')}
        choices={WORK_PHASES.map((phase) => ({ value: phase, label: t(`labels.workPhase.${phase}`) }))}
      />
      <ShiftFields controller={controller} />
      <TextField control={control} name="content.notes" label={t('labels.field.notes')} multiline isOptional />
    </ReportForm>
  );
}
