import { useTranslation } from 'react-i18next';
import type { QueueError } from '../../database/user-database';

const PHONE_ERROR_CODES = [
  'network',
  'timeout',
  'unexpected_response',
  'file_missing',
  'storage',
  'too_large',
] as const;

/** Returns a function that gives the reason for a failed attempt: the server's text, or else the phone's own. */
export function useQueueErrorText(): (error: QueueError) => string {
  const { t } = useTranslation();
  return (error) =>
    error.userMessage ?? t(`uploads.errors.${PHONE_ERROR_CODES.find((code) => code === error.code) ?? 'network'}`);
}
