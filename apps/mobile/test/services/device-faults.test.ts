import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { DiskFullError, FakeDevice } from '../../dev/fake-device';
import { findSnapshot } from '../../src/database/local/form-snapshots';
import { findLocalReport } from '../../src/database/local/local-reports';
import { openDatabase } from '../../src/database/open-database';
import { saveDraft, saveSnapshot, submitReport } from '../../src/services/reports/drafts';
import { createPhoto, MINUTE_MS, TIMEZONE } from './support/headless-phone';
import { setUpMember, sharedServer, startStalledUpload } from './support/phones';
import { buildEvent } from './support/report-inputs';
import { listRevisions, readStoredFiles } from './support/server-data';

/** More device calls than submitting a report, or sending one with a photo, makes. */
const CALL_INDEXES = Array.from({ length: 30 }, (_value, index) => index);
/** More writes than either makes. */
const WRITE_INDEXES = CALL_INDEXES.slice(0, 12);

describe('a killed app', () => {
  test('sends an item that was left uploading', async () => {
    const { project, phone } = await setUpMember();
    const report = await startStalledUpload(phone, buildEvent(project));

    await phone.restartApp();

    expect(await phone.getQueueItem(report)).toMatchObject({ state: 'sent' });
  });

  test("still has a form's autosaved text", async () => {
    const { project, phone } = await setUpMember();
    const input = buildEvent(project, { description: 'A span' });
    await saveSnapshot(phone.session, input);

    await phone.restartApp();

    expect(await findSnapshot(phone.session.database, input.id)).toEqual(input);
  });

  test('has either the form or the queued report, at whichever call Submit was interrupted', async () => {
    const { project, phone } = await setUpMember();
    await phone.setConnected(false);

    const outcomes = new Set();
    for (const callCount of CALL_INDEXES) {
      const input = buildEvent(project);
      await saveSnapshot(phone.session, input);
      phone.device.process.killAfterCalls(callCount);
      void submitReport(phone.session, input, TIMEZONE);
      await new Promise(setImmediate);
      await phone.restartApp();

      const hasForm = (await findSnapshot(phone.session.database, input.id)) !== null;
      const isQueued = (await phone.getQueueItem(input)) !== null;
      expect(isQueued).toBe(!hasForm);
      outcomes.add(isQueued ? 'queued' : 'form');
    }

    expect([...outcomes]).toEqual(['form', 'queued']);
  });
});

describe('a full disk', () => {
  test.each([
    ['Save draft', saveDraft],
    ['Submit', submitReport],
  ])('%s reports whichever write fails, and keeps the form', async (_name, storeInput) => {
    const { project, phone } = await setUpMember();
    const { database } = phone.session;
    const input = buildEvent(project);
    await saveSnapshot(phone.session, input);

    let skipCount = 0;
    for (; ; skipCount++) {
      phone.device.failWrites({ skipCount });
      const [{ status, reason }] = await Promise.allSettled([storeInput(phone.session, input, TIMEZONE)]);
      if (status === 'fulfilled') break;
      expect(reason).toBeInstanceOf(DiskFullError);
      expect(await findSnapshot(database, input.id)).toEqual(input);
      expect(await findLocalReport(database, input.id)).toBeNull();
    }

    expect(skipCount).toBeGreaterThan(1);
    expect(await findLocalReport(database, input.id)).toMatchObject({ content: input.content });
  });

  test('a report arrives once, whichever write fails while it is being sent', async () => {
    const { project, phone } = await setUpMember();

    for (const skipCount of WRITE_INDEXES) {
      const report = await phone.queueReport(buildEvent(project), [createPhoto()]);
      phone.device.failWrites({ skipCount });
      await phone.waitUntilIdle();
      phone.device.restoreWrites();
      await phone.advanceTime(MINUTE_MS);

      expect(await phone.getQueueItem(report)).toMatchObject({ state: 'sent' });
      expect(await listRevisions(sharedServer, report)).toHaveLength(1);
    }
  });
});

describe('the system', () => {
  test.each([
    ['moves the data directory', (files) => files.moveDataDirectory()],
    ['clears the cache', (files) => files.clearCache()],
  ])('%s without losing an unsent photo', async (_name, changeFiles) => {
    const { project, phone } = await setUpMember();
    const photos = [createPhoto(), createPhoto()];
    await phone.setConnected(false);
    const report = await phone.submitReport(buildEvent(project), photos);

    changeFiles(phone.device.files);
    await phone.restartApp();
    await phone.setConnected(true);

    expect(await readStoredFiles(sharedServer, project, report)).toEqual(photos);
  });
});

describe('the database', () => {
  const MIGRATIONS = [['create table notes (text text)', 'create table tags (text text)']];

  async function openNotes(device) {
    return openDatabase(await device.createServiceAdapters().openSqlite('notes.db'), MIGRATIONS);
  }

  test('repeats a migration that failed halfway', async () => {
    const device = new FakeDevice(sharedServer.url, fetch);
    device.failWrites({ skipCount: 1, failureCount: 1 });
    await expect(openNotes(device)).rejects.toThrow(DiskFullError);

    const database = await openNotes(device);

    expect(await sql`pragma user_version`.execute(database)).toMatchObject({ rows: [{ userVersion: 1 }] });
  });

  test('reports a full disk after SQLite has rolled back by itself', async () => {
    const database = await openNotes(new FakeDevice(sharedServer.url, fetch));
    await sql`pragma max_page_count = 10`.execute(database);
    const note = { text: 'x'.repeat(100_000) };

    const write = database
      .transaction()
      .execute((transaction) => transaction.insertInto('notes').values(note).execute());

    await expect(write).rejects.toThrow('database or disk is full');
  });

  test('keeps an insert that is concurrent with a rollback', async () => {
    const database = await openNotes(new FakeDevice(sharedServer.url, fetch));

    await Promise.allSettled([
      database.transaction().execute(async (transaction) => {
        await transaction.insertInto('notes').values({ text: 'rolled back' }).execute();
        throw new Error('The transaction fails');
      }),
      database.insertInto('notes').values({ text: 'concurrent' }).execute(),
    ]);

    expect(await database.selectFrom('notes').selectAll().execute()).toEqual([{ text: 'concurrent' }]);
  });
});
