import { ROLES } from '@field-reporting/domain/permissions';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listMembers, useAccounts } from '../../api/admin-queries';
import { useProject } from '../../api/viewer';
import { QueryContent } from '../query-content';
import { CheckboxPicker, type CheckboxPickerProps } from './checkbox-picker';

/** Offers the project's active members by role, and the record's former members, so that they can be deselected. */
export function MemberPicker(props: Omit<CheckboxPickerProps, 'options' | 'emptyText'>): ReactNode {
  const { t } = useTranslation();
  const project = useProject();
  const accountsQuery = useAccounts();
  const [initialIds] = useState(props.value ?? []);
  return (
    <QueryContent query={accountsQuery}>
      {(accounts) => {
        const memberOptions = listMembers(accounts, project.id)
          .filter((member) => member.isActive)
          .toSorted((first, second) => ROLES.indexOf(first.role) - ROLES.indexOf(second.role))
          .map(({ id, displayName, role }) => ({ id, label: displayName, group: t(`labels.role.${role}`) }));
        const formerOptions = accounts
          .filter(({ id }) => initialIds.includes(id) && !memberOptions.some((option) => option.id === id))
          .map(({ id, displayName }) => ({ id, label: displayName, group: t('members.former') }));
        return (
          <CheckboxPicker {...props} options={[...formerOptions, ...memberOptions]} emptyText={t('common.noMembers')} />
        );
      }}
    </QueryContent>
  );
}
