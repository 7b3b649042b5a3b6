export type Unsubscribe = () => void;

export interface Clock {
  getNowMs(): number;
  /** Returns a function that cancels the timer. */
  setTimer(callback: () => void, delayMs: number): Unsubscribe;
}

export interface SqliteConnection {
  /** Runs one statement and returns its rows. */
  runStatement(sql: string, parameters: readonly unknown[]): Promise<unknown[]>;
  close(): Promise<void>;
}

/** The keychain. Any method can throw while the phone is locked. */
export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

/** Durable files. A `path` is relative to the app's data directory, which a system update can move. */
export interface FileStore {
  getUri(path: string): string;
  /** Returns the URI of a new file in the cache directory. */
  writeCacheFile(bytes: Uint8Array<ArrayBuffer>): string;
  /** Moves a camera, picker or resizer result out of the cache. */
  moveFromCache(sourceUri: string, path: string): Promise<void>;
  copyFile(sourcePath: string, path: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Returns no names when the directory does not exist. */
  listFileNames(directoryPath: string): Promise<string[]>;
  /** Returns null when the file does not exist. */
  getSizeBytes(uri: string): Promise<number | null>;
  calculateSha256(uri: string): Promise<string>;
}

export interface FileUpload {
  url: string;
  headers: Record<string, string>;
  fileUri: string;
  offsetBytes: number;
  signal: AbortSignal;
  /** `sentBytes` counts from `offsetBytes`. */
  onProgress: (sentBytes: number) => void;
}

export interface HttpResponse {
  status: number;
  body: string;
}

export interface FileTransfer {
  /** PUTs the file from `offsetBytes` onward. Rejects on a network error or an abort. */
  uploadFile(upload: FileUpload): Promise<HttpResponse>;
}

export interface NetworkMonitor {
  isConnected(): Promise<boolean>;
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

/** The device functions that services need. The background task runs on these alone. */
export interface ServiceAdapters {
  apiUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  createUuid: () => string;
  getDeviceLanguageTag: () => string;
  logError: (error: unknown) => void;
  openSqlite: (fileName: string) => Promise<SqliteConnection>;
  clock: Clock;
  secureStore: SecureStore;
  files: FileStore;
  fileTransfer: FileTransfer;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
}
