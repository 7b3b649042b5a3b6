import type { FileUpload, HttpResponse, ServiceAdapters } from '../src/platform/service-adapters';
import { createObservable } from '../src/services/observable';
import { FakeClock } from './fake-clock';
import { FakeFileStore } from './fake-file-store';
import { FakeNetwork } from './fake-network';
import { FakeSqlite } from './fake-sqlite';

/** A phone's storage, clock and network, which outlive any one run of the app. */
export class FakeDevice {
  readonly clock = new FakeClock();
  readonly files = new FakeFileStore();
  readonly sqlite = new FakeSqlite();
  readonly keychain = new Map<string, string>();
  readonly isForeground = createObservable(true);
  readonly network: FakeNetwork;
  languageTag = 'en-GB';
  logError: ServiceAdapters['logError'] = (error) => console.error(error);

  constructor(
    private readonly apiUrl: string,
    realFetch: ServiceAdapters['fetch'],
  ) {
    this.network = new FakeNetwork(realFetch);
  }

  /** Returns the adapters for one run of the app. */
  createServiceAdapters(): ServiceAdapters {
    return {
      apiUrl: this.apiUrl,
      fetch: this.network.fetch,
      createUuid: () => crypto.randomUUID(),
      getDeviceLanguageTag: () => this.languageTag,
      logError: (error) => this.logError(error),
      openSqlite: (fileName) => this.sqlite.openConnection(fileName),
      clock: this.clock,
      secureStore: {
        getItem: (key) => Promise.resolve(this.keychain.get(key) ?? null),
        setItem: (key, value) => Promise.resolve(void this.keychain.set(key, value)),
        deleteItem: (key) => Promise.resolve(void this.keychain.delete(key)),
      },
      files: this.files,
      fileTransfer: { uploadFile: (upload) => this.uploadFile(upload) },
      network: this.network,
      lifecycle: { subscribe: (listener) => this.isForeground.subscribe(() => listener(this.isForeground.getValue())) },
    };
  }

  private async uploadFile({
    url,
    headers,
    fileUri,
    offsetBytes,
    signal,
    onProgress,
  }: FileUpload): Promise<HttpResponse> {
    const body = (await this.files.readBytes(fileUri)).slice(offsetBytes);
    const response = await this.network.fetch(url, { method: 'PUT', headers, body, signal });
    onProgress(body.length);
    return { status: response.status, body: await response.text() };
  }
}
