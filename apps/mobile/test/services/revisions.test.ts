import { describe, expect, test } from 'vitest';
import { findSnapshot } from '../../src/database/local/form-snapshots';
import { findLocalReport, updateLocalReport } from '../../src/database/local/local-reports';
import { ItemLockedError } from '../../src/services/edits';
import {
  deleteReport,
  discardChanges,
  returnToDraft,
  saveDraft,
  saveSnapshot,
} from '../../src/services/reports/drafts';
import { archiveInspection, archivePoint } from '../support/plan-changes';
import { listServerReports, serverDatabase } from '../support/server';
import { createCrew, planInspection } from './support/crew';
import { createPhoto, TIMEZONE } from './support/headless-phone';
import { dropRequest, replaceResponseWithError, REPORT_PUT, respondWithError } from './support/network-faults';
import { launchSignedInPhone, setUpMember, sharedServer } from './support/phones';
import { buildEvent, buildInspectionReport, buildNcr, changeContent } from './support/report-inputs';
import { listRevisions } from './support/server-data';

describe('editing a failed report that the server has', () => {
  async function setUpFailedReport() {
    const { project, phone } = await setUpMember();
    phone.injectFault(REPORT_PUT, replaceResponseWithError, 1);
    const report = await phone.submitReport(buildEvent(project, { description: 'The first version.' }));
    return { project, phone, editedReport: changeContent(report, { description: 'The second version.' }) };
  }

  test('gives one report with both revisions', async () => {
    const { project, phone, editedReport } = await setUpFailedReport();

    await phone.submitReport(editedReport);

    expect(await listServerReports(project)).toMatchObject([{ id: editedReport.id, revision: 2 }]);
    expect(await listRevisions(sharedServer, editedReport)).toMatchObject([
      { content: { description: 'The first version.' } },
      { content: { description: 'The second version.' } },
    ]);
  });

  test('the earlier revision arriving by sync does not mean sent', async () => {
    const { phone, editedReport } = await setUpFailedReport();
    phone.injectFault(REPORT_PUT, dropRequest);
    await phone.submitReport(editedReport);

    await phone.runSync();

    expect(await phone.getQueueItem(editedReport)).toMatchObject({ state: 'pending' });
  });

  /** A phone that was restored from its own backup has no record that it sent revision 1. */
  async function setUpRevisionConflict() {
    const { phone, editedReport } = await setUpFailedReport();
    await updateLocalReport(phone.session.database, editedReport.id, { revision: 0 });
    await phone.submitReport(editedReport);
    return { phone, editedReport };
  }

  test('the same revision with other content arriving by sync does not mean sent', async () => {
    const { phone, editedReport } = await setUpRevisionConflict();

    await phone.runSync();

    expect(await phone.getQueueItem(editedReport)).toMatchObject({
      state: 'failed',
      lastError: { code: 'revision_conflict' },
    });
  });

  test('Submit after a revision conflict is accepted', async () => {
    const { phone, editedReport } = await setUpRevisionConflict();

    await phone.submitReport(editedReport);

    expect(await phone.getQueueItem(editedReport)).toMatchObject({ state: 'sent' });
  });
});

describe('a submitted report', () => {
  const CHANGES = [
    ['saved as a draft', (phone, report) => saveDraft(phone.session, report, TIMEZONE)],
    ['submitted twice', (phone, report) => phone.submitReport(report)],
    ['returned to draft', (phone, report) => returnToDraft(phone.session, report.id)],
    ['deleted', (phone, report) => deleteReport(phone.session, report.id)],
  ];

  test.each(CHANGES)('cannot be %s while it is pending', async (_name, changeReport) => {
    const { project, phone } = await setUpMember();
    await phone.setConnected(false);
    const report = await phone.submitReport(buildEvent(project));

    await expect(changeReport(phone, report)).rejects.toThrow(ItemLockedError);
  });

  test.each(CHANGES)('cannot be %s once it is sent', async (_name, changeReport) => {
    const { project, phone } = await setUpMember();
    const report = await phone.submitReport(buildEvent(project));

    await expect(changeReport(phone, report)).rejects.toThrow(ItemLockedError);
  });

  test('ignores a late autosave', async () => {
    const { project, phone } = await setUpMember();
    const report = await phone.submitReport(buildEvent(project));

    await saveSnapshot(phone.session, report);

    expect(await findSnapshot(phone.session.database, report.id)).toBeNull();
  });
});

describe('a refused report', () => {
  async function setUpRefusedReport() {
    const { project, phone } = await setUpMember();
    phone.injectFault(REPORT_PUT, respondWithError(422), 1);
    return { phone, report: await phone.submitReport(buildEvent(project), [createPhoto()]) };
  }

  test('stays under Failed when its form is discarded', async () => {
    const { phone, report } = await setUpRefusedReport();
    await saveSnapshot(phone.session, changeContent(report, { severity: 3 }));

    await discardChanges(phone.session, report.id);

    expect(await phone.getQueueItem(report)).toMatchObject({ state: 'failed' });
  });

  test('leaves nothing on the phone when it is deleted', async () => {
    const { phone, report } = await setUpRefusedReport();

    await deleteReport(phone.session, report.id);

    expect(await findLocalReport(phone.session.database, report.id)).toBeNull();
    expect(await phone.getQueueItem(report)).toBeNull();
    expect(phone.device.files.bytesByUri.size).toBe(0);
  });
});

describe('changes on the server while the phone is offline', () => {
  test('an NCR is accepted after its point was archived', async () => {
    const { project, user, phone } = await setUpMember('supervisor');
    const inspection = await planInspection(serverDatabase, project, [user]);
    await phone.runSync();
    await phone.setConnected(false);
    const ncr = await phone.submitReport(buildNcr(project, inspection));
    await archivePoint(inspection, inspection.points[0]);
    await archiveInspection(inspection);

    await phone.setConnected(true);

    expect(await phone.getQueueItem(ncr)).toMatchObject({ state: 'sent' });
  });

  test.each([
    ['ok', 'not_ok'],
    ['not_ok', 'ok'],
  ])('Not OK survives when two inspectors send %s, then %s', async (firstResult, secondResult) => {
    const {
      users,
      projects: [project],
    } = await createCrew(serverDatabase);
    const firstPhone = await launchSignedInPhone(users[0]);
    const secondPhone = await launchSignedInPhone(users[1]);

    await firstPhone.submitReport(buildInspectionReport(project, project.inspection, { result: firstResult }));
    await secondPhone.submitReport(buildInspectionReport(project, project.inspection, { result: secondResult }));
    await firstPhone.runSync();

    expect(await firstPhone.listSyncedItems('inspections', project)).toMatchObject([
      { points: [{ result: 'not_ok' }] },
    ]);
  });
});
