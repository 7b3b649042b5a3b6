import { LOCALES } from '../locale';
import { normalizeText } from '../text';
import { getReportTypeLabel } from './describe-report';
import type { DraftContent } from './draft-content';
import type { Labels } from './references';

type SearchableReport = DraftContent & { labels: Labels; reportNumber: string | null; authorName: string };

function listWrittenTexts({ type, content }: DraftContent): (string | null)[] {
  switch (type) {
    case 'qhsse_event':
      return [content.description, content.immediateAction];
    case 'daily_hse':
      return [content.remarks];
    case 'ncr':
      return [content.title, content.description, content.proposedCorrection];
    case 'inspection':
      return content.points.map((point) => point.comment);
    case 'work_log':
      return [content.notes];
  }
}

/** Returns every word by which a report can be found, without case or accents. Its type is there in each language. */
export function buildSearchText(report: SearchableReport): string {
  const texts = [
    report.reportNumber,
    report.authorName,
    ...LOCALES.map((locale) => getReportTypeLabel(report, locale)),
    ...Object.values(report.labels),
    ...listWrittenTexts(report),
  ];
  return listSearchWords(texts.join(' ')).join(' ');
}

/** A report matches a query when its search text contains each of the query's words. */
export function listSearchWords(text: string): string[] {
  return [...new Set(normalizeText(text).match(/\S+/g))];
}
