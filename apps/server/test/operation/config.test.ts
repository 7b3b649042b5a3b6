import { tmpdir } from 'node:os';
import { expect, test } from 'vitest';
import { loadConfig } from '../../src/config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgresql://reports@db.example.com/reports',
  MEDIA_DIRECTORY: tmpdir(),
  JWT_SECRET: 'a'.repeat(32),
  SMTP_URL: 'smtp://mail.example.com:587',
  MAIL_FROM: 'Field Reporting <reports@example.com>',
  PUBLIC_URL: 'https://reports.example.com',
  TRUSTED_PROXIES: '127.0.0.1, 10.0.0.0/8',
};

test.each(Object.keys(ENVIRONMENT))('names %s when it is empty', (name) => {
  expect(() => loadConfig({ ...ENVIRONMENT, [name]: '' })).toThrow(name);
});

test.each([
  ['DATABASE_URL', 'mysql://db.example.com/reports'],
  ['MEDIA_DIRECTORY', '/no/such/directory'],
  ['JWT_SECRET', 'short'],
  ['SMTP_URL', 'mail.example.com'],
  ['PUBLIC_URL', 'http://reports.example.com'],
  ['PUBLIC_URL', 'https://example.com/reports'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['TLS_CERT_FILE', '/no/such/file'],
  ['PORT', '70000'],
  ['LOG_LEVEL', 'verbose'],
])('refuses %s=%s', (name, value) => {
  expect(() => loadConfig({ ...ENVIRONMENT, [name]: value })).toThrow(`${name} must`);
});

test('refuses a certificate without its key', () => {
  expect(() => loadConfig({ ...ENVIRONMENT, TLS_CERT_FILE: import.meta.filename })).toThrow('must be set together');
});

test('keeps a refused secret out of the error', () => {
  expect(() => loadConfig({ ...ENVIRONMENT, SMTP_URL: 'imap://user:hunter2@example.com' })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('hunter2') }),
  );
});

test('listens on loopback when a proxy terminates TLS', () => {
  expect(loadConfig(ENVIRONMENT).host).toBe('127.0.0.1');
});

test.each([
  ['smtp://mail.example.com:587', true],
  ['smtp://localhost.example.com', true],
  ['smtp://localhost:25', false],
  ['smtp://[::1]:25', false],
])('for %s sets requiresTls to %s', (url, expected) => {
  expect(loadConfig({ ...ENVIRONMENT, SMTP_URL: url }).smtp.requiresTls).toBe(expected);
});
