import { TypedContentSchema } from '@field-reporting/domain/reports/report-content';
import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { createMember, createProject } from '../support/accounts';
import { anyText } from '../support/arbitraries';
import {
  buildDailyReport,
  buildEvent,
  buildInspectionReport,
  buildNcr,
  buildWorkLog,
  createInspection,
  createReport,
  readReport,
} from '../support/reports';

test.each([
  ['an event', ({ project }, text) => buildEvent(project, { description: text, immediateAction: text })],
  ['a daily report', ({ project }, text) => buildDailyReport(project, { remarks: text })],
  ['a work log', ({ supervisor }, text) => buildWorkLog(supervisor, { notes: text })],
  ['an inspection', ({ inspection }, text) => buildInspectionReport(inspection, [{ comment: text }])],
  [
    'an NCR',
    ({ inspection }, text) =>
      buildNcr(inspection.points[0], { title: text, description: text, proposedCorrection: text }),
  ],
])('stores any text that the form of %s accepts', async (_description, buildReport) => {
  const project = await createProject();
  const inspection = await createInspection(project);

  const property = fc.asyncProperty(anyText, async (text) => {
    const supervisor = await createMember(project, 'supervisor');
    const report = buildReport({ project, supervisor, inspection }, text);
    const formResult = v.safeParse(TypedContentSchema, report);
    fc.pre(formResult.success);
    const { content } = formResult.output;

    await createReport(supervisor, { ...report, content });

    expect((await readReport(supervisor, report)).content).toEqual(content);
  });
  await fc.assert(property, { seed: 1, numRuns: 40, examples: [['🌊'.repeat(2000)], ['\u0001'.repeat(4000)]] });
});
