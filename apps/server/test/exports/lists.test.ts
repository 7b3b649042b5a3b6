import { once } from 'node:events';
import { strFromU8, unzipSync } from 'fflate';
import { sql } from 'kysely';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import { describe, expect, test } from 'vitest';
import { MAX_XLSX_ROW_COUNT } from '../../src/modules/exports/errors';
import { streamCsv } from '../../src/modules/exports/list/csv';
import { EXPORT_BATCH_SIZE } from '../../src/modules/exports/list/read-reports';
import { getExport, SPECIAL_TEXTS } from '../support/exports';
import { applyChange, assignAction } from '../support/follow-up';
import {
  buildDailyReport,
  buildEvent,
  buildInspectionReport,
  buildNcr,
  buildWorkLog,
  createInspection,
  createReport,
  createStaffedProject,
} from '../support/reports';
import { database } from '../support/test-server';

async function readCsvRows(member, query = '') {
  const { body } = await getExport(member, `exports/reports.csv?${query}`);
  return Papa.parse(body, { header: true, skipEmptyLines: true }).data;
}

async function readXlsxRows(member) {
  const [headers, ...rows] = await readSheet((await getExport(member, 'exports/reports.xlsx')).rawPayload);
  return rows.map((row) => Object.fromEntries(headers.map((header, index) => [header, row[index]])));
}

/** Copies the project's only report until it has `reportCount`, all on one date. */
function multiplyReport({ id }, reportCount) {
  return sql`
    with copies as (
      insert into reports (id, project_id, author_id, type, report_number, revision, date, status, reader_ids, change_sequence)
      select gen_random_uuid(), project_id, author_id, type, 'COPY-' || number, revision, date, status, '{}', change_sequence
      from reports, generate_series(2, ${reportCount}::integer) as number where id = ${id} returning id
    )
    insert into report_revisions (report_id, revision, submitted_at, content, labels, attachments, search_text)
    select copies.id, revision, submitted_at, content, labels, attachments, ''
    from copies, report_revisions where report_id = ${id}`.execute(database);
}

describe('columns', () => {
  test('of an event', async () => {
    const { project, technician, qhsse } = await createStaffedProject();
    const event = await createReport(technician, buildEvent(project, { injury: true, gps: { lat: 41.5, lon: -1.25 } }));
    await applyChange(qhsse, event, { type: 'correct_event_type', eventType: 'accident' });
    await applyChange(qhsse, event, { type: 'classify_injuries', injuries: [{ injuryClass: 'first_aid' }] });
    await assignAction(qhsse, event, technician, { dueDate: '2020-01-01' });

    expect(await readCsvRows(qhsse)).toMatchObject([
      {
        Number: 'EVT-0001',
        Status: 'In progress',
        Location: 'T1',
        Author: 'Test technician',
        'Event type': 'Accident',
        'Type as reported': 'Near miss',
        Longitude: '-1.25',
        'First aid': '1',
        'Overdue actions': '1',
      },
    ]);
  });

  test('of a daily report', async () => {
    const { project, qhsse } = await createStaffedProject();
    const workLog = await createReport(qhsse, buildWorkLog(qhsse));
    await createReport(qhsse, buildDailyReport(project, { hoursWorked: 90.5, workLogIds: [workLog.id] }));

    expect(await readCsvRows(qhsse, 'type=daily_hse')).toMatchObject([
      { 'Hours worked': '90.5', 'Work logs covered': 'LOG-0001' },
    ]);
  });

  test('of a work log', async () => {
    const { technician, qhsse } = await createStaffedProject();
    await createReport(qhsse, buildWorkLog(qhsse, { memberIds: [technician.id, qhsse.id] }));

    expect(await readCsvRows(qhsse)).toMatchObject([
      { Team: 'Test technician, Test adviser', 'Hours per person': '7.5', 'Team hours': '15' },
    ]);
  });

  test('of an NCR', async () => {
    const { project, qhsse } = await createStaffedProject();
    await createReport(qhsse, buildNcr((await createInspection(project)).points[0]));

    expect(await readCsvRows(qhsse)).toMatchObject([
      { Title: 'Loose bolts', Category: 'Workmanship', Severity: 'Major', 'Inspection point': 'Flange' },
    ]);
  });

  test('of an inspection among other types', async () => {
    const { project, qhsse } = await createStaffedProject();
    const inspection = await createInspection(project);
    await createReport(qhsse, buildInspectionReport(inspection, [{ result: 'not_ok', comment: 'Loose' }]));

    expect(await readCsvRows(qhsse)).toMatchObject([{ OK: '1', 'Not OK': '1', Findings: 'Flange: Not OK (Loose)' }]);
  });

  test('a list of inspections has a row for each point', async () => {
    const { project, qhsse } = await createStaffedProject();
    const inspection = await createInspection(project);
    await createReport(qhsse, buildInspectionReport(inspection, [{ result: 'not_ok', comment: 'Loose' }]));

    expect(await readCsvRows(qhsse, 'type=inspection')).toMatchObject([
      { Number: 'INS-0001', 'Inspection point': 'Flange', Result: 'Not OK', Comment: 'Loose' },
      { Number: 'INS-0001', 'Inspection point': 'Ladder', Result: 'OK', Comment: '' },
    ]);
  });

  test.each([
    ['2025-03-30T00:59:00Z', '2025-03-30 01:59'],
    ['2025-03-30T01:00:00Z', '2025-03-30 03:00'],
    ['2025-06-30T23:30:00+01:00', '2025-07-01 00:30'],
  ])('%s reads %s in a project in Madrid', async (occurredAt, expectedText) => {
    const { project, qhsse } = await createStaffedProject({ timezone: 'Europe/Madrid' });
    await createReport(qhsse, buildEvent(project, { occurredAt }));

    expect(await readCsvRows(qhsse)).toMatchObject([{ 'Occurred at': expectedText }]);
  });
});

