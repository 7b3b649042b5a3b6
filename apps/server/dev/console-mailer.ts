import type { Mailer } from '../src/mail/mailer';

/** Prints mail instead of sending it. */
export const consoleMailer: Mailer = {
  sendMail({ to, subject, text }) {
    const code = /: (\d{6})$/.exec(subject)?.[1];
    console.log(code ? `Sign-in code for ${to}: ${code}` : `Mail to ${to}: ${subject}\n${text}`);
    return Promise.resolve();
  },
};
