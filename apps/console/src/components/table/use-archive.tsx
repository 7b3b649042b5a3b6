import type { ArchiveRequest } from '@field-reporting/domain/admin/records';
import { Button, Group } from '@mantine/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { sendRequest } from '../../api/client';
import { describeError } from '../error-alert';
import { showFailure, showSuccess } from '../notify';

const UNDO_DURATION_MS = 15_000;

/** Returns a function that archives or restores records of the list at `listPath`, and offers to undo it. */
export function useArchive(listPath: string): (request: ArchiveRequest) => void {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { mutate } = useMutation<void, Error, ArchiveRequest>({
    mutationFn: (request) => sendRequest('POST', `${listPath}/archive`, request),
    onError: (error) => showFailure(describeError(error, t)),
    onSuccess: async (_result, { ids, isArchived }) => {
      await queryClient.invalidateQueries();
      showSuccess(
        <Group justify="space-between">
          {t(isArchived ? 'common.archivedCount' : 'common.restoredCount', { count: ids.length })}
          <Button variant="light" size="compact-sm" onClick={() => mutate({ ids, isArchived: !isArchived })}>
            {t('common.undo')}
          </Button>
        </Group>,
        UNDO_DURATION_MS,
      );
    },
  });
  return mutate;
}
