import { readFileSync } from 'node:fs';
import path from 'node:path';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { createMember, createProject } from '../support/accounts';
import { buildEvent } from '../support/reports';
import { APPLICATION_NAME, startServerProcess } from '../support/server-process';
import { database, dependencies } from '../support/test-server';
import { buildPhotoBytes, buildUploadRequest } from '../support/uploads';

const CLIENT_COUNT = 12;
const REPORTS_PER_CLIENT = 10;

async function fetchJson(url, method, accessToken, body, headers = {}) {
  const response = await fetch(url, {
    method,
    headers: { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'application/json', ...headers },
    body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`HTTP ${response.status}: ${await response.text()}`);
  return response.json();
}

/** Sends one report with a photo as a phone behind a load balancer does: to any server, until it is acknowledged. */
async function deliverReport(member, getNextServerUrl) {
  const { id, type, ...submission } = buildEvent(member.project);
  const bytes = buildPhotoBytes(100_000);
  const uploadRequest = buildUploadRequest(member, id, bytes);
  const sendRequest = (method, urlPath, body, headers) =>
    fetchJson(getNextServerUrl() + urlPath, method, member.accessToken, body, headers);

  async function attemptDelivery() {
    const { key, url, offsetBytes, isComplete } = await sendRequest('POST', '/uploads', uploadRequest);
    if (!isComplete) await sendRequest('PUT', url, bytes.subarray(offsetBytes), { 'Upload-Offset': offsetBytes });
    const attachments = [{ id: uploadRequest.attachmentId, key, kind: 'photo', fileName: 'photo.jpg' }];
    const reportPath = `/projects/${member.project.id}/reports/${type}/${id}`;
    const { reportNumber } = await sendRequest('PUT', reportPath, { ...submission, attachments });
    return { id, reportNumber, key, bytes };
  }
  return vi.waitFor(attemptDelivery, { timeout: 30_000 });
}

async function dropDatabaseConnections() {
  const { rows } = await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = ${APPLICATION_NAME}`.execute(database);
  expect(rows).not.toHaveLength(0);
}

test('stores each acknowledged report once through a killed process and dropped connections', async () => {
  const servers = await Promise.all([startServerProcess(), startServerProcess()]);
  const project = await createProject();
  const members = await Promise.all(Array.from({ length: CLIENT_COUNT }, () => createMember(project, 'technician')));
  let requestCount = 0;
  const getNextServerUrl = () => servers[requestCount++ % servers.length].url;
  async function killSecondServer() {
    await servers[1].stop('SIGKILL');
    servers.pop();
  }
  const faultByReportCount = {
    20: dropDatabaseConnections,
    40: dropDatabaseConnections,
    60: killSecondServer,
    80: dropDatabaseConnections,
  };

  const acknowledged = [];
  await Promise.all(
    members.map(async (member) => {
      for (let reportCount = 0; reportCount < REPORTS_PER_CLIENT; reportCount++) {
        acknowledged.push(await deliverReport(member, getNextServerUrl));
        await faultByReportCount[acknowledged.length]?.();
      }
    }),
  );

  const stored = await database
    .selectFrom('reports')
    .innerJoin('reportRevisions', 'reportRevisions.reportId', 'reports.id')
    .select(['id', 'reportNumber'])
    .execute();
  expect(stored).toHaveLength(CLIENT_COUNT * REPORTS_PER_CLIENT);
  for (const { id, reportNumber, key, bytes } of acknowledged) {
    expect(stored).toContainEqual({ id, reportNumber });
    expect(readFileSync(path.join(dependencies.mediaDirectory, key)).equals(bytes)).toBe(true);
  }
});
