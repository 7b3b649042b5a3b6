// A child process of main.ts, with its own server. It answers each seed that it receives with that run's outcome.
import { inspect } from 'node:util';
import { PrivateServer } from '../services/support/private-server';
import { simulateRun } from './simulate';

const RUN_TIME_LIMIT_MS = 300_000;

const server = new PrivateServer();
const startup = server.start();

process.on('message', async (seed) => {
  await startup;
  process.send(
    await simulateRun(server, seed, RUN_TIME_LIMIT_MS).catch((error) => ({
      violation: `${error.message}\n\n${inspect(error.cause)}`,
    })),
  );
});
process.on('disconnect', () => startup.then(() => server.stop()));
// Ctrl-C reaches every process. The parent then disconnects, which lets this one drop its database.
process.on('SIGINT', () => {});
