import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { removeMembership, setMembership } from '../../../../server/src/modules/admin/memberships';
import { editOrganisation } from '../../../../server/src/modules/admin/transactions';

export function listRevisions({ database }, report) {
  return database
    .selectFrom('reportRevisions')
    .selectAll()
    .where('reportId', '=', report.id)
    .orderBy('revision')
    .execute();
}

export function getStoredPath({ mediaDirectory }, project, report, attachmentId) {
  return path.join(mediaDirectory, project.orgId, project.id, report.id, attachmentId);
}

/** Reads from the server's disk the files of the report's newest revision. */
export async function readStoredFiles(server, project, report) {
  const revisions = await listRevisions(server, report);
  return readRevisionFiles(server, project, report, revisions.at(-1));
}

export function readRevisionFiles(server, project, report, { attachments }) {
  return Promise.all(
    attachments.map(async ({ id }) => new Uint8Array(await readFile(getStoredPath(server, project, report, id)))),
  );
}

export function revokeSessions({ database }, user) {
  return database
    .updateTable('sessions')
    .set({ revokedAt: new Date().toISOString() })
    .where('userId', '=', user.id)
    .execute();
}

export function removeFromProject({ database }, project, user) {
  return editOrganisation(database, { orgId: project.orgId, userId: null }, (write) =>
    removeMembership(write, { projectId: project.id, userId: user.id }),
  );
}

export function setProjectRole({ database }, project, user, role) {
  return editOrganisation(database, { orgId: project.orgId, userId: null }, (write) =>
    setMembership(write, { projectId: project.id, userId: user.id, role }),
  );
}
