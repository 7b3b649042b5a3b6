import type { Account } from '@field-reporting/domain/admin/accounts';
import { IconDeviceMobileOff, IconLockOpen, IconPencil, IconUserCheck, IconUserOff } from '@tabler/icons-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../api/admin-queries';
import { useViewer } from '../../api/viewer';
import { CreateButton } from '../../components/create-button';
import { IconButton } from '../../components/icon-button';
import { Page } from '../../components/page';
import { QueryContent } from '../../components/query-content';
import { type Column, RecordTable } from '../../components/table/record-table';
import { SignOutDialog, StatusDialog, UnlockDialog } from './access-dialogs';
import { AccountDialog } from './account-dialog';
import { useAccountColumns } from './use-account-columns';

type OpenDialog = { type: 'edit'; account?: Account } | { type: 'signOut' | 'unlock' | 'status'; account: Account };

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
