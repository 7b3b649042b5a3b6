import cors from '@fastify/cors';
import type { App } from '../src/http/validation';

const PREVIEW_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** The browser preview runs on another port, so its requests are cross-origin. */
export async function allowPreviewRequests(app: App): Promise<void> {
  await app.register(cors, { origin: PREVIEW_ORIGIN, methods: '*', exposedHeaders: ['Date'] });
  // The guards answer 401 and 403 before the plugin's hook runs, which the browser would report as a network error.
  app.addHook('onError', ({ headers: { origin = '' } }, reply, _error, done) => {
    if (PREVIEW_ORIGIN.test(origin)) reply.header('access-control-allow-origin', origin);
    done();
  });
}
