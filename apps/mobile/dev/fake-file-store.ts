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

  /** Deletes every cached file, as the system does when storage is low. */
  clearCache(): void {
    for (const uri of this.bytesByUri.keys()) {
      if (uri.startsWith(CACHE_DIRECTORY)) this.bytesByUri.delete(uri);
    }
  }

  /** Gives the data directory another absolute path, as an iOS update can. */
  moveDataDirectory(): void {
    const newDirectory = `file:///data-${crypto.randomUUID()}/`;
    for (const [uri, bytes] of [...this.bytesByUri]) {
      this.bytesByUri.delete(uri);
      this.bytesByUri.set(uri.replace(this.dataDirectory, newDirectory), bytes);
    }
    this.dataDirectory = newDirectory;
  }

  protected getStoredUri(path: string): string {
    return this.dataDirectory + path;
  }

  getUri(path: string): string {
    return this.getStoredUri(path);
  }

  async moveFromCache(sourceUri: string, path: string): Promise<void> {
    this.bytesByUri.set(this.getStoredUri(path), await this.readBytes(sourceUri));
    this.bytesByUri.delete(sourceUri);
  }

  async copyFile(sourcePath: string, path: string): Promise<void> {
    this.bytesByUri.set(this.getStoredUri(path), await this.readBytes(this.getStoredUri(sourcePath)));
  }

  deleteFile(path: string): Promise<void> {
    this.bytesByUri.delete(this.getStoredUri(path));
    return Promise.resolve();
  }

  listFileNames(directoryPath: string): Promise<string[]> {
    const prefix = this.getStoredUri(`${directoryPath}/`);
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
