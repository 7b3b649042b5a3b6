import { listReferences } from '@field-reporting/domain/reports/references';
import type { TypedContent } from '@field-reporting/domain/reports/report-content';
import { sql } from 'kysely';
import type { Database } from '../../database/database';

function listPointIds(report: TypedContent): string[] {
  return listReferences(report).pointIds;
}

function listWorkLogIds({ type, content }: TypedContent): string[] {
  return type === 'daily_hse' ? (content.workLogIds ?? []) : [];
}

export function hasDependentRows(report: TypedContent): boolean {
  return listPointIds(report).length > 0 || listWorkLogIds(report).length > 0;
}

/**
 * Makes phones sync the rows that show something of `reports`: inspections, for their findings and NCR
 * counts, and work logs, for their `dailyReportIds`. Pass both versions of a report that changed.
 */
export async function advanceDependentRows(
  transaction: Database,
  projectId: string,
  reports: TypedContent[],
  changeSequence: number,
): Promise<void> {
  const pointIds = reports.flatMap(listPointIds);
  if (pointIds.length > 0) {
    await transaction
      .updateTable('inspections')
      .set({ changeSequence })
      .where('id', 'in', transaction.selectFrom('inspectionPoints').select('inspectionId').where('id', 'in', pointIds))
      .execute();
  }

  const workLogIds = reports.flatMap(listWorkLogIds);
  if (workLogIds.length > 0) {
    await transaction
      .updateTable('reports')
      .set({ changeSequence })
      .where('projectId', '=', projectId)
      .where(
        sql<boolean>`(id = any(${workLogIds}) or replaces_report_id is not null and predecessor_ids && ${workLogIds})`,
      )
      .execute();
  }
}
