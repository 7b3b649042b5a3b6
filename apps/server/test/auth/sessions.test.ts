import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { describe, expect, test } from 'vitest';
import { insertOrganisation } from '../../dev/factories/accounts';
import { createSignedInUser, sendRequest } from '../support/accounts';
import { advanceClock } from '../support/clock';
import { app, database } from '../support/test-server';

const DAY_MS = 24 * 60 * 60_000;

async function createUser() {
  return createSignedInUser({ orgId: await insertOrganisation(database) });
}

async function getAccessStatus(accessToken) {
  return (await sendRequest({ accessToken }, 'GET', '/me/projects')).statusCode;
}

function postRefreshToken(url, refreshToken) {
  return app.inject({ method: 'POST', url, payload: { refreshToken } });
}

function backdateSession(user, column, dayCount) {
  const timestamp = new Date(Date.now() - dayCount * DAY_MS);
  return database.updateTable('sessions').set(column, timestamp).where('userId', '=', user.id).execute();
}

describe('an access token', () => {
  test('expires after 15 minutes', async () => {
    const { accessToken } = await createUser();
    expect(await getAccessStatus(accessToken)).toBe(200);

    advanceClock(15 * 60_000);

    expect(await getAccessStatus(accessToken)).toBe(401);
  });

  test('stops working at sign-out', async () => {
    const { accessToken, refreshToken } = await createUser();
    expect(await getAccessStatus(accessToken)).toBe(200);

    await postRefreshToken('/auth/sign-out', refreshToken);

    expect(await getAccessStatus(accessToken)).toBe(401);
  });

  test('cannot be used to refresh', async () => {
    const { accessToken } = await createUser();

    expect((await postRefreshToken('/auth/refresh', accessToken)).statusCode).toBe(401);
  });

  test('is refused without a signature', async () => {
    const claims = decodeJwt((await createUser()).accessToken);

    expect(await getAccessStatus(new UnsecuredJWT(claims).encode())).toBe(401);
  });

  test('is refused when signed with another key', async () => {
    const claims = decodeJwt((await createUser()).accessToken);
    const token = await new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(Buffer.alloc(32));

    expect(await getAccessStatus(token)).toBe(401);
  });
});

describe('a refresh token', () => {
  test('cannot be used for access', async () => {
    expect(await getAccessStatus((await createUser()).refreshToken)).toBe(401);
  });

  test('works again 12 hours after a lost response', async () => {
    const { refreshToken } = await createUser();
    await postRefreshToken('/auth/refresh', refreshToken);
    advanceClock(DAY_MS / 2);

    const response = await postRefreshToken('/auth/refresh', refreshToken);

    expect(await getAccessStatus(response.json().accessToken)).toBe(200);
  });

  test.each([
    ['lastUsedAt', 59, 200],
    ['lastUsedAt', 61, 401],
    ['createdAt', 179, 200],
    ['createdAt', 181, 401],
  ])('with %s %i days ago gives status %i', async (column, dayCount, expectedStatus) => {
    const user = await createUser();

    await backdateSession(user, column, dayCount);

    expect((await postRefreshToken('/auth/refresh', user.refreshToken)).statusCode).toBe(expectedStatus);
  });

  test('stops working when the account is deactivated', async () => {
    const user = await createUser();

    await database.updateTable('users').set({ isActive: false }).where('id', '=', user.id).execute();

    expect((await postRefreshToken('/auth/refresh', user.refreshToken)).statusCode).toBe(401);
  });
});

test('counts requests per user, not per shared IP address', async () => {
  await sendRequest(await createUser(), 'GET', '/me/projects');

  const response = await sendRequest(await createUser(), 'GET', '/me/projects');

  expect(response.headers['x-ratelimit-remaining']).toBe('9999');
});
