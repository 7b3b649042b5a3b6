import { createListSchema, DateRangeSchema } from '@field-reporting/domain/admin/records';
import { WeatherRecordSchema } from '@field-reporting/domain/admin/weather';
import type { Database } from '../../../database/database';
import { ProjectParamsSchema } from '../../../http/params';
import type { App } from '../../../http/validation';
import { editProject } from '../transactions';
import { deleteWeatherRecord, listWeatherRecords, saveWeatherRecord } from '../weather-records';
import { DayParamsSchema } from './params';

export function registerWeatherRecordRoutes(app: App, database: Database): void {
  app.get(
    '/admin/projects/:projectId/weather',
    {
      schema: {
        summary: 'List the weather records in a date range',
        params: ProjectParamsSchema,
        querystring: DateRangeSchema,
        response: { 200: createListSchema(WeatherRecordSchema) },
      },
    },
    async ({ params, query }) => ({ items: await listWeatherRecords(database, params.projectId, query) }),
  );

  app.post(
    '/admin/projects/:projectId/weather',
    {
      schema: {
        summary: "Create or replace one day's weather record",
        params: ProjectParamsSchema,
        body: WeatherRecordSchema,
      },
    },
    async ({ params, body }, reply) => {
      await editProject(database, params.projectId, (write) => saveWeatherRecord(write, body));
      return reply.code(204).send();
    },
  );

  app.delete(
    '/admin/projects/:projectId/weather/:date',
    { schema: { summary: "Delete one day's weather record", params: DayParamsSchema } },
    async ({ params }, reply) => {
      await editProject(database, params.projectId, (write) => deleteWeatherRecord(write, params.date));
      return reply.code(204).send();
    },
  );
}
