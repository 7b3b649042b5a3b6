import type { FollowUpChange } from '@field-reporting/domain/follow-up/change';
import { describeEntry } from '@field-reporting/domain/follow-up/describe-entry';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useProject } from '../../api/viewer';
import { describeError } from '../../components/error-alert';
import { showFailure, showSuccess } from '../../components/notify';
import { useLocale } from '../../i18n/use-locale';
import type { ImmediateChange } from './change-draft';
import { createEntryIds, isConflict, sendEntry } from './send-entry';

/** The returned function keeps one entry id until the server has used it, so a retry or a double click writes once. */
export function useRecordChange(reportId: string): (change: FollowUpChange, files?: File[]) => Promise<void> {
  const project = useProject();
  const queryClient = useQueryClient();
  const entryIdsRef = useRef(createEntryIds());

  return async (change, files = []) => {
    try {
      await sendEntry(entryIdsRef.current, { projectId: project.id, reportId, change, files });
      entryIdsRef.current = createEntryIds();
    } catch (error) {
      if (isConflict(error)) {
        if (error.code === 'entry_conflict') entryIdsRef.current = createEntryIds();
        await queryClient.invalidateQueries();
      }
      throw error;
    }
  };
}

/** Records a change that needs no form, and shows the outcome as a notification. */
export function useImmediateChange(reportId: string): UseMutationResult<void, Error, ImmediateChange> {
  const { t } = useTranslation();
  const locale = useLocale();
  const queryClient = useQueryClient();
  const recordChange = useRecordChange(reportId);
  return useMutation({
    mutationFn: (change) => recordChange(change),
    onSuccess: async (_result, change) => {
      await queryClient.invalidateQueries();
      showSuccess(describeEntry({ change, action: null }, locale).title);
    },
    onError: (error) => showFailure(describeError(error, t)),
  });
}
