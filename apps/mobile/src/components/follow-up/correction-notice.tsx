import { findStatusReason } from '@field-reporting/domain/follow-up/follow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { useOriginalReport } from './use-original-report';

/** On the form of a correction, repeats why the original was returned. */
export function CorrectionNotice({ reportId }: { reportId: string }): ReactElement | null {
  const { t } = useTranslation();
  const original = useOriginalReport(reportId)?.synced;
  if (!original) return null;
  return (
    <Banner
      tone="warning"
      icon="undo-variant"
      title={t('followUp.correcting', { reportNumber: original.reportNumber })}
      message={findStatusReason(original.followUp) ?? undefined}
    />
  );
}
