import { normalizeText } from '@field-reporting/domain/text';
import type { Message } from '../messages';
import type { SheetRow } from './sheet';

/** The header is one of the first this many rows that have a value. */
export const HEADER_SEARCH_ROWS = 30;

const BRACKETED_UNIT_PATTERN = /[([]([^()[\]]*)[)\]]/;
// The lookbehind covers field names that have lost their letter case, such as WINDSPEEDKMH.
const TRAILING_UNIT_PATTERN =
  /(?<= |max|min|speed|gust|dir|height)([°º]?[cf]|km\/?h|kph|m[/p]?s|mph|kn|kts?|knots|nudos|deg|m|ft)$/i;

export interface Column {
  /** The header in the template and the preview. */
  header: Message;
  /** Other headers with the same meaning. Where a file has several, the earliest in this list is read. */
  aliases: string[];
  isRequired?: boolean;
}

export interface HeaderMatch {
  row: SheetRow;
  matchedColumnCount: number;
  missingColumns: Column[];
}

function splitHeader(header: string): { name: string; unit: string | undefined } {
  const words = header.replace(/(?<=[a-z])(?=[A-Z])|[_\n]/g, ' ');
  const unitPattern = BRACKETED_UNIT_PATTERN.test(words) ? BRACKETED_UNIT_PATTERN : TRAILING_UNIT_PATTERN;
  return { name: words.replace(unitPattern, ''), unit: unitPattern.exec(words)?.[1]?.trim() };
}

/** Returns the unit in a header such as `Wind (km/h)` or `windSpeedKmh`. */
export function getHeaderUnit(header: string): string | undefined {
  return splitHeader(header).unit;
}

/** Makes `Wind speed (km/h)`, `windSpeedKmh` and `WIND_SPEED` equal. */
export function normalizeHeader(header: string): string {
  return normalizeText(splitHeader(header).name).replace(/[^\p{L}\d]/gu, '');
}

/** Returns the indexes of the column's most preferred header among the normalized `cellNames`. */
export function findColumnIndexes(cellNames: string[], { header, aliases }: Column): number[] {
  const columnName = [header.en, header.es, ...aliases].map(normalizeHeader).find((name) => cellNames.includes(name));
  return [...cellNames.keys()].filter((index) => cellNames[index] === columnName);
}

export function compareHeaderMatches(first: HeaderMatch, second: HeaderMatch): number {
  return (
    first.missingColumns.length - second.missingColumns.length || second.matchedColumnCount - first.matchedColumnCount
  );
}

/** Returns the row that best matches `columns`, or undefined if there are no rows. */
export function findHeader(rows: SheetRow[], columns: Column[]): HeaderMatch | undefined {
  const matches = rows.slice(0, HEADER_SEARCH_ROWS).map((row) => {
    const cellNames = row.cells.map(normalizeHeader);
    const absentColumns = columns.filter((column) => findColumnIndexes(cellNames, column).length === 0);
    return {
      row,
      matchedColumnCount: columns.length - absentColumns.length,
      missingColumns: absentColumns.filter((column) => column.isRequired),
    };
  });
  return matches.sort(compareHeaderMatches)[0];
}
