import { type FastifyReply, type FastifyRequest, type FastifyServerOptions, LogController } from 'fastify';

type LoggerOptions = Exclude<FastifyServerOptions['logger'], boolean | undefined>;

/** Writes one line per request at level `info`, where fastify writes two. */
export class RequestLogController extends LogController {
  override incomingRequest(request: FastifyRequest): void {
    request.log.debug({ req: request }, 'incoming request');
  }

  override requestCompleted(error: Error | null | undefined, request: FastifyRequest, reply: FastifyReply): void {
    const fields = { req: request, res: reply, responseTime: reply.elapsedTime };
    if (error) reply.log.error({ ...fields, err: error }, 'request errored');
    else reply.log.info(fields, 'request completed');
  }
}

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
