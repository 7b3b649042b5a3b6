import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '../service-adapters';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareDestination(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Turns the exception of a synchronous native call into a rejection. */
export function runAsync<Result>(runCall: () => Result): Promise<Result> {
  return Promise.resolve().then(runCall);
}

export const fileStore: FileStore = {
  getUri: (path) => getFile(path).uri,

  writeCacheFile(bytes) {
    const file = new File(Paths.cache, randomUUID());
    file.write(bytes);
    return file.uri;
  },

  async moveFromCache(sourceUri, path) {
    await new File(sourceUri).move(prepareDestination(path), { overwrite: true });
  },

  async copyFile(sourcePath, path) {
    await getFile(sourcePath).copy(prepareDestination(path));
  },

  deleteFile: (path) =>
    runAsync(() => {
      const file = getFile(path);
      if (file.exists) file.delete();
    }),

  listFileNames: (directoryPath) =>
    runAsync(() => {
      const directory = new Directory(Paths.document, directoryPath);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    }),

  getSizeBytes: (uri) =>
    runAsync(() => {
      const file = new File(uri);
      return file.exists ? file.size : null;
    }),

  async calculateSha256(uri) {
    const hash = await digest(CryptoDigestAlgorithm.SHA256, await new File(uri).bytes());
    return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
};
