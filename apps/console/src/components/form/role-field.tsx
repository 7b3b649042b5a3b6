import { type Role, ROLES } from '@field-reporting/domain/permissions';
import { Radio, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function RoleField({ value, onChange }: { value?: Role; onChange: (role: string) => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Radio.Group label={t('members.role')} value={value} onChange={onChange}>
      <Stack gap="xs" mt={6}>
        {ROLES.map((role) => (
          <Radio
            key={role}
            value={role}
            label={t(`labels.role.${role}`)}
            description={t(`members.roleHints.${role}`)}
          />
        ))}
      </Stack>
    </Radio.Group>
  );
}
