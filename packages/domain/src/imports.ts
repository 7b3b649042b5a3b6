import * as v from 'valibot';
import type { Locale } from './locale';

export const IMPORT_KINDS = ['members', 'locations', 'checklist', 'manifests', 'activities', 'weather'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const MAX_IMPORT_MEGABYTES = 5;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_ROWS = 5000;

const ROW_LABELS = { en: 'Row', es: 'Fila' };

/** Visual Crossing's unit groups. */
export const UNIT_SYSTEMS = ['metric', 'uk', 'us', 'base'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const TEXT_ENCODINGS = ['utf-8', 'windows-1252', 'windows-1250', 'macintosh'] as const;
export type TextEncoding = (typeof TEXT_ENCODINGS)[number];

/** What a file may leave open. An import asks for these instead of guessing. */
export const ImportOptionsSchema = v.object({
  unitSystem: v.optional(v.picklist(UNIT_SYSTEMS)),
  dateOrder: v.optional(v.picklist(DATE_ORDERS)),
  encoding: v.optional(v.picklist(TEXT_ENCODINGS)),
});
export type ImportOptions = v.InferOutput<typeof ImportOptionsSchema>;
export type ImportOptionName = keyof ImportOptions;

const ImportIssueSchema = v.object({
  /** As a spreadsheet numbers the row. In a JSON file, the day's position in its list, from 1. */
  rowNumber: v.optional(v.number()),
  /** The header as the file spells it. */
  column: v.optional(v.string()),
  message: v.string(),
  /** The option that resolves the issue without a change to the file. */
  requiredOption: v.optional(v.keyof(ImportOptionsSchema)),
});
export type ImportIssue = v.InferOutput<typeof ImportIssueSchema>;

const ImportCountsSchema = v.object({ created: v.number(), changed: v.number(), unchanged: v.number() });
export type ImportCounts = v.InferOutput<typeof ImportCountsSchema>;
export type ImportOutcome = keyof ImportCounts;

const PreviewRowSchema = v.object({
  rowNumber: v.number(),
  outcome: v.keyof(ImportCountsSchema),
  cells: v.array(v.string()),
  /** The cells of the stored record, where the import changes it. */
  previousCells: v.optional(v.array(v.string())),
});
export type PreviewRow = v.InferOutput<typeof PreviewRowSchema>;

/** A file with issues has no rows. All text is in the language of Accept-Language. */
export const ImportPreviewSchema = v.object({
  issues: v.array(ImportIssueSchema),
  counts: ImportCountsSchema,
  headers: v.array(v.string()),
  rows: v.array(PreviewRowSchema),
});
export type ImportPreview = v.InferOutput<typeof ImportPreviewSchema>;

export const ImportResultSchema = v.object({ counts: ImportCountsSchema });
export type ImportResult = v.InferOutput<typeof ImportResultSchema>;

/** Returns the issue's row and column as far as it has them, such as `Row 4, Latitude`. */
export function formatIssuePosition({ rowNumber, column }: ImportIssue, locale: Locale): string {
  const row = rowNumber === undefined ? undefined : `${ROW_LABELS[locale]} ${rowNumber}`;
  return [row, column].filter(Boolean).join(', ');
}
