import { describe, expect, test } from 'vitest';
import { sendRequest } from '../support/accounts';
import { createSite, putAccount, sendProjectRequest } from '../support/admin';
import { readPage, syncList } from '../support/sync-lists';
import { database } from '../support/test-server';

const patchMembers = (admin, userIds, role) => sendProjectRequest(admin, 'PATCH', '/members', { userIds, role });
const listProjects = async (user) => (await sendRequest(user, 'GET', '/me/projects')).json().items;
const readAccessLog = async (admin, query = '') =>
  (await sendRequest(admin, 'GET', `/admin/access-log${query}`)).json();

test('a new member without an e-mail reaches phones', async () => {
  const { admin, technician } = await createSite();
  const firstSync = await syncList(technician, 'members');

  await sendProjectRequest(admin, 'POST', '/members', {
    displayName: 'Deckhand',
    email: null,
    locale: 'en',
    isAdmin: false,
    role: 'technician',
  });

  expect((await syncList(technician, 'members', { since: firstSync.cursor })).items).toMatchObject([
    { displayName: 'Deckhand' },
  ]);
});

test('a changed role makes the phone sync from the start', async () => {
  const { admin, technician } = await createSite();
  const firstSync = await syncList(technician, 'inspections');

  await patchMembers(admin, [technician.id], 'supervisor');

  expect((await readPage(technician, 'inspections', { since: firstSync.cursor })).requiresFullSync).toBe(true);
});

test('a removed member loses the project', async () => {
  const { admin, technician } = await createSite();

  await sendProjectRequest(admin, 'DELETE', `/members/${technician.id}`);

  expect(await listProjects(technician)).toEqual([]);
});

test('a removed member can be added again', async () => {
  const { admin, technician } = await createSite();
  await sendProjectRequest(admin, 'DELETE', `/members/${technician.id}`);

  await patchMembers(admin, [technician.id], 'qhsse');

  expect(await listProjects(technician)).toMatchObject([{ role: 'qhsse' }]);
});

test("a request that names another organisation's account changes nobody's role", async () => {
  const [{ admin, technician }, otherSite] = await Promise.all([createSite(), createSite()]);

  const response = await patchMembers(admin, [technician.id, otherSite.technician.id], 'qhsse');

  expect(response.statusCode).toBe(404);
  expect(await listProjects(technician)).toMatchObject([{ role: 'technician' }]);
});

describe('the access log', () => {
  test('says who changed whose access, newest first', async () => {
    const { admin, technician } = await createSite();

    await patchMembers(admin, [technician.id], 'qhsse');
    await sendProjectRequest(admin, 'DELETE', `/members/${technician.id}`);
    await putAccount(admin, technician, { isAdmin: true });

    const names = { actorName: 'Test admin', userName: 'Test technician' };
    expect((await readAccessLog(admin)).items).toMatchObject([
      { ...names, action: 'admin_granted', projectName: null },
      { ...names, action: 'member_removed', projectName: 'Test project' },
      { ...names, action: 'role_changed', projectName: 'Test project', role: 'qhsse' },
    ]);
  });

  test('omits a role that the member already had', async () => {
    const { admin, technician } = await createSite();

    await patchMembers(admin, [technician.id], 'technician');

    expect((await readAccessLog(admin)).items).toEqual([]);
  });

  test('continues on the next page', async () => {
    const { admin } = await createSite();
    const entry = { orgId: admin.orgId, userId: admin.id, action: 'signed_out' };
    await database.insertInto('accessLog').values(Array(103).fill(entry)).execute();

    const firstPage = await readAccessLog(admin);
    const secondPage = await readAccessLog(admin, `?beforeId=${firstPage.items.at(-1).id}`);

    expect([firstPage, secondPage].map(({ items, hasMore }) => [items.length, hasMore])).toEqual([
      [100, true],
      [3, false],
    ]);
  });
});
