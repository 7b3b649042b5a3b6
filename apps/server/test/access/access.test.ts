import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { expect, test } from 'vitest';
import { buildApp } from '../../src/build-app';
import { app, dependencies } from '../support/test-server';
import { ACCESS_TABLE, STATIC_ROUTES } from './access-table';
import { callRoute, createFixture, EVERYONE } from './fixture';

/** Asks fastify itself, so that no route can be overlooked. It derives each HEAD route from a GET route. */
async function listRegisteredRoutes() {
  const routes = [];
  const collectRoutes = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => routes.push(...[method].flat().map((name) => `${name} ${url}`)));
  subscribe('fastify.initialization', collectRoutes);
  const inspectedApp = await buildApp(dependencies);
  await inspectedApp.ready();
  await inspectedApp.close();
  unsubscribe('fastify.initialization', collectRoutes);
  return routes.filter((route) => !route.startsWith('HEAD '));
}

function describeOutcome({ statusCode, body }) {
  if (statusCode < 400) return 'allowed';
  return [401, 403, 404].includes(statusCode) ? 'refused' : `${statusCode} ${body}`;
}

test('the access table has every route', async () => {
  const tableRoutes = [...ACCESS_TABLE.map(({ route }) => route), ...STATIC_ROUTES];

  expect(new Set(tableRoutes)).toEqual(new Set(await listRegisteredRoutes()));
});

test("/openapi.json describes every route but the console's pages", async () => {
  const { paths } = (await app.inject('/openapi.json')).json();

  const describedRoutes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`),
  );
  const pageRoutes = ['GET /', 'GET /console', ...STATIC_ROUTES];
  expect(new Set([...describedRoutes, ...pageRoutes])).toEqual(new Set(await listRegisteredRoutes()));
});

for (const { route, allowedCallers, buildRequest } of ACCESS_TABLE) {
  test(`${route} admits only [${allowedCallers}]`, async () => {
    const fixture = await createFixture();
    // Refused callers go first, while the request is still one that would succeed.
    const refusedCallers = EVERYONE.filter((name) => !allowedCallers.includes(name));

    for (const name of [...refusedCallers, ...allowedCallers]) {
      const caller = fixture.callers[name];
      const response = await callRoute(fixture, caller, route, await buildRequest(fixture, caller));
      expect.soft(describeOutcome(response), name).toBe(allowedCallers.includes(name) ? 'allowed' : 'refused');
    }
  });
}
