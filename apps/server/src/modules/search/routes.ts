import { ReportFilterSchema, ReportPageSchema } from '@field-reporting/domain/reports/report-filter';
import * as v from 'valibot';
import { ProjectParamsSchema } from '../../http/params';
import type { App } from '../../http/validation';
import type { Dependencies } from '../dependencies';
import { CursorSchema } from './list-position';
import { searchReports } from './search-reports';

export function registerSearchRoutes(app: App, { database }: Dependencies): void {
  app.get(
    '/projects/:projectId/report-search',
    {
      schema: {
        summary: 'List the reports that match a filter, newest first',
        params: ProjectParamsSchema,
        querystring: v.object({ ...ReportFilterSchema.entries, cursor: v.optional(CursorSchema) }),
        response: { 200: ReportPageSchema },
      },
    },
    ({ member, query: { cursor, ...filter } }) => searchReports(database, member, filter, cursor),
  );
}
