import { addDays } from '@field-reporting/domain/time';
import { beforeEach, expect, test } from 'vitest';
import { queueDueActionMailsJob } from '../../src/modules/follow-up/action-mail';
import { createMember } from '../support/accounts';
import { freezeClock } from '../support/clock';
import {
  applyChange,
  assignAction,
  buildActionFields,
  completeAction,
  createOpenEvent,
  deliverMails,
} from '../support/follow-up';
import { dependencies } from '../support/test-server';

const TODAY = '2025-03-10';

beforeEach(() => freezeClock(`${TODAY}T10:30:00Z`));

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

const TODAY_BY_TIMEZONE = [
  ['Pacific/Kiritimati', '2025-03-11'],
  ['Pacific/Pago_Pago', '2025-03-09'],
];

test.each(TODAY_BY_TIMEZONE)('mails the owner once on the due date in %s', async (timezone, today) => {
  const { technician, qhsse, event } = await createOpenEvent({ timezone });
  await assignAction(qhsse, event, technician, { dueDate: today });
  await deliverDueMails(technician);

  expect(await deliverDueMails(technician)).toHaveLength(1);
});

test.each(TODAY_BY_TIMEZONE)('sends no due mail on the day before in %s', async (timezone, today) => {
  const { technician, qhsse, event } = await createOpenEvent({ timezone });
  await assignAction(qhsse, event, technician, { dueDate: addDays(today, 1) });

  expect(await deliverDueMails(technician)).toEqual([]);
});

test('mails the owner in a time zone that PostgreSQL lacks', async () => {
  const { technician, qhsse, event } = await createOpenEvent({ timezone: 'US/Pacific-New' });
  await assignAction(qhsse, event, technician, { dueDate: TODAY });

  expect(await deliverDueMails(technician)).toHaveLength(1);
});

test('sends no due mail for a completed action', async () => {
  const { technician, qhsse, event } = await createOpenEvent();
  const actionId = await assignAction(qhsse, event, technician, { dueDate: TODAY });
  await completeAction(technician, event, actionId);

  expect(await deliverDueMails(technician)).toEqual([]);
});

test('mails the owner again when an extended action falls due', async () => {
  const { technician, qhsse, event } = await createOpenEvent();
  const actionId = await assignAction(qhsse, event, technician, { dueDate: addDays(TODAY, -7) });
  await deliverDueMails(technician);

  const fields = buildActionFields(technician, { dueDate: TODAY });
  await applyChange(qhsse, event, { type: 'edit_action', actionId, ...fields });

  expect(await deliverDueMails(technician)).toHaveLength(2);
});
