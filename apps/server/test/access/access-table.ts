import { randomUUID } from 'node:crypto';
import { buildActionFields, buildEntry } from '../support/follow-up';
import { buildDailyReport, buildEvent, buildInspectionReport, buildNcr, buildWorkLog } from '../support/reports';
import { app, sentMails } from '../support/test-server';
import { buildPhotoBytes, buildUploadRequest, postUpload } from '../support/uploads';
import { ANY_ADMIN_ROUTES, OWN_ADMIN_ROUTES } from './admin-routes';
import { EVERYONE, MEMBERS, SIGNED_IN } from './fixture';

const SUPERVISORS = ['supervisor', 'qhsse'];
const ACCIDENT_READERS = ['technician', 'qhsse'];

async function buildCodeRedemption(_fixture, { email }) {
  await app.inject({ method: 'POST', url: '/auth/codes', body: { email } });
  return { body: { email, code: sentMails.findLast(({ to }) => to === email)?.subject.slice(-6) ?? '000000' } };
}

async function buildSignedUpload({ technician }) {
  const bytes = buildPhotoBytes();
  const uploadRequest = buildUploadRequest(technician, randomUUID(), bytes);
  const { url } = (await postUpload(technician, uploadRequest)).json();
  return { params: uploadRequest, query: { signature: url.split('=')[1] }, body: bytes };
}

const buildRefreshBody = (_fixture, { refreshToken }) => ({ body: { refreshToken } });
const buildRefreshCookie = (_fixture, { refreshToken }) => ({ cookies: { '__Secure-refresh_token': refreshToken } });
const buildAccidentParams = ({ accident, photo }) => ({ params: { reportId: accident.id, attachmentId: photo.id } });
const buildReportPut = ({ id, type, ...body }) => ({ params: { reportId: id }, body });
const buildEntryPut = ({ id, ...body }) => ({ params: { entryId: id }, body });

/**
 * Each row is a route, the fixture's callers who may use it, and a function of `(fixture, caller)`
 * that builds a valid request's `params`, `query`, `cookies` and `body`. A route may have several rows.
 */
