import { randomUUID } from 'node:crypto';
import type { ServerOptions } from 'node:https';
import compress from '@fastify/compress';
import fastify, { type FastifyServerOptions } from 'fastify';
import { registerErrorHandler, sendError } from './http/error-handler';
import { RequestLogController } from './http/logging';
import { registerOpenApi } from './http/openapi';
import { registerSecurityHeaders } from './http/security-headers';
import { type App, registerValidation } from './http/validation';
import { registerRateLimit } from './modules/auth/rate-limit';
import type { Dependencies } from './modules/dependencies';
import { registerRoutes } from './register-routes';

const MAX_BODY_BYTES = 1024 * 1024;
/** A request has no overall deadline, because an upload over a weak link can take an hour. */
const IDLE_CONNECTION_TIMEOUT_MS = 120_000;

/** Builds the HTTP application without listening. Production, development and tests all use it. */
export async function buildApp(
  dependencies: Dependencies,
  serverOptions: FastifyServerOptions & { https?: ServerOptions } = {},
): Promise<App> {
  const options: FastifyServerOptions = {
    bodyLimit: MAX_BODY_BYTES,
    connectionTimeout: IDLE_CONNECTION_TIMEOUT_MS,
    frameworkErrors: sendError,
    genReqId: () => randomUUID(),
    logController: new RequestLogController(),
    ...serverOptions,
  };
  const app: App = fastify(options).withTypeProvider();
  registerValidation(app);
  registerErrorHandler(app);
  registerSecurityHeaders(app);
  await registerRateLimit(app);
  await app.register(compress, { globalDecompression: false });
  await registerOpenApi(app, dependencies.publicUrl);
  registerRoutes(app, dependencies);
  return app;
}
