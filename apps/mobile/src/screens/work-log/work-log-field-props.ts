import type { Draft } from '@field-reporting/domain/reports/draft-content';
import type { WorkLog } from '@field-reporting/domain/reports/work-log';
import type { ReportFormController } from '../../components/form/use-report-form';

export interface WorkLogFieldProps {
  controller: ReportFormController<Draft<WorkLog>>;
}
