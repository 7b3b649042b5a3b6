import { describe, expect, test } from 'vitest';
import { insertMembership } from '../../dev/factories/accounts';
import { raiseAlert } from '../../src/modules/alerts/raise-alert';
import { createMember, createProject, createSignedInUser, sendRequest } from '../support/accounts';
import { completeInspection, createSite, createSiteWithInspection, putAccount } from '../support/admin';
import { assignAction } from '../support/follow-up';
import { buildEvent, putReport } from '../support/reports';
import { syncList } from '../support/sync-lists';
import { app, database } from '../support/test-server';

const ACCOUNT = { displayName: 'New person', email: null, locale: 'en', isAdmin: false };

const postAccount = (admin, values) => sendRequest(admin, 'POST', '/admin/accounts', { ...ACCOUNT, ...values });
const putStatus = (admin, user, isActive) =>
  sendRequest(admin, 'PUT', `/admin/accounts/${user.id}/status`, { isActive });
const getProjectsStatus = async (user) => (await sendRequest(user, 'GET', '/me/projects')).statusCode;

describe('a new account', () => {
  test('can ask for a sign-in code', async () => {
    const { admin } = await createSite();
    await postAccount(admin, { email: ' New.Person@Example.com ' });

    const response = await app.inject({
      method: 'POST',
      url: '/auth/codes',
      payload: { email: 'new.person@example.com' },
    });

    expect(response.statusCode).toBe(200);
  });

  test("cannot take another account's e-mail", async () => {
    const { admin, technician } = await createSite();

    const response = await postAccount(admin, { email: technician.email.toUpperCase() });

    expect(response.json().error.code).toBe('email_taken');
  });

  test('cannot be an admin without an e-mail', async () => {
    const { admin } = await createSite();

    const response = await postAccount(admin, { isAdmin: true });

    expect(response.json().error.fields).toEqual({ email: 'An admin needs an e-mail address to sign in' });
  });

  test('is not listed in another organisation', async () => {
    const [{ admin }, otherSite] = await Promise.all([createSite(), createSite()]);
    const { id } = (await postAccount(admin, { orgId: otherSite.project.orgId })).json();

    const response = await sendRequest(otherSite.admin, 'GET', '/admin/accounts');

    expect(response.json().items.map((account) => account.id)).not.toContain(id);
  });
});

describe("a person's new name", () => {
  test('reaches the member list of a second project', async () => {
    const { admin, technician, project } = await createSite();
    const secondProject = await createProject({ orgId: project.orgId });
    await insertMembership(database, { projectId: secondProject.id, userId: technician.id, role: 'technician' });
    const colleague = await createMember(secondProject, 'technician');
    const firstSync = await syncList(colleague, 'members');

    await putAccount(admin, technician, { displayName: 'Renamed' });

    expect((await syncList(colleague, 'members', { since: firstSync.cursor })).items).toMatchObject([
      { displayName: 'Renamed' },
    ]);
  });

  test('reaches the reports that they wrote', async () => {
    const { admin, technician, project } = await createSite();
    await putReport(technician, buildEvent(project));
    const firstSync = await syncList(technician, 'reports');

    await putAccount(admin, technician, { displayName: 'Renamed' });

    expect((await syncList(technician, 'reports', { since: firstSync.cursor })).items).toMatchObject([
      { authorName: 'Renamed' },
    ]);
  });

  test('reaches the reports on which they own an action', async () => {
    const { admin, technician, project } = await createSite();
    const qhsse = await createMember(project, 'qhsse');
    const event = buildEvent(project);
    await putReport(qhsse, event);
    await assignAction(qhsse, event, technician);
    const firstSync = await syncList(qhsse, 'reports');

    await putAccount(admin, technician, { displayName: 'Renamed' });

    const { items } = await syncList(qhsse, 'reports', { since: firstSync.cursor });
    expect(items[0].followUp.actions).toMatchObject([{ ownerName: 'Renamed' }]);
  });

  test('reaches the findings that they recorded', async () => {
    const { admin, technician, inspection } = await createSiteWithInspection();
    await completeInspection(technician, inspection);
    const firstSync = await syncList(technician, 'inspections');

    await putAccount(admin, technician, { displayName: 'Renamed' });

    const { items } = await syncList(technician, 'inspections', { since: firstSync.cursor });
    expect(items[0].points[0].findings).toMatchObject([{ authorName: 'Renamed' }]);
  });
});

describe('sessions end', () => {
  test('when an admin signs the person out', async () => {
    const { admin, technician } = await createSite();

    await sendRequest(admin, 'POST', `/admin/accounts/${technician.id}/sign-out`);

    expect(await getProjectsStatus(technician)).toBe(401);
  });

  test('when the e-mail changes', async () => {
    const { admin, technician } = await createSite();

    await putAccount(admin, technician, { email: null });

    expect(await getProjectsStatus(technician)).toBe(401);
  });

  test('permanently when the account is deactivated', async () => {
    const { admin, technician } = await createSite();

    await putStatus(admin, technician, false);
    await putStatus(admin, technician, true);

    expect(await getProjectsStatus(technician)).toBe(401);
  });
});

test("a deactivated person leaves colleagues' member lists", async () => {
  const { admin, technician, project } = await createSite();
  const colleague = await createMember(project, 'technician');
  const firstSync = await syncList(colleague, 'members');

  await putStatus(admin, technician, false);

  expect((await syncList(colleague, 'members', { since: firstSync.cursor })).removedIds).toEqual([technician.id]);
});

test.each([
  ['edit', (admin, user) => putAccount(admin, user, { email: 'taken-over@example.com' })],
  ['deactivate', (admin, user) => putStatus(admin, user, false)],
  ['sign out', (admin, user) => sendRequest(admin, 'POST', `/admin/accounts/${user.id}/sign-out`)],
])("an admin cannot %s another organisation's account", async (_action, sendChange) => {
  const [{ admin }, otherSite] = await Promise.all([createSite(), createSite()]);

  const response = await sendChange(admin, otherSite.technician);

  expect(response.statusCode).toBe(404);
});

describe('the last admin', () => {
  test('cannot be demoted', async () => {
    const { admin } = await createSite();

    expect((await putAccount(admin, admin, { isAdmin: false })).json().error.code).toBe('last_admin');
  });

  test('cannot be deactivated', async () => {
    const { admin } = await createSite();

    expect((await putStatus(admin, admin, false)).json().error.code).toBe('last_admin');
  });

  test('remains when all admins demote themselves in parallel', async () => {
    const { admin } = await createSite();
    const others = await Promise.all(
      Array.from({ length: 7 }, () => createSignedInUser({ orgId: admin.orgId, isAdmin: true })),
    );

    const responses = await Promise.all([admin, ...others].map((user) => putAccount(user, user, { isAdmin: false })));

    expect(responses.map((response) => response.statusCode).sort()).toEqual([...Array(7).fill(204), 409]);
  });
});

test("a change of e-mail does not wait for that user's serious event to be stored", async () => {
  const { project, admin, technician } = await createSite();
  const { id, content } = buildEvent(project, { type: 'accident' });
  const report = { id, projectId: project.id, authorId: technician.id, replacesReportId: null };

  const response = await database.transaction().execute(async (transaction) => {
    await raiseAlert(transaction, report, content);
    return putAccount(admin, technician, { email: `new.${technician.email}` });
  });

  expect(response.statusCode).toBe(204);
});
