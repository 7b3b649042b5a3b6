import { FakeFileStore } from './fake-file-store';

/** Names stored files by object URLs, which a browser can display. */
export class BrowserFileStore extends FakeFileStore {
  private readonly objectUrlByBytes = new WeakMap<Uint8Array, string>();
  private readonly storedUriByObjectUrl = new Map<string, string>();

  override getUri(path: string): string {
    const storedUri = this.getStoredUri(path);
    const bytes = this.bytesByUri.get(storedUri);
    if (!bytes) return storedUri;
    const objectUrl = this.objectUrlByBytes.get(bytes) ?? URL.createObjectURL(new Blob([bytes]));
    this.objectUrlByBytes.set(bytes, objectUrl);
    this.storedUriByObjectUrl.set(objectUrl, storedUri);
    return objectUrl;
  }

  override readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
    return super.readBytes(this.storedUriByObjectUrl.get(uri) ?? uri);
  }

  override getSizeBytes(uri: string): Promise<number | null> {
    return super.getSizeBytes(this.storedUriByObjectUrl.get(uri) ?? uri);
  }
}
