import { MembershipInputSchema } from '@field-reporting/domain/admin/accounts';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type Member, useAccounts } from '../../api/admin-queries';
import { sendRequest } from '../../api/client';
import { useProject } from '../../api/viewer';
import { ConfirmDialog } from '../../components/confirm-dialog';
import { CheckboxPicker } from '../../components/form/checkbox-picker';
import { FormDialog } from '../../components/form/form-dialog';
import { RoleField } from '../../components/form/role-field';
import { QueryContent } from '../../components/query-content';

interface MemberDialogProps {
  member: Member;
  onClose: () => void;
}

export function AddMembersDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const project = useProject();
  const accountsQuery = useAccounts();
  const form = useForm({ initialValues: { userIds: [], role: 'technician' } });
  return (
    <FormDialog
      title={t('members.addExisting')}
      submitLabel={t('members.add')}
      isWide
      form={form}
      schema={MembershipInputSchema}
      onSubmit={(body) => sendRequest('PATCH', `/admin/projects/${project.id}/members`, body)}
      onClose={onClose}
    >
      <QueryContent query={accountsQuery}>
        {(accounts) => (
          <CheckboxPicker
            label={t('common.people')}
            emptyText={t('members.nobodyToAdd')}
            options={accounts
              .filter(
                ({ isActive, memberships }) =>
                  isActive && memberships.every(({ projectId }) => projectId !== project.id),
              )
              .map(({ id, displayName }) => ({ id, label: displayName }))}
            {...form.getInputProps('userIds')}
          />
        )}
      </QueryContent>
      <RoleField {...form.getInputProps('role')} />
    </FormDialog>
  );
}

export function ChangeRoleDialog({ member, onClose }: MemberDialogProps): ReactNode {
  const { t } = useTranslation();
  const project = useProject();
  const form = useForm({ initialValues: { userIds: [member.id], role: member.role } });
  return (
    <FormDialog
      title={t('members.changeRoleTitle', { name: member.displayName })}
      form={form}
      schema={MembershipInputSchema}
      onSubmit={(body) => sendRequest('PATCH', `/admin/projects/${project.id}/members`, body)}
      onClose={onClose}
    >
      <RoleField {...form.getInputProps('role')} />
    </FormDialog>
  );
}

export function RemoveMemberDialog({ member, onClose }: MemberDialogProps): ReactNode {
  const { t } = useTranslation();
  const project = useProject();
  return (
    <ConfirmDialog
      title={t('members.removeTitle', { name: member.displayName })}
      message={t('members.removeHint')}
      confirmLabel={t('members.remove')}
      onConfirm={() => sendRequest('DELETE', `/admin/projects/${project.id}/members/${member.id}`)}
      onClose={onClose}
    />
  );
}
