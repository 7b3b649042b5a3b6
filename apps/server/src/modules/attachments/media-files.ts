import { createHash } from 'node:crypto';
import { createReadStream, type Stats } from 'node:fs';
import { type FileHandle, mkdir, open, rename, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

/** Attachments hold health data, so other accounts on the host cannot read them. */
export const FILE_MODE = 0o640;
const COPY_BUFFER_BYTES = 512 * 1024;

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

/** Copies `source` to a new file that is synced to disk, and returns the SHA-256 of the bytes that it wrote. */
export async function copyAndHash(source: FileHandle, copyPath: string): Promise<string> {
  const hash = createHash('sha256');
  const buffer = Buffer.allocUnsafe(COPY_BUFFER_BYTES);
  const copy = await open(copyPath, 'wx', FILE_MODE);
  try {
    let position = 0;
    while (true) {
      const { bytesRead } = await source.read({ buffer, position });
      if (bytesRead === 0) break;
      const chunk = buffer.subarray(0, bytesRead);
      hash.update(chunk);
      await copy.appendFile(chunk);
      position += bytesRead;
    }
    await copy.sync();
  } finally {
    await copy.close();
  }
  return hash.digest('hex');
}

async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Makes every directory entry on the path of `key` durable. */
export async function syncParentDirectories(mediaDirectory: string, key: string): Promise<void> {
  const segments = key.split('/');
  const directories = segments.map((_segment, depth) => path.join(mediaDirectory, ...segments.slice(0, depth)));
  await Promise.all(directories.map(syncDirectory));
}

/** Moves `sourceFile`, whose content is synced already, to `key`. */
export async function storeDurably(mediaDirectory: string, sourceFile: string, key: string): Promise<void> {
  const storedFile = path.join(mediaDirectory, key);
  await mkdir(path.dirname(storedFile), { recursive: true });
  await rename(sourceFile, storedFile);
  await syncParentDirectories(mediaDirectory, key);
}
