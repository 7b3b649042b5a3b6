import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { appendFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { buildDatabaseUrl, dropDatabase } from './local-postgres';

export interface TemporaryServer {
  url: string;
  databaseUrl: string;
  mediaDirectory: string;
  /** The server's standard output, for `readSignInCode`. */
  outputFile: string;
  stop: () => Promise<void>;
}

/** Runs the dev server as a child process on loopback, with its own database and media directory. */
export async function startTemporaryServer(repositoryDirectory: string): Promise<TemporaryServer> {
  const databaseName = `field_reporting_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = buildDatabaseUrl(databaseName);
  const directory = mkdtempSync(path.join(tmpdir(), 'field-reporting-'));
  const mediaDirectory = path.join(directory, 'media');
  const outputFile = path.join(directory, 'server.log');

  const child = spawn(process.execPath, ['--import', 'tsx', 'apps/server/dev/main.ts'], {
    cwd: repositoryDirectory,
    env: { ...process.env, DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory, HOST: '127.0.0.1', PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    child.once('exit', (exitCode) => reject(new Error(`The server exited with code ${exitCode} before it listened`)));
    createInterface(child.stdout).on('line', (line) => {
      appendFileSync(outputFile, `${line}\n`);
      const address = /^Server listening at (\S+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
  });

  async function stopServer(): Promise<void> {
    child.kill();
    await exit;
    await dropDatabase(databaseName);
    rmSync(directory, { recursive: true });
  }
  return { url, databaseUrl, mediaDirectory, outputFile, stop: stopServer };
}
