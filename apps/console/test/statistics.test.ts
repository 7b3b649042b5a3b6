import { beforeAll, describe, test } from 'vitest';
import { insertMembership, insertUser } from '../../server/dev/factories/accounts';
import { expectNoViolations } from './support/axe';
import { createPage, expect, getButton, openConsole, signIn } from './support/browser';
import { createSite, database } from './support/server';

async function createAdviser({ id: projectId, orgId }) {
  const adviser = await insertUser(database, { orgId, displayName: 'Test adviser' });
  await insertMembership(database, { projectId, userId: adviser.id, role: 'qhsse' });
  return adviser;
}

test('a project without hours shows "n/a" as its rate', async () => {
  const { project, projectPath } = await createSite();

  const page = await openConsole(`${projectPath}/statistics`, await createAdviser(project));

  await expect(page.getByRole('group', { name: 'TRIR' })).toContainText('n/a');
});

describe('with the demo data', () => {
  let page;
  let statisticsUrl;
  beforeAll(async () => {
    const project = await database
      .selectFrom('projects')
      .selectAll()
      .where('name', '=', 'Demo Offshore')
      .executeTakeFirstOrThrow();
    statisticsUrl = `/console/projects/${project.id}/statistics`;
    page = await createPage();
    await page.goto(statisticsUrl);
    await signIn(page, (await createAdviser(project)).email);
  });

  test('the page has no axe violations', async () => {
    await page.goto(statisticsUrl);
    await page.getByRole('table').waitFor();

    await expectNoViolations(page);
  });

  test('a warning opens the reports behind it', async () => {
    await page.goto(statisticsUrl);

    await page.getByRole('link', { name: /^Work logs in no daily report/ }).click();

    // The returned work log and today's.
    await expect(page.getByRole('link', { name: /LOG-\d+/ })).toHaveCount(2);
  });

  test('the PDF is of the selected month', async () => {
    await page.goto(`${statisticsUrl}?month=2025-03`);
    await getButton(page, 'Previous month').click();
    await expect(page.getByRole('combobox', { name: 'Month' })).toHaveValue('2025-02');

    const [download] = await Promise.all([
      page.waitForEvent('download'),
      getButton(page, 'Monthly report (PDF)').click(),
    ]);

    expect(download.suggestedFilename()).toBe('Demo Offshore Statistics 2025-02.pdf');
  });
});
