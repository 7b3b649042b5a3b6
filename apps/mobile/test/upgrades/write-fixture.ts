// Populates a phone and a server with the current code, and saves both to fixtures/<version>.
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { SYNC_LIST_NAMES } from '@field-reporting/domain/sync';
import { insertActivity, insertManifest } from '../../../server/dev/factories/plans';
import { createTokenStore } from '../../src/api/token-store';
import { saveCurrentProjectId } from '../../src/database/synced/projects';
import { saveEntrySnapshot } from '../../src/services/follow-up/entries';
import { saveDraft, saveSnapshot } from '../../src/services/reports/drafts';
import { createCrew, planInspection } from '../services/support/crew';
import { buildAssignment, buildEntry, recordChange, submitEntry } from '../services/support/follow-up';
import { createPhoto, HeadlessPhone, TIMEZONE } from '../services/support/headless-phone';
import { dropResponse, PROJECT_PUT, respondWithError } from '../services/support/network-faults';
import { PrivateServer } from '../services/support/private-server';
import {
  buildDailyReport,
  buildEvent,
  buildInspectionReport,
  buildNcr,
  buildWorkLog,
} from '../services/support/report-inputs';
import { saveDevice } from './phone-fixture';
import { saveServer } from './server-fixture';

const PHOTO_SIZE_BYTES = 320;
const PREFERENCES = { locale: 'es', theme: 'dark', windUnit: 'knots' };
// Real tokens would be valid at first and expire later, which would change what the tests cover.
const INVALID_TOKENS = { accessToken: 'expired-access-token', refreshToken: 'expired-refresh-token' };

async function insertSchedule({ server, user, project }, date) {
  await insertActivity(server.database, {
    projectId: project.id,
    locationId: project.locationId,
    userIds: [user.id],
    title: 'Oil change',
    date,
    startTime: '08:00',
    endTime: '12:00',
  });
  await insertManifest(server.database, {
    projectId: project.id,
    personIds: [user.id],
    vesselName: 'CTV 1',
    departAt: `${date}T06:30:00Z`,
    returnAt: `${date}T18:00:00Z`,
  });
}

async function addPhoto(phone, input) {
  const { id } = await phone.attachPhoto(input.id, createPhoto(PHOTO_SIZE_BYTES));
  if (input.type === 'inspection') input.content.points[0].attachmentIds.push(id);
  input.attachmentIds.push(id);
}

/** Returns one report of each type, each with a photo. */
async function prepareReports({ server, phone, user, project }, date) {
  const inspection = await planInspection(server.database, project, [user], date);
  await phone.runSync();
  const inputs = [
    buildEvent(project, { occurredAt: `${date}T10:00:00.000Z`, description: "Cayó la llave de O'Neill.\nSin daños." }),
    buildDailyReport(project, { date }),
    buildNcr(project, inspection),
    buildInspectionReport(project, inspection),
    buildWorkLog(project, { date, memberIds: [user.id] }),
  ];
  for (const input of inputs) await addPhoto(phone, input);
  return inputs;
}

async function submitReports(phone, inputs) {
  for (const input of inputs) await phone.submitReport(input);
}

/** Returns what the user entered, which the tests expect to read back. */
async function populateDatabases(server, phone) {
  const { users, projects } = await createCrew(server.database);
  const user = users.find(({ role }) => role === 'qhsse');
  const [project] = projects;
  const context = { server, phone, user, project };
  await phone.launchApp();
  await phone.services.updatePreferences(PREFERENCES);
  await phone.signIn(user);
  await saveCurrentProjectId(phone.session.database, project.id);
  await insertSchedule(context, '2025-03-03');

  const reportsByState = {
    sent: await prepareReports(context, '2025-03-03'),
    failed: await prepareReports(context, '2025-03-04'),
    queued: await prepareReports(context, '2025-03-05'),
    draft: await prepareReports(context, '2025-03-06'),
  };
  const [event, dailyReport] = reportsByState.sent;
  const submitChange = (report, change) => submitEntry(phone, report, change, [createPhoto(PHOTO_SIZE_BYTES)]);

  await submitReports(phone, reportsByState.sent);
  const actionId = await recordChange(phone, event, buildAssignment(user));
  const sentEntry = await submitChange(event, { type: 'comment', text: 'The area is cordoned off.' });

  phone.injectFault(PROJECT_PUT, respondWithError(422));
  await submitReports(phone, reportsByState.failed);
  const failedEntry = await submitChange(dailyReport, { type: 'comment', text: 'The headcount includes a visitor.' });
  phone.clearFaults();

  // The server has the first queued report, but the phone has no receipt.
  phone.injectFault(PROJECT_PUT, dropResponse);
  await phone.submitReport(reportsByState.queued[0]);
  await phone.setConnected(false);
  await submitReports(phone, reportsByState.queued.slice(1));
  const pendingEntry = await submitChange(event, { type: 'complete_action', actionId, note: 'Replaced.' });

  for (const input of reportsByState.draft) await saveDraft(phone.session, input, TIMEZONE);
  const formSnapshot = buildEvent(project, { severity: null, description: 'A hatch was' });
  await addPhoto(phone, formSnapshot);
  await saveSnapshot(phone.session, formSnapshot);
  const entrySnapshot = buildEntry(event, { type: 'comment', text: 'The strut was' });
  await addPhoto(phone, entrySnapshot);
  await saveEntrySnapshot(phone.session, entrySnapshot);

  await createTokenStore(phone.session.adapters.secureStore, user.id).saveTokens(INVALID_TOKENS);
  const attachments = await phone.session.database.selectFrom('attachments').selectAll().execute();
  return {
    user: { id: user.id, email: user.email },
    projectId: project.id,
    preferences: PREFERENCES,
    tokens: INVALID_TOKENS,
    syncListNames: SYNC_LIST_NAMES,
    reportsByState,
    entryByState: { sent: sentEntry, failed: failedEntry, pending: pendingEntry },
    formSnapshot,
    entrySnapshot,
    sha256ByAttachmentId: Object.fromEntries(attachments.map(({ id, sha256 }) => [id, sha256])),
  };
}

async function writeFixture(version) {
  if (!/^\d+\.\d+\.\d+$/.test(version)) throw new Error(`version ${version} does not have the format 1.0.0`);
  const directory = path.join(__dirname, 'fixtures', version);
  const server = new PrivateServer();
  const phone = new HeadlessPhone(server);
  try {
    await server.start();
    const expected = await populateDatabases(server, phone);
    rmSync(directory, { recursive: true, force: true });
    mkdirSync(directory, { recursive: true });
    saveServer(server, directory);
    saveDevice(phone.device, directory);
    writeFileSync(path.join(directory, 'expected.json'), `${JSON.stringify(expected, null, 2)}\n`);
    console.log(`Wrote ${directory}`);
  } finally {
    phone.disposeDevice();
    await server.stop();
  }
}

writeFixture(process.argv[2]).catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
