import type { CustomTableLayout, Style } from 'pdfmake';

/** The light colours of LOOK.md. */
export const COLORS = {
  text: '#0F1B2A',
  textSecondary: '#425266',
  background: '#F3F5F8',
  divider: '#D5DCE5',
  primary: '#0B4F9E',
  primaryLight: '#DDEBFC',
  danger: '#A5211A',
  warning: '#7F4500',
  warningLight: '#FFEDCF',
  success: '#116034',
};

const A4_WIDTH_PT = 595;
export const PAGE_MARGIN_PT = 44;
export const CONTENT_WIDTH_PT = A4_WIDTH_PT - 2 * PAGE_MARGIN_PT;
export const CELL_PADDING_PT = 12;

export const TEXT_STYLES: Record<string, Style> = {
  title: { fontSize: 22, bold: true },
  subtitle: { fontSize: 12, color: COLORS.textSecondary },
  heading: { fontSize: 12, bold: true, color: COLORS.primary },
  label: { color: COLORS.textSecondary },
  caption: { fontSize: 8, color: COLORS.textSecondary },
};

const ROW_LINES: CustomTableLayout = {
  hLineWidth: (lineIndex) => (lineIndex === 0 ? 0 : 0.5),
  hLineColor: () => COLORS.divider,
  vLineWidth: () => 0,
  paddingLeft: () => 0,
};

export const TABLE_LAYOUTS: Record<string, CustomTableLayout> = {
  rows: { ...ROW_LINES, paddingRight: () => CELL_PADDING_PT, paddingTop: () => 5, paddingBottom: () => 4 },
  figures: { ...ROW_LINES, paddingRight: () => 0, paddingTop: () => 3.5, paddingBottom: () => 2.5 },
  panel: {
    hLineWidth: () => 0,
    vLineWidth: () => 0,
    paddingLeft: () => CELL_PADDING_PT,
    paddingRight: () => 0,
    paddingTop: () => 9,
    paddingBottom: () => 8,
  },
};
