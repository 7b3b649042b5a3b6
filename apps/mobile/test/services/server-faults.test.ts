import { execFile } from 'node:child_process';
import { cp, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { resetSync } from '../../../server/src/cli/reset-sync';
import { createCrew } from './support/crew';
import { buildAssignment, getShownReport, listServerEntries, recordChange, submitEntry } from './support/follow-up';
import { createPhoto, MINUTE_MS } from './support/headless-phone';
import { REPORT_PUT, respondWithError } from './support/network-faults';
import { launchSignedInPhone } from './support/phones';
import { PrivateServer } from './support/private-server';
import { buildEvent } from './support/report-inputs';
import { listRevisions, readRevisionFiles, readStoredFiles } from './support/server-data';

const runProgram = promisify(execFile);

const server = new PrivateServer();
beforeAll(() => server.start());
afterAll(() => server.stop());

async function setUpPhone() {
  const { users, projects } = await createCrew(server.database);
  return { users, project: projects[0], phone: await launchSignedInPhone(users[0], server) };
}

test('the phone keeps a report until the media directory can be written again', async () => {
  const { project, phone } = await setUpPhone();
  const photos = [createPhoto()];
  // A file in the directory's place refuses writes even from root, which permissions do not.
  await rm(server.mediaDirectory, { recursive: true });
  await writeFile(server.mediaDirectory, '');
  const report = await phone.submitReport(buildEvent(project), photos);
  expect(await phone.getQueueItem(report)).toMatchObject({ state: 'pending', attempts: 1 });

  await rm(server.mediaDirectory);
  await mkdir(server.mediaDirectory);
  await phone.advanceTime(MINUTE_MS);

  expect(await readStoredFiles(server, project, report)).toEqual(photos);
});

describe('after a restore from an older backup', () => {
  async function createBackup() {
    const directory = await mkdtemp(path.join(tmpdir(), 'field-reporting-backup-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    const backup = { dumpFile: path.join(directory, 'database.dump'), mediaDirectory: path.join(directory, 'media') };
    await runProgram('pg_dump', ['--format=custom', '--file', backup.dumpFile, server.databaseUrl]);
    await cp(server.mediaDirectory, backup.mediaDirectory, { recursive: true });
    return backup;
  }

  async function restoreBackup({ dumpFile, mediaDirectory }) {
    await runProgram('pg_restore', [
      '--clean',
      '--if-exists',
      '--single-transaction',
      '--dbname',
      server.databaseUrl,
      dumpFile,
    ]);
    await rm(server.mediaDirectory, { recursive: true });
    await cp(mediaDirectory, server.mediaDirectory, { recursive: true });
    await resetSync(server.database);
    await server.restart();
  }

  test('a later report comes back with its photos', async () => {
    const { project, phone } = await setUpPhone();
    const backup = await createBackup();
    const photos = [createPhoto(), createPhoto()];
    const report = await phone.submitReport(buildEvent(project), photos);
    await restoreBackup(backup);
    expect(await listRevisions(server, report)).toEqual([]);

    await phone.runSync();

    expect(await listRevisions(server, report)).toMatchObject([{ content: report.content }]);
    expect(await readStoredFiles(server, project, report)).toEqual(photos);
  });

  test("a later report's entries come back in their order", async () => {
    const { project, phone } = await setUpPhone();
    const backup = await createBackup();
    const report = await phone.submitReport(buildEvent(project));
    const first = await submitEntry(phone, report, { type: 'comment', text: 'First' }, [createPhoto()]);
    const second = await submitEntry(phone, report, { type: 'comment', text: 'Second' });
    await restoreBackup(backup);

    await phone.runSync();

    expect(await listServerEntries(server, report)).toMatchObject([{ id: first.id }, { id: second.id }]);
  });

  test('a completion comes back from an owner who cannot read the report', async () => {
    const { users, project, phone } = await setUpPhone();
    const qhssePhone = await launchSignedInPhone(users.at(-1), server);
    const report = await qhssePhone.submitReport(buildEvent(project));
    const actionId = await recordChange(qhssePhone, report, buildAssignment(users[0]));
    const backup = await createBackup();
    const photos = [createPhoto()];
    await submitEntry(phone, report, { type: 'complete_action', actionId, note: 'Done.' }, photos);
    await restoreBackup(backup);

    await phone.runSync();

    const [, completion] = await listServerEntries(server, report);
    expect(await readRevisionFiles(server, project, completion, completion)).toEqual(photos);
  });

  test("an entry comes back after another user's phone has resent its report", async () => {
    const { users, project, phone } = await setUpPhone();
    const qhssePhone = await launchSignedInPhone(users.at(-1), server);
    const backup = await createBackup();
    const report = await phone.submitReport(buildEvent(project));
    const entry = await submitEntry(qhssePhone, report, { type: 'start' });
    await restoreBackup(backup);
    await qhssePhone.runSync();
    await phone.runSync();

    await qhssePhone.runSync();

    expect(await listServerEntries(server, report)).toMatchObject([{ id: entry.id }]);
  });

  async function returnAndCorrect({ users, project, phone }, report) {
    const qhssePhone = await launchSignedInPhone(users.at(-1), server);
    await recordChange(qhssePhone, report, { type: 'return', revision: 1, reason: 'Wrong turbine.' });
    return phone.submitReport({ ...buildEvent(project), replacesReportId: report.id });
  }

  test('a correction replaces an original whose return was lost', async () => {
    const { users, project, phone } = await setUpPhone();
    const report = await phone.submitReport(buildEvent(project));
    const backup = await createBackup();
    const correction = await returnAndCorrect({ users, project, phone }, report);
    await restoreBackup(backup);

    await phone.runSync();

    expect(await getShownReport(phone, report)).toMatchObject({ replacedByReportId: correction.id });
  });

  test('a correction waits until its original has been sent again', async () => {
    const { users, project, phone } = await setUpPhone();
    const backup = await createBackup();
    const report = await phone.submitReport(buildEvent(project));
    const correction = await returnAndCorrect({ users, project, phone }, report);
    await restoreBackup(backup);
    phone.injectFault(REPORT_PUT, respondWithError(503), 1);

    await phone.runSync();
    await phone.advanceTime(MINUTE_MS);

    expect(await getShownReport(phone, report)).toMatchObject({ replacedByReportId: correction.id });
  });

  test('a report that is in the backup is not sent again', async () => {
    const { project, phone } = await setUpPhone();
    await phone.submitReport(buildEvent(project));
    await restoreBackup(await createBackup());

    await phone.runSync();

    expect(phone.session.sync.status.getValue()).toBe('idle');
    expect(phone.listRequests(REPORT_PUT)).toHaveLength(1);
  });
});
