import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { APP_DIRECTORY, runExpo } from './expo-cli';

const MAX_BUNDLE_BYTES = 7_000_000;
const HERMES_MAGIC_HEX = 'c61fbc03c103191f';
const DEV_SOURCE_PATTERN = /\/apps\/mobile\/(dev|test)\/|\/apps\/(mobile-preview|server)\/|\/node_modules\/sql\.js\//;

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string }>;
}

async function readJson<Value>(filePath: string): Promise<Value> {
  return JSON.parse(await readFile(filePath, 'utf8')) as Value;
}

async function checkBundle(platform: string, bundlePath: string): Promise<void> {
  const bundle = await readFile(bundlePath);
  assert.equal(bundle.toString('hex', 0, 8), HERMES_MAGIC_HEX, `The ${platform} bundle is not Hermes bytecode`);
  assert.ok(
    bundle.length < MAX_BUNDLE_BYTES,
    `The ${platform} bundle has ${bundle.length} bytes, which exceeds the limit of ${MAX_BUNDLE_BYTES}`,
  );

  const { sources } = await readJson<{ sources: string[] }>(`${bundlePath}.map`);
  // Also shows that the source map writes paths in the form that DEV_SOURCE_PATTERN expects.
  assert.ok(
    sources.some((source) => source.includes('/apps/mobile/src/platform/expo/')),
    `The ${platform} bundle lacks the Expo adapters`,
  );
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  assert.equal(devSources.length, 0, `The ${platform} bundle contains development code: ${devSources.join(', ')}`);

  console.log(`${platform} bundle: ${(bundle.length / 1e6).toFixed(2)} MB of Hermes bytecode, no development code`);
}

export async function checkBundles(outputDirectory: string): Promise<void> {
  await runExpo(APP_DIRECTORY, ['export', '--source-maps', '--output-dir', outputDirectory]);
  const { fileMetadata } = await readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
  for (const platform of ['ios', 'android'] as const) {
    await checkBundle(platform, path.join(outputDirectory, fileMetadata[platform].bundle));
  }
}
