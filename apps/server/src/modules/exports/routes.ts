import { resolveLocale } from '@field-reporting/domain/locale';
import { ReportFilterSchema } from '@field-reporting/domain/reports/report-filter';
import { StatisticsQuerySchema } from '@field-reporting/domain/statistics/statistics';
import { ProjectParamsSchema, ReportParamsSchema } from '../../http/params';
import { CSV_MIME, PDF_MIME, sendFile, XLSX_MIME } from '../../http/send-file';
import type { App } from '../../http/validation';
import { requirePermission } from '../auth/caller';
import type { Dependencies } from '../dependencies';
import { requireReadableReport } from '../reports/report-repository';
import { loadStatistics } from '../statistics/load-statistics';
import { streamCsv } from './list/csv';
import { buildXlsx, checkXlsxReportCount } from './list/xlsx';
import { buildReportPdf } from './pdf/report-pdf';
import { buildStatisticsPdf } from './pdf/statistics-pdf';
import { createRenderQueue } from './renderers/render-queue';

function registerListRoutes(app: App, { database }: Dependencies): void {
  const enqueueRender = createRenderQueue();
  const inputSchemas = { params: ProjectParamsSchema, querystring: ReportFilterSchema };

  app.get(
    '/projects/:projectId/exports/reports.csv',
    { schema: { summary: 'Export the reports that match a filter as CSV', produces: [CSV_MIME], ...inputSchemas } },
    ({ member, query, headers }, reply) => {
      requirePermission(member, 'exportReports');
      const request = { member, filter: query, locale: resolveLocale(headers['accept-language']) };
      return sendFile(reply, CSV_MIME, 'reports.csv', streamCsv(database, request));
    },
  );

  app.get(
    '/projects/:projectId/exports/reports.xlsx',
    { schema: { summary: 'Export the reports that match a filter as XLSX', produces: [XLSX_MIME], ...inputSchemas } },
    async ({ member, query, headers }, reply) => {
      requirePermission(member, 'exportReports');
      const request = { member, filter: query, locale: resolveLocale(headers['accept-language']) };
      await checkXlsxReportCount(database, request);
      return sendFile(reply, XLSX_MIME, 'reports.xlsx', await enqueueRender(() => buildXlsx(database, request)));
    },
  );
}

function registerPdfRoutes(app: App, dependencies: Dependencies): void {
  const { database } = dependencies;
  const enqueueRender = createRenderQueue();

  app.get(
    '/projects/:projectId/reports/:reportId/pdf',
    {
      schema: {
        summary: 'Export a report with its photos and history',
        produces: [PDF_MIME],
        params: ReportParamsSchema,
      },
    },
    async ({ member, params, headers }, reply) => {
      requirePermission(member, 'exportReports');
      const locale = resolveLocale(headers['accept-language']);
      const report = await requireReadableReport(database, member, params.reportId);
      const pdf = await enqueueRender(() => buildReportPdf(dependencies, member, report, locale));
      return sendFile(reply, PDF_MIME, `${report.reportNumber}.pdf`, pdf);
    },
  );

  app.get(
    '/projects/:projectId/exports/statistics.pdf',
    {
      schema: {
        summary: "Export a month's statistics",
        produces: [PDF_MIME],
        params: ProjectParamsSchema,
        querystring: StatisticsQuerySchema,
      },
    },
    async ({ member, query, headers }, reply) => {
      requirePermission(member, 'readStatistics');
      const locale = resolveLocale(headers['accept-language']);
      const statistics = await loadStatistics(database, member, query.month);
      const pdf = await enqueueRender(() => buildStatisticsPdf(database, member, statistics, locale));
      return sendFile(reply, PDF_MIME, `statistics-${statistics.month}.pdf`, pdf);
    },
  );
}

export function registerExportRoutes(app: App, dependencies: Dependencies): void {
  registerListRoutes(app, dependencies);
  registerPdfRoutes(app, dependencies);
}
