import { FOLLOW_UP_LABELS } from '@field-reporting/domain/follow-up/labels';
import { defineTranslations } from '@field-reporting/domain/locale';
import { formatDate } from '@field-reporting/domain/time';
import { getCurrentDate } from '../../current-date';
import type { Database } from '../../database/database';
import { enqueueJob, type Job } from '../../jobs/job';
import { selectRecipients } from '../alerts/recipients';
import type { Dependencies } from '../dependencies';
import { buildReportUrl } from '../reports/report-url';

const TEXTS = defineTranslations({
  en: {
    assigned: 'Corrective action assigned to you',
    due: 'Your corrective action is due',
    instruction: 'When it is done, complete it from the Home screen of the app.',
  },
  es: {
    assigned: 'Se te ha asignado una acción correctiva',
    due: 'Tu acción correctiva ha llegado a su fecha límite',
    instruction: 'Cuando esté hecha, complétala desde la pantalla de inicio de la aplicación.',
  },
});

interface ActionMail {
  kind: 'assigned' | 'due';
  actionId: string;
  ownerId: string;
}

/** Sends nothing once the action is no longer open, or no longer that member's. */
async function sendActionMail(
  { database, mailer, publicUrl }: Dependencies,
  { kind, actionId, ownerId }: ActionMail,
): Promise<void> {
  const action = await database
    .selectFrom('correctiveActions')
    .innerJoin('reports', 'reports.id', 'correctiveActions.reportId')
    .innerJoin('projects', 'projects.id', 'reports.projectId')
    .select(['reports.projectId', 'name as projectName', 'reportId', 'reportNumber', 'description', 'dueDate'])
    .where('correctiveActions.id', '=', actionId)
    .where('correctiveActions.status', '=', 'open')
    .where('ownerId', '=', ownerId)
    .executeTakeFirst();
  if (!action) return;
  const owner = await selectRecipients(database, action.projectId).where('userId', '=', ownerId).executeTakeFirst();
  if (!owner) return;

  const texts = TEXTS[owner.locale];
  const { field } = FOLLOW_UP_LABELS[owner.locale];
  await mailer.sendMail({
    to: owner.email,
    subject: `${texts[kind]}: ${action.projectName}, ${action.reportNumber}`,
    text: [
      `${field.description}: ${action.description}`,
      `${field.dueDate}: ${formatDate(action.dueDate, owner.locale)}`,
      '',
      texts.instruction,
      '',
      `${action.reportNumber}: ${buildReportUrl(publicUrl, action.projectId, action.reportId)}`,
    ].join('\n'),
  });
}

export const sendActionMailJob: Job<ActionMail> = { name: 'send_action_mail', run: sendActionMail };

async function queueProjectMails(transaction: Database, projectId: string, today: string): Promise<void> {
  // Skipping locked rows avoids a deadlock with a follow-up entry. The next run handles them.
  const dueActionIds = transaction
    .selectFrom('correctiveActions')
    .select('id')
    .where('projectId', '=', projectId)
    .where('status', '=', 'open')
    .where('isDueMailQueued', '=', false)
    .where('dueDate', '<=', today)
    .forUpdate()
    .skipLocked();
  const dueActions = await transaction
    .updateTable('correctiveActions')
    .set({ isDueMailQueued: true })
    .where('id', 'in', dueActionIds)
    .returning(['id as actionId', 'ownerId'])
    .execute();
  for (const action of dueActions) await enqueueJob(transaction, sendActionMailJob, { kind: 'due', ...action });
}

async function queueDueActionMails({ database }: Dependencies): Promise<void> {
  const projects = await database.selectFrom('projects').select(['id', 'timezone']).execute();
  for (const { id, timezone } of projects) {
    // Not in SQL: PostgreSQL may lack a zone name that browsers offer.
    const today = getCurrentDate(timezone);
    await database.transaction().execute((transaction) => queueProjectMails(transaction, id, today));
  }
}

/** Mails each owner once, in the first hour of the due date in the project's time zone. */
export const queueDueActionMailsJob: Job = {
  name: 'queue_due_action_mails',
  schedule: '5 * * * *',
  run: queueDueActionMails,
};
