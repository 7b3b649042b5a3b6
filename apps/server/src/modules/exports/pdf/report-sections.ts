import { isActionOverdue } from '@field-reporting/domain/follow-up/action';
import { describeEntry } from '@field-reporting/domain/follow-up/describe-entry';
import type { FollowUpEntry } from '@field-reporting/domain/follow-up/entry';
import { FOLLOW_UP_LABELS } from '@field-reporting/domain/follow-up/labels';
import { LABELS } from '@field-reporting/domain/labels';
import type { Locale } from '@field-reporting/domain/locale';
import { describeReport, type DisplayOptions } from '@field-reporting/domain/reports/describe-report';
import type { PointResult } from '@field-reporting/domain/reports/inspection-report';
import type { Report } from '@field-reporting/domain/reports/report';
import { formatDate, formatTimestamp } from '@field-reporting/domain/time';
import type { Content } from 'pdfmake';
import { getCurrentDate } from '../../../current-date';
import { EXPORT_LABELS } from '../labels';
import { buildFieldSection, buildSection } from './blocks';
import { buildAttachmentBlocks, type Photos } from './photos';
import { COLORS, CONTENT_WIDTH_PT } from './theme';

/** The width of the photos inside a table's row. */
const ROW_PHOTOS_WIDTH_PT = 340;

const COLOR_BY_RESULT: Record<PointResult, string> = {
  ok: COLORS.success,
  not_ok: COLORS.danger,
  na: COLORS.textSecondary,
  pending: COLORS.textSecondary,
};

export interface SectionOptions extends DisplayOptions {
  photos: Photos;
}

export function buildContentSection(report: Report, options: SectionOptions): Content {
  const { locale } = options;
  const isTypeCorrected = report.followUp.correctedEventType !== null;
  const fields = describeReport(report, options)
    .filter(({ point }) => !point)
    .map((row) =>
      row.key === 'type' && isTypeCorrected ? { ...row, label: EXPORT_LABELS[locale].field.reportedEventType } : row,
    );
  return buildFieldSection(LABELS[locale].reportType[report.type], fields);
}

export function buildPointSection(report: Report, options: SectionOptions): Content {
  const pointRows = describeReport(report, options).flatMap(({ point, ...row }) => (point ? [{ ...row, point }] : []));
  const rows = pointRows.map(({ label, value, point }, index) => {
    // The point's number identifies a photo that falls on the next page.
    const attachments = report.attachments
      .filter(({ id }) => point.attachmentIds.includes(id))
      .map((attachment) => ({ ...attachment, fileName: `${index + 1} · ${attachment.fileName}` }));
    const comment = point.comment ? [{ text: point.comment, style: 'label' }] : [];
    return [
      { text: String(index + 1), style: 'label' },
      [label, ...comment, ...buildAttachmentBlocks(attachments, options.photos, ROW_PHOTOS_WIDTH_PT)],
      { text: value, bold: true, color: COLOR_BY_RESULT[point.result] },
    ];
  });
  return buildSection(EXPORT_LABELS[options.locale].points, [0.07, 0.76, 0.17], rows);
}

export function buildAttachmentSection(report: Report, { locale, photos }: SectionOptions): Content {
  // An inspection's attachments are shown with their points.
  if (report.type === 'inspection') return [];
  const [firstBlock, ...otherBlocks] = buildAttachmentBlocks(report.attachments, photos, CONTENT_WIDTH_PT);
  if (!firstBlock) return [];
  const heading = { text: LABELS[locale].field.attachments, style: 'heading' };
  return [{ stack: [heading, firstBlock], unbreakable: true, marginTop: 20 }, ...otherBlocks];
}

function describeInjuries({ type, content, followUp: { injuries } }: Report, locale: Locale): string {
  const { injuryClass, nobodyInjured } = FOLLOW_UP_LABELS[locale];
  if (injuries === null) return type === 'qhsse_event' && content.injury ? EXPORT_LABELS[locale].notClassified : '';
  return injuries.map((injury) => injuryClass[injury.injuryClass]).join('\n') || nobodyInjured;
}

export function buildFindingSection(report: Report, { locale }: SectionOptions): Content {
  const { field } = FOLLOW_UP_LABELS[locale];
  const fields = [
    { label: field.injuries, value: describeInjuries(report, locale) },
    { label: field.highPotential, value: report.followUp.isHighPotential ? LABELS[locale].yes : '' },
    { label: field.rootCause, value: report.followUp.rootCause ?? '' },
  ];
  const filledFields = fields.filter(({ value }) => value !== '');
  return buildFieldSection(EXPORT_LABELS[locale].field.findings, filledFields);
}

export function buildActionSection({ followUp }: Report, { locale, timezone }: SectionOptions): Content {
  const { field, actionStatus, overdue } = FOLLOW_UP_LABELS[locale];
  const today = getCurrentDate(timezone);
  const rows = followUp.actions.map((action) => {
    const assignment = `${field.owner}: ${action.ownerName} · ${field.dueDate}: ${formatDate(action.dueDate, locale)}`;
    return [
      isActionOverdue(action, today)
        ? { text: overdue, bold: true, color: COLORS.danger }
        : { text: actionStatus[action.status], bold: true },
      [action.description, { text: assignment, style: 'label' }],
    ];
  });
  return buildSection(field.actions, [0.28, 0.72], rows);
}

/** The PDF leaves the organisation, so it gives each injury's class without the person's name. */
function removeInjuredNames(entry: FollowUpEntry): FollowUpEntry {
  if (entry.change.type !== 'classify_injuries') return entry;
  const injuries = entry.change.injuries.map((injury) => ({ ...injury, personName: '' }));
  return { ...entry, change: { ...entry.change, injuries } };
}

export function buildHistorySection({ followUp }: Report, { locale, timezone, photos }: SectionOptions): Content {
  const rows = followUp.history.map(removeInjuredNames).map((entry) => {
    const { title, details } = describeEntry(entry, locale);
    return [
      { stack: [formatTimestamp(entry.submittedAt, timezone, locale), entry.authorName], style: 'label' },
      [
        { text: title, bold: true },
        ...details,
        ...buildAttachmentBlocks(entry.attachments, photos, ROW_PHOTOS_WIDTH_PT),
      ],
    ];
  });
  return buildSection(FOLLOW_UP_LABELS[locale].field.history, [0.28, 0.72], rows);
}
