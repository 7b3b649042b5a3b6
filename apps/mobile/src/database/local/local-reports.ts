import type { Labels } from '@field-reporting/domain/reports/references';
import type { Updateable } from 'kysely';
import { parseJson } from '../json-column';
import type { Database, ReportInput, UserTables } from '../user-database';

/** What lists show of a report, calculated when it is saved. */
export interface ReportListing {
  date: string;
  title: string;
  locationId: string | null;
  labels: Labels;
}

export type LocalReport = ReportInput &
  ReportListing & {
    revision: number;
    submittedAt: string | null;
    reportNumber: string | null;
    createdAt: string;
    updatedAt: string;
  };

export async function findLocalReport(database: Database, reportId: string): Promise<LocalReport | null> {
  const row = await database.selectFrom('localReports').selectAll().where('id', '=', reportId).executeTakeFirst();
  if (!row) return null;
  return {
    ...row,
    content: parseJson(row.content),
    labels: parseJson(row.labels),
    attachmentIds: parseJson(row.attachmentIds),
  } as LocalReport;
}

export async function upsertLocalReport(
  database: Database,
  input: ReportInput,
  listing: ReportListing,
  updatedAt: string,
): Promise<void> {
  const { id, projectId, type, replacesReportId } = input;
  const columns = {
    ...listing,
    updatedAt,
    content: JSON.stringify(input.content),
    labels: JSON.stringify(listing.labels),
    attachmentIds: JSON.stringify(input.attachmentIds),
  };
  await database
    .insertInto('localReports')
    .values({ ...columns, id, projectId, type, replacesReportId, createdAt: updatedAt })
    .onConflict((conflict) => conflict.doUpdateSet(columns))
    .execute();
}

export async function updateLocalReport(
  database: Database,
  reportId: string,
  changes: Updateable<UserTables['localReports']>,
): Promise<void> {
  await database.updateTable('localReports').set(changes).where('id', '=', reportId).execute();
}

export async function incrementRevision(database: Database, reportId: string, submittedAt: string): Promise<void> {
  await database
    .updateTable('localReports')
    .set((eb) => ({ revision: eb('revision', '+', 1), submittedAt }))
    .where('id', '=', reportId)
    .execute();
}

export async function deleteLocalReport(database: Database, reportId: string): Promise<void> {
  await database.deleteFrom('localReports').where('id', '=', reportId).execute();
}
