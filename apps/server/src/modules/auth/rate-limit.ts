import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { ApiError } from '../../http/api-error';
import { RATE_LIMITED } from '../../http/errors';
import type { App } from '../../http/validation';
import type { Caller } from './caller';

const MAX_REQUESTS_PER_MINUTE = 10_000;

/** A crew shares one IP address, so a signed-in request counts against its user. */
function getRateLimitKey({ caller, ip }: { caller?: Caller; ip: string }): string {
  return caller?.userId ?? normalizeIP(ip);
}

/** Limits every route that sets no `config.rateLimit` of its own. Each process keeps its own counts. */
export async function registerRateLimit(app: App): Promise<void> {
  await app.register(rateLimit, {
    max: MAX_REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    keyGenerator: getRateLimitKey,
    errorResponseBuilder: (_request, { max, after }) =>
      new ApiError(RATE_LIMITED, `The limit of ${max} requests resets in ${after}`),
  });
}
