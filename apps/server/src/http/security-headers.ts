import helmet from 'helmet';
import type { App } from './validation';

export function registerSecurityHeaders(app: App): void {
  // @fastify/helmet would build this middleware again for every request.
  const setSecurityHeaders = helmet({
    contentSecurityPolicy: {
      directives: {
        // Mantine writes inline styles, and the console shows attachments from blob: URLs.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        frameAncestors: ["'none'"],
        // Every source is 'self', so there is nothing to upgrade.
        upgradeInsecureRequests: null,
      },
    },
  });

  // Reports hold health data, which must not stay in a proxy's or a shared browser's cache.
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('Cache-Control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
}
