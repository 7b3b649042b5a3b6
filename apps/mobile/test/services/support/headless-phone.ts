import { randomBytes } from 'node:crypto';
import { DiskFullError, FakeDevice } from '../../../dev/fake-device';
import { createSampleJpeg } from '../../../dev/sample-files';
import { TokenStoreError } from '../../../src/api/errors';
import { findQueueItem } from '../../../src/database/local/queue-items';
import { createServiceLoader } from '../../../src/services/app-services';
import { attachPhoto } from '../../../src/services/attachments/attach-file';
import { submitReport } from '../../../src/services/reports/drafts';

export const TIMEZONE = 'Europe/London';
export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

const PASS_THROUGH_RESIZER = { convertToJpeg: async (uri) => uri };

/** Returns a JPEG followed by random bytes, so that no two photos and no two parts of one are equal. */
export function createPhoto(sizeBytes = 2000) {
  const bytes = new Uint8Array(randomBytes(sizeBytes));
  bytes.set(createSampleJpeg());
  return bytes;
}

/** The app's real services on a fake device, without its screens. */
export class HeadlessPhone {
  /** Every request made while connected, as its `RequestInit` with `line`, which is `<method> <path>`. */
  requests = [];
  /** What the app logged, other than the faults that the fake device injects. */
  unexpectedErrors = [];
  faults = [];

  constructor(server) {
    this.server = server;
    this.device = new FakeDevice(server.url, server.fetch);
    this.device.logError = (error) => {
      if (!(error instanceof DiskFullError || error instanceof TokenStoreError)) this.unexpectedErrors.push(error);
    };
    this.device.network.interceptRequest = (url, init, sendRequest) => {
      const line = `${init.method} ${url.slice(server.url.length)}`;
      this.requests.push({ ...init, line });
      const fault = this.faults.find(({ pattern, count }) => count > 0 && pattern.test(line));
      if (!fault) return sendRequest(url, init);
      fault.count -= 1;
      return fault.handleRequest(url, init, sendRequest);
    };
  }

  get session() {
    return this.services.auth.session.getValue();
  }

  /** Kills the running process, if any, and returns the service loader of a new one. */
  startProcess() {
    this.device.process.kill();
    this.loadServices = createServiceLoader(this.device.createServiceAdapters());
    return this.loadServices;
  }

  async launchApp() {
    const loadServices = this.startProcess();
    this.services = await loadServices();
  }

  async restartApp() {
    await this.launchApp();
    await this.waitUntilIdle();
  }

  /** Also frees the databases, whose WebAssembly memory is not garbage-collected. */
  disposeDevice() {
    this.device.process.kill();
    this.device.clock.cancelAllTimers();
    for (const database of this.device.sqlite.databases.values()) database.close();
  }

  async waitUntilIdle() {
    await this.session?.waitUntilIdle();
  }

  async signIn({ email }) {
    const { auth } = this.services;
    await auth.signIn(email, await this.server.readSignInCode(email, () => auth.requestCode(email)));
    await this.waitUntilIdle();
  }

  async advanceTime(durationMs) {
    this.device.clock.advanceTime(durationMs);
    await this.waitUntilIdle();
  }

  async setConnected(isConnected) {
    this.device.network.setConnected(isConnected);
    await this.waitUntilIdle();
  }

  async runSync() {
    await this.session.sync.run();
    await this.waitUntilIdle();
  }

  /** Makes `handleRequest` take the next `count` requests that match `pattern`. */
  injectFault(pattern, handleRequest, count = Infinity) {
    this.faults.push({ pattern, handleRequest, count });
  }

  clearFaults() {
    this.faults = [];
  }

  listRequests(pattern) {
    return this.requests.filter(({ line }) => pattern.test(line));
  }

  getTokens(user) {
    return JSON.parse(this.device.keychain.get(`tokens.${user.id}`));
  }

  setAccessToken(user, accessToken) {
    this.device.keychain.set(`tokens.${user.id}`, JSON.stringify({ ...this.getTokens(user), accessToken }));
  }

  attachPhoto(reportId, bytes) {
    const file = { uri: this.device.files.writeCacheFile(bytes), fileName: 'photo.jpg', mime: 'image/jpeg' };
    return attachPhoto(this.session, PASS_THROUGH_RESIZER, reportId, file);
  }

  /** Submits `input` with `photos`, and returns it with its attachments without waiting for the queue. */
  async queueReport(input, photos = []) {
    const attachments = [];
    for (const bytes of photos) attachments.push(await this.attachPhoto(input.id, bytes));
    const report = { ...input, attachmentIds: [...input.attachmentIds, ...attachments.map(({ id }) => id)] };
    await submitReport(this.session, report, TIMEZONE);
    return { ...report, attachments };
  }

  async submitReport(input, photos) {
    const report = await this.queueReport(input, photos);
    await this.waitUntilIdle();
    return report;
  }

  async retryReport(report) {
    await this.session.uploadQueue.retryItems([report.id]);
    await this.waitUntilIdle();
  }

  getQueueItem(report) {
    return findQueueItem(this.session.database, report.id);
  }

  async listSyncedItems(tableName, project) {
    const rows = await this.session.database
      .selectFrom(tableName)
      .select('data')
      .where('projectId', '=', project.id)
      .execute();
    return rows.map((row) => JSON.parse(row.data));
  }
}
