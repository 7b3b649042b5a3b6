import { describe, expect, test } from 'vitest';
import { createMember } from '../support/accounts';
import { buildWorkbook, createProjectWithAdmin, importFile, listStoredRows, previewFile } from '../support/imports';

async function createCrew() {
  const project = await createProjectWithAdmin();
  const ana = await createMember(project, 'technician', { displayName: 'Ana Muñoz' });
  const ben = await createMember(project, 'technician', { displayName: 'Ben Carter' });
  return { project, ana, ben };
}

describe('manifests', () => {
  const HEADER = 'Vessel,Date,Departure,Return,People';
  const VOYAGE = 'Sea Fox,2027-07-15,07:00,18:00';

  test("reads times in the project's zone", async () => {
    const { project } = await createCrew();

    await importFile(project, 'manifests', `${HEADER}\n${VOYAGE},Ana Muñoz`);

    expect(await listStoredRows(project, 'manifests')).toMatchObject([
      { departAt: '2027-07-15T06:00:00.000Z', returnAt: '2027-07-15T17:00:00.000Z' },
    ]);
  });

  test.each([
    ['a list with semicolons', `${VOYAGE},ana munoz; BEN CARTER`],
    ['a list with commas', `${VOYAGE},"Ana Muñoz, Ben Carter"`],
    ['one row each', `${VOYAGE},Ana Muñoz\n${VOYAGE},Ben Carter`],
    ['rows under merged cells', `${VOYAGE},Ana Muñoz\n,,,,Ben Carter`],
  ])('reads people from %s', async (_variant, rows) => {
    const { project, ana, ben } = await createCrew();

    await importFile(project, 'manifests', `${HEADER}\n${rows}`);

    expect(await listStoredRows(project, 'manifests')).toMatchObject([{ personIds: [ana.id, ben.id] }]);
  });

  test('replaces the people of an existing voyage', async () => {
    const { project, ana, ben } = await createCrew();
    await importFile(project, 'manifests', `${HEADER}\n${VOYAGE},${ana.email}`);

    await importFile(project, 'manifests', `${HEADER}\n${VOYAGE},Ben <${ben.email}>`);

    expect(await listStoredRows(project, 'manifests')).toMatchObject([
      { personIds: [ben.id], formerPersonIds: [ana.id] },
    ]);
  });

  test('distinguishes two members of one name by the e-mail column', async () => {
    const { project } = await createCrew();
    const secondBen = await createMember(project, 'technician', { displayName: 'Ben Carter' });

    await importFile(project, 'manifests', `${HEADER},E-mail\n${VOYAGE},Ben Carter,${secondBen.email}`);

    expect(await listStoredRows(project, 'manifests')).toMatchObject([{ personIds: [secondBen.id] }]);
  });

  test('refuses a name that two members have', async () => {
    const { project } = await createCrew();
    await createMember(project, 'technician', { displayName: 'Ben Carter' });

    const { issues } = await previewFile(project, 'manifests', `${HEADER}\n${VOYAGE},Ben Carter`);

    expect(issues).toMatchObject([{ column: 'People', message: expect.stringContaining('more than one person') }]);
  });

  test("refuses a member's name beside another person's address", async () => {
    const { project } = await createCrew();

    const { issues } = await previewFile(
      project,
      'manifests',
      `${HEADER},E-mail\n${VOYAGE},Ben Carter,other@example.com`,
    );

    expect(issues).toMatchObject([{ rowNumber: 2, message: expect.stringContaining('different e-mail address') }]);
  });

  test('refuses an account that is not a member', async () => {
    const { project } = await createCrew();

    const { issues } = await previewFile(
      project,
      'manifests',
      `Vessel,Date,Departure,Return,Email\n${VOYAGE},${project.admin.email}`,
    );

    expect(issues).toMatchObject([{ column: 'Email', message: expect.stringContaining('not a member') }]);
  });

  test('refuses a column of UTC times', async () => {
    const { project } = await createCrew();

    const { issues } = await previewFile(
      project,
      'manifests',
      `Vessel,Date,ETD (UTC),Return,People\n${VOYAGE},Ana Muñoz`,
    );

    expect(issues).toMatchObject([{ column: 'ETD (UTC)', message: expect.stringContaining('Europe/London') }]);
  });

  test('refuses a return before the departure', async () => {
    const { project } = await createCrew();

    const { issues } = await previewFile(project, 'manifests', `${HEADER}\nSea Fox,2027-07-15,19:00,06:00,Ana Muñoz`);

    expect(issues).toEqual([
      { rowNumber: 2, column: 'Return', message: 'The return must be later than the departure.' },
    ]);
  });

  test('refuses two return times for one voyage', async () => {
    const { project } = await createCrew();

    const { issues } = await previewFile(
      project,
      'manifests',
      `${HEADER}\n${VOYAGE},Ana Muñoz\nSea Fox,2027-07-15,07:00,19:00,Ben Carter`,
    );

    expect(issues).toMatchObject([{ rowNumber: 3, column: 'Return' }]);
  });
});

