import { randomUUID } from 'node:crypto';
import { insertInspection } from '../../../../server/dev/factories/plans';
import { openInspectionEditor } from '../../../src/services/inspections/inspection-editor';
import { loadInspectionPage } from '../../../src/services/inspections/inspection-list';
import { serverDatabase } from '../../support/server';

// `member` is the result of `setUpMember`.

export async function planAndSync({ project, user, phone }, values = {}) {
  const inspection = await insertInspection(serverDatabase, {
    projectId: project.id,
    locationId: project.locationId,
    title: 'Tower check',
    date: '2026-03-02',
    assigneeIds: [user.id],
    pointLabels: ['Ladder', 'Bolts'],
    ...values,
  });
  await phone.runSync();
  return inspection;
}

export function openEditor({ project, phone }, params) {
  return openInspectionEditor(phone.session, project, { reportId: randomUUID(), ...params });
}

/** Saves `results` for the inspection's first points, and returns the editor. */
export async function answerPoints(member, inspection, results) {
  const editor = await openEditor(member, { inspectionId: inspection.id });
  results.forEach((result, index) => editor.updateAnswer(inspection.points[index].id, { result }));
  await editor.saveAnswers();
  return editor;
}

export async function completeInspection({ phone }, editor) {
  const outcome = await editor.completeInspection((await editor.loadChecklist()).points);
  await phone.waitUntilIdle();
  return outcome;
}

export function loadPage({ project, phone }, query = {}) {
  return loadInspectionPage(phone.session, project.id, {
    view: 'open',
    scope: 'project',
    searchText: '',
    limit: 20,
    ...query,
  });
}
