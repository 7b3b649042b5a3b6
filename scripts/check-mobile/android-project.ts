import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import configPlugins, { type AndroidManifest } from 'expo/config-plugins.js';

const { AndroidConfig, XML } = configPlugins;

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
];

type ExtractionRules = Record<string, { exclude?: { $: { domain: string; path: string } }[] }[] | undefined>;

/** Gradle merges these into the app's manifest. */
async function readLibraryManifests(projectDirectory: string): Promise<AndroidManifest[]> {
  const packageText = await readFile(path.join(projectDirectory, 'package.json'), 'utf8');
  const { dependencies } = JSON.parse(packageText) as { dependencies: Record<string, string> };
  const manifestPaths = Object.keys(dependencies)
    .map((name) => path.join(projectDirectory, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
  return Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
}

function listMergedPermissions(manifests: AndroidManifest[]): string[] {
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []).map((entry) => entry.$);
  const names = new Set(entries.map((entry) => entry['android:name']));
  for (const entry of entries) {
    if (entry['tools:node'] === 'remove') names.delete(entry['android:name']);
  }
  return [...names].sort();
}

async function checkExtractionRules(rulesPath: string): Promise<void> {
  const rules = (await XML.readXMLAsync({ path: rulesPath }))['data-extraction-rules'] as ExtractionRules;
  for (const section of ['cloud-backup', 'device-transfer']) {
    const isExcluded = rules[section]?.[0]?.exclude?.some(({ $ }) => $.domain === 'file' && $.path === '.');
    assert.ok(isExcluded, `${section} does not exclude the files directory`);
  }
}

export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const mainDirectory = path.join(projectDirectory, 'android/app/src/main');
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(mainDirectory, 'AndroidManifest.xml'),
  );
  const attributes = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$;

  const libraryManifests = await readLibraryManifests(projectDirectory);
  assert.deepEqual(listMergedPermissions([manifest, ...libraryManifests]), EXPECTED_PERMISSIONS);
  assert.equal(attributes['android:usesCleartextTraffic'], 'false', 'android:usesCleartextTraffic is not false');
  assert.equal(attributes['android:allowBackup'], 'false', 'android:allowBackup is not false');
  assert.equal(attributes['android:dataExtractionRules'], '@xml/data_extraction_rules');
  await checkExtractionRules(path.join(mainDirectory, 'res/xml/data_extraction_rules.xml'));

  console.log('android project: expected permissions, no cleartext, no backup, no device transfer');
}
