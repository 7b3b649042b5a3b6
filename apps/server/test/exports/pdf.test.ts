import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { extractText } from 'unpdf';
import { beforeEach, describe, expect, test } from 'vitest';
import { freezeClock } from '../support/clock';
import { getExport, SPECIAL_TEXTS } from '../support/exports';
import { applyChange, buildEntry, putEntry, voidReport } from '../support/follow-up';
import {
  buildDailyReport,
  buildEvent,
  buildInspectionReport,
  createInspection,
  createReport,
  createStaffedProject,
} from '../support/reports';
import { dependencies } from '../support/test-server';
import { uploadAttachment } from '../support/uploads';

beforeEach(() => freezeClock('2026-03-10T12:00:00Z'));

/** Returns the text of every page on one line. */
async function readPdfText({ rawPayload }) {
  const { text } = await extractText(new Uint8Array(rawPayload), { mergePages: true });
  return text.replace(/\s+/g, ' ');
}

function getReportPdf(member, report, language) {
  return getExport(member, `reports/${report.id}/pdf`, language);
}

describe('a report', () => {
  test('keeps special text', async () => {
    const { project, qhsse } = await createStaffedProject();
    const event = await createReport(qhsse, buildEvent(project, { description: SPECIAL_TEXTS.join('\n') }));

    expect(await readPdfText(await getReportPdf(qhsse, event))).toContain(SPECIAL_TEXTS.join(' '));
  });

  test("gives a time in the project's zone, in the reader's language", async () => {
    const { project, qhsse } = await createStaffedProject({ timezone: 'Europe/Madrid' });
    const event = await createReport(qhsse, buildEvent(project, { occurredAt: '2025-08-01T22:30:00Z' }));

    expect(await readPdfText(await getReportPdf(qhsse, event, 'es'))).toContain('Fecha y hora 2 ago 2025, 00:30');
  });

  test("gives an injury's class without the person's name", async () => {
    const { project, qhsse } = await createStaffedProject();
    const event = await createReport(qhsse, buildEvent(project, { injury: true }));
    const injuries = [{ personName: 'Test casualty', injuryClass: 'lost_work_day' }];
    await applyChange(qhsse, event, { type: 'classify_injuries', injuries });

    const text = await readPdfText(await getReportPdf(qhsse, event));

    expect(text).toContain('Injured persons Lost work day');
    expect(text).not.toContain('casualty');
  });

  test('says above its content that it was voided', async () => {
    const { project, qhsse } = await createStaffedProject();
    const event = await createReport(qhsse, buildEvent(project));
    await voidReport(qhsse, event);

    expect(await readPdfText(await getReportPdf(qhsse, event))).toContain('Voided Duplicate QHSSE event');
  });

  test('shows a photo of its history', async () => {
    const { project, qhsse } = await createStaffedProject();
    const event = await createReport(qhsse, buildEvent(project));
    const entry = buildEntry(event, { type: 'comment', text: 'See the photo' });
    await putEntry(qhsse, { ...entry, attachments: [await uploadAttachment(qhsse, entry.id)] });

    expect((await getReportPdf(qhsse, event)).body).toContain('/Subtype /Image');
  });

  test('names a photo that cannot be decoded', async () => {
    const { project, qhsse } = await createStaffedProject();
    const event = buildEvent(project);
    const photo = await uploadAttachment(qhsse, event.id);
    await createReport(qhsse, { ...event, attachments: [photo] });
    writeFileSync(path.join(dependencies.mediaDirectory, photo.key), 'damaged');

    expect(await readPdfText(await getReportPdf(qhsse, event))).toContain('Attachments photo.jpg');
  });

  test("lists an inspection's points", async () => {
    const { project, qhsse } = await createStaffedProject();
    const answers = [{ result: 'not_ok', comment: 'Loose' }];
    const report = await createReport(qhsse, buildInspectionReport(await createInspection(project), answers));

    expect(await readPdfText(await getReportPdf(qhsse, report))).toContain('1 Flange Loose Not OK 2 Ladder OK');
  });
});

describe("a month's statistics", () => {
  test('give the rates with their warnings', async () => {
    const { project, qhsse } = await createStaffedProject();
    await createReport(qhsse, buildDailyReport(project, { hoursWorked: 80_000 }));
    const event = await createReport(qhsse, buildEvent(project, { injury: true }));
    await applyChange(qhsse, event, { type: 'classify_injuries', injuries: [{ injuryClass: 'medical_treatment' }] });
    await createReport(qhsse, buildEvent(project, { injury: true }));

    const text = await readPdfText(await getExport(qhsse, 'exports/statistics.pdf'));

    expect(text).toMatch(/TRIR 12\.50 LTIF 0\.00 Hours worked 80,000 .* Events with an unclassified injury: 1\./);
  });

  test('give "n/a" for a month without hours', async () => {
    const { qhsse } = await createStaffedProject();

    const text = await readPdfText(await getExport(qhsse, 'exports/statistics.pdf?month=2025-02'));

    expect(text).toContain('28 Feb 2025 TRIR n/a LTIF n/a');
  });
});
