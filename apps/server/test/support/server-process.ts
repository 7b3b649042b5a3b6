import { onTestFinished } from 'vitest';
import { startSmtpServer } from '../../dev/smtp-server';
import { spawnServer } from '../../dev/spawn-server';
import { databaseUrl, dependencies } from './test-server';

export const APPLICATION_NAME = 'server-process';

/** Runs the production entry on the test file's database and media directory, until the test ends. */
export async function startServerProcess(variables = {}) {
  const smtpServer = await startSmtpServer();
  onTestFinished(smtpServer.stop);
  const { url, log, stop } = await spawnServer({
    DATABASE_URL: databaseUrl,
    PGAPPNAME: APPLICATION_NAME,
    MEDIA_DIRECTORY: dependencies.mediaDirectory,
    JWT_SECRET: dependencies.jwtSecret,
    SMTP_URL: smtpServer.url,
    ...variables,
  });
  onTestFinished(() => stop('SIGKILL'));

  const logChunks = [];
  log.on('data', (chunk) => logChunks.push(chunk));
  return { url, smtpServer, stop, readLog: () => logChunks.join('') };
}
