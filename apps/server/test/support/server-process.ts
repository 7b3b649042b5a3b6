import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { onTestFinished } from 'vitest';
import { startSmtpServer } from './smtp-server';
import { databaseUrl, dependencies } from './test-server';

export const APPLICATION_NAME = 'server-process';

/** Runs the production entry on the test file's database and media directory, until the test ends. */
export async function startServerProcess(variables = {}) {
  const smtpServer = await startSmtpServer();
  onTestFinished(smtpServer.stop);
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: path.resolve(import.meta.dirname, '../..'),
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      PGAPPNAME: APPLICATION_NAME,
      MEDIA_DIRECTORY: dependencies.mediaDirectory,
      JWT_SECRET: dependencies.jwtSecret,
      PUBLIC_URL: dependencies.publicUrl,
      SMTP_URL: smtpServer.url,
      TRUSTED_PROXIES: '127.0.0.1',
      MAIL_FROM: 'reports@example.com',
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      ...variables,
    },
  });
  const exit = once(child, 'close');
  async function sendSignal(signalName) {
    child.kill(signalName);
    const [exitCode] = await exit;
    return exitCode;
  }
  onTestFinished(() => sendSignal('SIGKILL'));

  const logLines = [];
  const url = await new Promise((resolve, reject) => {
    child.once('exit', (exitCode) => reject(new Error(`The server exited with code ${exitCode} before it listened`)));
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      const address = /^Server listening at (\S+)/.exec(JSON.parse(line).msg)?.[1];
      if (address) resolve(address);
    });
  });
  return { url, logLines, mails: smtpServer.messages, sendSignal };
}
