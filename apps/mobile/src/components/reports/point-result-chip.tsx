import type { PointResult } from '@field-reporting/domain/reports/inspection-report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, type ChipAppearance } from '../../ui/chip';

export const POINT_RESULT_APPEARANCES: Record<PointResult, ChipAppearance> = {
  pending: { icon: 'circle-outline', tone: 'textSecondary' },
  ok: { icon: 'check-bold', tone: 'success' },
  not_ok: { icon: 'close-thick', tone: 'danger' },
  na: { icon: 'minus-thick', tone: 'textSecondary' },
};

export function PointResultChip({ result }: { result: PointResult }): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t(`labels.pointResult.${result}`)} {...POINT_RESULT_APPEARANCES[result]} />;
}
