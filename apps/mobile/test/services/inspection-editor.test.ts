import { describe, expect, test } from 'vitest';
import { findLocalReport } from '../../src/database/local/local-reports';
import { addPoint, archiveInspection, archivePoint } from '../support/plan-changes';
import { createMember, serverDatabase } from '../support/server';
import { createPhoto } from './support/headless-phone';
import { answerPoints, completeInspection, openEditor, planAndSync } from './support/inspections';
import { launchSignedInPhone, setUpMember } from './support/phones';

async function setUpInspection() {
  const member = await setUpMember();
  return { member, phone: member.phone, inspection: await planAndSync(member) };
}

function listResults(editor) {
  return Object.values(editor.answers.getValue()).map(({ result }) => result);
}

function listSentAnswers(editor) {
  return serverDatabase
    .selectFrom('inspectionResults')
    .innerJoin('inspectionPoints', 'inspectionPoints.id', 'inspectionPointId')
    .select(['label', 'result', 'attachmentIds'])
    .where('reportId', '=', editor.reportId)
    .orderBy('order')
    .execute();
}

describe('saving', () => {
  test("continues the inspection's draft after a restart", async () => {
    const { member, phone, inspection } = await setUpInspection();
    await answerPoints(member, inspection, ['not_ok']);

    await phone.restartApp();

    expect(listResults(await openEditor(member, { inspectionId: inspection.id }))).toEqual(['not_ok', 'pending']);
  });

  test('writes the answers of a failed save with the next one', async () => {
    const { member, phone, inspection } = await setUpInspection();
    phone.device.failWrites({ failureCount: 1 });
    const editor = await answerPoints(member, inspection, ['ok']);
    expect(editor.hasSaveFailed.getValue()).toBe(true);

    editor.updateAnswer(inspection.points[1].id, { result: 'na' });
    await editor.saveAnswers();

    expect(listResults(await openEditor(member, { reportId: editor.reportId }))).toEqual(['ok', 'na']);
  });

  test('leaves no draft when the only answer returns to Pending', async () => {
    const { member, phone, inspection } = await setUpInspection();
    const { reportId } = await answerPoints(member, inspection, ['ok']);

    await answerPoints(member, inspection, ['pending']);

    expect(await findLocalReport(phone.session.database, reportId)).toBeNull();
  });

  test('keeps a photo that is being attached while a result is saved', async () => {
    const { member, phone, inspection } = await setUpInspection();
    const [ladder, bolts] = inspection.points;
    const editor = await answerPoints(member, inspection, ['not_ok']);

    await editor.runAttachmentTask(async () => {
      const photo = await phone.attachPhoto(editor.reportId, createPhoto());
      editor.updateAnswer(bolts.id, { result: 'ok' });
      await editor.saveAnswers();
      editor.updateAnswer(ladder.id, { attachmentIds: [photo.id] });
    });
    await completeInspection(member, editor);

    expect(await listSentAnswers(editor)).toMatchObject([{ attachmentIds: [expect.any(String)] }, { result: 'ok' }]);
  });

  test('sends a photo that was started while Complete waited for another', async () => {
    const { member, phone, inspection } = await setUpInspection();
    const editor = await answerPoints(member, inspection, ['not_ok', 'not_ok']);
    async function attachToPoint(point) {
      await new Promise(setImmediate);
      const photo = await phone.attachPhoto(editor.reportId, createPhoto());
      editor.updateAnswer(point.id, { attachmentIds: [photo.id] });
    }
    void editor.runAttachmentTask(async () => {
      await attachToPoint(inspection.points[0]);
      void editor.runAttachmentTask(() => attachToPoint(inspection.points[1]));
    });

    await completeInspection(member, editor);

    expect((await listSentAnswers(editor)).map(({ attachmentIds }) => attachmentIds.length)).toEqual([1, 1]);
  });

  test('keeps a result when the app is killed during an attachment task', async () => {
    const { member, phone, inspection } = await setUpInspection();
    const editor = await openEditor(member, { inspectionId: inspection.id });
    void editor.runAttachmentTask(() => new Promise(() => undefined));
    editor.updateAnswer(inspection.points[0].id, { result: 'ok' });
    await editor.saveAnswers();

    await phone.restartApp();

    expect(listResults(await openEditor(member, { inspectionId: inspection.id }))).toEqual(['ok', 'pending']);
  });
});

describe('when the plan changes', () => {
  test('sends the answer to a point that was removed', async () => {
    const { member, phone, inspection } = await setUpInspection();
    const editor = await answerPoints(member, inspection, ['not_ok', 'ok']);
    await archivePoint(inspection, inspection.points[0]);
    await phone.runSync();

    await completeInspection(member, editor);

    expect(await listSentAnswers(editor)).toMatchObject([{ label: 'Ladder', result: 'not_ok' }, { label: 'Bolts' }]);
  });

  test('opens a draft by its id after the inspection has left the phone', async () => {
    const { member, phone, inspection } = await setUpInspection();
    const { reportId } = await answerPoints(member, inspection, ['ok']);
    await archiveInspection(inspection);
    await phone.runSync();

    const editor = await openEditor(member, { reportId });

    expect(await editor.loadChecklist()).toMatchObject({
      isPlanned: false,
      title: 'Tower check',
      locationName: 'T1',
      points: [{ label: 'Ladder' }, { label: 'Bolts' }],
    });
  });

  test('blocks Complete on a point that was added to the draft', async () => {
    const { member, phone, inspection } = await setUpInspection();
    const editor = await answerPoints(member, inspection, ['ok', 'ok']);
    await addPoint(inspection, 'Hatch');
    await phone.runSync();

    expect(await completeInspection(member, editor)).toBe('pending');
  });

  test('sends a point that was added after completion in a report of its own', async () => {
    const { member, phone, inspection } = await setUpInspection();
    const firstEditor = await answerPoints(member, inspection, ['ok', 'ok']);
    await completeInspection(member, firstEditor);
    const hatch = await addPoint(inspection, 'Hatch');
    await phone.runSync();

    const secondEditor = await openEditor(member, { reportId: firstEditor.reportId });
    secondEditor.updateAnswer(hatch.id, { result: 'na' });
    await completeInspection(member, secondEditor);

    expect(await listSentAnswers(secondEditor)).toMatchObject([{ label: 'Hatch', result: 'na' }]);
  });
});

test("shows each inspector's finding with their name", async () => {
  const { member, phone, inspection } = await setUpInspection();
  const supervisor = await createMember(member.project, 'supervisor', { displayName: 'Night supervisor' });
  const colleague = { project: member.project, phone: await launchSignedInPhone(supervisor) };
  await completeInspection(member, await answerPoints(member, inspection, ['ok', 'ok']));
  await completeInspection(colleague, await answerPoints(colleague, inspection, ['not_ok', 'ok']));
  await phone.runSync();

  const checklist = await (await openEditor(member, { inspectionId: inspection.id })).loadChecklist();

  expect(checklist.points[0].findings).toMatchObject([
    { authorId: member.user.id, result: 'ok' },
    { authorName: 'Night supervisor', result: 'not_ok' },
  ]);
});