export const ACCESS_TABLE = [
  ['GET /health', EVERYONE],
  ['GET /openapi.json', EVERYONE],
  ['GET /', EVERYONE],
  ['GET /console', EVERYONE],

  ['POST /auth/codes', SIGNED_IN, (_fixture, { email }) => ({ body: { email } })],
  ['POST /auth/tokens', SIGNED_IN, buildCodeRedemption],
  ['POST /auth/refresh', SIGNED_IN, buildRefreshBody],
  ['POST /auth/sign-out', [...SIGNED_IN, 'deactivated'], buildRefreshBody],
  ['POST /auth/console/tokens', SIGNED_IN, buildCodeRedemption],
  ['POST /auth/console/refresh', SIGNED_IN, buildRefreshCookie],
  ['POST /auth/console/sign-out', [...SIGNED_IN, 'deactivated'], buildRefreshCookie],
  ['PATCH /me', SIGNED_IN, () => ({ body: { locale: 'es' } })],
  ['GET /me/projects', SIGNED_IN],

  [
    'POST /uploads',
    MEMBERS,
    ({ technician }) => ({ body: buildUploadRequest(technician, randomUUID(), buildPhotoBytes()) }),
  ],
  // The signature is the credential, and an access token is no substitute for it.
  ['PUT /uploads/:attachmentId', EVERYONE, buildSignedUpload],
  [
    'PUT /uploads/:attachmentId',
    [],
    ({ photo }, { accessToken = '' }) => ({ params: { attachmentId: photo.id }, query: { signature: accessToken } }),
  ],
  ['GET /projects/:projectId/attachments/:attachmentId', ACCIDENT_READERS, buildAccidentParams],
  [
    'GET /projects/:projectId/attachments/:attachmentId',
    ACCIDENT_READERS,
    (fixture) => ({ ...buildAccidentParams(fixture), query: { size: 'thumbnail' } }),
  ],

  ['GET /projects/:projectId/locations', MEMBERS],
  ['GET /projects/:projectId/members', MEMBERS],
  ['GET /projects/:projectId/activities', MEMBERS],
  ['GET /projects/:projectId/manifests', MEMBERS],
  ['GET /projects/:projectId/inspections', MEMBERS],
  ['GET /projects/:projectId/reports', MEMBERS, () => ({ query: { since: '' } })],
  ['GET /projects/:projectId/actions', MEMBERS],
  ['GET /projects/:projectId/event-summaries', SUPERVISORS],
  ['GET /projects/:projectId/weather', MEMBERS],

  ['GET /projects/:projectId/reports/:reportId', ACCIDENT_READERS, buildAccidentParams],
  [
    'PUT /projects/:projectId/reports/qhsse_event/:reportId',
    MEMBERS,
    ({ project }) => buildReportPut(buildEvent(project, { gps: { lat: 53, lon: 1 } })),
  ],
  [
    'PUT /projects/:projectId/reports/work_log/:reportId',
    MEMBERS,
    ({ technician }) => buildReportPut(buildWorkLog(technician)),
  ],
  [
    'PUT /projects/:projectId/reports/daily_hse/:reportId',
    SUPERVISORS,
    ({ project }) => buildReportPut(buildDailyReport(project)),
  ],
  [
    'PUT /projects/:projectId/reports/ncr/:reportId',
    SUPERVISORS,
    ({ inspection }) => buildReportPut(buildNcr(inspection.points[0])),
  ],
  [
    'PUT /projects/:projectId/reports/inspection/:reportId',
    ['technician', ...SUPERVISORS],
    ({ inspection }) => buildReportPut(buildInspectionReport(inspection)),
  ],

  [
    'PUT /projects/:projectId/follow-ups/:entryId',
    ACCIDENT_READERS,
    ({ accident }) => buildEntryPut(buildEntry(accident, { type: 'comment', text: 'Seen' })),
  ],
  [
    'PUT /projects/:projectId/follow-ups/:entryId',
    ['qhsse'],
    ({ accident, technician }) =>
      buildEntryPut(buildEntry(accident, { type: 'assign_action', ...buildActionFields(technician) })),
  ],
  [
    'PUT /projects/:projectId/alerts/:reportId',
    MEMBERS,
    ({ accident }) => ({ params: { reportId: randomUUID() }, body: accident.content }),
  ],
  ['GET /projects/:projectId/alerts', SUPERVISORS],
  ['GET /projects/:projectId/alerts/:reportId', SUPERVISORS, buildAccidentParams],

  [
    'GET /projects/:projectId/report-search',
    MEMBERS,
    () => ({ query: { text: 'spanner', fromDate: '2025-01-01', cursor: '2999-01-01_1' } }),
  ],
  ['GET /projects/:projectId/statistics', ['qhsse'], () => ({ query: { month: '2025-01' } })],
  ['GET /projects/:projectId/exports/reports.csv', ['qhsse'], () => ({ query: { text: 'spanner' } })],
  ['GET /projects/:projectId/exports/reports.xlsx', ['qhsse']],
  ['GET /projects/:projectId/exports/statistics.pdf', ['qhsse']],
  ['GET /projects/:projectId/reports/:reportId/pdf', ['qhsse'], buildAccidentParams],

  ...ANY_ADMIN_ROUTES.map(([route, buildRequest]) => [route, ['admin', 'otherOrganisationAdmin'], buildRequest]),
  ...OWN_ADMIN_ROUTES.map(([route, buildRequest]) => [route, ['admin'], buildRequest]),
].map(([route, allowedCallers, buildRequest = () => ({})]) => ({ route, allowedCallers, buildRequest }));

/** The console's static files. They are public, and exist only after `npm run build`. */
export const STATIC_ROUTES = ['GET /console/*', 'GET /console/assets/*'];
