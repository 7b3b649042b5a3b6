import type { Attachment } from '@field-reporting/domain/attachments';
import type { FollowUpChange } from '@field-reporting/domain/follow-up/change';
import { describeEntry, type EntryDescription } from '@field-reporting/domain/follow-up/describe-entry';
import { canChangeReport } from '@field-reporting/domain/follow-up/rules';
import type { ReportDetail } from '@field-reporting/domain/reports/report';
import { Group, Text, ThemeIcon } from '@mantine/core';
import {
  IconArrowBackUp,
  IconBan,
  IconBandage,
  IconBolt,
  IconCheck,
  IconChecks,
  IconCircleCheck,
  IconMessage,
  IconPencil,
  IconProgress,
  IconRestore,
  IconSend,
  IconUserPlus,
  IconZoomQuestion,
  type TablerIcon,
} from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale';
import { AttachmentList } from '../attachments/attachment-list';
import { Section } from '../section';
import { useActor } from '../use-actor';
import { useTimestampFormatter } from '../use-timestamp-formatter';
import { UserText } from '../user-text';
import { CommentForm } from './comment-form';
import classes from './follow-up.module.css';

/** An item also shows when it was received if that differs this much from when it was written. */
const MIN_DISPLAYED_DELAY_MS = 5 * 60_000;

const ICON_BY_CHANGE: Record<FollowUpChange['type'], TablerIcon> = {
  comment: IconMessage,
  start: IconProgress,
  close: IconCircleCheck,
  reopen: IconRestore,
  approve: IconCircleCheck,
  return: IconArrowBackUp,
  void: IconBan,
  restore: IconRestore,
  set_root_cause: IconZoomQuestion,
  classify_injuries: IconBandage,
  set_high_potential: IconBolt,
  correct_event_type: IconPencil,
  assign_action: IconUserPlus,
  edit_action: IconPencil,
  complete_action: IconCheck,
  verify_action: IconChecks,
  reject_action: IconArrowBackUp,
  cancel_action: IconBan,
};

interface HistoryItem extends EntryDescription {
  id: string;
  icon: TablerIcon;
  authorName: string;
  submittedAt: string;
  receivedAt: string;
  attachments: Attachment[];
}

function HistoryRow({ item }: { item: HistoryItem }): ReactNode {
  const { t } = useTranslation();
  const formatTimestamp = useTimestampFormatter();
  const { icon: Icon, title, details, authorName, submittedAt, receivedAt, attachments } = item;
  const isDelayed = Math.abs(Date.parse(receivedAt) - Date.parse(submittedAt)) >= MIN_DISPLAYED_DELAY_MS;
  return (
    <li className={classes.entry}>
      <ThemeIcon variant="light" color="gray" radius="xl" size={28}>
        <Icon size={16} />
      </ThemeIcon>
      <div>
        <Group gap="0 8px" mih={28}>
          <Text size="sm" fw={600}>
            {title}
          </Text>
          <Text size="xs" c="dimmed">
            {authorName} · {formatTimestamp(submittedAt)}
            {isDelayed && ` · ${t('report.receivedAt', { time: formatTimestamp(receivedAt) })}`}
          </Text>
        </Group>
        {details.length > 0 && <UserText size="sm">{details.join('\n')}</UserText>}
        <AttachmentList attachments={attachments} />
      </div>
    </li>
  );
}

/** The report's revisions and follow-up entries, in order of arrival. */
export function HistorySection({ report }: { report: ReportDetail }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const canComment = canChangeReport(useActor(), report, 'comment');
  const revisionItems = report.revisions.map(({ revision, submittedAt, receivedAt }, index): HistoryItem => ({
    id: String(revision),
    icon: IconSend,
    title: index === 0 ? t('report.submitted') : t('report.revised', { revision }),
    details: [],
    authorName: report.authorName,
    submittedAt,
    receivedAt,
    attachments: [],
  }));
  const entryItems = report.followUp.history.map((entry): HistoryItem => ({
    ...entry,
    ...describeEntry(entry, locale),
    icon: ICON_BY_CHANGE[entry.change.type],
  }));
  const items = [...revisionItems, ...entryItems].toSorted(
    (first, second) => Date.parse(first.receivedAt) - Date.parse(second.receivedAt),
  );
  return (
    <Section title={t('followUp.field.history')}>
      <ol className={classes.list}>
        {items.map((item) => (
          <HistoryRow key={item.id} item={item} />
        ))}
      </ol>
      {canComment ? (
        <CommentForm reportId={report.id} />
      ) : (
        <Text size="sm" c="dimmed">
          {t('report.historyFull')}
        </Text>
      )}
    </Section>
  );
}
