import { createHash } from 'node:crypto';
import { createReadStream, type Stats } from 'node:fs';
import { mkdir, open, rename, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

/** Holds bytes that are not verified yet. Verified files are under `org/project/report/uuid`. */
export function getIncomingDirectory(mediaDirectory: string): string {
  return path.join(mediaDirectory, 'incoming');
}

export async function statIfExists(file: string): Promise<Stats | undefined> {
  try {
    return await stat(file);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
    throw error;
  }
}

/** Returns 0 for a missing file. */
export async function getFileSizeBytes(file: string): Promise<number> {
  return (await statIfExists(file))?.size ?? 0;
}

export async function calculateSha256(file: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(file), hash);
  return hash.digest('hex');
}

async function syncToDisk(fileOrDirectory: string): Promise<void> {
  const handle = await open(fileOrDirectory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Moves `sourceFile` to `key`. Its content and every directory entry on its path survive a power cut afterwards. */
export async function storeDurably(mediaDirectory: string, sourceFile: string, key: string): Promise<void> {
  const storedFile = path.join(mediaDirectory, key);
  await syncToDisk(sourceFile);
  await mkdir(path.dirname(storedFile), { recursive: true });
  await rename(sourceFile, storedFile);

  const segments = key.split('/');
  const directories = segments.map((_segment, depth) => path.join(mediaDirectory, ...segments.slice(0, depth)));
  await Promise.all(directories.map(syncToDisk));
}
