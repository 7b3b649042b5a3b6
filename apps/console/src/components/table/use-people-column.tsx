import { Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../api/admin-queries';
import type { Column } from './record-table';

/** A column that names the people on each row. */
export function usePeopleColumn<Row>(header: string, getUserIds: (row: Row) => string[]): Column<Row> {
  const { t } = useTranslation();
  const { data: accounts = [] } = useAccounts();

  function getText(row: Row): string {
    const userIds = getUserIds(row);
    if (userIds.length === 0) return t('common.nobody');
    return accounts
      .filter(({ id }) => userIds.includes(id))
      .map((account) => account.displayName)
      .join(', ');
  }

  return {
    header,
    getText,
    render: (row) => (
      <Text size="sm" maw={320} lineClamp={2} title={getText(row)}>
        {getText(row)}
      </Text>
    ),
  };
}
