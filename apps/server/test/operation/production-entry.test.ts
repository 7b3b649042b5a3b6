import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { json } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { findLastSignInCode } from '../../dev/smtp-server';
import { createMember, createProject } from '../support/accounts';
import { createCertificate } from '../support/certificate';
import { startServerProcess } from '../support/server-process';
import { startUpload } from '../support/uploads';

const POLL_OPTIONS = { timeout: 20_000 };

test('signs a user in over TLS with the code that it sent by SMTP', async () => {
  const { certFile, keyFile, cert } = createCertificate();
  const server = await startServerProcess({ TLS_CERT_FILE: certFile, TLS_KEY_FILE: keyFile, TRUSTED_PROXIES: '' });
  const { id, email } = await createMember(await createProject(), 'technician');
  async function postJson(path, body) {
    const options = { method: 'POST', ca: cert, headers: { 'Content-Type': 'application/json' } };
    const [response] = await once(https.request(server.url + path, options).end(JSON.stringify(body)), 'response');
    return json(response);
  }

  await postJson('/auth/codes', { email });
  const code = findLastSignInCode(server.smtpServer);

  expect(await postJson('/auth/tokens', { email, code })).toMatchObject({ user: { id } });
});

test('finishes a running upload before it exits on SIGTERM', async () => {
  const server = await startServerProcess();
  const { url, bytes, getProgress } = await startUpload();
  const request = http.request(server.url + url, { method: 'PUT', agent: false });
  request.write(bytes.subarray(0, 5000));
  await expect.poll(getProgress, POLL_OPTIONS).toMatchObject({ offsetBytes: 5000 });

  const exitCode = server.stop('SIGTERM');
  await expect.poll(server.readLog, POLL_OPTIONS).toContain('Shutting down');
  const [response] = await once(request.end(bytes.subarray(5000)), 'response');

  expect(response.resume().statusCode).toBe(200);
  expect(await exitCode).toBe(0);
});

test('logs requests without their credentials', async () => {
  const server = await startServerProcess();
  const { member, url, bytes } = await startUpload();
  const headers = { Authorization: `Bearer ${member.accessToken}`, 'Content-Type': 'application/json' };
  const body = JSON.stringify({ refreshToken: member.refreshToken });

  await fetch(`${server.url}/auth/refresh`, { method: 'POST', headers, body });
  await fetch(server.url + url, { method: 'PUT', headers: { 'X-Forwarded-For': '192.0.2.7' }, body: bytes });
  await server.stop('SIGTERM');

  const [uploadPath, signature] = url.split('?signature=');
  const log = server.readLog();
  expect(log).toContain(JSON.stringify({ method: 'PUT', path: uploadPath, ip: '192.0.2.7' }));
  for (const secret of [member.accessToken, member.refreshToken, signature]) expect(log).not.toContain(secret);
});
