import { findStatusReason, getEventType } from '@field-reporting/domain/follow-up/follow-up';
import { LABELS } from '@field-reporting/domain/labels';
import type { Locale } from '@field-reporting/domain/locale';
import type { DisplayOptions } from '@field-reporting/domain/reports/describe-report';
import type { Report } from '@field-reporting/domain/reports/report';
import { formatDate, formatTimestamp } from '@field-reporting/domain/time';
import type { Content } from 'pdfmake';
import type { Database } from '../../../database/database';
import type { Member } from '../../auth/caller';
import type { Dependencies } from '../../dependencies';
import { findStoredReport } from '../../reports/report-repository';
import { EXPORT_LABELS } from '../labels';
import { buildFieldPanel, buildNotice } from './blocks';
import { loadPhotos } from './photos';
import { renderDocument } from './render-document';
import {
  buildActionSection,
  buildAttachmentSection,
  buildContentSection,
  buildFindingSection,
  buildHistorySection,
  buildPointSection,
} from './report-sections';

function buildTitleBlock(report: Report, { locale, timezone }: DisplayOptions): Content {
  const { eventType, reportType, reportStatus } = LABELS[locale];
  const { field } = EXPORT_LABELS[locale];
  const typeLabel = report.type === 'qhsse_event' ? eventType[getEventType(report)] : reportType[report.type];
  const subtitleParts = [
    formatDate(report.date, locale),
    report.locationId && report.labels[report.locationId],
    report.revision > 1 && `${field.revision} ${report.revision}`,
  ];
  return [
    { text: `${typeLabel} ${report.reportNumber}`, style: 'title' },
    { text: subtitleParts.filter(Boolean).join(' · '), style: 'subtitle' },
    buildFieldPanel([
      { label: field.status, value: reportStatus[report.status] },
      { label: field.author, value: report.authorName },
      { label: field.submittedAt, value: formatTimestamp(report.submittedAt, timezone, locale) },
      { label: field.receivedAt, value: formatTimestamp(report.receivedAt, timezone, locale) },
    ]),
  ];
}

/** Returns a notice if `report` is voided, returned or replaced, or replaces another. */
async function loadNotices(database: Database, report: Report, locale: Locale): Promise<Content[]> {
  const { field } = EXPORT_LABELS[locale];
  const notices: Content[] = [];
  if (report.status === 'voided' || report.status === 'returned') {
    notices.push(buildNotice(LABELS[locale].reportStatus[report.status], [findStatusReason(report.followUp) ?? '']));
  }
  const successor = report.replacedByReportId && (await findStoredReport(database, report.replacedByReportId));
  if (successor) notices.push(buildNotice(`${field.replacedBy} ${successor.reportNumber}`, []));
  const predecessor = report.replacesReportId && (await findStoredReport(database, report.replacesReportId));
  if (predecessor) notices.push(buildNotice(`${field.replaces} ${predecessor.reportNumber}`, []));
  return notices;
}

export async function buildReportPdf(
  dependencies: Dependencies,
  member: Member,
  report: Report,
  locale: Locale,
): Promise<Buffer> {
  const options = { locale, timezone: member.timezone, photos: await loadPhotos(dependencies, report) };
  return renderDocument(dependencies.database, member, locale, {
    title: report.reportNumber,
    content: [
      buildTitleBlock(report, options),
      await loadNotices(dependencies.database, report, locale),
      buildContentSection(report, options),
      buildPointSection(report, options),
      buildAttachmentSection(report, options),
      buildFindingSection(report, options),
      buildActionSection(report, options),
      buildHistorySection(report, options),
    ],
  });
}
