import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

// Node and TypeScript disagree about the default import of this CommonJS package.
const plist = (createRequire(import.meta.url)('@expo/plist') as typeof import('@expo/plist')).default;

const EXPECTED_PERMISSION_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

interface InfoPlist {
  UIBackgroundModes?: string[];
  BGTaskSchedulerPermittedIdentifiers?: string[];
  NSAppTransportSecurity?: Record<string, unknown>;
  UIFileSharingEnabled?: boolean;
}

async function readExplanation(appDirectory: string, locale: string, key: string): Promise<string> {
  const strings = await readFile(path.join(appDirectory, `Supporting/${locale}.lproj/InfoPlist.strings`), 'utf8');
  const explanation = new RegExp(`^${key} = "(.+)";$`, 'm').exec(strings)?.[1];
  assert.ok(explanation, `${key} has no text for locale ${locale}`);
  return explanation;
}

async function checkPermissions(appDirectory: string, infoPlist: InfoPlist): Promise<void> {
  const permissionKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(permissionKeys.sort(), EXPECTED_PERMISSION_KEYS);
  for (const key of permissionKeys) {
    const englishText = await readExplanation(appDirectory, 'en', key);
    assert.notEqual(await readExplanation(appDirectory, 'es', key), englishText, `${key} is not translated`);
  }
}

export async function checkIosProject(projectDirectory: string): Promise<void> {
  const appDirectory = path.join(projectDirectory, 'ios/FieldReporting');
  const infoPlist = plist.parse(await readFile(path.join(appDirectory, 'Info.plist'), 'utf8')) as InfoPlist;
  const appDelegate = await readFile(path.join(appDirectory, 'AppDelegate.swift'), 'utf8');

  await checkPermissions(appDirectory, infoPlist);
  assert.ok(infoPlist.UIBackgroundModes?.includes('processing'), 'UIBackgroundModes lacks processing');
  assert.deepEqual(infoPlist.BGTaskSchedulerPermittedIdentifiers, ['com.expo.modules.backgroundtask.processing']);
  assert.deepEqual(
    { ...infoPlist.NSAppTransportSecurity },
    { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
  );
  assert.ok(!infoPlist.UIFileSharingEnabled, 'UIFileSharingEnabled exposes the documents directory');
  assert.ok(appDelegate.includes('isExcludedFromBackup = true'), 'AppDelegate.swift lacks the backup exclusion');

  console.log('ios project: expected permissions in both languages, background task, no cleartext, no backup');
}
