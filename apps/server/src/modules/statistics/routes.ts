import { StatisticsQuerySchema, StatisticsSchema } from '@field-reporting/domain/statistics/statistics';
import { ProjectParamsSchema } from '../../http/params';
import type { App } from '../../http/validation';
import { requirePermission } from '../auth/caller';
import type { Dependencies } from '../dependencies';
import { loadStatistics } from './load-statistics';

export function registerStatisticsRoutes(app: App, { database }: Dependencies): void {
  app.get(
    '/projects/:projectId/statistics',
    {
      schema: {
        summary: 'Get the statistics of a month and of the 12 months that end with it',
        params: ProjectParamsSchema,
        querystring: StatisticsQuerySchema,
        response: { 200: StatisticsSchema },
      },
    },
    ({ member, query }) => {
      requirePermission(member, 'readStatistics');
      return loadStatistics(database, member, query.month);
    },
  );
}
