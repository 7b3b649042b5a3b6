import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../../components/form/number-field';
import { ReportForm } from '../../components/form/report-form';
import { TextField } from '../../components/form/text-field';
import { useReportForm } from '../../components/form/use-report-form';
import { countEventsOnDate, findConflictingDailyReport } from '../../services/reports/daily-reports';
import { useProject, useSession } from '../../state/contexts';
import { useToday } from '../../state/use-now';
import type { ScreenProps } from '../route-params';
import { CrewHoursOfferCard } from './crew-hours-offer-card';
import type { DailyHseDraft } from './daily-hse-field-props';
import { EventsCountField } from './events-count-field';
import { ReportDateField } from './report-date-field';

export function DailyHseFormScreen({ route }: ScreenProps<'DailyHseForm'>): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const project = useProject();
  const today = useToday();
  const { reportId, date: initialDate = today } = route.params;
  const controller = useReportForm<DailyHseDraft>({
    type: 'daily_hse',
    reportId,
    createContent: async () => ({
      date: initialDate,
      headcount: null,
      hoursWorked: null,
      toolboxTalks: 0,
      eventsCount: await countEventsOnDate(session, project, initialDate),
      remarks: '',
      workLogIds: [],
    }),
    async findConflict({ date }) {
      const otherReport = await findConflictingDailyReport(session, project.id, { reportId, date });
      return otherReport && { field: 'date', message: t('forms.daily.exists') };
    },
  });
  const { control } = controller.form;

  return (
    <ReportForm controller={controller}>
      <ReportDateField controller={controller} />
      <CrewHoursOfferCard controller={controller} />
      <NumberField control={control} name="content.headcount" label={t('labels.field.headcount')} />
      <NumberField control={control} name="content.hoursWorked" label={t('labels.field.hoursWorked')} isDecimal />
      <NumberField control={control} name="content.toolboxTalks" label={t('labels.field.toolboxTalks')} />
      <EventsCountField controller={controller} />
      <TextField control={control} name="content.remarks" label={t('labels.field.remarks')} multiline isOptional />
    </ReportForm>
  );
}
