import writeXlsxFile from 'write-excel-file/node';
import { createProject, createSignedInUser, sendRequest } from './accounts';
import { database } from './test-server';

/** Creates a project in Europe/London with the turbine T1, and an admin of its organisation. */
export async function createProjectWithAdmin() {
  const project = await createProject();
  return { ...project, admin: await createSignedInUser({ orgId: project.orgId, isAdmin: true }) };
}

export function requestImportRoute(project, method, path, payload, { locale = 'en', ...query } = {}) {
  const url = `/admin/projects/${project.id}/imports/${path}?${new URLSearchParams(query)}`;
  const headers = { 'accept-language': locale, 'content-type': 'application/octet-stream' };
  return sendRequest(project.admin, method, url, payload, headers);
}

export async function previewFile(project, kind, content, options) {
  return (await requestImportRoute(project, 'POST', `${kind}/preview`, content, options)).json();
}

export function importFile(project, kind, content, options) {
  return requestImportRoute(project, 'POST', kind, content, options);
}

export function listStoredRows(project, table) {
  return database.selectFrom(table).selectAll().where('projectId', '=', project.id).execute();
}

export function buildWorkbook(rowsBySheetName) {
  return writeXlsxFile(Object.entries(rowsBySheetName).map(([sheet, data]) => ({ sheet, data }))).toBuffer();
}
