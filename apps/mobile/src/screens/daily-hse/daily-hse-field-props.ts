import type { DailyHse } from '@field-reporting/domain/reports/daily-hse';
import type { Draft } from '@field-reporting/domain/reports/draft-content';
import type { ReportFormController } from '../../components/form/use-report-form';

export type DailyHseDraft = Draft<DailyHse> & Pick<DailyHse, 'date'>;

export interface DailyHseFieldProps {
  controller: ReportFormController<DailyHseDraft>;
}
