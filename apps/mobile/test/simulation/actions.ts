import { canSubmitReport } from '@field-reporting/domain/permissions';
import { REPORT_TYPES } from '@field-reporting/domain/reports/report-content';
import fc from 'fast-check';
import { saveCurrentProjectId } from '../../src/database/synced/projects';
import { runBackgroundTask } from '../../src/services/background-task';
import { deleteReport, returnToDraft, saveDraft, submitReport } from '../../src/services/reports/drafts';
import { createPhoto, MINUTE_MS, TIMEZONE } from '../services/support/headless-phone';
import { ModelReport } from './model';
import { pickItem } from './simulation-run';

/** 60 values, which `pickItem` spreads evenly over up to six items. */
const index = fc.nat(59);
const photoCount = fc.nat(2);
const NEW_REPORT = { typeIndex: index, isSerious: fc.boolean(), photoCount };

function startReport(simulation, phone, { typeIndex, isSerious }) {
  const types = REPORT_TYPES.filter((type) => canSubmitReport(phone.user.role, type));
  const report = new ModelReport({
    phone,
    author: phone.user,
    project: phone.project,
    type: pickItem(types, typeIndex),
    isSerious,
  });
  simulation.reports.push(report);
  return report;
}

/** Changes the text, adds and removes photos, and stores the result. Returns the version, or null if the app refused. */
async function editReport(phone, report, { photoCount, removesPhoto }, storeInput) {
  let version = null;
  let isRepeat = false;
  const isAcknowledged = await phone.performAction(async (session) => {
    // The user sees the report in the queue when Submit had committed before the app was killed.
    if (isRepeat && phone.readDelivery(report)) return;
    isRepeat = true;
    const photos = report.photos.slice(removesPhoto ? 1 : 0);
    for (let addedCount = 0; addedCount < photoCount; addedCount++) {
      const bytes = createPhoto();
      photos.push({ id: (await phone.attachPhoto(report.id, bytes)).id, bytes });
    }
    version = report.createVersion(photos);
    await storeInput(session, version.input, TIMEZONE);
  });
  return isAcknowledged ? version : null;
}

async function editAndSave(phone, report, changes) {
  const version = await editReport(phone, report, changes, saveDraft);
  if (version) report.recordSave(version);
}

async function editAndSubmit(phone, report, changes) {
  const version = await editReport(phone, report, changes, submitReport);
  if (version) report.recordSubmit(version);
}

function listFailedReports(simulation, phone) {
  return simulation.listReports(phone, 'submitted').filter((report) => phone.readDelivery(report)?.state === 'failed');
}

async function editFailedReport(phone, report, changes) {
  if (!(await phone.performAction((session) => returnToDraft(session, report.id)))) return;
  report.state = 'draft';
  await editAndSubmit(phone, report, changes);
}

/** What users do. To add an action, give its `weight`, an arbitrary for each of its `parameters`, and `run`. */
export const ACTIONS = {
  submitNewReport: {
    weight: 8,
    parameters: NEW_REPORT,
    run: (simulation, phone, parameters) =>
      editAndSubmit(phone, startReport(simulation, phone, parameters), parameters),
  },
  saveNewDraft: {
    weight: 3,
    parameters: NEW_REPORT,
    run: (simulation, phone, parameters) => editAndSave(phone, startReport(simulation, phone, parameters), parameters),
  },
  editDraft: {
    weight: 2,
    parameters: { index, photoCount, removesPhoto: fc.boolean() },
    async run(simulation, phone, { index, ...changes }) {
      const report = pickItem(simulation.listReports(phone, 'draft'), index);
      if (report) await editAndSave(phone, report, changes);
    },
  },
  submitDraft: {
    weight: 3,
    parameters: { index },
    async run(simulation, phone, { index }) {
      const report = pickItem(simulation.listReports(phone, 'draft'), index);
      if (report) await editAndSubmit(phone, report, { photoCount: 0 });
    },
  },
  // Leaves under Failed a report that the server has, which single faults seldom produce.
  submitWithoutResponses: {
    weight: 2,
    parameters: { typeIndex: index, isSerious: fc.boolean(), editsAfterwards: fc.boolean(), photoCount },
    async run(simulation, phone, parameters) {
      const report = startReport(simulation, phone, parameters);
      await phone.exhaustAttempts(() => editAndSubmit(phone, report, { photoCount: 0 }));
      if (parameters.editsAfterwards && report.state === 'submitted') await editFailedReport(phone, report, parameters);
    },
  },
  retryAll: {
    weight: 2,
    parameters: {},
    async run(simulation, phone) {
      const itemIds = [...simulation.listReports(phone, 'submitted'), ...simulation.listEntries(phone)].map(
        ({ id }) => id,
      );
      await phone.performAction((session) => session.uploadQueue.retryItems(itemIds));
    },
  },
  editAfterFailure: {
    weight: 3,
    parameters: { index, photoCount, removesPhoto: fc.boolean() },
    async run(simulation, phone, { index, ...changes }) {
      const report = pickItem(listFailedReports(simulation, phone), index);
      if (report) await editFailedReport(phone, report, changes);
    },
  },
  deleteReport: {
    weight: 2,
    parameters: { index },
    async run(simulation, phone, { index }) {
      const report = pickItem(
        [...listFailedReports(simulation, phone), ...simulation.listReports(phone, 'draft')],
        index,
      );
      if (report && (await phone.performAction((session) => deleteReport(session, report.id))))
        report.state = 'deleted';
    },
  },
  switchProject: {
    weight: 2,
    parameters: { index },
    async run(simulation, phone, { index }) {
      const project = pickItem(simulation.projects, index);
      if (await phone.performAction((session) => saveCurrentProjectId(session.database, project.id)))
        phone.project = project;
    },
  },
  // Without a sign-out first, this is the sign-in that the banner offers.
  switchUser: {
    weight: 3,
    parameters: { index, signsOutFirst: fc.boolean() },
    async run(simulation, phone, { index, signsOutFirst }) {
      phone.device.isKeychainLocked = false;
      if (signsOutFirst) await phone.performAction(() => phone.services.auth.signOut());
      await phone.signInAs(pickItem(simulation.users, index));
    },
  },
  reconnect: {
    weight: 2,
    parameters: {},
    run(_simulation, phone) {
      phone.device.network.setConnected(false);
      phone.device.network.setConnected(true);
    },
  },
  // Also times out the requests in progress, which the server may still complete.
  advanceTime: {
    weight: 2,
    parameters: { minuteCount: fc.constantFrom(1, 5, 30) },
    run(_simulation, phone, { minuteCount }) {
      phone.device.isKeychainLocked = false;
      phone.device.clock.advanceTime(minuteCount * MINUTE_MS);
    },
  },
  runInBackground: {
    weight: 1,
    parameters: { expiryMs: fc.nat(30) },
    async run(_simulation, phone, { expiryMs }) {
      phone.device.isForeground.setValue(false);
      await phone.performAction(() => runBackgroundTask(phone.loadServices, AbortSignal.timeout(expiryMs)));
      phone.device.isForeground.setValue(true);
    },
  },
};
