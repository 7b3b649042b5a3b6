import { isDeepStrictEqual } from 'node:util';
import {
  type ImportCounts,
  type ImportKind,
  type ImportOutcome,
  type ImportPreview,
  MAX_IMPORT_BYTES,
} from '@field-reporting/domain/imports';
import { advanceChangeSequence } from '../../database/change-sequence';
import type { Database } from '../../database/database';
import { editOrganisation } from '../admin/transactions';
import { readTable } from './files/read-table';
import type { Cells, Table } from './files/table';
import { createImportError, ImportError } from './import-error';
import type { ImportContext, ImportPlan, PlannedRecord } from './importers/importer';
import { IMPORTER_BY_KIND } from './importers/importer-by-kind';
import { FILE_MESSAGES } from './messages';

export interface ImportRequest extends ImportContext {
  kind: ImportKind;
  bytes: Buffer;
}

async function readFileTable({ kind, bytes, options }: ImportRequest): Promise<Table<string>> {
  if (bytes.length > MAX_IMPORT_BYTES) throw createImportError(FILE_MESSAGES.tooLarge);
  return readTable(bytes, IMPORTER_BY_KIND[kind], options.encoding);
}

function getOutcome({ values, storedValues }: PlannedRecord<unknown>): ImportOutcome {
  if (storedValues === undefined) return 'created';
  return isDeepStrictEqual(values, storedValues) ? 'unchanged' : 'changed';
}

function countOutcomes(records: PlannedRecord<unknown>[]): ImportCounts {
  const counts = { created: 0, changed: 0, unchanged: 0 };
  for (const record of records) counts[getOutcome(record)] += 1;
  return counts;
}

/** Returns the records that the file describes, and writes nothing. Throws ImportError. */
export async function planImport(database: Database, request: ImportRequest): Promise<ImportPlan> {
  return IMPORTER_BY_KIND[request.kind].planImport(database, await readFileTable(request), request);
}

function buildPreview(plan: ImportPlan, { kind, locale }: ImportRequest): ImportPreview {
  const rows = plan.records.map((record) => ({ record, cells: plan.formatValues(record.values) }));
  const columns = Object.entries(IMPORTER_BY_KIND[kind].columns).filter(([key]) =>
    rows.some(({ cells }) => key in cells),
  );
  const orderCells = (cells: Cells<string>): string[] => columns.map(([key]) => cells[key] ?? '');
  return {
    issues: [],
    counts: countOutcomes(plan.records),
    headers: columns.map(([, column]) => column.header[locale]),
    rows: rows.map(({ record, cells }) => {
      const outcome = getOutcome(record);
      const previousCells = outcome === 'changed' ? orderCells(plan.formatValues(record.storedValues)) : undefined;
      return { rowNumber: record.rowNumber, outcome, cells: orderCells(cells), previousCells };
    }),
  };
}

/** Returns what `applyImport` would do, or the issues that would stop it. */
export async function previewImport(database: Database, request: ImportRequest): Promise<ImportPreview> {
  try {
    return buildPreview(await planImport(database, request), request);
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    return { issues: error.translateIssues(request.locale), counts: countOutcomes([]), headers: [], rows: [] };
  }
}

/**
 * Saves the whole file, or throws ImportError and saves nothing. The comparison runs under the lock,
 * so a concurrent repeat creates nothing twice. `actorId` is null for the command line.
 */
export async function applyImport(
  database: Database,
  request: ImportRequest,
  actorId: string | null,
): Promise<ImportCounts> {
  const { id: projectId, orgId } = request.project;
  const table = await readFileTable(request);

  return editOrganisation(database, { orgId, userId: actorId }, async (write) => {
    const plan = await IMPORTER_BY_KIND[request.kind].planImport(write.transaction, table, request);
    const recordsToSave = plan.records.filter((record) => getOutcome(record) !== 'unchanged');
    // Advancing the counter makes every phone sync, so an import without changes skips it.
    if (recordsToSave.length > 0) {
      const changeSequence = await advanceChangeSequence(write.transaction, projectId);
      await plan.saveRecords({ ...write, projectId, changeSequence }, recordsToSave);
    }
    return countOutcomes(plan.records);
  });
}
