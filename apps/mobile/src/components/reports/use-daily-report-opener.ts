import { StackActions, useNavigation } from '@react-navigation/native';
import { findStartedDailyReport } from '../../services/reports/daily-reports';
import { useAdapters, useProject, useSession } from '../../state/contexts';
import { useActionRunner } from '../../state/use-action-runner';
import { useReportActions } from './use-report-actions';

/** Returns a function that opens the user's daily report for a date, and starts one only if there is none. */
export function useDailyReportOpener(): (date: string) => void {
  const navigation = useNavigation();
  const session = useSession();
  const project = useProject();
  const { createUuid } = useAdapters();
  const runAction = useActionRunner();
  const { openReport } = useReportActions();

  async function openDailyReport(date: string): Promise<void> {
    const report = await findStartedDailyReport(session, project.id, date);
    if (report) openReport(report);
    else if (navigation.isFocused())
      navigation.dispatch(StackActions.push('DailyHseForm', { reportId: createUuid(), date }));
  }

  return (date) => runAction(() => openDailyReport(date));
}
