import { WeatherSchema } from '@field-reporting/domain/weather/weather';
import { ProjectParamsSchema } from '../../http/params';
import type { App } from '../../http/validation';
import type { Dependencies } from '../dependencies';
import { getWeather } from './get-weather';

export function registerWeatherRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    '/projects/:projectId/weather',
    {
      schema: {
        summary: "Get the forecast for the project's site",
        params: ProjectParamsSchema,
        response: { 200: WeatherSchema },
      },
    },
    ({ member, log }) => getWeather(dependencies, member.projectId, log),
  );
}
