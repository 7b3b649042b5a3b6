import { cp, symlink } from 'node:fs/promises';
import path from 'node:path';
import { APP_DIRECTORY, REPOSITORY_DIRECTORY, runExpo } from './expo-cli';

const CONFIGURATION_ENTRIES = ['package.json', 'app.config.ts', 'assets', 'locales', 'plugins'];

/** Generates `ios/` and `android/` from a copy of the configuration, because prebuild also edits package.json. */
export async function generateNativeProjects(projectDirectory: string): Promise<void> {
  for (const entry of CONFIGURATION_ENTRIES) {
    await cp(path.join(APP_DIRECTORY, entry), path.join(projectDirectory, entry), { recursive: true });
  }
  const moduleDirectory = path.join(REPOSITORY_DIRECTORY, 'node_modules');
  await symlink(moduleDirectory, path.join(projectDirectory, 'node_modules'), 'junction');
  await runExpo(projectDirectory, ['prebuild', '--no-install']);
}
