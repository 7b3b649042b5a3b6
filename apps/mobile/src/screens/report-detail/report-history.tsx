import { describeEntry } from '@field-reporting/domain/follow-up/describe-entry';
import type { FollowUpEntry } from '@field-reporting/domain/follow-up/entry';
import { canChangeReport } from '@field-reporting/domain/follow-up/rules';
import type { Locale } from '@field-reporting/domain/locale';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ENTRY_ICONS } from '../../components/follow-up/entry-icons';
import { useEntryActions } from '../../components/follow-up/use-entry-actions';
import type { UnsyncedEntry } from '../../database/local/local-entries';
import type { StoredReport } from '../../database/stored-reports';
import { useLocale } from '../../i18n/use-locale';
import { useSession } from '../../state/contexts';
import { Button } from '../../ui/button';
import { Card } from '../../ui/layout';
import { Section } from '../../ui/section';
import { ChangeButtons } from './change-buttons';
import { type HistoryItem, HistoryRow } from './history-row';
import { useActor } from './use-actor';

const PAGE_SIZE = 20;

function buildEntryItem(entry: Omit<FollowUpEntry, 'authorId' | 'receivedAt'>, locale: Locale): HistoryItem {
  const { id, change, authorName, submittedAt: timestamp, attachments } = entry;
  return { ...describeEntry(entry, locale), id, icon: ENTRY_ICONS[change.type], timestamp, authorName, attachments };
}

function buildUnsyncedItem(entry: UnsyncedEntry, authorName: string, locale: Locale): HistoryItem {
  // Only an assignment's description names the owner, and the phone assigns no actions.
  const action = 'actionId' in entry.change ? { description: entry.subject, ownerName: '' } : null;
  return { ...buildEntryItem({ ...entry, authorName, action }, locale), queueState: entry.state };
}

/** The report's delivery and follow-up, oldest first, ending with the user's `entries` that are not synced yet. */
export function ReportHistory({ report, entries }: { report: StoredReport; entries: UnsyncedEntry[] }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { user } = useSession();
  const actor = useActor();
  const { changeReport } = useEntryActions();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { authorName, revision, synced, updatedAt } = report;

  const submissionTitle = t(revision > 1 ? 'reports.resubmittedBy' : 'reports.submittedBy', { name: authorName });
  const items: HistoryItem[] = [{ id: 'submission', icon: 'send', title: submissionTitle, timestamp: updatedAt }];
  if (synced) {
    const receiptTitle = t('reports.received', { reportNumber: synced.reportNumber });
    items.push(
      { id: 'receipt', icon: 'cloud-check-outline', title: receiptTitle, timestamp: synced.receivedAt },
      ...synced.followUp.history.map((entry) => buildEntryItem(entry, locale)),
      ...entries.map((entry) => buildUnsyncedItem(entry, user.displayName, locale)),
    );
  }

  return (
    <Section title={t('reports.history')}>
      {items.length > limit && <Button label={t('followUp.showEarlier')} onPress={() => setLimit(limit + PAGE_SIZE)} />}
      <Card>
        {items.slice(-limit).map((item) => (
          <HistoryRow key={item.id} item={item} isLast={item === items.at(-1)} />
        ))}
      </Card>
      {synced && canChangeReport(actor, synced, 'comment') && (
        <ChangeButtons changes={[{ type: 'comment', text: '' }]} onPress={(change) => changeReport(synced, change)} />
      )}
    </Section>
  );
}
