import { stripVTControlCharacters } from 'node:util';

/** Cells to the right of this many columns are not read. */
export const MAX_COLUMN_COUNT = 250;

/** A row that has at least one value. `rowNumber` counts from 1 and includes empty rows, as a spreadsheet does. */
export interface SheetRow {
  rowNumber: number;
  cells: string[];
}

/** Removes what a spreadsheet does not show: control characters, zero-width characters and surplus spaces. */
export function cleanCellText(text: string): string {
  return stripVTControlCharacters(text)
    .normalize('NFC')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/[^\P{Cc}\n]|[\u200b\u200e\u200f\u202a-\u202e]/gu, '')
    .trim();
}

export function hasValues({ cells }: SheetRow): boolean {
  return cells.some((cell) => cell !== '');
}
