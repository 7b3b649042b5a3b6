import type { Content, TableCell } from 'pdfmake';
import { CELL_PADDING_PT, COLORS, CONTENT_WIDTH_PT } from './theme';

export interface Field {
  label: string;
  value: string;
}

/** Columns have fixed widths, because a flexible one grows past the page to fit a long word. */
function convertToWidths(widthShares: number[]): number[] {
  return widthShares.map((share) => share * CONTENT_WIDTH_PT - CELL_PADDING_PT);
}

/** A table under a heading that repeats on each page, or nothing without `rows`. `widthShares` add up to 1. */
export function buildSection(heading: string, widthShares: number[], rows: TableCell[][]): Content {
  if (rows.length === 0) return [];
  const headingCell = { text: heading, style: 'heading', colSpan: widthShares.length };
  const headingRow = [headingCell, ...widthShares.slice(1).map(() => '')];
  return {
    layout: 'rows',
    marginTop: 16,
    table: { widths: convertToWidths(widthShares), headerRows: 1, body: [headingRow, ...rows] },
    headlineLevel: 1,
  };
}

export function buildFieldSection(heading: string, fields: Field[]): Content {
  const rows = fields.map(({ label, value }) => [{ text: label, style: 'label' }, value]);
  return buildSection(heading, [0.28, 0.72], rows);
}

/** A full-width table of one row, with a background colour. */
function buildPanel(cells: Content[][], fillColor = COLORS.background): Content {
  return {
    layout: 'panel',
    marginTop: 10,
    table: {
      widths: convertToWidths(cells.map(() => 1 / cells.length)),
      body: [cells.map((stack) => ({ stack, fillColor, marginRight: 6 }))],
    },
  };
}

export function buildFieldPanel(fields: Field[], valueFontSize = 10): Content {
  return buildPanel(
    fields.map(({ label, value }) => [
      { text: label, style: 'caption' },
      { text: value, bold: true, fontSize: valueFontSize, marginTop: 2 },
    ]),
  );
}

export function buildNotice(title: string, paragraphs: string[]): Content {
  return buildPanel([[{ text: title, bold: true, color: COLORS.warning }, ...paragraphs]], COLORS.warningLight);
}
