import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countSignedOutUnsentItems } from '../../database/device-database';
import { useServices } from '../../state/contexts';
import { Banner } from '../../ui/banner';

/** On a shared phone, says that someone else's reports are still waiting, and nothing more about them. */
export function OtherAccountsNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { deviceDatabase } = useServices();
  const { data: count = 0 } = useQuery({
    queryKey: ['signed-out-unsent-count'],
    queryFn: () => countSignedOutUnsentItems(deviceDatabase),
  });
  if (count === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="account-alert-outline"
      title={t('uploads.otherAccounts', { count })}
      message={t('uploads.otherAccountsAdvice')}
    />
  );
}
