import { type Account, type AccountInput, AccountInputSchema } from '@field-reporting/domain/admin/accounts';
import { Checkbox, NativeSelect, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sendRequest } from '../../api/client';
import { FormDialog } from '../../components/form/form-dialog';
import { RoleField } from '../../components/form/role-field';
import { LOCALE_OPTIONS, useLocale } from '../../i18n/use-locale';

interface AccountDialogProps {
  account?: Account;
  /** The project that a new account joins. */
  projectId?: string;
  onClose: () => void;
}

export function AccountDialog({ account, projectId, onClose }: AccountDialogProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const form = useForm({
    initialValues: {
      displayName: account?.displayName ?? '',
      email: account?.email ?? '',
      locale: account?.locale ?? locale,
      isAdmin: account?.isAdmin ?? false,
      role: 'technician',
    },
  });

  function saveAccount(body: AccountInput): Promise<void> {
    if (account) return sendRequest('PUT', `/admin/accounts/${account.id}`, body);
    if (!projectId) return sendRequest('POST', '/admin/accounts', body);
    return sendRequest('POST', `/admin/projects/${projectId}/members`, { ...body, role: form.values.role });
  }

  return (
    <FormDialog
      title={t(account ? 'people.edit' : 'people.create')}
      form={form}
      schema={AccountInputSchema}
      input={{ ...form.values, email: form.values.email.trim() || null }}
      onSubmit={saveAccount}
      onClose={onClose}
    >
      <TextInput data-autofocus label={t('common.name')} {...form.getInputProps('displayName')} />
      <TextInput
        type="email"
        autoComplete="off"
        label={t('people.email')}
        description={t(account?.email ? 'people.emailChangeHint' : 'people.emailHint')}
        {...form.getInputProps('email')}
      />
      <NativeSelect label={t('people.language')} data={LOCALE_OPTIONS} {...form.getInputProps('locale')} />
      {projectId ? (
        <RoleField {...form.getInputProps('role')} />
      ) : (
        <Checkbox
          label={t('people.isAdmin')}
          description={t('people.adminHint')}
          {...form.getInputProps('isAdmin', { type: 'checkbox' })}
        />
      )}
    </FormDialog>
  );
}
