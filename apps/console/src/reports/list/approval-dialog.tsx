import type { Report } from '@field-reporting/domain/reports/report';
import { formatDate } from '@field-reporting/domain/time';
import { Alert, Button, Group, Stack, Text } from '@mantine/core';
import { IconAlertCircle } from '@tabler/icons-react';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, DialogFooter } from '../../components/dialog';
import { describeError } from '../../components/error-alert';
import { showSuccess } from '../../components/notify';
import { useLocale } from '../../i18n/use-locale';
import { createEntryIds, type EntryIds, isConflict, sendEntry } from '../follow-up/send-entry';
import { ReportSummary } from './report-row';

interface Approval {
  workLog: Report;
  entryIds: EntryIds;
  error?: Error;
}

/** Each approval succeeds or fails on its own. Returns those that failed. */
async function sendApprovals(approvals: Approval[]): Promise<Approval[]> {
  const failedApprovals: Approval[] = [];
  for (const { workLog, entryIds } of approvals) {
    const { projectId, id: reportId, revision } = workLog;
    try {
      await sendEntry(entryIds, { projectId, reportId, change: { type: 'approve', revision }, files: [] });
    } catch (error) {
      failedApprovals.push({ workLog, entryIds, error: error as Error });
    }
  }
  return failedApprovals;
}

/** Approves the revisions that it lists. After a partial failure it lists only the work logs that remain. */
export function ApprovalDialog({ workLogs, onClose }: { workLogs: Report[]; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const queryClient = useQueryClient();
  const [approvals, setApprovals] = useState<Approval[]>(() =>
    workLogs.map((workLog) => ({ workLog, entryIds: createEntryIds() })),
  );
  const mutation = useMutation({
    mutationFn: sendApprovals,
    onSuccess: async (failedApprovals) => {
      await queryClient.invalidateQueries();
      if (failedApprovals.length > 0) return setApprovals(failedApprovals);
      showSuccess(t('reportList.approved', { count: workLogs.length }));
      onClose();
    },
  });
  const hasFailed = approvals.some(({ error }) => error);
  const canSend = approvals.some(({ error }) => !isConflict(error));

  // Closing during the requests would hide which of them failed.
  function closeWhenIdle(): void {
    if (!mutation.isPending) onClose();
  }

  return (
    <Dialog title={t('reportList.approveTitle', { count: workLogs.length })} onClose={closeWhenIdle}>
      <Stack gap="sm">
        {approvals.map(({ workLog, error }) => (
          <div key={workLog.id}>
            <Text size="sm" fw={600}>
              {workLog.reportNumber} · {workLog.authorName} · {formatDate(workLog.date, locale)}
            </Text>
            <ReportSummary report={workLog} />
            {error && (
              <Text size="sm" c="var(--mantine-color-error)">
                {describeError(error, t)}
              </Text>
            )}
          </div>
        ))}
      </Stack>
      <DialogFooter>
        {hasFailed && (
          <Alert color="yellow" icon={<IconAlertCircle />} p="sm">
            {t('reportList.partlyApproved', { approved: workLogs.length - approvals.length, total: workLogs.length })}
          </Alert>
        )}
        <Group justify="flex-end" gap="xs">
          <Button variant="default" disabled={mutation.isPending} onClick={onClose}>
            {t(hasFailed ? 'reportList.backToList' : 'common.cancel')}
          </Button>
          {canSend && (
            <Button data-autofocus loading={mutation.isPending} onClick={() => mutation.mutate(approvals)}>
              {t(hasFailed ? 'common.tryAgain' : 'followUp.button.approve')}
            </Button>
          )}
        </Group>
      </DialogFooter>
    </Dialog>
  );
}
