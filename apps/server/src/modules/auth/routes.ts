import {
  CodeRequestSchema,
  CodeResponseSchema,
  RefreshRequestSchema,
  RefreshResponseSchema,
  TokensRequestSchema,
  TokensResponseSchema,
} from '@field-reporting/domain/auth';
import type { App } from '../../http/validation';
import type { Dependencies } from '../dependencies';
import { endSession, refreshSession, startSession } from './sessions';
import { CODE_LIFETIME_SECONDS, redeemSignInCode, sendSignInCode } from './sign-in-codes';

export function registerAuthRoutes(app: App, dependencies: Dependencies): void {
  app.post(
    '/auth/codes',
    { schema: { summary: 'E-mail a sign-in code', body: CodeRequestSchema, response: { 200: CodeResponseSchema } } },
    async ({ body }) => {
      await sendSignInCode(dependencies, body.email);
      return { expiresInSeconds: CODE_LIFETIME_SECONDS };
    },
  );

  app.post(
    '/auth/tokens',
    {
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
