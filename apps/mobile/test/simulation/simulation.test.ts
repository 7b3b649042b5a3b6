import { afterAll, beforeAll, expect, test } from 'vitest';
import { PrivateServer } from '../services/support/private-server';
import { simulateRun } from './simulate';

const SEEDS = [3, 5, 6, 7, 8, 14, 17, 22];
const RUN_TIME_LIMIT_MS = 50_000;

const server = new PrivateServer();
beforeAll(() => server.start());
afterAll(() => server.stop());

test.each(SEEDS)('keeps the guarantee through the faults of seed %i', async (seed) => {
  const { submissionCount } = await simulateRun(server, seed, RUN_TIME_LIMIT_MS);

  expect(submissionCount).toBeGreaterThan(0);
});
