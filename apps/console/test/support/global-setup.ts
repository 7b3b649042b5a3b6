import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { startTemporaryServer } from '../../../server/dev/start-temporary-server';

const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../../../..');

/** Builds the console for production, and starts one server that serves it to every test file. */
export default async function startConsoleServer(project) {
  // Vitest sets NODE_ENV to `test`, with which Vite would bundle React's development build.
  await promisify(execFile)('npm', ['run', 'build'], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, NODE_ENV: 'production' },
  });
  const { stop, ...server } = await startTemporaryServer(REPOSITORY_DIRECTORY);
  project.provide('server', server);
  return stop;
}
