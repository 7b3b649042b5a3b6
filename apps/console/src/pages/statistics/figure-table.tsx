import { formatShortMonth, getYearOfMonth } from '@field-reporting/domain/statistics/months';
import type { Statistics } from '@field-reporting/domain/statistics/statistics';
import { describeFigures } from '@field-reporting/domain/statistics/tables';
import { Paper, Table, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale';
import classes from './statistics.module.css';

export function FigureTable({ statistics: { months, periods } }: { statistics: Statistics }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const title = t('statistics.heading.months');
  const totalColumn = { ...periods.rollingYear, rollingRates: periods.rollingYear.rates };
  return (
    <Paper className={classes.clipped}>
      <Title order={2} px="lg" pt="md">
        {title}
      </Title>
      <div role="region" aria-label={title} tabIndex={0} className={classes.tableScroller}>
        <Table className={classes.table} horizontalSpacing={6} highlightOnHover>
          <Table.Thead>
            <Table.Tr>
              <Table.Th scope="col">{t('statistics.figure')}</Table.Th>
              {months.map(({ month }) => (
                <Table.Th key={month} scope="col">
                  {formatShortMonth(month, locale)}
                  <Text c="dimmed" size="xs">
                    {getYearOfMonth(month)}
                  </Text>
                </Table.Th>
              ))}
              <Table.Th scope="col">{t('statistics.twelveMonths')}</Table.Th>
            </Table.Tr>
          </Table.Thead>
          {describeFigures([...months, totalColumn], locale).map(({ heading, rows }) => (
            <Table.Tbody key={heading}>
              <Table.Tr>
                <Table.Th scope="rowgroup" colSpan={months.length + 2}>
                  {heading}
                </Table.Th>
              </Table.Tr>
              {rows.map(({ label, values }) => (
                <Table.Tr key={label}>
                  <Table.Th scope="row">{label}</Table.Th>
                  {values.map((value, columnIndex) => (
                    <Table.Td key={columnIndex} c={value === '0' ? 'var(--mantine-color-placeholder)' : undefined}>
                      {value}
                    </Table.Td>
                  ))}
                </Table.Tr>
              ))}
            </Table.Tbody>
          ))}
        </Table>
      </div>
    </Paper>
  );
}
