import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export interface LocalSmtpServer {
  url: string;
  messages: { to: string[]; raw: string }[];
  stop: () => Promise<void>;
}

/** Starts an SMTP server on loopback that keeps each message's recipients and raw text. */
export async function startSmtpServer(options: SMTPServerOptions = {}): Promise<LocalSmtpServer> {
  const messages: LocalSmtpServer['messages'] = [];
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onData(stream, { envelope }, acceptMessage) {
      void text(stream).then((raw) => {
        messages.push({ to: envelope.rcptTo.map(({ address }) => address), raw });
        acceptMessage();
      });
    },
    ...options,
  });
  // A client that refuses the certificate drops the connection, which the server reports as an error.
  server.on('error', () => undefined);
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}

export function findLastSignInCode({ messages }: LocalSmtpServer): string | undefined {
  return messages.at(-1)?.raw.match(/^\d{6}$/m)?.[0];
}
