import type { Draft } from '@field-reporting/domain/reports/draft-content';
import { type Ncr, NCR_CATEGORIES, NCR_SEVERITIES } from '@field-reporting/domain/reports/ncr';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/form/choice-field';
import { ReportForm } from '../../components/form/report-form';
import { TextField } from '../../components/form/text-field';
import { useReportForm } from '../../components/form/use-report-form';
import type { ScreenProps } from '../route-params';
import { PointField } from './point-field';

export function NcrFormScreen({ route }: ScreenProps<'NcrForm'>): ReactElement {
  const { t } = useTranslation();
  const controller = useReportForm<Draft<Ncr>>({
    type: 'ncr',
    reportId: route.params.reportId,
    createContent: () => ({
      inspectionPointId: route.params.inspectionPointId ?? null,
      title: '',
      description: '',
      category: null,
      severity: null,
      proposedCorrection: '',
    }),
  });
  const { control } = controller.form;

  return (
    <ReportForm controller={controller}>
      <PointField controller={controller} />
      <TextField
        control={control}
        name="content.title"
        label={t('labels.field.title')}
        placeholder={t('inspections.ncr.titlePlaceholder')}
      />
      <TextField
        control={control}
        name="content.description"
        label={t('labels.field.description')}
        placeholder={t('inspections.ncr.descriptionPlaceholder')}
        multiline
      />
      <ChoiceField
        control={control}
        name="content.category"
        label={t('labels.field.category')}
        choices={NCR_CATEGORIES.map((category) => ({ value: category, label: t(`labels.ncrCategory.${category}`) }))}
      />
      <ChoiceField
        control={control}
        name="content.severity"
        label={t('labels.field.severity')}
        choices={NCR_SEVERITIES.map((severity) => ({ value: severity, label: t(`labels.ncrSeverity.${severity}`) }))}
      />
      <TextField
        control={control}
        name="content.proposedCorrection"
        label={t('labels.field.proposedCorrection')}
        multiline
        isOptional
      />
    </ReportForm>
  );
}
