import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

/** Below the phone's 15 s timeout, so that a user who asks for a code gets an answer. */
const SMTP_TIMEOUT_MS = 10_000;

export interface SmtpSettings {
  url: string;
  from: string;
  requiresTls: boolean;
}

export function createSmtpMailer({ url, from, requiresTls }: SmtpSettings): Mailer {
  const transport = createTransport({
    url,
    requireTLS: requiresTls,
    // A relay on the same host usually offers STARTTLS with a self-signed certificate.
    tls: { rejectUnauthorized: requiresTls },
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from, headers: { 'Auto-Submitted': 'auto-generated' } });
    },
  };
}
