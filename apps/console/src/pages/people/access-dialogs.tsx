import type { Account } from '@field-reporting/domain/admin/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sendRequest } from '../../api/client';
import { ConfirmDialog } from '../../components/confirm-dialog';

interface AccessDialogProps {
  account: Account;
  onClose: () => void;
}

export function SignOutDialog({ account, onClose }: AccessDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('people.signOutTitle', { name: account.displayName })}
      message={t('people.signOutHint')}
      confirmLabel={t('people.signOut')}
      successMessage={t('people.signedOut', { name: account.displayName })}
      onConfirm={() => sendRequest('POST', `/admin/accounts/${account.id}/sign-out`)}
      onClose={onClose}
    />
  );
}

export function UnlockDialog({ account, onClose }: AccessDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('people.unlockTitle', { name: account.displayName })}
      message={t('people.unlockHint')}
      confirmLabel={t('people.unlock')}
      isDestructive={false}
      successMessage={t('people.unlocked', { name: account.displayName })}
      onConfirm={() => sendRequest('POST', `/admin/accounts/${account.id}/unlock`)}
      onClose={onClose}
    />
  );
}

export function StatusDialog({ account, onClose }: AccessDialogProps): ReactNode {
  const { t } = useTranslation();
  const action = account.isActive ? 'deactivate' : 'reactivate';
  return (
    <ConfirmDialog
      title={t(`people.${action}Title`, { name: account.displayName })}
      message={t(`people.${action}Hint`)}
      confirmLabel={t(`people.${action}`)}
      isDestructive={account.isActive}
      onConfirm={() => sendRequest('PUT', `/admin/accounts/${account.id}/status`, { isActive: !account.isActive })}
      onClose={onClose}
    />
  );
}
