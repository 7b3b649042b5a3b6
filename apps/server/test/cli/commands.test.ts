import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MAX_IMPORT_BYTES } from '@field-reporting/domain/imports';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { buildDatabaseUrl, createDatabaseIfMissing, dropDatabase } from '../../dev/local-postgres';
import { runCommand } from '../../src/cli/run-command';
import { createMember, createProject, sendRequest } from '../support/accounts';
import { listStoredRows } from '../support/imports';
import { app, database, databaseUrl } from '../support/test-server';

const workingDirectory = mkdtempSync(path.join(tmpdir(), 'field-reporting-cli-'));
afterAll(() => rmSync(workingDirectory, { recursive: true }));

async function runCli(commandArguments, overrides = {}) {
  const outputLines = [];
  const errorLines = [];
  const exitCode = await runCommand(commandArguments, {
    databaseUrl,
    workingDirectory,
    printOutput: (text) => outputLines.push(text),
    printError: (text) => errorLines.push(text),
    ...overrides,
  });
  return { exitCode, stdout: outputLines.join('\n'), stderr: errorLines.join('\n') };
}

describe('create-organisation', () => {
  test('creates the first admin', async () => {
    await runCli(['create-organisation', '--name', 'North Wind', '--admin-email', ' First@Example.com']);

    const users = await database.selectFrom('users').selectAll().where('email', '=', 'first@example.com').execute();
    expect(users).toMatchObject([{ isAdmin: true, isActive: true }]);
  });

  test('works on an empty database', async () => {
    const databaseName = `field_reporting_test_${randomUUID().slice(0, 8)}`;
    await createDatabaseIfMissing(databaseName);
    onTestFinished(() => dropDatabase(databaseName));

    const result = await runCli(['create-organisation', '--name', 'North Wind', '--admin-email', 'a@example.com'], {
      databaseUrl: buildDatabaseUrl(databaseName),
    });

    expect(result).toMatchObject({ exitCode: 0, stderr: '' });
  });

  test('creates no organisation when the address is taken', async () => {
    const { email } = await createMember(await createProject(), 'technician');

    const { exitCode } = await runCli(['create-organisation', '--name', 'Refused', '--admin-email', email]);

    expect(exitCode).toBe(1);
    expect(await database.selectFrom('organisations').selectAll().where('name', '=', 'Refused').execute()).toEqual([]);
  });
});

test("list-projects prints each project's id", async () => {
  const project = await createProject({ name: 'North Bank' });

  const { stdout } = await runCli(['list-projects']);

  expect(stdout.split('\n')).toContain(`${project.id}\tNorth Bank\tTest organisation`);
});

describe('import', () => {
  function runImport(project, kind, content, ...options) {
    const fileName = `${randomUUID()}.csv`;
    writeFileSync(path.join(workingDirectory, fileName), content);
    return runCli(['import', kind, fileName, '--project', project.id, ...options]);
  }

  test('prints the counts', async () => {
    const result = await runImport(await createProject(), 'locations', 'Name,Type\nT1,turbine\nT2,turbine');

    expect(result).toEqual({
      exitCode: 0,
      stdout: 'Imported locations: 1 created, 0 changed, 1 unchanged.',
      stderr: '',
    });
  });

  test('--dry-run prints only the rows as JSON', async () => {
    const { stdout } = await runImport(await createProject(), 'locations', 'Name,Type\nT2,Puerto', '--dry-run');

    expect(JSON.parse(stdout)).toEqual([{ name: 'T2', kind: 'port', lat: null, lon: null }]);
  });

  test('--dry-run saves nothing', async () => {
    const project = await createProject();

    await runImport(project, 'locations', 'Name,Type\nT2,turbine', '--dry-run');

    expect(await listStoredRows(project, 'locations')).toMatchObject([{ name: 'T1' }]);
  });

  test('--unit-system sets the units', async () => {
    const project = await createProject();

    await runImport(project, 'weather', 'datetime,windspeed\n2027-02-15,10', '--unit-system', 'base');

    expect(await listStoredRows(project, 'weatherRecords')).toMatchObject([{ windSpeedKmh: 36 }]);
  });

  test.each([
    ['an invalid cell', 'locations', 'Name,Type\nT2,windmill', 'Row 2, Type: “windmill”'],
    ['missing units', 'weather', 'datetime,windspeed\n2027-02-15,10', '--unit-system metric|uk|us|base'],
    ['a file over the size limit', 'locations', Buffer.alloc(MAX_IMPORT_BYTES + 1), 'larger than 5 MB'],
  ])('explains %s', async (_fault, kind, content, expectedText) => {
    const result = await runImport(await createProject(), kind, content);

    expect(result).toEqual({ exitCode: 1, stdout: '', stderr: expect.stringContaining(expectedText) });
  });

  test('names a file that does not exist', async () => {
    const project = await createProject();

    const result = await runCli(['import', 'locations', 'absent.csv', '--project', project.id]);

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(/^Cannot read .*absent\.csv/) });
  });

  test('refuses an unknown project', async () => {
    const result = await runImport({ id: randomUUID() }, 'locations', 'Name,Type\nT2,turbine');

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('list-projects') });
  });
});

describe('reset-sync', () => {
  test("invalidates a phone's cursor", async () => {
    const member = await createMember(await createProject(), 'technician');
    const url = `/projects/${member.project.id}/locations`;
    const { cursor } = (await sendRequest(member, 'GET', url)).json();

    await runCli(['reset-sync']);

    const response = await sendRequest(member, 'GET', `${url}?since=${cursor}`);
    expect(response.json().requiresFullSync).toBe(true);
  });

  test('advances the counter that an idle phone checks', async () => {
    const project = await createProject();
    const [previousCounter] = await listStoredRows(project, 'projectCounters');

    await runCli(['reset-sync']);

    const [counter] = await listStoredRows(project, 'projectCounters');
    expect(counter.changeSequence).toBeGreaterThan(previousCounter.changeSequence);
  });

  test('deletes sign-in codes', async () => {
    const { email } = await createMember(await createProject(), 'technician');
    await app.inject({ method: 'POST', url: '/auth/codes', payload: { email } });

    await runCli(['reset-sync']);

    expect(await database.selectFrom('signInCodes').selectAll().execute()).toEqual([]);
  });

  test('--sign-out-everyone ends sessions', async () => {
    const member = await createMember(await createProject(), 'technician');

    await runCli(['reset-sync', '--sign-out-everyone']);

    expect((await sendRequest(member, 'GET', '/me/projects')).statusCode).toBe(401);
  });
});

test.each([
  [0, '--help without a database', ['--help'], { databaseUrl: undefined }],
  [2, 'a missing option', ['import', 'locations', 'turbines.csv'], {}],
  [2, 'a missing DATABASE_URL', ['list-projects'], { databaseUrl: undefined }],
  [3, 'a database that does not exist', ['list-projects'], { databaseUrl: buildDatabaseUrl('field_reporting_absent') }],
])('exits with %i for %s', async (expectedCode, _situation, commandArguments, overrides) => {
  const { exitCode } = await runCli(commandArguments, overrides);

  expect(exitCode).toBe(expectedCode);
});
