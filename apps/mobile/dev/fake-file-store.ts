import type { FileStore } from '../src/platform/service-adapters';

const CACHE_DIRECTORY = 'file:///cache/';

export class FakeFileStore implements FileStore {
  readonly bytesByUri = new Map<string, Uint8Array<ArrayBuffer>>();
  private dataDirectory = 'file:///data/';

  /** Returns the URI of a new file, as the camera and the pickers do. */
  writeCacheFile(bytes: Uint8Array<ArrayBuffer>): string {
    const uri = CACHE_DIRECTORY + crypto.randomUUID();
    this.bytesByUri.set(uri, bytes);
    return uri;
  }

  readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
    const bytes = this.bytesByUri.get(uri);
    return bytes ? Promise.resolve(bytes) : Promise.reject(new Error(`No file exists at ${uri}`));
  }

  getUri(path: string): string {
    return this.dataDirectory + path;
  }

  async moveFromCache(sourceUri: string, path: string): Promise<void> {
    this.bytesByUri.set(this.getUri(path), await this.readBytes(sourceUri));
    this.bytesByUri.delete(sourceUri);
  }

  async copyFile(sourcePath: string, path: string): Promise<void> {
    this.bytesByUri.set(this.getUri(path), await this.readBytes(this.getUri(sourcePath)));
  }

  deleteFile(path: string): Promise<void> {
    this.bytesByUri.delete(this.getUri(path));
    return Promise.resolve();
  }

  listFileNames(directoryPath: string): Promise<string[]> {
    const prefix = this.getUri(`${directoryPath}/`);
    return Promise.resolve(
      [...this.bytesByUri.keys()].filter((uri) => uri.startsWith(prefix)).map((uri) => uri.slice(prefix.length)),
    );
  }

  getSizeBytes(uri: string): Promise<number | null> {
    return Promise.resolve(this.bytesByUri.get(uri)?.length ?? null);
  }

  async calculateSha256(uri: string): Promise<string> {
    const digest = await crypto.subtle.digest('SHA-256', await this.readBytes(uri));
    return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
  }
}
