import type { ReportType, TypedContent } from '@field-reporting/domain/reports/report-content';
import { calculateWorkedMinutes } from '@field-reporting/domain/reports/work-log';
import type { Compilable } from 'kysely';
import type { Database } from '../../database/database';
import type { Member } from '../auth/caller';

const TABLE_BY_TYPE = {
  qhsse_event: 'qhsseEvents',
  daily_hse: 'dailyHseReports',
  ncr: 'ncrs',
  inspection: 'inspectionResults',
  work_log: 'workLogs',
} as const;

export async function deleteTypedRows(transaction: Database, reportId: string, type: ReportType): Promise<void> {
  await transaction.deleteFrom(TABLE_BY_TYPE[type]).where('reportId', '=', reportId).execute();
}

/** Returns the statement that stores the content as columns. Its date and location are columns of `reports`. */
export function buildTypedInsert(
  database: Database,
  member: Member,
  reportId: string,
  { type, content }: TypedContent,
): Compilable {
  const key = { reportId, projectId: member.projectId };
  switch (type) {
    case 'qhsse_event': {
      const { locationId, gps, ...columns } = content;
      return database.insertInto('qhsseEvents').values({ ...key, ...columns, gpsLat: gps?.lat, gpsLon: gps?.lon });
    }
    case 'daily_hse': {
      const { date, workLogIds = [], ...columns } = content;
      return database.insertInto('dailyHseReports').values({ ...key, ...columns, workLogIds });
    }
    case 'ncr':
      return database.insertInto('ncrs').values({ ...key, ...content });
    case 'inspection': {
      const rows = content.points.map(({ id, ...columns }) => ({ ...key, ...columns, inspectionPointId: id }));
      return database.insertInto('inspectionResults').values(rows);
    }
    case 'work_log': {
      const { date, locationId, ...columns } = content;
      const workedMinutes = calculateWorkedMinutes(content, member.timezone);
      return database.insertInto('workLogs').values({ ...key, ...columns, workedMinutes });
    }
  }
}
