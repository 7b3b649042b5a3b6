import { describe, expect, test } from 'vitest';
import { insertLocation } from '../../../server/dev/factories/accounts';
import { saveDraft } from '../../src/services/reports/drafts';
import { addPoint, archiveInspection } from '../support/plan-changes';
import { serverDatabase } from '../support/server';
import { answerPoints, completeInspection, loadPage, planAndSync } from './support/inspections';
import { dropRequest, SYNC_PAGE } from './support/network-faults';
import { setUpMember } from './support/phones';
import { buildNcr } from './support/report-inputs';

async function listTitles(member, query) {
  return (await loadPage(member, query)).items.map(({ title }) => title);
}

async function planAtNewLocation(member, name) {
  const location = await insertLocation(serverDatabase, { projectId: member.project.id, name });
  await planAndSync(member, { locationId: location.id });
}

describe('order and filters', () => {
  test('lists the longest overdue inspection first', async () => {
    const member = await setUpMember();
    await planAndSync(member, { title: 'Future', date: '2999-01-01' });
    await planAndSync(member, { title: 'Overdue', date: '2020-01-01' });

    expect(await listTitles(member)).toEqual(['Overdue', 'Future']);
  });

  test('sorts locations naturally when a page ends within a day', async () => {
    const member = await setUpMember();
    for (const name of ['T10', 'T11', 'T12', 'T2']) await planAtNewLocation(member, name);

    const page = await loadPage(member, { limit: 2 });

    expect(page).toMatchObject({ items: [{ locationName: 'T2' }, { locationName: 'T10' }], hasMore: true });
  });

  test('matches search words without their case or accents', async () => {
    const member = await setUpMember();
    await planAndSync(member, { title: 'Revisión de góndola' });
    await planAndSync(member, { title: 'Torre' });

    expect(await listTitles(member, { searchText: 'GONDOLA t1' })).toEqual(['Revisión de góndola']);
  });

  test("limits Mine to the user's assignments", async () => {
    const member = await setUpMember('supervisor');
    await planAndSync(member, { title: 'Assigned' });
    await planAndSync(member, { title: 'Unassigned', assigneeIds: [] });

    expect(await listTitles(member, { scope: 'project' })).toEqual(['Assigned', 'Unassigned']);
    expect(await listTitles(member, { scope: 'mine' })).toEqual(['Assigned']);
  });
});

describe("this phone's answers", () => {
  test('count in the progress', async () => {
    const member = await setUpMember();

    await answerPoints(member, await planAndSync(member), ['ok']);

    expect((await loadPage(member)).items).toMatchObject([{ doneCount: 1, pointCount: 2 }]);
  });

  test('keep the inspection open until Complete', async () => {
    const member = await setUpMember();

    await answerPoints(member, await planAndSync(member), ['ok', 'ok']);

    expect(await listTitles(member)).toEqual(['Tower check']);
  });

  test.each([
    ['queued', (phone) => phone.setConnected(false)],
    ['sent but not synced', (phone) => phone.injectFault(SYNC_PAGE, dropRequest)],
    ['synced', () => undefined],
  ])('move the inspection to Completed when %s', async (_state, prepareNetwork) => {
    const member = await setUpMember();
    const editor = await answerPoints(member, await planAndSync(member), ['ok', 'ok']);
    await prepareNetwork(member.phone);

    await completeInspection(member, editor);

    expect(await listTitles(member, { view: 'open' })).toEqual([]);
    expect(await listTitles(member, { view: 'completed' })).toEqual(['Tower check']);
  });

  test('leave the inspection open when a point was added offline', async () => {
    const member = await setUpMember();
    const inspection = await planAndSync(member);
    await member.phone.setConnected(false);
    await addPoint(inspection, 'Hatch');
    await completeInspection(member, await answerPoints(member, inspection, ['ok', 'ok']));

    await member.phone.setConnected(true);

    expect((await loadPage(member)).items).toMatchObject([{ doneCount: 2, pointCount: 3 }]);
  });

  test('stay listed after their inspection has left the phone', async () => {
    const member = await setUpMember();
    const inspection = await planAndSync(member);
    await answerPoints(member, inspection, ['ok']);

    await archiveInspection(inspection);
    await member.phone.runSync();

    expect(await listTitles(member)).toEqual(['Tower check']);
  });
});

describe('a Not OK point', () => {
  async function setUpNotOkPoint() {
    const member = await setUpMember('supervisor');
    const inspection = await planAndSync(member);
    await completeInspection(member, await answerPoints(member, inspection, ['not_ok', 'ok']));
    return { member, ncr: buildNcr(member.project, inspection) };
  }

  test('needs an NCR while that NCR is only a draft', async () => {
    const { member, ncr } = await setUpNotOkPoint();

    await saveDraft(member.phone.session, ncr, member.project.timezone);

    expect(await loadPage(member, { view: 'missingNcr' })).toMatchObject({
      items: [{ missingNcrCount: 1 }],
      missingNcrCount: 1,
    });
  });

  test.each([
    ['queued', false],
    ['synced', true],
  ])('needs none once its NCR is %s', async (_state, isConnected) => {
    const { member, ncr } = await setUpNotOkPoint();
    await member.phone.setConnected(isConnected);

    await member.phone.submitReport(ncr);

    expect(await loadPage(member, { view: 'missingNcr' })).toMatchObject({ items: [], missingNcrCount: 0 });
  });
});
