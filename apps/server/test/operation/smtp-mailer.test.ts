import { expect, onTestFinished, test } from 'vitest';
import { startSmtpServer } from '../../dev/smtp-server';
import { createSmtpMailer } from '../../src/mail/smtp-mailer';
import { createCertificate } from '../support/certificate';

const MAIL = { to: 'technician@example.com', subject: 'Subject', text: 'Body' };

async function createMailer({ requiresTls, offersStartTls = false }) {
  const server = await startSmtpServer(offersStartTls ? { ...createCertificate(), disabledCommands: [] } : {});
  onTestFinished(server.stop);
  const mailer = createSmtpMailer({ url: server.url, from: 'reports@example.com', requiresTls });
  return { mailer, messages: server.messages };
}

test('delivers to a local relay that has a self-signed certificate', async () => {
  const { mailer, messages } = await createMailer({ requiresTls: false, offersStartTls: true });

  await mailer.sendMail(MAIL);

  expect(messages).toMatchObject([{ to: [MAIL.to], raw: expect.stringContaining('From: reports@example.com') }]);
});

test('signs in to a local relay that accepts a password only after STARTTLS', async () => {
  const server = await startSmtpServer({
    ...createCertificate(),
    disabledCommands: [],
    authOptional: false,
    onAuth: ({ username }, _session, callback) => callback(null, { user: username }),
  });
  onTestFinished(server.stop);
  const url = server.url.replace('//', '//user:password@');

  await createSmtpMailer({ url, from: 'reports@example.com', requiresTls: false }).sendMail(MAIL);

  expect(server.messages).toHaveLength(1);
});

test.each([
  ['offers no TLS', false],
  ['has an untrusted certificate', true],
])('sends nothing to a remote server that %s', async (_description, offersStartTls) => {
  const { mailer, messages } = await createMailer({ requiresTls: true, offersStartTls });

  await expect(mailer.sendMail(MAIL)).rejects.toThrow(/STARTTLS|certificate/);

  expect(messages).toEqual([]);
});

test('keeps a line break in the subject from adding a header', async () => {
  const { mailer, messages } = await createMailer({ requiresTls: false });

  await mailer.sendMail({ ...MAIL, subject: 'Subject\r\nBcc: other@example.com' });

  expect(messages).toMatchObject([{ to: [MAIL.to], raw: expect.not.stringMatching(/^Bcc:/m) }]);
});
