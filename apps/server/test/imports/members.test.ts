import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { insertUser } from '../../dev/factories/accounts';
import { listAccounts } from '../../src/modules/admin/accounts';
import { createMember } from '../support/accounts';
import { createProjectWithAdmin, importFile, listStoredRows, previewFile } from '../support/imports';
import { syncList } from '../support/sync-lists';
import { database } from '../support/test-server';

const HEADER = 'Name,E-mail,Role';

async function listMembers(project) {
  return (await listAccounts(database, project.orgId)).filter(({ memberships }) => memberships.length > 0);
}

test('creates the account of a new member', async () => {
  const project = await createProjectWithAdmin();
  const email = `${randomUUID()}@example.com`;

  await importFile(
    project,
    'members',
    `Nombre;Apellidos;Correo electrónico;Rol\nAna;Muñoz;${email.toUpperCase()};Técnica`,
  );

  expect(await listMembers(project)).toMatchObject([
    { displayName: 'Ana Muñoz', email, isAdmin: false, memberships: [{ role: 'technician' }] },
  ]);
});

test('creates a person who has no e-mail address', async () => {
  const project = await createProjectWithAdmin();

  await importFile(project, 'members', `${HEADER}\nDeckhand,,technician`);

  expect(await listMembers(project)).toMatchObject([{ displayName: 'Deckhand', email: null }]);
});

test("changes an existing member's role", async () => {
  const project = await createProjectWithAdmin();
  const member = await createMember(project, 'technician');

  await importFile(project, 'members', `${HEADER}\nTest user,${member.email},Supervisor`);

  expect(await listMembers(project)).toMatchObject([{ id: member.id, memberships: [{ role: 'supervisor' }] }]);
});

test("sends a member's new name to phones", async () => {
  const project = await createProjectWithAdmin();
  const member = await createMember(project, 'technician');
  const firstSync = await syncList(member, 'members');

  await importFile(project, 'members', `${HEADER}\nNew name,${member.email},technician`);

  const { items } = await syncList(member, 'members', { since: firstSync.cursor });
  expect(items).toMatchObject([{ displayName: 'New name' }]);
});

test('keeps the admin flag of an account that it renames', async () => {
  const project = await createProjectWithAdmin();

  await importFile(project, 'members', `${HEADER}\nNew name,${project.admin.email},qhsse`);

  expect(await listMembers(project)).toMatchObject([{ displayName: 'New name', isAdmin: true }]);
});

test('keeps a member whom the file omits', async () => {
  const project = await createProjectWithAdmin();
  await createMember(project, 'technician');

  await importFile(project, 'members', `${HEADER}\nDeckhand,,technician`);

  expect(await listMembers(project)).toHaveLength(2);
});

test('logs the admin who gave access', async () => {
  const project = await createProjectWithAdmin();

  await importFile(project, 'members', `${HEADER}\nDeckhand,,technician`);

  expect(await listStoredRows(project, 'accessLog')).toMatchObject([
    { action: 'member_added', actorId: project.admin.id },
  ]);
});

test('refuses to admit an account by its name alone', async () => {
  const project = await createProjectWithAdmin();
  await insertUser(database, { orgId: project.orgId, displayName: 'John Smith' });

  const { issues } = await previewFile(project, 'members', `${HEADER}\nJohn Smith,,qhsse`);

  expect(issues).toMatchObject([{ rowNumber: 2, message: expect.stringContaining('Give the e-mail address') }]);
});

test("refuses the address of another organisation's account", async () => {
  const project = await createProjectWithAdmin();
  const { admin: otherAdmin } = await createProjectWithAdmin();

  const { issues } = await previewFile(project, 'members', `${HEADER}\nOther admin,${otherAdmin.email},technician`);

  expect(issues).toMatchObject([{ rowNumber: 2, column: 'E-mail', message: expect.stringContaining('in use') }]);
});

test('refuses a deactivated account', async () => {
  const project = await createProjectWithAdmin();
  const { email } = await insertUser(database, { orgId: project.orgId, isActive: false });

  const { issues } = await previewFile(project, 'members', `${HEADER}\nTest user,${email},technician`);

  expect(issues).toMatchObject([{ rowNumber: 2, message: expect.stringContaining('deactivated') }]);
});

test('refuses an address that appears twice', async () => {
  const project = await createProjectWithAdmin();

  const { issues } = await previewFile(
    project,
    'members',
    `${HEADER}\nA,a@example.com,qhsse\nB,A@example.com,technician`,
  );

  expect(issues).toEqual([{ rowNumber: 3, column: 'E-mail', message: 'This repeats row 2.' }]);
});
