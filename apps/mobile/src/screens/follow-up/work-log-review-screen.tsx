import type { Report } from '@field-reporting/domain/reports/report';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { DayHeading } from '../../components/dates/day-heading';
import { listUnreviewedLogs } from '../../database/follow-up-lists';
import { submitEntries } from '../../services/follow-up/entries';
import { buildReportEntry } from '../../services/follow-up/entry-inputs';
import { useAdapters, useSession } from '../../state/contexts';
import { useExclusiveAction } from '../../state/use-exclusive-action';
import { useProjectQuery } from '../../state/use-project-query';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ActionBar } from '../../ui/form-layout';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { PRIMARY_TOUCH_SIZE, SPACING } from '../../ui/theme';
import { useRefreshControl } from '../../ui/use-refresh-control';
import { ReviewRow } from './review-row';

/** Older work logs move into the list as these are reviewed. */
const MAX_LISTED_LOG_COUNT = 200;

/** Includes the revision, so that a work log which changes after it was ticked is no longer selected. */
function getSelectionKey({ id, revision }: Report): string {
  return `${id}:${revision}`;
}

export function WorkLogReviewScreen(): ReactElement | null {
  const { t } = useTranslation();
  const session = useSession();
  const { createUuid, playHaptic } = useAdapters();
  const refreshControl = useRefreshControl(session.sendAndSync);
  const { isRunning, runAction } = useExclusiveAction();
  const [selectedKeys, setSelectedKeys] = useState<string[]>([]);
  const logs = useProjectQuery(['unreviewed-logs'], (database, projectId) =>
    listUnreviewedLogs(database, projectId, MAX_LISTED_LOG_COUNT),
  );
  if (!logs) return null;
  const selectedLogs = logs.filter((log) => selectedKeys.includes(getSelectionKey(log)));

  function toggleLog(log: Report): void {
    const key = getSelectionKey(log);
    setSelectedKeys((keys) => (keys.includes(key) ? keys.filter((other) => other !== key) : [...keys, key]));
  }

  async function approveSelectedLogs(): Promise<void> {
    await submitEntries(
      session,
      selectedLogs.map((log) => buildReportEntry(createUuid(), log, { type: 'approve', revision: log.revision })),
    );
    setSelectedKeys([]);
    playHaptic('success');
  }

  const header = (
    <Column gap="xs" style={styles.header}>
      <Text role="heading" variant="screen">
        {t('followUp.review')}
      </Text>
      {logs.length > 0 && <Text color="textSecondary">{t('followUp.selectHint')}</Text>}
    </Column>
  );

  return (
    <Column isFlexible>
      <FlatList
        data={logs}
        renderItem={({ item, index }) => (
          <>
            {item.date !== logs[index - 1]?.date && <DayHeading date={item.date} />}
            <ReviewRow log={item} isSelected={selectedLogs.includes(item)} onToggle={() => toggleLog(item)} />
          </>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState icon="check-all" title={t('followUp.reviewedTitle')} message={t('followUp.reviewedMessage')} />
        }
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
      {logs.length > 0 && (
        <ActionBar>
          <Button
            label={t(selectedLogs.length < logs.length ? 'followUp.selectAll' : 'followUp.selectNone')}
            onPress={() => setSelectedKeys(selectedLogs.length < logs.length ? logs.map(getSelectionKey) : [])}
            style={styles.button}
          />
          {selectedLogs.length > 0 && (
            <Button
              variant="filled"
              label={t('followUp.approveSelected', { count: selectedLogs.length })}
              isBusy={isRunning}
              onPress={() => runAction(approveSelectedLogs)}
              style={styles.button}
            />
          )}
        </ActionBar>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.lg },
  header: { paddingHorizontal: SPACING.lg },
  button: { flexGrow: 1, minHeight: PRIMARY_TOUCH_SIZE, paddingHorizontal: SPACING.sm },
});
