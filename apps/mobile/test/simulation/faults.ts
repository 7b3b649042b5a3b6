import { setTimeout } from 'node:timers/promises';
import fc from 'fast-check';
import { decodeJwt, SignJWT } from 'jose';
import { DAY_MS, MINUTE_MS } from '../services/support/headless-phone';
import {
  dropRequest,
  dropResponse,
  duplicateRequest,
  interruptBody,
  PROJECT_PUT,
  respondWithError,
  respondWithHtml,
  SYNC_PAGE,
  TOKEN_REFRESH,
  UPLOAD_PUT,
  UPLOAD_START,
} from '../services/support/network-faults';
import { removeFromProject, revokeSessions } from '../services/support/server-data';

/** Every request other than those of signing in, which a user simply repeats until it works. */
export const SESSION_REQUEST = /^(?!POST \/auth\/(codes|tokens))/;

const count = fc.integer({ min: 1, max: 3 });
const AFFECTED_REQUESTS = {
  pattern: fc.constantFrom(PROJECT_PUT, SESSION_REQUEST, UPLOAD_START, UPLOAD_PUT, SYNC_PAGE, TOKEN_REFRESH),
  count,
};

/** What goes wrong. Each has the shape of an action, and is injected just before one. */
export const FAULTS = {
  loseRequests: {
    weight: 2,
    parameters: AFFECTED_REQUESTS,
    run: (_simulation, phone, { pattern, count }) => phone.injectFault(pattern, dropRequest, count),
  },
  loseResponses: {
    weight: 3,
    parameters: AFFECTED_REQUESTS,
    run: (_simulation, phone, { pattern, count }) => phone.injectFault(pattern, dropResponse, count),
  },
  duplicateRequests: {
    weight: 3,
    parameters: AFFECTED_REQUESTS,
    run: (_simulation, phone, { pattern, count }) => phone.injectFault(pattern, duplicateRequest, count),
  },
  // The phone sees an error, but the request reaches the server some steps later.
  delayRequests: {
    weight: 3,
    parameters: { ...AFFECTED_REQUESTS, stepCount: fc.integer({ min: 1, max: 8 }) },
    run(simulation, phone, { pattern, count, stepCount }) {
      function delayRequest(url, init, sendRequest) {
        simulation.delayedRequests.push({
          remainingStepCount: stepCount,
          sendRequest: () => sendRequest(url, { ...init, signal: null }),
        });
        return dropRequest();
      }
      phone.injectFault(pattern, delayRequest, count);
    },
  },
  interruptUploads: {
    weight: 3,
    parameters: { percent: fc.nat(99), count },
    run: (_simulation, phone, { percent, count }) => phone.injectFault(UPLOAD_PUT, interruptBody(percent / 100), count),
  },
  answerAsCaptivePortal: {
    weight: 4,
    parameters: { ...AFFECTED_REQUESTS, status: fc.constantFrom(200, 302, 401, 403) },
    run: (_simulation, phone, { pattern, count, status }) => phone.injectFault(pattern, respondWithHtml(status), count),
  },
  answerWithServerError: {
    weight: 2,
    parameters: { ...AFFECTED_REQUESTS, status: fc.constantFrom(500, 503, 429) },
    run: (_simulation, phone, { pattern, count, status }) =>
      phone.injectFault(pattern, respondWithError(status), count),
  },
  disconnectPhone: {
    weight: 2,
    parameters: {},
    run: (_simulation, phone) => phone.device.network.setConnected(false),
  },
  killApp: {
    weight: 6,
    parameters: { callCount: fc.nat(50) },
    run: (_simulation, phone, { callCount }) => phone.device.process.killAfterCalls(callCount),
  },
  failWrites: {
    weight: 4,
    parameters: { skipCount: fc.nat(20), failureCount: count },
    run: (_simulation, phone, parameters) => phone.device.failWrites(parameters),
  },
  lockKeychain: {
    weight: 1,
    parameters: {},
    run(_simulation, phone) {
      phone.device.isKeychainLocked = true;
    },
  },
  restartServer: {
    weight: 1,
    parameters: { pattern: fc.constantFrom(PROJECT_PUT, UPLOAD_PUT), delayMs: fc.nat(10) },
    run({ server }, phone, { pattern, delayMs }) {
      async function restartDuringRequest(url, init, sendRequest) {
        const response = sendRequest(url, init);
        await Promise.all([Promise.allSettled([response]), setTimeout(delayMs).then(() => server.restart())]);
        return response;
      }
      phone.injectFault(pattern, restartDuringRequest, 1);
    },
  },
  expireAccessToken: {
    weight: 2,
    parameters: {},
    async run({ server }, phone) {
      const claims = decodeJwt(phone.getTokens(phone.user).accessToken);
      const token = new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).setExpirationTime('1 hour ago');
      phone.setAccessToken(phone.user, await token.sign(Buffer.from(server.jwtSecret)));
    },
  },
  endSession: {
    weight: 1,
    parameters: {},
    run: ({ server }, phone) => revokeSessions(server, phone.user),
  },
  moveClock: {
    weight: 2,
    parameters: { offsetMs: fc.constantFrom(0, -10 * MINUTE_MS, -DAY_MS, DAY_MS, 400 * DAY_MS) },
    run(_simulation, phone, { offsetMs }) {
      phone.device.clock.offsetMs = offsetMs;
    },
  },
  toggleMembership: {
    weight: 2,
    parameters: {},
    async run(simulation, { project, user }) {
      if (simulation.removedMemberships.length > 0) return simulation.restoreMemberships();
      await removeFromProject(simulation.server, project, user);
      simulation.removedMemberships.push({ project, user });
    },
  },
};