describe('activities', () => {
  const HEADER = 'Fecha;Actividad;Ubicación;Inicio;Fin;Personas';

  function buildFile(...dates) {
    return [HEADER, ...dates.map((date) => `${date};Revisión;T1;8:00;16:00;Ana Muñoz`)].join('\n');
  }

  test("reads Excel's typed cells", async () => {
    const { project, ana } = await createCrew();
    const date = { value: new Date('2027-02-01'), format: 'dd/mm/yyyy' };
    const startTime = { value: 8 / 24, format: 'hh:mm' };
    const endTime = { value: (16 * 60 + 10) / (24 * 60), format: 'h:mm AM/PM' };
    const workbook = await buildWorkbook({
      Plan: [HEADER.split(';'), [date, 'Revisión', 't1', startTime, endTime, 'Ana Muñoz']],
    });

    await importFile(project, 'activities', workbook);

    expect(await listStoredRows(project, 'plannedActivities')).toMatchObject([
      { date: '2027-02-01', startTime: '08:00', endTime: '16:10', locationId: project.locationId, userIds: [ana.id] },
    ]);
  });

  test('takes the date order from another date in the file', async () => {
    const { project } = await createCrew();

    const { rows } = await previewFile(project, 'activities', buildFile('01/02/2027', '15/02/2027'));

    expect(rows[0].cells[0]).toBe('1 Feb 2027');
  });

  test.each([
    ['no date proves it', ['01/02/2027']],
    ['dates disagree', ['01/02/2027', '15/02/2027', '02/16/2027']],
  ])('asks for the date order when %s', async (_reason, dates) => {
    const { project } = await createCrew();

    const { issues } = await previewFile(project, 'activities', buildFile(...dates));

    expect(issues).toMatchObject([{ rowNumber: 2, column: 'Fecha', requiredOption: 'dateOrder' }]);
  });

  test('follows the chosen date order', async () => {
    const { project } = await createCrew();

    await importFile(project, 'activities', buildFile('01/02/2027'), { dateOrder: 'month-first' });

    expect(await listStoredRows(project, 'plannedActivities')).toMatchObject([{ date: '2027-01-02' }]);
  });

  test('changes the end of an existing activity', async () => {
    const { project } = await createCrew();
    await importFile(project, 'activities', buildFile('2027-02-01'));

    await importFile(project, 'activities', buildFile('2027-02-01').replace('16:00', '24:00'));

    expect(await listStoredRows(project, 'plannedActivities')).toMatchObject([{ endTime: '00:00' }]);
  });

  test('replaces the people of an existing activity', async () => {
    const { project, ana, ben } = await createCrew();
    const activity = 'Date,Activity,Location,Start,End,People\n2027-02-01,Service,T1,08:00,16:00';
    await importFile(project, 'activities', `${activity},${ana.email}`);

    await importFile(project, 'activities', `${activity},${ben.email}`);

    expect(await listStoredRows(project, 'plannedActivities')).toMatchObject([
      { userIds: [ben.id], formerUserIds: [ana.id] },
    ]);
  });

  test('makes phones fetch an activity whose location an import respells', async () => {
    const { project } = await createCrew();
    await importFile(project, 'activities', buildFile('2027-02-01'));
    const [earlierActivity] = await listStoredRows(project, 'plannedActivities');

    await importFile(project, 'locations', 'Name,Type\nt1,turbine');

    const [activity] = await listStoredRows(project, 'plannedActivities');
    expect(activity.changeSequence).toBeGreaterThan(earlierActivity.changeSequence);
  });

  test('refuses an unknown location', async () => {
    const { project } = await createCrew();

    const { issues } = await previewFile(project, 'activities', buildFile('2027-02-01').replace('T1', 'T9'));

    expect(issues).toMatchObject([{ rowNumber: 2, column: 'Ubicación', message: expect.stringContaining('“T9”') }]);
  });
});
