import type { Account } from '@field-reporting/domain/admin/accounts';
import { Group, Text } from '@mantine/core';
import { IconBan, IconCheck, IconLock, IconShield } from '@tabler/icons-react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../components/status-badge';
import type { Column } from '../../components/table/record-table';

const BADGE_BY_STATUS = {
  active: { icon: IconCheck, color: 'green' },
  locked: { icon: IconLock, color: 'yellow' },
  deactivated: { icon: IconBan, color: 'gray' },
} as const;

function getStatus({ isActive, isSignInLocked }: Account): keyof typeof BADGE_BY_STATUS {
  if (!isActive) return 'deactivated';
  return isSignInLocked ? 'locked' : 'active';
}

/** The columns that the People and Members pages share. */
export function useAccountColumns(): Record<'name' | 'email' | 'status', Column<Account>> {
  const { t } = useTranslation();
  return {
    name: {
      header: t('common.name'),
      kind: 'name',
      getText: ({ displayName, isAdmin }) => (isAdmin ? `${displayName} ${t('people.admin')}` : displayName),
      render: ({ displayName, isAdmin }) => (
        <Group gap="xs">
          {displayName}
          {isAdmin && <StatusBadge icon={IconShield} color="blue" label={t('people.admin')} />}
        </Group>
      ),
    },
    email: {
      header: t('people.email'),
      getText: ({ email }) => email ?? t('people.noEmail'),
      render: ({ email }) =>
        email ?? (
          <Text size="sm" c="dimmed" fs="italic">
            {t('people.noEmail')}
          </Text>
        ),
    },
    status: {
      header: t('common.status'),
      getText: (account) => t(`people.${getStatus(account)}`),
      render: (account) => {
        const status = getStatus(account);
        return <StatusBadge {...BADGE_BY_STATUS[status]} label={t(`people.${status}`)} />;
      },
    },
  };
}
