import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { App } from '../../http/validation';
import type { Dependencies } from '../dependencies';
import { registerConsoleSessionRoutes } from './session-routes';

const BUILD_DIRECTORY = path.resolve(import.meta.dirname, '../../../../console/dist');

export function registerConsoleRoutes(app: App, dependencies: Dependencies): void {
  registerConsoleSessionRoutes(app, dependencies);

  // An asset's name contains the hash of its content. In development Vite serves the console, and no build exists.
  app.register(fastifyStatic, {
    root: path.join(BUILD_DIRECTORY, 'assets'),
    prefix: '/console/assets/',
    maxAge: '1y',
    immutable: true,
    suppressWarning: true,
  });

  // The browser's router resolves every other path.
  app.get('/console/*', { schema: { hide: true } }, (_request, reply) =>
    reply.sendFile('index.html', BUILD_DIRECTORY, { maxAge: 0, immutable: false }),
  );
  for (const url of ['/', '/console']) {
    app.get(url, { schema: { hide: true } }, (_request, reply) => reply.redirect('/console/'));
  }
}
