import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { insertOrganisation, insertUser } from '../../dev/factories/accounts';
import { createSignedInUser, sendRequest } from '../support/accounts';
import { app, database, dependencies, sentMails } from '../support/test-server';
import { advanceClock } from '../support/clock';

const MINUTE_MS = 60_000;

async function createUser(values = {}) {
  return insertUser(database, { orgId: await insertOrganisation(database), ...values });
}

function requestCode(email, remoteAddress) {
  return app.inject({ method: 'POST', url: '/auth/codes', payload: { email }, remoteAddress });
}

async function receiveCode({ email }) {
  await requestCode(email);
  return sentMails.findLast(({ to }) => to === email).subject.slice(-6);
}

function redeemCode({ email }, code) {
  return app.inject({ method: 'POST', url: '/auth/tokens', payload: { email, code } });
}

function sendWrongCodes(user, code, count) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  return Promise.all(Array.from({ length: count }, () => redeemCode(user, wrongCode)));
}

async function lockAccount(user) {
  for (let codeCount = 0; codeCount < 4; codeCount++) await sendWrongCodes(user, await receiveCode(user), 5);
}

describe('asking for a code', () => {
  test('ignores case and surrounding spaces in the address', async () => {
    const user = await createUser();

    const response = await requestCode(` ${user.email.toUpperCase()} `);

    expect(response.json()).toEqual({ expiresInSeconds: 600 });
  });

  test("writes the mail in the user's language", async () => {
    const code = await receiveCode(await createUser({ locale: 'es' }));

    expect(sentMails.at(-1).text).toContain(`Escribe este código para iniciar sesión en Field Reporting:\n\n${code}`);
  });

  test('refuses an unknown address', async () => {
    expect((await requestCode('nobody@example.com')).json().error.code).toBe('account_not_found');
  });

  test('refuses a deactivated account', async () => {
    const user = await createUser({ isActive: false });

    expect((await requestCode(user.email)).json().error.code).toBe('account_not_found');
  });

  test('reports an SMTP outage as unavailable', async () => {
    const sendMail = vi.spyOn(dependencies.mailer, 'sendMail').mockRejectedValue(new Error('Connection refused'));
    onTestFinished(() => sendMail.mockRestore());

    expect((await requestCode((await createUser()).email)).statusCode).toBe(503);
  });
});

describe('a code', () => {
  test('signs its user in', async () => {
    const user = await createUser();

    const response = await redeemCode(user, await receiveCode(user));

    expect(response.json().user).toMatchObject({ id: user.id, email: user.email });
  });

  test('works once among parallel requests', async () => {
    const user = await createUser();
    const code = await receiveCode(user);

    const responses = await Promise.all(Array.from({ length: 4 }, () => redeemCode(user, code)));

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 401, 401, 401]);
  });

  test('expires after 10 minutes', async () => {
    const user = await createUser();
    const code = await receiveCode(user);

    advanceClock(10 * MINUTE_MS);

    expect((await redeemCode(user, code)).json().error.code).toBe('invalid_code');
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong attempts gives status %i', async (attemptCount, expectedStatus) => {
    const user = await createUser();
    const code = await receiveCode(user);

    await sendWrongCodes(user, code, attemptCount);

    expect((await redeemCode(user, code)).statusCode).toBe(expectedStatus);
  });

  test('does not sign another user in', async () => {
    const code = await receiveCode(await createUser());

    expect((await redeemCode(await createUser(), code)).statusCode).toBe(401);
  });
});

describe('an account', () => {
  test('receives 5 codes of 8 parallel requests', async () => {
    const user = await createUser();

    await Promise.all(Array.from({ length: 8 }, () => requestCode(user.email)));

    expect(sentMails.filter(({ to }) => to === user.email)).toHaveLength(5);
  });

  test('receives codes again after 15 minutes', async () => {
    const user = await createUser();
    await Promise.all(Array.from({ length: 5 }, () => requestCode(user.email)));

    advanceClock(15 * MINUTE_MS);

    expect((await requestCode(user.email)).statusCode).toBe(200);
  });

  test('receives a code after five requests during an SMTP outage', async () => {
    const user = await createUser();
    const sendMail = vi.spyOn(dependencies.mailer, 'sendMail').mockRejectedValue(new Error('Connection refused'));
    await Promise.all(Array.from({ length: 5 }, () => requestCode(user.email)));

    sendMail.mockRestore();

    expect((await requestCode(user.email)).statusCode).toBe(200);
  });

  test('is locked by 20 wrong codes across resends', async () => {
    const user = await createUser();
    await lockAccount(user);

    advanceClock(60 * MINUTE_MS);

    expect((await requestCode(user.email)).json().error.code).toBe('sign_in_locked');
  });

  test('is unlocked after 24 hours', async () => {
    const user = await createUser();
    await lockAccount(user);

    advanceClock(24 * 60 * MINUTE_MS);

    expect((await redeemCode(user, await receiveCode(user))).statusCode).toBe(200);
  });

  test('is unlocked by an admin', async () => {
    const user = await createUser();
    const admin = await createSignedInUser({ orgId: user.orgId, isAdmin: true });
    await lockAccount(user);

    await sendRequest(admin, 'POST', `/admin/accounts/${user.id}/unlock`);

    expect((await redeemCode(user, await receiveCode(user))).statusCode).toBe(200);
  });

  test('has its counters reset by each sign-in', async () => {
    const user = await createUser();

    for (let signInCount = 0; signInCount < 7; signInCount++) {
      const code = await receiveCode(user);
      await sendWrongCodes(user, code, 4);
      expect((await redeemCode(user, code)).statusCode).toBe(200);
    }
  });
});

describe('an IP address', () => {
  function requestUnknownAccounts(remoteAddress) {
    return Promise.all(Array.from({ length: 50 }, (_, index) => requestCode(`${index}@example.com`, remoteAddress)));
  }

  test('gets codes for 200 people at once', async () => {
    const users = await Promise.all(Array.from({ length: 200 }, () => createUser()));

    const responses = await Promise.all(users.map(({ email }) => requestCode(email, '192.0.2.1')));

    expect(responses.map(({ statusCode }) => statusCode)).toEqual(Array(200).fill(200));
  });

  test('gets no code after asking for 50 unknown accounts', async () => {
    await requestUnknownAccounts('192.0.2.2');

    expect((await requestCode((await createUser()).email, '192.0.2.2')).json().error.code).toBe('rate_limited');
  });

  test("is not limited by another address's requests", async () => {
    await requestUnknownAccounts('192.0.2.3');

    expect((await requestCode((await createUser()).email, '192.0.2.4')).statusCode).toBe(200);
  });

  test('is refused after 2,000 sign-in attempts', async () => {
    const request = { method: 'POST', url: '/auth/tokens', payload: {}, remoteAddress: '192.0.2.5' };
    for (let requestCount = 0; requestCount < 2000; requestCount++) await app.inject(request);

    expect((await app.inject(request)).json().error.code).toBe('rate_limited');
  });
});
