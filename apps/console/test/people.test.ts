import { test } from 'vitest';
import { expect, openConsole, openDialog, submitDialog } from './support/browser';
import { createSite, database } from './support/server';

function lockSignIn(user) {
  const future = '2999-01-01T00:00:00Z';
  return database
    .insertInto('signInCodes')
    .values({
      userId: user.id,
      expiresAt: future,
      sentCount: 4,
      sentCountResetsAt: future,
      failureCount: 20,
      failureCountResetsAt: future,
    })
    .execute();
}

test('an admin unlocks a sign-in that wrong codes have locked', async () => {
  const { admin, technician } = await createSite();
  await lockSignIn(technician);
  const page = await openConsole('/people', admin);

  await submitDialog(await openDialog(page, 'Unlock sign-in: Test technician'), 'Unlock sign-in');

  await expect(page.getByRole('row', { name: /Test technician/ })).toContainText('Active');
});
