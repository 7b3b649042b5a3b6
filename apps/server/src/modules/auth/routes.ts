import {
  CodeRequestSchema,
  CodeResponseSchema,
  RefreshRequestSchema,
  RefreshResponseSchema,
  TokensRequestSchema,
  TokensResponseSchema,
} from '@field-reporting/domain/auth';
import { ApiError } from '../../http/api-error';
import { RATE_LIMITED } from '../../http/errors';
import type { App } from '../../http/validation';
import type { Dependencies } from '../dependencies';
import { ACCOUNT_NOT_FOUND } from './errors';
import { endSession, refreshSession, startSession } from './sessions';
import { CODE_LIFETIME_SECONDS, redeemSignInCode, sendSignInCode } from './sign-in-codes';
import { findActiveUserByEmail } from './user-repository';

/** Per IP address and route. A whole vessel signs in from one address at shift start. */
export const SIGN_IN_RATE_LIMIT = { max: 2000, timeWindow: '10 minutes' };
/** Per IP address. It bounds how fast anyone can find out which addresses have accounts. */
const UNKNOWN_ACCOUNT_RATE_LIMIT = { max: 50, timeWindow: '10 minutes' };

export function registerAuthRoutes(app: App, dependencies: Dependencies): void {
  const countUnknownAccounts = app.createRateLimit(UNKNOWN_ACCOUNT_RATE_LIMIT);

  app.post(
    '/auth/codes',
    {
      config: { rateLimit: SIGN_IN_RATE_LIMIT },
      schema: { summary: 'E-mail a sign-in code', body: CodeRequestSchema, response: { 200: CodeResponseSchema } },
    },
    async (request, reply) => {
      const user = await findActiveUserByEmail(dependencies.database, request.body.email);
      const limit = await countUnknownAccounts(request, { increment: !user });
      if (!limit.isAllowed && limit.isExceeded) {
        reply.header('Retry-After', limit.ttlInSeconds);
        throw new ApiError(RATE_LIMITED, `This IP address has asked for ${limit.max} unknown accounts`);
      }
      if (!user) throw new ApiError(ACCOUNT_NOT_FOUND, 'No active account has this email');
      await sendSignInCode(dependencies, user);
      return { expiresInSeconds: CODE_LIFETIME_SECONDS };
    },
  );

  app.post(
    '/auth/tokens',
    {
      config: { rateLimit: SIGN_IN_RATE_LIMIT },
      schema: {
        summary: 'Exchange a sign-in code for tokens',
        body: TokensRequestSchema,
        response: { 200: TokensResponseSchema },
      },
    },
    async ({ body }) => {
      const user = await redeemSignInCode(dependencies, body.email, body.code);
      return startSession(dependencies, user);
    },
  );

  app.post(
    '/auth/refresh',
    {
      schema: {
        summary: 'Get a new access token',
        body: RefreshRequestSchema,
        response: { 200: RefreshResponseSchema },
      },
    },
    async ({ body }) => ({
      accessToken: await refreshSession(dependencies, body.refreshToken),
    }),
  );

  app.post(
    '/auth/sign-out',
    { schema: { summary: 'End a session', body: RefreshRequestSchema } },
    async ({ body }, reply) => {
      await endSession(dependencies, body.refreshToken);
      return reply.code(204).send();
    },
  );
}
