import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { downloadFile } from '../api/download';
import { describeError } from './error-alert';
import { showFailure } from './notify';

export interface Download {
  path: string;
  fileName: string;
}

/** Saves a file from the API, and shows a failure as a notification. */
export function useDownload(): UseMutationResult<void, Error, Download> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: ({ path, fileName }) => downloadFile(path, fileName),
    onError: (error) => showFailure(describeError(error, t)),
  });
}
