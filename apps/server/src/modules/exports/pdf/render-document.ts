import type { Locale } from '@field-reporting/domain/locale';
import { formatTimestamp } from '@field-reporting/domain/time';
import type { Database } from '../../../database/database';
import type { Member } from '../../auth/caller';
import { EXPORT_LABELS } from '../labels';
import type { PdfInput } from '../renderers/render-pdf';
import { runRenderer } from '../renderers/run-renderer';

/** Renders `document` on pages that name the organisation, the project and its time zone. */
export async function renderDocument(
  database: Database,
  { projectId, timezone }: Member,
  locale: Locale,
  document: Pick<PdfInput, 'title' | 'content'>,
): Promise<Buffer> {
  const labels = EXPORT_LABELS[locale];
  const { organisationName, projectName } = await database
    .selectFrom('projects')
    .innerJoin('organisations', 'organisations.id', 'projects.orgId')
    .select(['organisations.name as organisationName', 'projects.name as projectName'])
    .where('projects.id', '=', projectId)
    .executeTakeFirstOrThrow();
  const exportTime = formatTimestamp(new Date().toISOString(), timezone, locale);
  const input: PdfInput = {
    ...document,
    language: locale,
    headerText: `${organisationName} · ${projectName}`,
    footerText: `${labels.exportedAt}: ${exportTime} · ${labels.timezone}: ${timezone}`,
  };
  return runRenderer('render-pdf.ts', [Buffer.from(JSON.stringify(input))]);
}
