import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAndroidProject } from './android-project';
import { checkBundles } from './bundles';
import { checkIosProject } from './ios-project';
import { generateNativeProjects } from './prebuild';

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'check-mobile-'));
try {
  const projectDirectory = path.join(temporaryDirectory, 'project');
  await generateNativeProjects(projectDirectory);
  await checkIosProject(projectDirectory);
  await checkAndroidProject(projectDirectory);
  await checkBundles(path.join(temporaryDirectory, 'export'));
} finally {
  await rm(temporaryDirectory, { recursive: true });
}
