import fastify, { type FastifyServerOptions } from 'fastify';
import { registerErrorHandler } from './http/error-handler';
import { type App, registerValidation } from './http/validation';
import type { Dependencies } from './modules/dependencies';
import { registerRoutes } from './register-routes';

/** Builds the HTTP application without listening. Production, development and tests all use it. */
export async function buildApp(dependencies: Dependencies, serverOptions: FastifyServerOptions = {}): Promise<App> {
  const app: App = fastify(serverOptions).withTypeProvider();
  registerValidation(app);
  registerErrorHandler(app);
  await app.register(import('@fastify/compress'));
  registerRoutes(app, dependencies);
  return app;
}
