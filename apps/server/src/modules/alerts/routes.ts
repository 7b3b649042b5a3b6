import {
  type Alert,
  AlertListSchema,
  AlertReceiptSchema,
  AlertSchema,
  AlertSubmissionSchema,
} from '@field-reporting/domain/follow-up/alert';
import { canReadAllEvents } from '@field-reporting/domain/permissions';
import { ApiError } from '../../http/api-error';
import { NOT_FOUND } from '../../http/errors';
import { ProjectParamsSchema, ReportParamsSchema } from '../../http/params';
import type { App } from '../../http/validation';
import { type Member, requirePermission } from '../auth/caller';
import type { Dependencies } from '../dependencies';
import { findAlert, listPendingAlerts } from './alert-repository';
import { submitAlert } from './raise-alert';

/** The author is often the injured person, so only a role that reads every event receives the name. */
function redactAlert(alert: Alert, { role }: Member): Alert {
  return canReadAllEvents(role) ? alert : { ...alert, authorName: null };
}

export function registerAlertRoutes(app: App, { database }: Dependencies): void {
  app.put(
    '/projects/:projectId/alerts/:reportId',
    {
      schema: {
        summary: 'Announce a serious event before its report arrives',
        params: ReportParamsSchema,
        body: AlertSubmissionSchema,
        response: { 200: AlertReceiptSchema },
      },
    },
    async ({ member, params: { reportId }, body }) => {
      await submitAlert(database, member, reportId, body);
      return { reportId };
    },
  );

  app.get(
    '/projects/:projectId/alerts',
    {
      schema: {
        summary: 'List the recent alerts whose report has not arrived',
        params: ProjectParamsSchema,
        response: { 200: AlertListSchema },
      },
    },
    async ({ member }) => {
      requirePermission(member, 'readEventSummaries');
      const alerts = await listPendingAlerts(database, member.projectId);
      return { items: alerts.map((alert) => redactAlert(alert, member)) };
    },
  );

  app.get(
    '/projects/:projectId/alerts/:reportId',
    { schema: { summary: "Get a serious event's alert", params: ReportParamsSchema, response: { 200: AlertSchema } } },
    async ({ member, params: { reportId } }) => {
      requirePermission(member, 'readEventSummaries');
      const alert = await findAlert(database, member.projectId, reportId);
      if (!alert) throw new ApiError(NOT_FOUND, `Report ${reportId} has no alert`);
      return redactAlert(alert, member);
    },
  );
}