describe('CSV', () => {
  test.each(['<b>x</b> on the panel', 'Łukasz, señal ≥ 5', 'Two lines\nof text', 'A 2" bolt; loose'])(
    'keeps %j',
    async (description) => {
      const { project, qhsse } = await createStaffedProject();
      await createReport(qhsse, buildEvent(project, { description }));

      expect(await readCsvRows(qhsse)).toMatchObject([{ Description: description }]);
    },
  );

  test('marks text that looks like a formula as text', async () => {
    const { qhsse } = await createStaffedProject();
    await createReport(qhsse, buildWorkLog(qhsse, { notes: '=1+1' }));

    expect(await readCsvRows(qhsse)).toMatchObject([{ Notes: "'=1+1" }]);
  });

  test('in Spanish follows the conventions of Excel in Spanish', async () => {
    const { project, qhsse } = await createStaffedProject();
    await createReport(qhsse, buildEvent(project, { gps: { lat: 41.5, lon: -1.25 } }));

    const { body } = await getExport(qhsse, 'exports/reports.csv', 'es');

    expect(body).toMatch(/^\ufeffNúmero;Informe;Estado;.*;Cuasi accidente;.*;41,5;-1,25;/s);
  });

  test('has each report once when the list spans several batches', async () => {
    const { project, qhsse } = await createStaffedProject();
    await multiplyReport(await createReport(qhsse, buildEvent(project)), 2 * EXPORT_BATCH_SIZE);

    const reportNumbers = (await readCsvRows(qhsse)).map((row) => row.Number);

    expect(reportNumbers).toHaveLength(2 * EXPORT_BATCH_SIZE);
    expect(new Set(reportNumbers).size).toBe(reportNumbers.length);
  });

  test('more stalled downloads than the pool has connections block no other request', async () => {
    const { project, qhsse } = await createStaffedProject();
    await multiplyReport(await createReport(qhsse, buildEvent(project)), 4 * EXPORT_BATCH_SIZE);
    const member = { userId: qhsse.id, projectId: project.id, role: 'qhsse', timezone: project.timezone };
    const streams = Array.from({ length: 12 }, () => streamCsv(database, { member, filter: {}, locale: 'en' }));
    await Promise.all(streams.map((stream) => once(stream, 'readable')));

    const response = await getExport(qhsse, 'exports/reports.csv?type=ncr');

    expect(response.statusCode).toBe(200);
    await Promise.all(streams.map((stream) => once(stream.destroy(), 'close')));
  });
});

describe('XLSX', () => {
  test('keeps special text', async () => {
    const { project, qhsse } = await createStaffedProject();
    for (const description of SPECIAL_TEXTS) await createReport(qhsse, buildEvent(project, { description }));

    expect((await readXlsxRows(qhsse)).map((row) => row.Description)).toEqual(SPECIAL_TEXTS.toReversed());
  });

  test('has no formula', async () => {
    const { qhsse } = await createStaffedProject();
    await createReport(qhsse, buildWorkLog(qhsse, { notes: '=1+1' }));

    const files = unzipSync((await getExport(qhsse, 'exports/reports.xlsx')).rawPayload);

    expect(strFromU8(files['xl/worksheets/sheet1.xml'])).not.toMatch(/<f[ >]/);
  });

  test('has typed cells', async () => {
    const { project, qhsse } = await createStaffedProject({ timezone: 'Europe/Madrid' });
    await createReport(qhsse, buildEvent(project, { occurredAt: '2025-07-01T10:00:00Z', personsInvolved: 3 }));

    expect(await readXlsxRows(qhsse)).toMatchObject([
      { Date: new Date('2025-07-01'), 'Occurred at': new Date('2025-07-01T12:00:00Z'), 'Persons involved': 3 },
    ]);
  });

  test('refuses a list with more rows than the limit', async () => {
    const { project, qhsse } = await createStaffedProject();
    const inspection = await createInspection(project, { pointLabels: Array(500).fill('Bolt') });
    await multiplyReport(await createReport(qhsse, buildInspectionReport(inspection)), MAX_XLSX_ROW_COUNT / 500 + 1);

    const response = await getExport(qhsse, 'exports/reports.xlsx?type=inspection');

    expect(response.json().error.code).toBe('export_too_large');
  });
});
