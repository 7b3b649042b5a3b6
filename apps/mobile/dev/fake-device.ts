import type {
  FileStore,
  FileUpload,
  HttpResponse,
  SecureStore,
  ServiceAdapters,
  SqliteConnection,
} from '../src/platform/service-adapters';
import { createObservable } from '../src/services/observable';
import { FakeClock } from './fake-clock';
import { FakeFileStore } from './fake-file-store';
import { FakeNetwork } from './fake-network';
import { FakeProcess } from './fake-process';
import { FakeSqlite } from './fake-sqlite';

const WRITE_STATEMENT = /^(insert|replace|update|delete|create|alter|commit)/;

export class DiskFullError extends Error {}

/** A phone's storage, clock and network, which outlive any one run of the app. */
export class FakeDevice {
  readonly clock = new FakeClock();
  readonly sqlite = new FakeSqlite();
  readonly keychain = new Map<string, string>();
  readonly isForeground = createObservable(true);
  readonly network: FakeNetwork;
  /** The run of the app that last got its adapters. */
  process = new FakeProcess();
  languageTag = 'en-GB';
  isKeychainLocked = false;
  uploadBytesPerSecond = Infinity;
  logError: ServiceAdapters['logError'] = (error) => console.error(error);
  private writeFault = { skipCount: 0, failureCount: 0 };

  constructor(
    private readonly apiUrl: string,
    realFetch: ServiceAdapters['fetch'],
    readonly files = new FakeFileStore(),
  ) {
    this.network = new FakeNetwork(realFetch);
  }

  /** Lets `skipCount` writes to SQLite or to files succeed, and fails the next `failureCount`, as a full disk does. */
  failWrites({ skipCount = 0, failureCount = Infinity } = {}): void {
    this.writeFault = { skipCount, failureCount };
  }

  restoreWrites(): void {
    this.failWrites({ failureCount: 0 });
  }

  /** Returns the adapters for one run of the app. */
  createServiceAdapters(): ServiceAdapters {
    const process = new FakeProcess();
    this.process = process;
    return {
      apiUrl: this.apiUrl,
      fetch: (url, init) => process.runCall(() => this.network.fetch(url, init)),
      createUuid: () => crypto.randomUUID(),
      getDeviceLanguageTag: () => this.languageTag,
      logError: (error) => this.logError(error),
      openSqlite: (fileName) => this.openSqlite(process, fileName),
      clock: {
        getNowMs: () => this.clock.getNowMs(),
        setTimer: (callback, delayMs) => process.cancelOnKill(this.clock.setTimer(callback, delayMs)),
      },
      secureStore: this.createSecureStore(process),
      files: this.createFileStore(process),
      fileTransfer: { uploadFile: (upload) => process.runCall(() => this.uploadFile(upload)) },
      network: {
        isConnected: () => process.runCall(() => this.network.isConnected()),
        subscribe: (listener) => process.cancelOnKill(this.network.subscribe(listener)),
      },
      lifecycle: {
        isForeground: this.isForeground.getValue,
        subscribe: (listener) =>
          process.cancelOnKill(this.isForeground.subscribe(() => listener(this.isForeground.getValue()))),
      },
    };
  }

  private runWrite<Result>(process: FakeProcess, writeData: () => Promise<Result>): Promise<Result> {
    return process.runCall(() => {
      if (this.writeFault.skipCount > 0) {
        this.writeFault.skipCount -= 1;
      } else if (this.writeFault.failureCount > 0) {
        this.writeFault.failureCount -= 1;
        throw new DiskFullError('The disk is full');
      }
      return writeData();
    });
  }

  private async openSqlite(process: FakeProcess, fileName: string): Promise<SqliteConnection> {
    const connection = await process.runCall(() => this.sqlite.openConnection(fileName));
    return {
      runStatement: (sql, parameters) => {
        const runStatement = (): Promise<unknown[]> => connection.runStatement(sql, parameters);
        return WRITE_STATEMENT.test(sql) ? this.runWrite(process, runStatement) : process.runCall(runStatement);
      },
      close: () => connection.close(),
    };
  }

  private createSecureStore(process: FakeProcess): SecureStore {
    const getKeychain = (): Map<string, string> => {
      if (this.isKeychainLocked) throw new Error('The keychain is locked');
      return this.keychain;
    };
    return {
      getItem: (key) => process.runCall(() => getKeychain().get(key) ?? null),
      setItem: (key, value) => process.runCall(() => void getKeychain().set(key, value)),
      deleteItem: (key) => process.runCall(() => void getKeychain().delete(key)),
    };
  }

  private createFileStore(process: FakeProcess): FileStore {
    const { files } = this;
    return {
      getUri: (path) => files.getUri(path),
      writeCacheFile: (bytes) => files.writeCacheFile(bytes),
      moveFromCache: (sourceUri, path) => this.runWrite(process, () => files.moveFromCache(sourceUri, path)),
      copyFile: (sourcePath, path) => this.runWrite(process, () => files.copyFile(sourcePath, path)),
      deleteFile: (path) => process.runCall(() => files.deleteFile(path)),
      listFileNames: (directoryPath) => process.runCall(() => files.listFileNames(directoryPath)),
      getSizeBytes: (uri) => process.runCall(() => files.getSizeBytes(uri)),
      calculateSha256: (uri) => process.runCall(() => files.calculateSha256(uri)),
    };
  }

  /** Reports progress once a second for as long as `sizeBytes` take at `uploadBytesPerSecond`. */
  private async waitForTransfer(sizeBytes: number, { signal, onProgress }: FileUpload): Promise<void> {
    for (let sentBytes = this.uploadBytesPerSecond; sentBytes < sizeBytes; sentBytes += this.uploadBytesPerSecond) {
      await new Promise<void>((resolve) => this.clock.setTimer(resolve, 1000));
      if (signal.aborted) throw new Error('The upload was aborted');
      onProgress(sentBytes);
    }
  }

  private async uploadFile(upload: FileUpload): Promise<HttpResponse> {
    const { url, headers, fileUri, offsetBytes, signal, onProgress } = upload;
    const body = (await this.files.readBytes(fileUri)).slice(offsetBytes);
    await this.waitForTransfer(body.length, upload);
    const response = await this.network.fetch(url, { method: 'PUT', headers, body, signal });
    onProgress(body.length);
    return { status: response.status, body: await response.text() };
  }
}
