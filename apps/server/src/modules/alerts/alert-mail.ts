import type { Alert } from '@field-reporting/domain/follow-up/alert';
import { LABELS } from '@field-reporting/domain/labels';
import { defineTranslations, type Locale } from '@field-reporting/domain/locale';
import { formatPosition } from '@field-reporting/domain/reports/qhsse-event';
import { formatTimestamp } from '@field-reporting/domain/time';
import type { Job } from '../../jobs/job';
import type { Dependencies } from '../dependencies';
import { buildReportUrl } from '../reports/report-url';
import { findAlert } from './alert-repository';
import { selectRecipients } from './recipients';

const TEXTS = defineTranslations({
  en: {
    subject: 'Serious event',
    introduction: 'A serious event has been reported.',
    project: 'Project',
    reportPending: 'Details are on the way: the phone is still sending the report.',
  },
  es: {
    subject: 'Suceso grave',
    introduction: 'Se ha comunicado un suceso grave.',
    project: 'Proyecto',
    reportPending: 'Los detalles están en camino: el móvil aún está enviando el informe.',
  },
});

interface AlertMail {
  projectId: string;
  reportId: string;
  userId: string;
}

/** Mail leaves the server's access control, so it names no person and says nothing of injuries. */
function listAlertLines(alert: Alert, project: { name: string; timezone: string }, locale: Locale): string[] {
  const texts = TEXTS[locale];
  const { field, eventType } = LABELS[locale];
  const lines = [
    texts.introduction,
    '',
    `${texts.project}: ${project.name}`,
    `${field.type}: ${eventType[alert.type]}`,
    `${field.occurredAt}: ${formatTimestamp(alert.occurredAt, project.timezone, locale)} (${project.timezone})`,
  ];
  if (alert.locationName) lines.push(`${field.location}: ${alert.locationName}`);
  if (alert.gps) lines.push(`${field.gps}: ${formatPosition(alert.gps)}`);
  if (!alert.hasReport) lines.push('', texts.reportPending);
  return lines;
}

async function sendAlertMail(
  { database, mailer, publicUrl }: Dependencies,
  { projectId, reportId, userId }: AlertMail,
): Promise<void> {
  const recipient = await selectRecipients(database, projectId).where('userId', '=', userId).executeTakeFirst();
  const alert = await findAlert(database, projectId, reportId);
  if (!recipient || !alert) return;
  const project = await database
    .selectFrom('projects')
    .select(['name', 'timezone'])
    .where('id', '=', projectId)
    .executeTakeFirstOrThrow();

  const { email, locale } = recipient;
  await mailer.sendMail({
    to: email,
    subject: `${TEXTS[locale].subject}: ${LABELS[locale].eventType[alert.type]}, ${project.name}`,
    text: [...listAlertLines(alert, project, locale), '', buildReportUrl(publicUrl, projectId, reportId)].join('\n'),
  });
}

/** One job per recipient, so that a retry for one mailbox repeats nobody else's mail. */
export const sendAlertMailJob: Job<AlertMail> = { name: 'send_alert_mail', run: sendAlertMail };
