import cookie from '@fastify/cookie';
import { ConsoleSessionSchema } from '@field-reporting/domain/admin/console-session';
import { TokensRequestSchema } from '@field-reporting/domain/auth';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../../http/api-error';
import type { App } from '../../http/validation';
import { UNAUTHENTICATED } from '../auth/errors';
import { SIGN_IN_RATE_LIMIT } from '../auth/routes';
import { endSession, refreshSession, startSession } from '../auth/sessions';
import { redeemSignInCode } from '../auth/sign-in-codes';
import { verifyToken } from '../auth/tokens';
import { getUser } from '../auth/user-repository';
import type { Dependencies } from '../dependencies';

const COOKIE_NAME = '__Secure-refresh_token';
const COOKIE_OPTIONS = { httpOnly: true, secure: true, sameSite: 'strict', path: '/auth/console' } as const;
// Shorter than a phone's session: an office computer is often shared, and is always online to receive a code.
const COOKIE_LIFETIME_SECONDS = 30 * 24 * 60 * 60;

function readRefreshToken(request: Pick<FastifyRequest, 'cookies'>): string {
  const refreshToken = request.cookies[COOKIE_NAME];
  if (!refreshToken) throw new ApiError(UNAUTHENTICATED, `The request has no ${COOKIE_NAME} cookie`);
  return refreshToken;
}

/** Only these routes read the cookie. Every other route needs a bearer token, which another site cannot send. */
export function registerConsoleSessionRoutes(app: App, dependencies: Dependencies): void {
  app.register(cookie);

  app.post(
    '/auth/console/tokens',
    {
      config: { rateLimit: SIGN_IN_RATE_LIMIT },
      schema: {
        summary: 'Exchange a sign-in code for an access token and a session cookie',
        body: TokensRequestSchema,
        response: { 200: ConsoleSessionSchema },
      },
    },
    async ({ body }, reply) => {
      const user = await redeemSignInCode(dependencies, body.email, body.code);
      const { refreshToken, ...session } = await startSession(dependencies, user);
      reply.setCookie(COOKIE_NAME, refreshToken, { ...COOKIE_OPTIONS, maxAge: COOKIE_LIFETIME_SECONDS });
      return session;
    },
  );

  app.post(
    '/auth/console/refresh',
    { schema: { summary: 'Get a new access token with the session cookie', response: { 200: ConsoleSessionSchema } } },
    async (request) => {
      const accessToken = await refreshSession(dependencies, readRefreshToken(request));
      const { userId } = await verifyToken(dependencies.jwtSecret, 'access', accessToken);
      return { accessToken, user: await getUser(dependencies.database, userId) };
    },
  );

  app.post('/auth/console/sign-out', { schema: { summary: "End the cookie's session" } }, async (request, reply) => {
    reply.clearCookie(COOKIE_NAME, COOKIE_OPTIONS);
    await endSession(dependencies, readRefreshToken(request));
    return reply.code(204).send();
  });
}
