import { ApiError } from '../../http/api-error';
import { FORBIDDEN } from '../../http/errors';
import { ProjectParamsSchema } from '../../http/params';
import { type App, parseInput } from '../../http/validation';
import type { Dependencies } from '../dependencies';
import { type Caller, type Member, requireMember } from './caller';
import { UNAUTHENTICATED } from './errors';
import { requireActiveSession } from './sessions';
import { createAccessTokenVerifier, type SessionClaims } from './tokens';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set in a scope that has `addSignInGuard`. */
    caller: Caller;
    /** Set in a scope that has `addSignInGuard`. */
    session: SessionClaims;
    /** Set in a scope that has `addMembershipGuard`. */
    member: Member;
  }
}

/** Makes every route in `scope` require the access token of an active session. */
export function addSignInGuard(scope: App, { database, jwtSecret }: Dependencies): void {
  const verifyAccessToken = createAccessTokenVerifier(jwtSecret);
  scope.decorateRequest('session');
  scope.decorateRequest('caller');
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ accessToken: [] }] };
  });
  scope.addHook('onRequest', async (request) => {
    const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw new ApiError(UNAUTHENTICATED, 'The Authorization header has no bearer token');
    request.session = await verifyAccessToken(token);
    request.caller = await requireActiveSession(database, request.session);
  });
}

/** Makes every route in `scope` require membership of the project in its `:projectId`. */
export function addMembershipGuard(scope: App): void {
  scope.decorateRequest('member');
  scope.addHook('onRequest', (request, _reply, done) => {
    request.member = requireMember(request.caller, parseInput(ProjectParamsSchema, request.params).projectId);
    done();
  });
}

/** Makes every route in `scope` require an organisation admin. */
export function addAdminGuard(scope: App): void {
  scope.addHook('onRequest', ({ caller }, _reply, done) => {
    if (!caller.isAdmin) throw new ApiError(FORBIDDEN, `User ${caller.userId} is not an organisation admin`);
    done();
  });
}
