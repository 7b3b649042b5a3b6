import type { FastifyServerOptions } from 'fastify';

type LoggerOptions = Exclude<FastifyServerOptions['logger'], boolean | undefined>;

/** JSON lines that hold no header, query string or body. */
export function buildLoggerOptions(level: string): LoggerOptions {
  return {
    level,
    serializers: {
      // The query string of an upload URL is its credential.
      req: ({ method, url, ip }) => ({ method, path: url.split('?')[0], ip }),
    },
    // PostgreSQL quotes the failing row in these fields.
    redact: ['err.detail', 'err.where'],
  };
}
