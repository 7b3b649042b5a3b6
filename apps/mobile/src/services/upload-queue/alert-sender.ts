import { AlertReceiptSchema } from '@field-reporting/domain/follow-up/alert';
import { isRequestFailure, NetworkError } from '../../api/errors';
import { findLocalReport, type LocalReport } from '../../database/local/local-reports';
import { listUnalertedItemIds, markAlertSent } from '../../database/local/queue-items';
import type { Unsubscribe } from '../../platform/service-adapters';
import type { RunTracker } from '../concurrency/run-tracker';
import type { UserContext } from '../user-context';
import { isPermanentFailure } from './retry-policy';

const ALERT_RETRY_DELAY_MS = 30_000;

/** Announces serious events beside the queue's transfer, so that neither ever waits for the other. */
interface AlertSender {
  /** Starts the request of each alert that is due. Resolves without waiting for a response, and never rejects. */
  startAlerts: (options?: { ignoresConnection: boolean }) => Promise<void>;
  abortAlert: (reportId: string) => void;
  /** Also cancels the timer. */
  abortAlerts: () => void;
}

async function sendAlert(context: UserContext, report: LocalReport, signal: AbortSignal): Promise<void> {
  if (report.type !== 'qhsse_event') throw new Error(`Report ${report.id} of type ${report.type} has no alert`);
  const { type, occurredAt, locationId, gps } = report.content;
  const receipt = await context.api.requestJson({
    method: 'PUT',
    path: `/projects/${report.projectId}/alerts/${report.id}`,
    body: { type, occurredAt, locationId, gps, replacesReportId: report.replacesReportId },
    responseSchema: AlertReceiptSchema,
    signal,
  });
  if (receipt.reportId !== report.id) throw new NetworkError('unexpected_response');
  await markAlertSent(context.database, report.id);
  context.notifyChange();
}

export function createAlertSender(
  context: UserContext,
  { trackRun, isPaused }: { trackRun: RunTracker['trackRun']; isPaused: () => boolean },
): AlertSender {
  const { clock, network, logError } = context.adapters;
  const controllerByReportId = new Map<string, AbortController>();
  let cancelTimer: Unsubscribe | undefined;

  function handleFailure(error: unknown): void {
    if (!isRequestFailure(error)) logError(error);
    if (isPaused() || isPermanentFailure(error)) return;
    cancelTimer?.();
    cancelTimer = clock.setTimer(() => void trackRun(startAlerts()), ALERT_RETRY_DELAY_MS);
  }

  function startAlert(report: LocalReport): void {
    if (isPaused() || controllerByReportId.has(report.id)) return;
    const controller = new AbortController();
    controllerByReportId.set(report.id, controller);
    const request = sendAlert(context, report, controller.signal).finally(() => controllerByReportId.delete(report.id));
    void trackRun(request.catch(handleFailure));
  }

  async function startAlerts({ ignoresConnection } = { ignoresConnection: false }): Promise<void> {
    try {
      if (isPaused() || !(ignoresConnection || (await network.isConnected()))) return;
      for (const reportId of await listUnalertedItemIds(context.database)) {
        const report = await findLocalReport(context.database, reportId);
        if (report) startAlert(report);
      }
    } catch (error) {
      handleFailure(error);
    }
  }

  return {
    startAlerts,
    abortAlert: (reportId) => controllerByReportId.get(reportId)?.abort(),
    abortAlerts() {
      cancelTimer?.();
      for (const controller of controllerByReportId.values()) controller.abort();
    },
  };
}
