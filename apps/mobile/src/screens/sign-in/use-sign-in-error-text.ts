import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { ApiError, NetworkError } from '../../api/errors';
import { isConnectedAtom } from '../../state/atoms';

export function useSignInErrorText(error: Error | null): string | undefined {
  const { t } = useTranslation();
  const isConnected = useAtomValue(isConnectedAtom);
  if (error === null) return undefined;
  if (error instanceof ApiError) return error.status < 500 ? error.body.userMessage : t('signIn.unavailable');
  // Offline, the screen's banner already gives the reason.
  if (error instanceof NetworkError) return isConnected ? t('signIn.unavailable') : undefined;
  return t('common.saveFailedAdvice');
}
