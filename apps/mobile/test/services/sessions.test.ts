import { describe, expect, test } from 'vitest';
import { countSignedOutUnsentItems } from '../../src/database/device-database';
import { findLocalReport } from '../../src/database/local/local-reports';
import { createMember, listServerReports, serverDatabase } from '../support/server';
import { DAY_MS, MINUTE_MS } from './support/headless-phone';
import {
  dropRequest,
  dropResponse,
  REPORT_PUT,
  respondWithError,
  respondWithHtml,
  TOKEN_REFRESH,
} from './support/network-faults';
import { setUpMember, sharedServer, startStalledUpload } from './support/phones';
import { buildEvent } from './support/report-inputs';
import { revokeSessions } from './support/server-data';

describe('an expired access token', () => {
  async function setUpExpiredToken() {
    const { project, user, phone } = await setUpMember();
    phone.setAccessToken(user, 'expired');
    return { project, user, phone };
  }

  test('is refreshed without counting an attempt', async () => {
    const { project, phone } = await setUpExpiredToken();

    const report = await phone.submitReport(buildEvent(project));

    expect(await phone.getQueueItem(report)).toMatchObject({ state: 'sent', attempts: 0 });
  });

  test('is refreshed only once per request', async () => {
    const { project, phone } = await setUpExpiredToken();
    phone.injectFault(REPORT_PUT, respondWithError(401));

    await phone.submitReport(buildEvent(project));

    expect(phone.listRequests(TOKEN_REFRESH)).toHaveLength(1);
  });

  test('does not stop a report being written after an offline start', async () => {
    const { project, phone } = await setUpExpiredToken();
    await phone.setConnected(false);
    await phone.restartApp();

    const report = await phone.submitReport(buildEvent(project));

    expect(await phone.getQueueItem(report)).toMatchObject({ state: 'pending' });
    expect(phone.session.needsSignIn.getValue()).toBe(false);
  });

  test('can be refreshed 12 hours after a refresh response was lost', async () => {
    const { project, phone } = await setUpExpiredToken();
    phone.injectFault(TOKEN_REFRESH, dropResponse, 1);
    const report = await phone.submitReport(buildEvent(project));

    await phone.advanceTime(DAY_MS / 2);

    expect(await phone.getQueueItem(report)).toMatchObject({ state: 'sent', attempts: 1 });
  });

  test.each([
    ['a network error', dropRequest],
    ['a 500', respondWithError(500)],
    ['a 429', respondWithError(429)],
    ["a captive portal's 401", respondWithHtml(401)],
  ])('does not end the session when the refresh fails with %s', async (_name, fault) => {
    const { project, phone } = await setUpExpiredToken();
    phone.injectFault(TOKEN_REFRESH, fault);

    await phone.submitReport(buildEvent(project));

    expect(phone.session.needsSignIn.getValue()).toBe(false);
  });
});

describe('a session that the server ended', () => {
  async function submitAfterRevocation() {
    const { project, user, phone } = await setUpMember();
    await revokeSessions(sharedServer, user);
    return { user, phone, report: await phone.submitReport(buildEvent(project)) };
  }

  test('asks the user to sign in', async () => {
    const { phone } = await submitAfterRevocation();

    expect(phone.session.needsSignIn.getValue()).toBe(true);
  });

  test('pauses the queue', async () => {
    const { phone, report } = await submitAfterRevocation();

    await phone.advanceTime(DAY_MS);

    expect(phone.listRequests(REPORT_PUT)).toHaveLength(1);
    expect(await phone.getQueueItem(report)).toMatchObject({ state: 'pending', attempts: 0 });
  });

  test('resumes sending after the sign-in', async () => {
    const { user, phone, report } = await submitAfterRevocation();

    await phone.signIn(user);

    expect(await phone.getQueueItem(report)).toMatchObject({ state: 'sent' });
  });
});

describe('a locked keychain', () => {
  async function submitWhileLocked() {
    const { project, phone } = await setUpMember();
    phone.device.isKeychainLocked = true;
    await phone.restartApp();
    return { phone, report: await phone.submitReport(buildEvent(project)) };
  }

  test('signs nobody out', async () => {
    const { phone } = await submitWhileLocked();

    expect(phone.session.needsSignIn.getValue()).toBe(false);
  });

  test('only postpones sending', async () => {
    const { phone, report } = await submitWhileLocked();

    phone.device.isKeychainLocked = false;
    await phone.advanceTime(MINUTE_MS);

    expect(await phone.getQueueItem(report)).toMatchObject({ state: 'sent', attempts: 0 });
  });

  test('does not prevent a sign-out', async () => {
    const { phone } = await submitWhileLocked();

    await phone.services.auth.signOut();

    expect(phone.session).toBeNull();
  });
});

describe('sign-out', () => {
  test('deletes the tokens, even offline', async () => {
    const { phone } = await setUpMember();
    await phone.setConnected(false);

    await phone.services.auth.signOut();

    expect(phone.device.keychain.size).toBe(0);
  });

  test('ends the session on the server', async () => {
    const { user, phone } = await setUpMember();
    const activeSessions = serverDatabase
      .selectFrom('sessions')
      .select('id')
      .where('userId', '=', user.id)
      .where('revokedAt', 'is', null);

    await phone.services.auth.signOut();

    await expect.poll(() => activeSessions.execute()).toEqual([]);
  });
});

describe('a user switch during an upload', () => {
  async function switchUserDuringUpload() {
    const { project, user: firstUser, phone } = await setUpMember();
    const report = await startStalledUpload(phone, buildEvent(project));
    await phone.services.auth.signOut();
    await phone.signIn(await createMember(project, 'qhsse'));
    return { project, firstUser, phone, report };
  }

  test("shows the second user nothing of the first's report", async () => {
    const { phone, report } = await switchUserDuringUpload();

    expect(await findLocalReport(phone.session.database, report.id)).toBeNull();
  });

  test('sends nothing as the second user', async () => {
    const { project, phone } = await switchUserDuringUpload();

    await phone.advanceTime(DAY_MS);

    expect(await listServerReports(project)).toEqual([]);
  });

  test('tells the second user how many reports are waiting', async () => {
    const { phone } = await switchUserDuringUpload();

    expect(await countSignedOutUnsentItems(phone.services.deviceDatabase)).toBe(1);
  });

  test('sends the report as its author when they sign in again', async () => {
    const { project, firstUser, phone, report } = await switchUserDuringUpload();

    await phone.signIn(firstUser);

    expect(await listServerReports(project)).toMatchObject([{ id: report.id, authorId: firstUser.id }]);
  });
});
