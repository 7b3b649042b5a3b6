import { Divider, Group, Pagination, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export const PAGE_ROW_COUNT = 50;

interface TableFooterProps {
  rowCount: number;
  /** Counted from 1. */
  page: number;
  onPageChange: (page: number) => void;
}

export function TableFooter({ rowCount, page, onPageChange }: TableFooterProps): ReactNode {
  const { t } = useTranslation();
  const range = {
    first: (page - 1) * PAGE_ROW_COUNT + 1,
    last: Math.min(page * PAGE_ROW_COUNT, rowCount),
    total: rowCount,
  };
  return (
    <>
      <Divider />
      <Group justify="space-between" px="md" py="xs">
        <Text size="sm" c="dimmed" role="status">
          {t('common.rowRange', range)}
        </Text>
        <Pagination
          hideWithOnePage
          total={Math.ceil(rowCount / PAGE_ROW_COUNT)}
          value={page}
          onChange={onPageChange}
          getControlProps={(control) => ({
            'aria-label': t(control === 'next' ? 'common.nextPage' : 'common.previousPage'),
          })}
        />
      </Group>
    </>
  );
}
