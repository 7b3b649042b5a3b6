import { expect, test } from 'vitest';
import { sendRequest } from '../support/accounts';
import { createSite, putAccount } from '../support/admin';
import { app, sentMails } from '../support/test-server';

const postConsoleAuth = (path, options) => app.inject({ method: 'POST', url: `/auth/console/${path}`, ...options });

async function signIn() {
  const { admin } = await createSite();
  await app.inject({ method: 'POST', url: '/auth/codes', payload: { email: admin.email } });
  const [code] = /\d{6}/.exec(sentMails.at(-1).subject);
  const response = await postConsoleAuth('tokens', { payload: { email: admin.email, code } });
  const [{ name, value }] = response.cookies;
  return { admin, response, cookies: { [name]: value } };
}

test('puts the refresh token in a cookie that scripts and other sites cannot use', async () => {
  const { response } = await signIn();

  expect(response.cookies).toMatchObject([{ httpOnly: true, secure: true, sameSite: 'Strict', path: '/auth/console' }]);
});

test('keeps the refresh token out of the response body', async () => {
  const { response } = await signIn();

  expect(Object.keys(response.json())).toEqual(['accessToken', 'user']);
});

test('exchanges the cookie for a working access token', async () => {
  const { cookies } = await signIn();

  const session = (await postConsoleAuth('refresh', { cookies })).json();

  expect((await sendRequest(session, 'GET', '/admin/projects')).statusCode).toBe(200);
});

test('returns the account as it is now on each refresh', async () => {
  const { admin, cookies } = await signIn();
  await putAccount(admin, admin, { displayName: 'Renamed' });

  const response = await postConsoleAuth('refresh', { cookies });

  expect(response.json().user).toMatchObject({ id: admin.id, displayName: 'Renamed' });
});

test('refuses a refresh without the cookie', async () => {
  expect((await postConsoleAuth('refresh')).statusCode).toBe(401);
});

test('does not accept the cookie in place of an access token', async () => {
  const { cookies } = await signIn();

  expect((await app.inject({ url: '/admin/projects', cookies })).statusCode).toBe(401);
});

test('refuses a copy of the cookie after sign-out', async () => {
  const { cookies } = await signIn();

  await postConsoleAuth('sign-out', { cookies });

  expect((await postConsoleAuth('refresh', { cookies })).statusCode).toBe(401);
});
