import { describe, expect, test } from 'vitest';
import { createMember, createProject, sendRequest } from '../support/accounts';
import { buildEvent, putReport } from '../support/reports';
import { app } from '../support/test-server';

async function getEventError(content, language = 'en') {
  const member = await createMember(await createProject(), 'technician');
  const { id, type, ...payload } = buildEvent(member.project, content);
  const url = `/projects/${member.project.id}/reports/${type}/${id}`;
  return (await sendRequest(member, 'PUT', url, payload, { 'accept-language': language })).json().error;
}

function postText(payload) {
  return app.inject({ method: 'POST', url: '/auth/codes', payload, headers: { 'content-type': 'application/json' } });
}

describe('invalid content', () => {
  test.each([
    ['en-GB', 'Description: Write at least 10 characters.'],
    ['es-ES,en;q=0.8', 'Descripción: Escribe al menos 10 caracteres.'],
    ['gl-ES,gl;q=0.9,es;q=0.8,en;q=0.7', 'Descripción: Escribe al menos 10 caracteres.'],
  ])('names the field to a user of %s', async (language, expected) => {
    expect((await getEventError({ description: 'Short' }, language)).userMessage).toBe(expected);
  });

  test('is described to integrators in English', async () => {
    const { message } = await getEventError({ locationId: 'T1' }, 'es');

    expect(message).toBe('content.locationId: Choose one (expected uuid, received "T1")');
  });

  test("describes a missing field in the user's language", async () => {
    const { userMessage } = await getEventError({ severity: undefined }, 'es');

    expect(userMessage).toBe('Gravedad: Este valor falta o no es válido.');
  });

  test('lists every invalid field', async () => {
    const { fields } = await getEventError({ description: '', severity: 9 });

    expect(Object.keys(fields).sort()).toEqual(['content.description', 'content.severity']);
  });

  test('lists only the first invalid field of a large body', async () => {
    const member = await createMember(await createProject(), 'technician');

    const response = await putReport(member, { ...buildEvent(member.project), attachments: Array(300_000).fill({}) });

    expect(Object.keys(response.json().error.fields)).toHaveLength(1);
  });
});

describe('an unreadable request gets an error in our format', () => {
  test.each([
    ['malformed JSON', '{"email":', 'bad_request'],
    ['an empty body', '', 'bad_request'],
    ['a __proto__ key', '{"__proto__":{"email":"a@example.com"}}', 'bad_request'],
    ['deeply nested JSON', `{"email":${'['.repeat(100_000)}${']'.repeat(100_000)}}`, 'validation_failed'],
    ['a body over 1 MiB', JSON.stringify({ email: 'a'.repeat(1024 * 1024) }), 'body_too_large'],
  ])('%s', async (_description, payload, expectedCode) => {
    expect((await postText(payload)).json().error.code).toBe(expectedCode);
  });

  test.each([
    ['an unknown path', '/unknown', 'not_found'],
    ['a malformed path', '/projects/%E0%A4%A/reports', 'bad_request'],
    ['an overlong path parameter', `/projects/${'a'.repeat(300)}/reports`, 'bad_request'],
  ])('%s', async (_description, url, expectedCode) => {
    expect((await app.inject(url)).json().error.code).toBe(expectedCode);
  });
});
