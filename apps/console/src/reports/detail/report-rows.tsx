import type { Attachment } from '@field-reporting/domain/attachments';
import type { ReportRow } from '@field-reporting/domain/reports/describe-report';
import type { PointResult } from '@field-reporting/domain/reports/inspection-report';
import { Badge, Group, Text } from '@mantine/core';
import { IconCheck, IconCircleDashed, IconMinus, IconX } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type BadgeStyle, StatusBadge } from '../../components/status-badge';
import { AttachmentList } from '../attachments/attachment-list';
import { UserText } from '../user-text';
import classes from './detail.module.css';

/** Free text, which takes a whole line. */
const WIDE_FIELDS = [
  'title',
  'inspectionPoint',
  'description',
  'immediateAction',
  'proposedCorrection',
  'remarks',
  'team',
  'notes',
];

const STYLE_BY_RESULT: Record<PointResult, BadgeStyle> = {
  pending: { icon: IconCircleDashed, color: 'gray' },
  na: { icon: IconMinus, color: 'gray' },
  ok: { icon: IconCheck, color: 'green' },
  not_ok: { icon: IconX, color: 'red' },
};

interface RowListProps {
  rows: ReportRow[];
  /** The rows that differ from the previous revision. */
  changedKeys?: string[];
}

function ChangedBadge(): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge component="span" h={20}>
      {t('report.changed')}
    </Badge>
  );
}

export function FieldList({ rows, changedKeys = [] }: RowListProps): ReactNode {
  return (
    <dl className={classes.fields}>
      {rows.map(({ key, label, value }) => (
        <div key={key} data-wide={WIDE_FIELDS.includes(key)}>
          <Text component="dt" size="sm" c="dimmed">
            {label} {changedKeys.includes(key) && <ChangedBadge />}
          </Text>
          <UserText component="dd">{value}</UserText>
        </div>
      ))}
    </dl>
  );
}

export function PointList({
  rows,
  changedKeys = [],
  attachments,
}: RowListProps & { attachments: Attachment[] }): ReactNode {
  return (
    <ol className={classes.points}>
      {rows.map(
        ({ key, label, value, point }) =>
          point && (
            <li key={key}>
              <Group justify="space-between" align="flex-start" wrap="nowrap">
                <UserText fw={point.result === 'not_ok' ? 600 : undefined}>
                  {label} {changedKeys.includes(key) && <ChangedBadge />}
                </UserText>
                <StatusBadge {...STYLE_BY_RESULT[point.result]} label={value} />
              </Group>
              {point.comment && (
                <UserText size="sm" c="dimmed">
                  {point.comment}
                </UserText>
              )}
              <AttachmentList attachments={attachments.filter(({ id }) => point.attachmentIds.includes(id))} />
            </li>
          ),
      )}
    </ol>
  );
}
