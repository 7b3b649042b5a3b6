import type { Labels } from '@field-reporting/domain/reports/references';
import type { CorrectableReport } from '@field-reporting/domain/reports/report-summary';
import { buildSearchText } from '@field-reporting/domain/reports/search-text';
import type { Database } from '../../database/database';
import { joinCurrentRevisions } from './report-repository';

type IndexedReport = CorrectableReport & { labels: Labels };

/** The number is issued later and the author's name can change, so a search looks both up. */
export function buildRevisionSearchText(report: IndexedReport): string {
  return buildSearchText({ ...report, reportNumber: null, authorName: '' });
}

/** Indexes an event's current revision under its corrected type. */
export async function updateSearchText(transaction: Database, reportId: string): Promise<void> {
  const { revision, correctedEventType, ...report } = await joinCurrentRevisions(transaction)
    .select(['reports.revision', 'type', 'content', 'labels', 'correctedEventType'])
    .where('id', '=', reportId)
    .executeTakeFirstOrThrow();
  await transaction
    .updateTable('reportRevisions')
    .set({ searchText: buildRevisionSearchText({ ...report, followUp: { correctedEventType } } as IndexedReport) })
    .where('reportId', '=', reportId)
    .where('revision', '=', revision)
    .execute();
}
