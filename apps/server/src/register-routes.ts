import type { App } from './http/validation';
import { registerAdminRoutes } from './modules/admin/routes';
import { registerAlertRoutes } from './modules/alerts/routes';
import {
  registerDownloadRoute,
  registerUploadContentRoute,
  registerUploadStartRoute,
} from './modules/attachments/routes';
import { addAdminGuard, addMembershipGuard, addSignInGuard } from './modules/auth/guards';
import { registerAuthRoutes } from './modules/auth/routes';
import { registerConsoleRoutes } from './modules/console/routes';
import type { Dependencies } from './modules/dependencies';
import { registerExportRoutes } from './modules/exports/routes';
import { registerFollowUpRoutes } from './modules/follow-up/routes';
import { registerHealthRoute } from './modules/health/routes';
import { registerImportRoutes } from './modules/imports/routes';
import { registerMeRoutes } from './modules/me/routes';
import { registerReportRoutes } from './modules/reports/routes';
import { registerSearchRoutes } from './modules/search/routes';
import { registerStatisticsRoutes } from './modules/statistics/routes';
import { registerSyncRoutes } from './modules/sync/routes';
import { registerWeatherRoutes } from './modules/weather/routes';

/** Each `register` call is a fastify scope, whose guards apply to every route in it. */
export function registerRoutes(app: App, dependencies: Dependencies): void {
  app.register((publicScope: App, _options, done) => {
    registerHealthRoute(publicScope, dependencies);
    registerAuthRoutes(publicScope, dependencies);
    registerConsoleRoutes(publicScope, dependencies);
    done();
  });

  app.register((uploadScope: App, _options, done) => {
    registerUploadContentRoute(uploadScope, dependencies);
    done();
  });

  app.register((signedInScope: App, _options, done) => {
    addSignInGuard(signedInScope, dependencies);
    registerMeRoutes(signedInScope, dependencies);
    registerUploadStartRoute(signedInScope, dependencies);
    done();
  });

  app.register((memberScope: App, _options, done) => {
    addSignInGuard(memberScope, dependencies);
    addMembershipGuard(memberScope);
    registerSyncRoutes(memberScope, dependencies);
    registerReportRoutes(memberScope, dependencies);
    registerDownloadRoute(memberScope, dependencies);
    registerFollowUpRoutes(memberScope, dependencies);
    registerAlertRoutes(memberScope, dependencies);
    registerSearchRoutes(memberScope, dependencies);
    registerStatisticsRoutes(memberScope, dependencies);
    registerExportRoutes(memberScope, dependencies);
    registerWeatherRoutes(memberScope, dependencies);
    done();
  });

  app.register((adminScope: App, _options, done) => {
    addSignInGuard(adminScope, dependencies);
    addAdminGuard(adminScope);
    registerAdminRoutes(adminScope, dependencies);
    registerImportRoutes(adminScope, dependencies);
    done();
  });
}
