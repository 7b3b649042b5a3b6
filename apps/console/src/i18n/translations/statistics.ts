import { defineTranslations } from '@field-reporting/domain/locale';
import { STATISTICS_LABELS } from '@field-reporting/domain/statistics/labels';

export const statistics = defineTranslations({
  en: {
    ...STATISTICS_LABELS.en,
    description: 'Months follow {{timezone}}. Voided and replaced reports are not counted.',
    downloadPdf: 'Monthly report (PDF)',
    month: 'Month',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    period: 'Period',
    noEvents: 'No events in this period.',
    trends: 'The 12 months up to {{month}}',
    openToday: 'Open today',
    overdueToday: 'Overdue today',
    chartDescription: 'Chart: {{title}}. Its figures are in the table “Month by month”.',
    figure: 'Figure',
    twelveMonths: '12 months',
  },
  es: {
    ...STATISTICS_LABELS.es,
    description: 'Los meses siguen la hora de {{timezone}}. No se cuentan los informes anulados ni los sustituidos.',
    downloadPdf: 'Informe mensual (PDF)',
    month: 'Mes',
    previousMonth: 'Mes anterior',
    nextMonth: 'Mes siguiente',
    period: 'Periodo',
    noEvents: 'No hay sucesos en este periodo.',
    trends: '{{month}} y los 11 meses anteriores',
    openToday: 'Abiertas hoy',
    overdueToday: 'Vencidas hoy',
    chartDescription: 'Gráfico: {{title}}. Sus cifras están en la tabla «Mes a mes».',
    figure: 'Indicador',
    twelveMonths: '12 meses',
  },
});
