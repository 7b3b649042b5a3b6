import helmet from '@fastify/helmet';
import type { App } from './validation';

export async function registerSecurityHeaders(app: App): Promise<void> {
  await app.register(helmet, {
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
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('Cache-Control', 'no-store');
    done();
  });
}
