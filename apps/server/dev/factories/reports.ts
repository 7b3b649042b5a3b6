import { getInitialStatus } from '@field-reporting/domain/reports/report';
import type { Insertable } from 'kysely';
import type { Database, Tables } from '../../src/database/database';
import type { Member } from '../../src/modules/auth/caller';
import { buildRevisionRow, listReaderIds } from '../../src/modules/reports/insert-report';
import { formatReportNumber } from '../../src/modules/reports/report-numbers';
import { buildTypedInsert } from '../../src/modules/reports/typed-tables';
import type { ValidReport } from '../../src/modules/reports/validate-submission';

export type ReportValues = ValidReport & {
  author: Member;
  /** Columns that follow-up would have set. */
  outcome?: Partial<Insertable<Tables['reports']>>;
};

/** Stores up to 4,000 reports without checking them, far more quickly than submitting each would. */
export async function insertReports(
  transaction: Database,
  projectId: string,
  changeSequence: number,
  reports: ReportValues[],
): Promise<void> {
  const { reportCounts } = await transaction
    .selectFrom('projectCounters')
    .select('reportCounts')
    .where('projectId', '=', projectId)
    .executeTakeFirstOrThrow();

  const reportRows: Insertable<Tables['reports']>[] = [];
  for (const report of reports) {
    const { id, type, revision, date, locationId, author, outcome } = report;
    const reportCount = (reportCounts[type] ?? 0) + 1;
    reportCounts[type] = reportCount;
    reportRows.push({
      id,
      projectId,
      authorId: author.userId,
      type,
      reportNumber: formatReportNumber(type, reportCount),
      revision,
      date,
      locationId,
      status: getInitialStatus(type),
      readerIds: listReaderIds(author, report),
      changeSequence,
      ...outcome,
    });
    await transaction.executeQuery(buildTypedInsert(transaction, author, id, report));
  }
  const revisionRows = reports.map((report) => ({
    ...buildRevisionRow({ ...report, attachments: [] }),
    receivedAt: report.submittedAt,
  }));

  await transaction.insertInto('reports').values(reportRows).execute();
  await transaction.insertInto('reportRevisions').values(revisionRows).execute();
  await transaction.updateTable('projectCounters').set({ reportCounts }).where('projectId', '=', projectId).execute();
}
