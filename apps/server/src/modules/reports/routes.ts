import { canSubmitReport } from '@field-reporting/domain/permissions';
import { ReportDetailSchema } from '@field-reporting/domain/reports/report';
import { TypedContentSchema } from '@field-reporting/domain/reports/report-content';
import { createSubmissionSchema, ReceiptSchema } from '@field-reporting/domain/reports/submission';
import { ApiError } from '../../http/api-error';
import { FORBIDDEN } from '../../http/errors';
import { ReportParamsSchema } from '../../http/params';
import type { App } from '../../http/validation';
import type { Dependencies } from '../dependencies';
import { listRevisions, requireReadableReport } from './report-repository';
import { submitReport } from './submit-report';

/** Holds 500 points, each with the longest comment and 20 attachments. Other types fit the default limit. */
const MAX_INSPECTION_BODY_BYTES = 16 * 1024 * 1024;

export function registerReportRoutes(app: App, dependencies: Dependencies): void {
  // One route per type, so that the OpenAPI document gives each type's content.
  for (const { entries } of TypedContentSchema.options) {
    const type = entries.type.literal;
    app.put(
      `/projects/:projectId/reports/${type}/:reportId`,
      {
        bodyLimit: type === 'inspection' ? MAX_INSPECTION_BODY_BYTES : undefined,
        preValidation({ member: { role } }, _reply, done) {
          if (!canSubmitReport(role, type)) throw new ApiError(FORBIDDEN, `Role ${role} cannot submit type ${type}`);
          done();
        },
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

  app.get(
    '/projects/:projectId/reports/:reportId',
    {
      schema: {
        summary: 'Get a report with its revisions',
        params: ReportParamsSchema,
        response: { 200: ReportDetailSchema },
      },
    },
    async ({ member, params }) => {
      const report = await requireReadableReport(dependencies.database, member, params.reportId);
      return { ...report, revisions: await listRevisions(dependencies.database, report) };
    },
  );
}
