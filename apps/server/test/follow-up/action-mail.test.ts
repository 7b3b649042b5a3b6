import { addDays } from '@field-reporting/domain/time';
import { expect, test } from 'vitest';
import { queueDueActionMailsJob } from '../../src/modules/follow-up/action-mail';
import { createMember } from '../support/accounts';
import { applyChange, assignAction, buildActionFields, completeAction, deliverMails } from '../support/follow-up';
import { buildEvent, createReport, createStaffedProject, getToday } from '../support/reports';
import { dependencies } from '../support/test-server';

async function createOpenEvent(projectValues) {
  const site = await createStaffedProject(projectValues);
  return { ...site, event: await createReport(site.technician, buildEvent(site.project)) };
}

async function deliverDueMails(member) {
  await queueDueActionMailsJob.run(dependencies);
  return (await deliverMails(member)).filter((mail) => mail.subject.startsWith('Your corrective action is due'));
}

test('mails a new action to its owner in their language', async () => {
  const { project, qhsse, event } = await createOpenEvent();
  const owner = await createMember(project, 'technician', { locale: 'es' });

  await assignAction(qhsse, event, owner, { description: '<b>x</b> señal ≥ 5', dueDate: '2999-03-04' });

  expect(await deliverMails(owner)).toEqual([
    {
      to: owner.email,
      subject: 'Se te ha asignado una acción correctiva: Test project, EVT-0001',
      text: [
        'Qué hay que hacer: <b>x</b> señal ≥ 5',
        'Fecha límite: 4 mar 2999',
        '',
        'Cuando esté hecha, complétala desde la pantalla de inicio de la aplicación.',
        '',
        `EVT-0001: https://reports.example.com/console/projects/${project.id}/reports/${event.id}`,
      ].join('\n'),
    },
  ]);
});

test('mails a reassigned action to its new owner', async () => {
  const { technician, supervisor, qhsse, event } = await createOpenEvent();
  const actionId = await assignAction(qhsse, event, technician);

  await applyChange(qhsse, event, { type: 'edit_action', actionId, ...buildActionFields(supervisor) });

  expect(await deliverMails(supervisor)).toHaveLength(1);
});

// At any instant, at least one of these zones has another date than UTC.
const EXTREME_TIMEZONES = ['Pacific/Kiritimati', 'Pacific/Pago_Pago'];

test.each(EXTREME_TIMEZONES)('mails the owner once on the due date in %s', async (timezone) => {
  const { project, technician, qhsse, event } = await createOpenEvent({ timezone });
  await assignAction(qhsse, event, technician, { dueDate: getToday(project) });
  await deliverDueMails(technician);

  expect(await deliverDueMails(technician)).toHaveLength(1);
});

test.each(EXTREME_TIMEZONES)('sends no due mail on the day before in %s', async (timezone) => {
  const { project, technician, qhsse, event } = await createOpenEvent({ timezone });
  await assignAction(qhsse, event, technician, { dueDate: addDays(getToday(project), 1) });

  expect(await deliverDueMails(technician)).toEqual([]);
});

test('mails the owner in a time zone that PostgreSQL lacks', async () => {
  const { project, technician, qhsse, event } = await createOpenEvent({ timezone: 'US/Pacific-New' });
  await assignAction(qhsse, event, technician, { dueDate: getToday(project) });

  expect(await deliverDueMails(technician)).toHaveLength(1);
});

test('sends no due mail for a completed action', async () => {
  const { project, technician, qhsse, event } = await createOpenEvent();
  const actionId = await assignAction(qhsse, event, technician, { dueDate: getToday(project) });
  await completeAction(technician, event, actionId);

  expect(await deliverDueMails(technician)).toEqual([]);
});

test('mails the owner again when an extended action falls due', async () => {
  const { project, technician, qhsse, event } = await createOpenEvent();
  const actionId = await assignAction(qhsse, event, technician, { dueDate: addDays(getToday(project), -7) });
  await deliverDueMails(technician);

  const fields = buildActionFields(technician, { dueDate: getToday(project) });
  await applyChange(qhsse, event, { type: 'edit_action', actionId, ...fields });

  expect(await deliverDueMails(technician)).toHaveLength(2);
});
