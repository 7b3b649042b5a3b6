import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on loopback that keeps each message's recipients and raw text. */
export async function startSmtpServer(options = {}) {
  const messages = [];
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    async onData(stream, { envelope }, callback) {
      messages.push({ to: envelope.rcptTo.map(({ address }) => address), raw: await text(stream) });
      callback();
    },
    ...options,
  });
  // A client that refuses the certificate drops the connection, which the server reports as an error.
  server.on('error', () => {});
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
