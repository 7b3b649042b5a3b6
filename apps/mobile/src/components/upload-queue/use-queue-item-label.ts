import { isPhoneChangeType } from '@field-reporting/domain/follow-up/phone-change';
import { useTranslation } from 'react-i18next';
import type { QueueItem } from '../../database/local/queue-items';

/** Returns a function that names an item's type, such as "Work log" or "Comment". */
export function useQueueItemLabel(): (item: QueueItem) => string {
  const { t } = useTranslation();
  return ({ type }) => (isPhoneChangeType(type) ? t(`followUp.type.${type}`) : t(`labels.reportType.${type}`));
}
