import type { Account } from '@field-reporting/domain/admin/accounts';
import { IconDeviceMobileOff, IconLockOpen, IconPencil, IconUserCheck, IconUserOff } from '@tabler/icons-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../api/admin-queries';
import { sendRequest } from '../../api/client';
import { useViewer } from '../../api/viewer';
import { ConfirmDialog } from '../../components/confirm-dialog';
import { CreateButton } from '../../components/create-button';
import { IconButton } from '../../components/icon-button';
import { Page } from '../../components/page';
import { QueryContent } from '../../components/query-content';
import { type Column, RecordTable } from '../../components/table/record-table';
import { AccountDialog } from './account-dialog';
import { useAccountColumns } from './use-account-columns';

type OpenDialog = { type: 'edit'; account?: Account } | { type: 'signOut' | 'unlock' | 'status'; account: Account };

interface AccountActionProps {
  account: Account;
  onClose: () => void;
}

function SignOutDialog({ account, onClose }: AccountActionProps): ReactNode {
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

function UnlockDialog({ account, onClose }: AccountActionProps): ReactNode {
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

function StatusDialog({ account, onClose }: AccountActionProps): ReactNode {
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

export function PeoplePage(): ReactNode {
  const { t } = useTranslation();
  const { projects } = useViewer();
  const accountsQuery = useAccounts();
  const columns = useAccountColumns();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const closeDialog = (): void => setDialog(null);

  const projectsColumn: Column<Account> = {
    header: t('projects.title'),
    getText: ({ memberships }) =>
      projects
        .filter(({ id }) => memberships.some(({ projectId }) => projectId === id))
        .map((project) => project.name)
        .join(', ') || '–',
  };

  function renderActions(account: Account): ReactNode {
    const subject = account.displayName;
    return (
      <>
        {account.isActive && account.isSignInLocked && (
          <IconButton
            icon={IconLockOpen}
            label={t('people.unlock')}
            subject={subject}
            onClick={() => setDialog({ type: 'unlock', account })}
          />
        )}
        {account.isActive && account.email && (
          <IconButton
            icon={IconDeviceMobileOff}
            label={t('people.signOut')}
            subject={subject}
            onClick={() => setDialog({ type: 'signOut', account })}
          />
        )}
        <IconButton
          icon={IconPencil}
          label={t('common.edit')}
          subject={subject}
          onClick={() => setDialog({ type: 'edit', account })}
        />
        <IconButton
          icon={account.isActive ? IconUserOff : IconUserCheck}
          label={t(account.isActive ? 'people.deactivate' : 'people.reactivate')}
          subject={subject}
          onClick={() => setDialog({ type: 'status', account })}
        />
      </>
    );
  }

  return (
    <Page
      title={t('people.title')}
      description={t('people.description')}
      actions={<CreateButton label={t('people.create')} onClick={() => setDialog({ type: 'edit' })} />}
    >
      <QueryContent query={accountsQuery}>
        {(accounts) => (
          <RecordTable
            rows={accounts}
            columns={[columns.name, columns.email, projectsColumn, columns.status]}
            renderActions={renderActions}
          />
        )}
      </QueryContent>
      {dialog?.type === 'edit' && <AccountDialog account={dialog.account} onClose={closeDialog} />}
      {dialog?.type === 'signOut' && <SignOutDialog account={dialog.account} onClose={closeDialog} />}
      {dialog?.type === 'unlock' && <UnlockDialog account={dialog.account} onClose={closeDialog} />}
      {dialog?.type === 'status' && <StatusDialog account={dialog.account} onClose={closeDialog} />}
    </Page>
  );
}
