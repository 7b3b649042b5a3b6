// Run by `runRenderer`. Reads a `PdfInput` as JSON, and writes the PDF.
import { json } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import pdfmake, { type Content } from 'pdfmake';
import { COLORS, PAGE_MARGIN_PT, TABLE_LAYOUTS, TEXT_STYLES } from '../pdf/theme';

export interface PdfInput {
  title: string;
  language: string;
  headerText: string;
  footerText: string;
  content: Content[];
}

const REGULAR_FONT_FILE = fileURLToPath(import.meta.resolve('pdfmake/fonts/Roboto/Roboto-Regular.ttf'));
const BOLD_FONT_FILE = fileURLToPath(import.meta.resolve('pdfmake/fonts/Roboto/Roboto-Medium.ttf'));

/** A section that would start further down the page than this starts on the next page. */
const MAX_SECTION_START_RATIO = 0.88;

function buildMarginLine(leftText: string, rightText: string, topMarginPt: number): Content {
  return {
    columns: [leftText, { text: rightText, width: 'auto' }],
    columnGap: 16,
    style: 'caption',
    margin: [PAGE_MARGIN_PT, topMarginPt, PAGE_MARGIN_PT, 0],
  };
}

pdfmake.setFonts({ Roboto: { normal: REGULAR_FONT_FILE, bold: BOLD_FONT_FILE } });
pdfmake.setTableLayouts(TABLE_LAYOUTS);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((file) => file === REGULAR_FONT_FILE || file === BOLD_FONT_FILE);

const { title, language, headerText, footerText, content } = (await json(process.stdin)) as PdfInput;
const pdf = pdfmake.createPdf({
  info: { title, creator: 'Field Reporting' },
  language,
  pageSize: 'A4',
  pageMargins: [PAGE_MARGIN_PT, 60, PAGE_MARGIN_PT, 52],
  defaultStyle: { fontSize: 10, lineHeight: 1.15, color: COLORS.text },
  styles: TEXT_STYLES,
  header: () => buildMarginLine(headerText, title, 28),
  footer: (pageNumber, pageCount) => buildMarginLine(footerText, `${pageNumber} / ${pageCount}`, 16),
  pageBreakBefore: ({ headlineLevel, startPosition }) =>
    headlineLevel === 1 && startPosition.verticalRatio > MAX_SECTION_START_RATIO,
  content,
});
process.stdout.write(await pdf.getBuffer());
