import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from '../../../../scripts/chromium';
import { startTemporaryServer } from '../../../server/dev/start-temporary-server';

const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../../../..');

/** Builds the console for production, and starts one server and one browser for all test files. */
export default async function startServerAndBrowser(project) {
  // Vitest sets NODE_ENV to `test`, with which Vite would bundle React's development build.
  await promisify(execFile)('npm', ['run', 'build'], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, NODE_ENV: 'production' },
  });
  const browserServer = await chromium.launchServer({ ...getChromiumLaunchOptions(), host: '127.0.0.1' });
  const { stop: stopServer, ...server } = await startTemporaryServer(REPOSITORY_DIRECTORY);
  project.provide('browserEndpoint', browserServer.wsEndpoint());
  project.provide('server', server);
  return async () => {
    await browserServer.close();
    await stopServer();
  };
}
