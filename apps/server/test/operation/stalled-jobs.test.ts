import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { unlockStalledJobsJob } from '../../src/jobs/unlock-stalled-jobs';
import { deliverMails } from '../support/follow-up';
import { buildEvent, createReport, createStaffedProject } from '../support/reports';
import { database, dependencies } from '../support/test-server';

/** Returns the recipient of an alert whose job another worker took `ageMinutes` ago. */
async function createLockedAlertMail(ageMinutes) {
  const { project, technician, qhsse } = await createStaffedProject();
  await createReport(technician, buildEvent(project, { type: 'accident' }));
  await sql`
    update graphile_worker._private_jobs
    set locked_by = ${project.id}, locked_at = now() - make_interval(mins => ${ageMinutes})
    where locked_by is null`.execute(database);
  return qhsse;
}

test('sends an alert that a killed worker took 4 minutes ago', async () => {
  const recipient = await createLockedAlertMail(4);

  await unlockStalledJobsJob.run(dependencies);

  expect(await deliverMails(recipient)).toHaveLength(1);
});

test('does not repeat an alert that a worker may still be sending', async () => {
  const recipient = await createLockedAlertMail(2);

  await unlockStalledJobsJob.run(dependencies);

  expect(await deliverMails(recipient)).toEqual([]);
});
