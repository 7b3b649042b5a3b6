import { ProjectParamsSchema } from '../../http/params';
import { type App, parseInput } from '../../http/validation';
import type { Dependencies } from '../dependencies';
import { requireProject } from './projects';
import { registerAccountRoutes } from './routes/account-routes';
import { registerActivityRoutes } from './routes/activity-routes';
import { registerArchiveRoutes } from './routes/archive-routes';
import { registerChecklistRoutes } from './routes/checklist-routes';
import { registerInspectionRoutes } from './routes/inspection-routes';
import { registerLocationRoutes } from './routes/location-routes';
import { registerManifestRoutes } from './routes/manifest-routes';
import { registerMemberRoutes } from './routes/member-routes';
import { registerProjectListRoutes, registerProjectRoutes } from './routes/project-routes';
import { registerWeatherRecordRoutes } from './routes/weather-record-routes';

export function registerAdminRoutes(app: App, { database }: Dependencies): void {
  registerAccountRoutes(app, database);
  registerProjectListRoutes(app, database);

  app.register((projectScope: App, _options, done) => {
    projectScope.addHook('onRequest', async ({ caller, params }) => {
      await requireProject(database, caller.orgId, parseInput(ProjectParamsSchema, params).projectId);
    });
    registerProjectRoutes(projectScope, database);
    registerMemberRoutes(projectScope, database);
    registerLocationRoutes(projectScope, database);
    registerChecklistRoutes(projectScope, database);
    registerInspectionRoutes(projectScope, database);
    registerManifestRoutes(projectScope, database);
    registerActivityRoutes(projectScope, database);
    registerWeatherRecordRoutes(projectScope, database);
    registerArchiveRoutes(projectScope, database);
    done();
  });
}
