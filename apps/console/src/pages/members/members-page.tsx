import { Button } from '@mantine/core';
import { IconPencil, IconUserMinus } from '@tabler/icons-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listMembers, type Member, useAccounts } from '../../api/admin-queries';
import { useProject } from '../../api/viewer';
import { CreateButton } from '../../components/create-button';
import { IconButton } from '../../components/icon-button';
import { Page } from '../../components/page';
import { QueryContent } from '../../components/query-content';
import { type Column, RecordTable } from '../../components/table/record-table';
import { ImportButton } from '../../imports/import-button';
import { AccountDialog } from '../people/account-dialog';
import { useAccountColumns } from '../people/use-account-columns';
import { EmptySection } from '../projects/empty-section';
import { NextStep } from '../projects/setup-guide';
import { AddMembersDialog, ChangeRoleDialog, RemoveMemberDialog } from './membership-dialogs';

type OpenDialog = { type: 'create' | 'add' } | { type: 'changeRole' | 'remove'; member: Member };

export function MembersPage(): ReactNode {
  const { t } = useTranslation();
  const project = useProject();
  const accountsQuery = useAccounts();
  const columns = useAccountColumns();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const closeDialog = (): void => setDialog(null);
  const roleColumn: Column<Member> = { header: t('members.role'), getText: ({ role }) => t(`labels.role.${role}`) };

  return (
    <Page
      title={t('members.title')}
      description={t('members.description')}
      actions={
        <>
          <ImportButton kind="members" projectId={project.id} />
          <Button variant="default" onClick={() => setDialog({ type: 'add' })}>
            {t('members.addExisting')}
          </Button>
          <CreateButton label={t('people.create')} onClick={() => setDialog({ type: 'create' })} />
        </>
      }
    >
      <NextStep currentSection="members" />
      <QueryContent query={accountsQuery}>
        {(accounts) => (
          <RecordTable
            rows={listMembers(accounts, project.id)}
            columns={[columns.name, columns.email, roleColumn, columns.status]}
            empty={<EmptySection section="members" />}
            renderActions={(member) => (
              <>
                <IconButton
                  icon={IconPencil}
                  label={t('members.changeRole')}
                  subject={member.displayName}
                  onClick={() => setDialog({ type: 'changeRole', member })}
                />
                <IconButton
                  icon={IconUserMinus}
                  label={t('members.remove')}
                  subject={member.displayName}
                  onClick={() => setDialog({ type: 'remove', member })}
                />
              </>
            )}
          />
        )}
      </QueryContent>
      {dialog?.type === 'create' && <AccountDialog projectId={project.id} onClose={closeDialog} />}
      {dialog?.type === 'add' && <AddMembersDialog onClose={closeDialog} />}
      {dialog?.type === 'changeRole' && <ChangeRoleDialog member={dialog.member} onClose={closeDialog} />}
      {dialog?.type === 'remove' && <RemoveMemberDialog member={dialog.member} onClose={closeDialog} />}
    </Page>
  );
}
