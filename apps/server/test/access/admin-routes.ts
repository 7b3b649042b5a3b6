import { randomUUID } from 'node:crypto';
import { sendRequest } from '../support/accounts';

const PROJECT_PATH = '/admin/projects/:projectId';
const DATE = '2030-03-01';

const RECORD_BUILDERS = {
  locations: () => ({ name: randomUUID(), kind: 'turbine', lat: 53, lon: 1 }),
  checklists: () => ({ name: randomUUID(), pointLabels: ['Flange'] }),
  manifests: ({ technician }) => ({
    vesselName: 'Test vessel',
    departAt: `${DATE}T06:00:00Z`,
    returnAt: `${DATE}T18:00:00Z`,
    personIds: [technician.id],
  }),
  activities: ({ project, technician }) => ({
    title: 'Torque check',
    locationId: project.locationId,
    date: DATE,
    startTime: '08:00',
    endTime: '12:00',
    userIds: [technician.id],
  }),
};

const buildAccount = () => ({
  displayName: 'Test user',
  email: `${randomUUID()}@example.com`,
  locale: 'en',
  isAdmin: false,
});
const buildUserParams = ({ technician }) => ({ params: { userId: technician.id } });
const buildDateRange = () => ({ query: { from: DATE, to: DATE } });
const buildImport = () => ({
  params: { kind: 'locations' },
  query: { fileName: 'locations.csv' },
  body: Buffer.from('name,kind\nT2,turbine\n'),
});
const buildProjectBody = () => ({
  body: {
    name: randomUUID(),
    siteLat: 53,
    siteLon: 1,
    timezone: 'Europe/London',
    emergencyContactName: '',
    emergencyContactPhone: '',
  },
});

async function createRecord(fixture, listName) {
  const url = `/admin/projects/${fixture.project.id}/${listName}`;
  return (await sendRequest(fixture.callers.admin, 'POST', url, RECORD_BUILDERS[listName](fixture))).json().id;
}

function listRecordRoutes([listName, buildRecord]) {
  const listPath = `${PROJECT_PATH}/${listName}`;
  return [
    [`GET ${listPath}`, buildDateRange],
    [`POST ${listPath}`, (fixture) => ({ body: buildRecord(fixture) })],
    [
      `PUT ${listPath}/:id`,
      async (fixture) => ({ params: { id: await createRecord(fixture, listName) }, body: buildRecord(fixture) }),
    ],
    [
      `POST ${listPath}/archive`,
      async (fixture) => ({ body: { ids: [await createRecord(fixture, listName)], isArchived: true } }),
    ],
  ];
}

/** These act on the caller's own organisation, so any admin may use them. */
export const ANY_ADMIN_ROUTES = [
  ['GET /admin/accounts'],
  ['POST /admin/accounts', () => ({ body: buildAccount() })],
  ['GET /admin/access-log', () => ({ query: { beforeId: '1' } })],
  ['GET /admin/projects'],
  ['POST /admin/projects', buildProjectBody],
];

/** These name an account or project, so only the admin of its organisation may use them. */
export const OWN_ADMIN_ROUTES = [
  ['PUT /admin/accounts/:userId', (fixture) => ({ ...buildUserParams(fixture), body: buildAccount() })],
  ['PUT /admin/accounts/:userId/status', (fixture) => ({ ...buildUserParams(fixture), body: { isActive: false } })],
  ['POST /admin/accounts/:userId/sign-out', buildUserParams],
  ['POST /admin/accounts/:userId/unlock', buildUserParams],

  [`PUT ${PROJECT_PATH}`, buildProjectBody],
  [`GET ${PROJECT_PATH}/counts`],

  [`POST ${PROJECT_PATH}/members`, () => ({ body: { ...buildAccount(), role: 'qhsse' } })],
  [`PATCH ${PROJECT_PATH}/members`, ({ technician }) => ({ body: { userIds: [technician.id], role: 'qhsse' } })],
  [`DELETE ${PROJECT_PATH}/members/:userId`, buildUserParams],

  ...Object.entries(RECORD_BUILDERS).flatMap(listRecordRoutes),
  ...['manifests', 'activities'].map((listName) => [
    `POST ${PROJECT_PATH}/${listName}/copy`,
    async (fixture) => ({ body: { ids: [await createRecord(fixture, listName)], date: '2030-03-02' } }),
  ]),

  [`GET ${PROJECT_PATH}/inspections`, buildDateRange],
  [
    `POST ${PROJECT_PATH}/inspections`,
    async (fixture) => ({
      body: {
        checklistId: await createRecord(fixture, 'checklists'),
        date: DATE,
        assigneeIds: [fixture.technician.id],
        locationIds: [fixture.project.locationId],
      },
    }),
  ],
  [`PATCH ${PROJECT_PATH}/inspections`, ({ inspection }) => ({ body: { ids: [inspection.id], date: DATE } })],
  [`GET ${PROJECT_PATH}/inspections/:id/points`, ({ inspection }) => ({ params: inspection })],
  [
    `PUT ${PROJECT_PATH}/inspections/:id`,
    ({ inspection: { id, title, assigneeIds, points } }) => ({
      params: { id },
      body: { title, date: DATE, assigneeIds, points: [{ id: points[0].id, label: 'Flange' }] },
    }),
  ],
  [
    `POST ${PROJECT_PATH}/inspections/archive`,
    ({ inspection }) => ({ body: { ids: [inspection.id], isArchived: true } }),
  ],

  [`GET ${PROJECT_PATH}/weather`, buildDateRange],
  [`POST ${PROJECT_PATH}/weather`, () => ({ body: { date: DATE, tempMaxC: 9, windDirDeg: 245, conditions: 'Rain' } })],
  [`DELETE ${PROJECT_PATH}/weather/:date`, () => ({ params: { date: DATE } })],

  [`POST ${PROJECT_PATH}/imports/:kind`, buildImport],
  [`POST ${PROJECT_PATH}/imports/:kind/preview`, buildImport],
  [`GET ${PROJECT_PATH}/imports/:kind/template`, () => ({ params: { kind: 'locations' } })],
];
