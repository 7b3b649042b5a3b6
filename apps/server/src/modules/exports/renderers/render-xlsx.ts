// Run by `runRenderer`. Reads an `XlsxInput` as JSON, and writes the workbook.
import { json } from 'node:stream/consumers';
import writeXlsxFile, { type Cell } from 'write-excel-file/node';
import type { CellValue, Column, ColumnKind } from '../list/columns';
import { COLORS } from '../pdf/theme';

export interface XlsxLayout {
  sheetName: string;
  columns: Column[];
}

type XlsxInput = [layout: XlsxLayout, ...rowBatches: CellValue[][][]];

const WIDTH_BY_KIND: Record<ColumnKind, number> = { text: 18, longText: 50, number: 13, date: 12, timestamp: 17 };
const HEADER_STYLE = {
  fontWeight: 'bold',
  backgroundColor: COLORS.primaryLight,
  wrap: true,
  alignVertical: 'top',
  height: 32,
} as const;

/** A string becomes a text cell, which is never a formula. Excel has no time zones, and shows a date's UTC fields. */
function buildCell(value: CellValue, kind: ColumnKind): Cell {
  if (value === null || value === undefined || value === '') return null;
  if (kind === 'date') return { value: new Date(value), format: 'yyyy-mm-dd' };
  if (kind === 'timestamp') return { value: new Date(`${value}Z`), format: 'yyyy-mm-dd hh:mm' };
  return value;
}

const [{ sheetName, columns }, ...rowBatches] = (await json(process.stdin)) as XlsxInput;
const rows = rowBatches.flat();
const headerCells = columns.map(({ header }) => ({ value: header, ...HEADER_STYLE }));
const rowCells = rows.map((values) => columns.map(({ kind }, index) => buildCell(values[index], kind)));
const workbook = writeXlsxFile([headerCells, ...rowCells], {
  sheet: sheetName,
  columns: columns.map(({ kind }) => ({ width: WIDTH_BY_KIND[kind] })),
  stickyRowsCount: 1,
  stickyColumnsCount: 1,
  autoFilter: { from: { row: 1, column: 1 }, to: { row: rows.length + 1, column: columns.length } },
});
process.stdout.write(await workbook.toBuffer());
