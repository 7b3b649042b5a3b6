import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ReportDetailSchema } from '@field-reporting/domain/reports/report';
import { SYNC_ITEM_SCHEMAS } from '@field-reporting/domain/sync';
import * as v from 'valibot';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createTokenStore } from '../../src/api/token-store';
import { listAttachments } from '../../src/database/local/attachments';
import { listEntrySnapshots } from '../../src/database/local/entry-snapshots';
import { listSnapshots } from '../../src/database/local/form-snapshots';
import { findLocalEntry } from '../../src/database/local/local-entries';
import { findLocalReport } from '../../src/database/local/local-reports';
import { listUnsentItems } from '../../src/database/local/queue-items';
import { findStoredReport } from '../../src/database/stored-reports';
import { findCurrentProjectId } from '../../src/database/synced/projects';
import { TABLE_BY_LIST } from '../../src/database/synced/synced-rows';
import { createPhone } from '../services/support/phones';
import { PrivateServer } from '../services/support/private-server';
import { restoreDevice } from './phone-fixture';
import { restoreServer } from './server-fixture';

const FIXTURES_DIRECTORY = path.join(__dirname, 'fixtures');

describe.each(readdirSync(FIXTURES_DIRECTORY))('data written by version %s', (version) => {
  const directory = path.join(FIXTURES_DIRECTORY, version);
  const expected = JSON.parse(readFileSync(path.join(directory, 'expected.json'), 'utf8'));
  const { projectId, reportsByState, entryByState, sha256ByAttachmentId } = expected;

  /** Retention runs only after a sync, so an offline phone keeps data of any age. */
  async function launchOfflinePhone(server) {
    const phone = createPhone(server);
    await restoreDevice(phone.device, directory);
    phone.device.network.setConnected(false);
    await phone.restartApp();
    return phone;
  }

  async function launchConnectedPhone() {
    const server = new PrivateServer();
    onTestFinished(() => server.stop());
    await restoreServer(server, directory);
    await server.start();
    const phone = await launchOfflinePhone(server);
    await phone.setConnected(true);
    await phone.signIn(expected.user);
    return phone;
  }

  /** Unlike sync, this route returns a report of any age. */
  function fetchReport({ session }, reportId) {
    const requestPath = `/projects/${projectId}/reports/${reportId}`;
    return session.api.requestJson({ method: 'GET', path: requestPath, responseSchema: ReportDetailSchema });
  }

  async function expectFilesOnServer({ session }, attachments, expectedIds) {
    expect(attachments.map(({ id }) => id)).toEqual(expectedIds);
    for (const { id, sizeBytes } of attachments) {
      const bytes = await session.api.downloadFile({ path: `/projects/${projectId}/attachments/${id}`, sizeBytes });
      expect(createHash('sha256').update(bytes).digest('hex')).toBe(sha256ByAttachmentId[id]);
    }
  }

  async function expectReportsOnServer(phone, inputs) {
    for (const { id, content, attachmentIds } of inputs) {
      const report = await fetchReport(phone, id);
      expect(report).toMatchObject({ authorId: expected.user.id, revisions: [{ content }] });
      await expectFilesOnServer(phone, report.attachments, attachmentIds);
    }
  }

  async function expectEntryOnServer(phone, { id, reportId, change, attachmentIds }) {
    const { followUp } = await fetchReport(phone, reportId);
    const entry = followUp.history.find((candidate) => candidate.id === id);
    expect(entry).toMatchObject({ change });
    await expectFilesOnServer(phone, entry.attachments, attachmentIds);
  }

  describe('on the upgraded phone', () => {
    test('the user is still signed in', async () => {
      const { session } = await launchOfflinePhone();

      expect(await createTokenStore(session.adapters.secureStore, session.user.id).loadTokens()).toEqual(
        expected.tokens,
      );
    });

    test('the preferences are unchanged', async () => {
      const { services } = await launchOfflinePhone();

      expect(services.preferences.getValue()).toMatchObject(expected.preferences);
    });

    test('the current project is unchanged', async () => {
      const { session } = await launchOfflinePhone();

      expect(await findCurrentProjectId(session.database)).toBe(projectId);
    });

    test.each(Object.entries(reportsByState))('the %s reports are unchanged', async (state, inputs) => {
      const { session } = await launchOfflinePhone();

      const reports = await Promise.all(inputs.map(({ id }) => findStoredReport(session, projectId, id)));

      expect(reports).toMatchObject(inputs.map((input) => ({ ...input, state })));
    });

    test.each(Object.entries(entryByState))('the %s follow-up entry is unchanged', async (state, entry) => {
      const phone = await launchOfflinePhone();

      expect(await findLocalEntry(phone.session.database, entry.id)).toMatchObject(entry);
      expect(await phone.getQueueItem(entry)).toMatchObject({ state });
    });

    test('the autosaved forms are unchanged', async () => {
      const { session } = await launchOfflinePhone();

      expect(await listSnapshots(session.database, projectId)).toMatchObject([expected.formSnapshot]);
      expect(await listEntrySnapshots(session.database, projectId)).toMatchObject([expected.entrySnapshot]);
    });

    test('every attachment has its file', async () => {
      const { session, device } = await launchOfflinePhone();

      for (const [id, sha256] of Object.entries(sha256ByAttachmentId)) {
        const [attachment] = await listAttachments(session.database, [id]);
        expect(await device.files.calculateSha256(device.files.getUri(attachment.path))).toBe(sha256);
      }
    });

    test.each(expected.syncListNames)('the synced %s match the current schema', async (listName) => {
      const phone = await launchOfflinePhone();

      const items = await phone.listSyncedItems(TABLE_BY_LIST[listName], { id: projectId });

      expect(items).not.toEqual([]);
      expect(items).toMatchObject(v.parse(v.array(SYNC_ITEM_SCHEMAS[listName]), items));
    });
  });

  describe('with the upgraded server', () => {
    test('the sent items are unchanged', async () => {
      const phone = await launchConnectedPhone();

      await expectReportsOnServer(phone, reportsByState.sent);
      await expectEntryOnServer(phone, entryByState.sent);
    });

    test('signing in sends each queued item once', async () => {
      const phone = await launchConnectedPhone();

      await expectReportsOnServer(phone, reportsByState.queued);
      await expectEntryOnServer(phone, entryByState.pending);
    });

    test('Retry sends the failed items', async () => {
      const phone = await launchConnectedPhone();

      for (const item of [...reportsByState.failed, entryByState.failed]) await phone.retryReport(item);

      expect(await listUnsentItems(phone.session.database)).toEqual([]);
      await expectReportsOnServer(phone, reportsByState.failed);
      await expectEntryOnServer(phone, entryByState.failed);
    });

    test('Submit sends the drafts', async () => {
      const phone = await launchConnectedPhone();

      for (const { id } of reportsByState.draft)
        await phone.submitReport(await findLocalReport(phone.session.database, id));

      await expectReportsOnServer(phone, reportsByState.draft);
    });

    test('sync brings a change made after the upgrade', async () => {
      const phone = await launchConnectedPhone();

      expect(await phone.listSyncedItems('actions', { id: projectId })).toMatchObject([{ status: 'completed' }]);
    });
  });
});
