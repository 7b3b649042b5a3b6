import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

export const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const APP_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'apps/mobile');

const CLI_PATH = createRequire(path.join(APP_DIRECTORY, 'package.json')).resolve('expo/bin/cli');

export async function runExpo(projectDirectory: string, cliArguments: string[]): Promise<void> {
  await promisify(execFile)(process.execPath, [CLI_PATH, ...cliArguments], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://reports.example.com',
    },
  });
}
