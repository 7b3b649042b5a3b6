import { createReadStream } from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import {
  DATE_ORDERS,
  formatIssuePosition,
  type ImportIssue,
  type ImportKind,
  type ImportOptionName,
  type ImportOptions,
  MAX_IMPORT_BYTES,
  TEXT_ENCODINGS,
  UNIT_SYSTEMS,
} from '@field-reporting/domain/imports';
import type { Locale } from '@field-reporting/domain/locale';
import type { Database } from '../database/database';
import { ImportError } from '../modules/imports/import-error';
import { applyImport, planImport } from '../modules/imports/run-import';
import { CommandError } from './command-error';

const USAGE_BY_OPTION: Record<ImportOptionName, string> = {
  unitSystem: `--unit-system ${UNIT_SYSTEMS.join('|')}`,
  dateOrder: `--date-order ${DATE_ORDERS.join('|')}`,
  encoding: `--encoding ${TEXT_ENCODINGS.join('|')}`,
};

export interface ImportFileOptions extends ImportOptions {
  project: string;
  locale: Locale;
  dryRun?: boolean;
}

/** Reads one byte more than the limit at most, which is enough for the import to refuse a larger file. */
async function readLimitedFile(filePath: string): Promise<Buffer> {
  try {
    return await buffer(createReadStream(filePath, { end: MAX_IMPORT_BYTES }));
  } catch (error) {
    throw new CommandError(`Cannot read ${filePath}. ${String(error)}`);
  }
}

function formatIssue(issue: ImportIssue, locale: Locale): string {
  const line = [formatIssuePosition(issue, locale), issue.message].filter(Boolean).join(': ');
  return issue.requiredOption ? `${line} (${USAGE_BY_OPTION[issue.requiredOption]})` : line;
}

/** Returns the command's output: the counts or, for a dry run, the records as JSON. */
export async function importFile(
  database: Database,
  kind: ImportKind,
  filePath: string,
  { project: projectId, locale, dryRun, ...options }: ImportFileOptions,
): Promise<string> {
  const project = await database
    .selectFrom('projects')
    .select(['id', 'orgId', 'timezone'])
    .where('id', '=', projectId)
    .executeTakeFirstOrThrow(
      () => new CommandError(`No project has the id ${projectId}. Run list-projects to see the ids.`),
    );
  const request = {
    kind,
    project,
    locale,
    options,
    bytes: await readLimitedFile(filePath),
    fileName: path.basename(filePath),
  };

  try {
    if (dryRun) {
      const { records } = await planImport(database, request);
      const recordValues = records.map((record) => record.values);
      return JSON.stringify(recordValues, null, 2);
    }
    const { created, changed, unchanged } = await applyImport(database, request, null);
    return `Imported ${kind}: ${created} created, ${changed} changed, ${unchanged} unchanged.`;
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    const lines = error.translateIssues(locale).map((issue) => formatIssue(issue, locale));
    throw new CommandError([`Nothing was imported from ${filePath}:`, ...lines].join('\n  '));
  }
}
