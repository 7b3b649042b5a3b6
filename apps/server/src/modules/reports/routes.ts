import { TypedContentSchema } from '@field-reporting/domain/reports/report-content';
import { createSubmissionSchema, ReceiptSchema } from '@field-reporting/domain/reports/submission';
import { ReportParamsSchema } from '../../http/params';
import type { App } from '../../http/validation';
import type { Dependencies } from '../dependencies';
import { submitReport } from './submit-report';

export function registerReportRoutes(app: App, dependencies: Dependencies): void {
  // One route per type, so that the OpenAPI document gives each type's content.
  for (const { entries } of TypedContentSchema.options) {
    const type = entries.type.literal;
    app.put(
      `/projects/:projectId/reports/${type}/:reportId`,
      {
        schema: {
          summary: `Submit a report of type ${type}`,
          params: ReportParamsSchema,
          body: createSubmissionSchema(type, entries.content),
          response: { 200: ReceiptSchema },
        },
      },
      ({ member, params, body }) => submitReport(dependencies, member, { ...body, id: params.reportId, type }),
    );
  }
}
