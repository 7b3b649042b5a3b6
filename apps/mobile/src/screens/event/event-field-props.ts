import type { Draft } from '@field-reporting/domain/reports/draft-content';
import type { QhsseEvent } from '@field-reporting/domain/reports/qhsse-event';
import type { ReportFormController } from '../../components/form/use-report-form';

export type EventDraft = Draft<QhsseEvent> & Pick<QhsseEvent, 'occurredAt'>;

export interface EventFieldProps {
  controller: ReportFormController<EventDraft>;
}
