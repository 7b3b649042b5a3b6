import { MAX_IMPORT_ROWS } from '@field-reporting/domain/imports';
import { createImportError, ImportError, mapCollectingIssues, parseAtPosition } from '../import-error';
import { FILE_MESSAGES } from '../messages';
import { type Column, findColumnIndexes, findHeader, normalizeHeader } from './columns';
import type { SheetRow } from './sheet';

/** Text by column key. An empty cell and a column that the file lacks are both undefined. */
export type Cells<Key extends string> = Partial<Record<Key, string>>;

export interface Table<Key extends string> {
  /** The headers as the file spells them. */
  headers: Cells<Key>;
  rows: { rowNumber: number; cells: Cells<Key> }[];
}

export interface ParsedRow<Values> {
  rowNumber: number;
  values: Values;
}

/** Finds the header among `sheetRows`, and keys the cells below it by column. */
export function buildTable<Key extends string>(sheetRows: SheetRow[], columns: Record<Key, Column>): Table<Key> {
  const header = findHeader(sheetRows, Object.values(columns));
  if (!header) throw createImportError(FILE_MESSAGES.noRows);
  if (header.missingColumns.length > 0) {
    throw new ImportError(
      header.missingColumns.map((column) => ({ message: FILE_MESSAGES.missingColumn(column.header) })),
    );
  }

  const dataRows = sheetRows.filter(({ rowNumber }) => rowNumber > header.row.rowNumber);
  if (dataRows.length === 0) throw createImportError(FILE_MESSAGES.noRows);
  if (dataRows.length > MAX_IMPORT_ROWS) throw createImportError(FILE_MESSAGES.tooManyRows);

  const indexByKey = mapColumnIndexes(header.row, columns);
  return {
    headers: pickCells(header.row, indexByKey),
    rows: dataRows.map((row) => ({ rowNumber: row.rowNumber, cells: pickCells(row, indexByKey) })),
  };
}

function mapColumnIndexes<Key extends string>(headerRow: SheetRow, columns: Record<Key, Column>): Map<Key, number> {
  const cellNames = headerRow.cells.map(normalizeHeader);
  const indexByKey = new Map<Key, number>();
  for (const key in columns) {
    const [index, ...otherIndexes] = findColumnIndexes(cellNames, columns[key]);
    if (index === undefined) continue;
    if (otherIndexes.length > 0) {
      throw createImportError(FILE_MESSAGES.repeatedColumn, { column: headerRow.cells[index] });
    }
    indexByKey.set(key, index);
  }
  return indexByKey;
}

function pickCells<Key extends string>(row: SheetRow, indexByKey: Map<Key, number>): Cells<Key> {
  const cells: Cells<Key> = {};
  for (const [key, index] of indexByKey) {
    if (row.cells[index]) cells[key] = row.cells[index];
  }
  return cells;
}

/** Copies the cells of `keys` into each following row that has none of them, which is how merged cells are saved. */
export function fillDown<Key extends string>(table: Table<Key>, keys: NoInfer<Key>[]): Table<Key> {
  let sourceCells: Cells<Key> = {};
  const rows = table.rows.map(({ rowNumber, cells }) => {
    if (keys.some((key) => cells[key] !== undefined)) sourceCells = cells;
    const filledCells = { ...cells };
    for (const key of keys) filledCells[key] = sourceCells[key];
    return { rowNumber, cells: filledCells };
  });
  return { ...table, rows };
}

/** Converts each cell with its column's parser. Throws the issues of all cells together. */
export function parseRows<Key extends string, Values extends Partial<Record<Key, unknown>>>(
  table: Table<Key>,
  parsers: { [Field in keyof Values]: (text: string | undefined, cells: Cells<Key>) => Values[Field] },
): ParsedRow<Values>[] {
  const keys = Object.keys(parsers) as Key[];
  return mapCollectingIssues(table.rows, ({ rowNumber, cells }) => {
    const entries = mapCollectingIssues(keys, (key) =>
      parseAtPosition({ rowNumber, column: table.headers[key] }, () => [key, parsers[key](cells[key], cells)]),
    );
    return { rowNumber, values: Object.fromEntries(entries) as Values };
  });
}
