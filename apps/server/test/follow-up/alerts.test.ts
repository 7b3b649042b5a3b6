import { expect, test } from 'vitest';
import { createMember, createProject, sendRequest } from '../support/accounts';
import { applyChange, deliverMails, returnReport } from '../support/follow-up';
import { describeRefusal } from '../support/refusals';
import { buildEvent, createReport, createStaffedProject, putReport, reviseReport } from '../support/reports';
import { database } from '../support/test-server';

function buildAccident(project) {
  return buildEvent(project, { type: 'accident', injury: true, occurredAt: '2025-07-01T09:30:00.000Z' });
}

function putAlert(member, { id, content: { type, occurredAt, locationId }, replacesReportId }) {
  return sendRequest(member, 'PUT', `/projects/${member.project.id}/alerts/${id}`, {
    type,
    occurredAt,
    locationId,
    replacesReportId,
  });
}

function getPendingAlerts(member) {
  return sendRequest(member, 'GET', `/projects/${member.project.id}/alerts`);
}

test.each([
  ['technician', 0],
  ['supervisor', 1],
  ['qhsse', 1],
])('sends the role %s %i mail for an alert', async (role, expectedCount) => {
  const site = await createStaffedProject();

  await putAlert(site.technician, buildAccident(site.project));

  expect(await deliverMails(site[role])).toHaveLength(expectedCount);
});

test('writes the mail without names or injury details', async () => {
  const { project, technician, supervisor } = await createStaffedProject({ timezone: 'Europe/London' });

  const accident = await createReport(technician, buildAccident(project));

  expect(await deliverMails(supervisor)).toEqual([
    {
      to: supervisor.email,
      subject: 'Serious event: Accident, Test project',
      text: [
        'A serious event has been reported.',
        '',
        'Project: Test project',
        'Type: Accident',
        'Occurred at: 1 Jul 2025, 10:30 (Europe/London)',
        'Location: T1',
        '',
        `https://reports.example.com/console/projects/${project.id}/reports/${accident.id}`,
      ].join('\n'),
    },
  ]);
});

test('says in the language of the recipient that details are on the way', async () => {
  const { project, technician } = await createStaffedProject();
  const recipient = await createMember(project, 'qhsse', { locale: 'es' });

  await putAlert(technician, buildAccident(project));

  expect((await deliverMails(recipient))[0].text).toContain('Los detalles están en camino');
});

test.each([
  ['the alert', [putAlert, putReport]],
  ['the report', [putReport, putAlert]],
])('mails once when %s arrives first', async (_title, sendSteps) => {
  const { project, technician, qhsse } = await createStaffedProject();
  const accident = buildAccident(project);

  for (const sendStep of sendSteps) expect((await sendStep(technician, accident)).statusCode).toBe(200);

  expect(await deliverMails(qhsse)).toHaveLength(1);
});

test('mails once when alerts race with the report', async () => {
  const { project, technician, qhsse } = await createStaffedProject();
  const accident = buildAccident(project);

  await Promise.all([putAlert(technician, accident), putReport(technician, accident), putAlert(technician, accident)]);

  expect(await deliverMails(qhsse)).toHaveLength(1);
});

test('mails nobody for an event that is not serious', async () => {
  const { project, technician, qhsse } = await createStaffedProject();

  await createReport(technician, buildEvent(project, { severity: 3 }));

  expect(await deliverMails(qhsse)).toEqual([]);
});

test('mails when a revision makes an event serious', async () => {
  const { project, technician, qhsse } = await createStaffedProject();
  const event = await createReport(technician, buildEvent(project));

  await createReport(technician, reviseReport(event, { severity: 4 }));

  expect(await deliverMails(qhsse)).toHaveLength(1);
});

test('mails when an event is corrected to an accident', async () => {
  const { project, technician, supervisor, qhsse } = await createStaffedProject();
  const event = await createReport(technician, buildEvent(project));

  await applyChange(qhsse, event, { type: 'correct_event_type', eventType: 'accident' });

  expect(await deliverMails(supervisor)).toHaveLength(1);
});

test('does not mail again for the replacement of a returned accident', async () => {
  const { project, technician, qhsse } = await createStaffedProject();
  const accident = await createReport(technician, buildAccident(project));
  await returnReport(qhsse, accident);
  const replacement = { ...buildAccident(project), replacesReportId: accident.id };

  await putAlert(technician, replacement);
  await createReport(technician, replacement);

  expect(await deliverMails(qhsse)).toHaveLength(1);
});

test('does not mail a member who was removed before delivery', async () => {
  const { project, technician, supervisor } = await createStaffedProject();
  await createReport(technician, buildAccident(project));

  await database
    .updateTable('projectMemberships')
    .set({ isActive: false })
    .where('userId', '=', supervisor.id)
    .execute();

  expect(await deliverMails(supervisor)).toEqual([]);
});

test('refuses an alert at a location of another project', async () => {
  const { technician } = await createStaffedProject();

  const response = await putAlert(technician, buildAccident(await createProject()));

  expect(describeRefusal(response)).toBe('422 unknown_reference');
});

test('refuses an alert for a report by another author', async () => {
  const { project, technician, supervisor } = await createStaffedProject();
  const event = await createReport(technician, buildEvent(project));

  expect(describeRefusal(await putAlert(supervisor, event))).toBe('403 report_id_in_use');
});

test('lists an alert while its report is on the way', async () => {
  const { project, technician, qhsse } = await createStaffedProject();
  const accident = buildAccident(project);

  await putAlert(technician, accident);

  expect((await getPendingAlerts(qhsse)).json().items).toMatchObject([
    { reportId: accident.id, locationName: 'T1', authorName: technician.displayName, hasReport: false },
  ]);
});

test('stops listing an alert once its report has arrived', async () => {
  const { project, technician, qhsse } = await createStaffedProject();
  const accident = buildAccident(project);
  await putAlert(technician, accident);

  await createReport(technician, accident);

  expect((await getPendingAlerts(qhsse)).json().items).toEqual([]);
});

test('shows a supervisor an alert without its author', async () => {
  const { project, technician, supervisor } = await createStaffedProject();
  const accident = await createReport(technician, buildAccident(project));

  const response = await sendRequest(supervisor, 'GET', `/projects/${project.id}/alerts/${accident.id}`);

  expect(response.json()).toMatchObject({ type: 'accident', hasReport: true, authorName: null });
});

test('refuses the alert list to a technician', async () => {
  const { technician } = await createStaffedProject();

  expect(describeRefusal(await getPendingAlerts(technician))).toBe('403 forbidden');
});
