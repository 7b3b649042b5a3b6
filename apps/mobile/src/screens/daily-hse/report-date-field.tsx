import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/form/date-field';
import { AnotherDayButton } from '../../components/reports/another-day-button';
import { useReportActions } from '../../components/reports/use-report-actions';
import { countEventsOnDate, findCrewHoursOffer, listDailyReports } from '../../services/reports/daily-reports';
import { useProject, useSession } from '../../state/contexts';
import { useActionRunner } from '../../state/use-action-runner';
import { useToday } from '../../state/use-now';
import { useProjectQuery } from '../../state/use-project-query';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import type { DailyHseFieldProps } from './daily-hse-field-props';

export function ReportDateField({ controller: { form, reportId } }: DailyHseFieldProps): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const project = useProject();
  const today = useToday();
  const runAction = useActionRunner();
  const { openReport } = useReportActions();
  const date = useWatch({ control: form.control, name: 'content.date' });
  const reports = useProjectQuery(['daily-reports-on-date', date], () =>
    listDailyReports(session, project.id, { fromDate: date, toDate: date }),
  );
  const otherReport = reports?.find(({ id }) => id !== reportId);
  // Changing the date of today's saved draft would move it, and the Report tab opens no other.
  const isTodaysDraft = date === today && reports?.some(({ id }) => id === reportId);

  /** Figures that were calculated for the previous date must not be reported for the new one. Typed ones stay. */
  async function resetDerivedFigures(newDate: string): Promise<void> {
    const { hoursWorked, workLogIds } = form.getValues('content');
    const previousOffer = await findCrewHoursOffer(session, project, { reportId, date });
    const newOffer = await findCrewHoursOffer(session, project, { reportId, date: newDate });
    const isDerived = Boolean(workLogIds?.length) && hoursWorked === previousOffer?.hoursWorked;
    if (isDerived) {
      form.setValue('content.headcount', null);
      form.setValue('content.hoursWorked', null);
    }
    form.setValue('content.workLogIds', newOffer && hoursWorked && !isDerived ? newOffer.workLogIds : []);
    form.setValue('content.eventsCount', await countEventsOnDate(session, project, newDate));
    await form.trigger('content.date');
  }

  return (
    <Column gap="sm">
      <DateField
        control={form.control}
        name="content.date"
        label={t('labels.field.date')}
        onDateChange={(newDate) => runAction(() => resetDerivedFigures(newDate))}
      />
      {otherReport && <Button label={t('forms.daily.openExisting')} onPress={() => openReport(otherReport)} />}
      {isTodaysDraft && <AnotherDayButton />}
    </Column>
  );
}
