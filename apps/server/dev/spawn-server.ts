import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

const DEFAULT_VARIABLES = {
  HOST: '127.0.0.1',
  PORT: '0',
  TRUSTED_PROXIES: '127.0.0.1',
  PUBLIC_URL: 'https://reports.example.com',
  MAIL_FROM: 'reports@example.com',
  LOG_LEVEL: 'info',
};

export interface ServerProcess {
  url: string;
  pid: number;
  /** The log after the listening line. It is discarded unless the caller adds a `data` listener. */
  log: Readable;
  /** Sends the signal, and returns the exit code. */
  stop: (signalName?: NodeJS.Signals) => Promise<number | null>;
}

async function readListeningUrl(log: Readable): Promise<string | undefined> {
  const lines = createInterface(log);
  let url: string | undefined;
  for await (const line of lines) {
    url = /Server listening at ([^"]+)/.exec(line)?.[1];
    if (url) break;
  }
  lines.close();
  return url;
}

/** Runs the production entry as `npm start` does, on a free loopback port. */
export async function spawnServer(variables: Record<string, string>): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'apps/server/src/main.ts'], {
    cwd: path.resolve(import.meta.dirname, '../../..'),
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, ...DEFAULT_VARIABLES, ...variables },
  });
  const exit = once(child, 'close');
  async function stopServer(signalName: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signalName);
    await exit;
    return child.exitCode;
  }

  const url = await readListeningUrl(child.stdout);
  if (!url || !child.pid) throw new Error('The server exited before it listened');
  return { url, pid: child.pid, log: child.stdout.resume(), stop: stopServer };
}
