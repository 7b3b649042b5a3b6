import { isPhoneChangeType } from '@field-reporting/domain/follow-up/phone-change';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTimeFormatter } from '../../components/dates/use-time-formatter';
import { ENTRY_ICONS } from '../../components/follow-up/entry-icons';
import { REPORT_TYPE_ICONS } from '../../components/reports/report-icons';
import { RecoveryButtons } from '../../components/upload-queue/recovery-buttons';
import { useQueueErrorText } from '../../components/upload-queue/use-queue-error-text';
import { useQueueItemLabel } from '../../components/upload-queue/use-queue-item-label';
import type { QueueItem } from '../../database/local/queue-items';
import { isConnectedAtom, unblockedItemsAtom } from '../../state/atoms';
import { useSession } from '../../state/contexts';
import { useObservable } from '../../state/use-observable';
import { Button } from '../../ui/button';
import { Chip, type ChipProps } from '../../ui/chip';
import { Card, Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useQueueItemActions } from './use-queue-item-actions';

function TransferProgress({ itemId }: { itemId: string }): ReactElement {
  const { t } = useTranslation();
  const progress = useObservable(useSession().uploadQueue.progress);
  return (
    <ProgressBar
      label={t('uploads.sending')}
      fraction={progress?.itemId === itemId ? progress.sentBytes / progress.totalBytes : 0}
    />
  );
}

function useItemStatus({ state }: QueueItem): ChipProps {
  const { t } = useTranslation();
  const isConnected = useAtomValue(isConnectedAtom);
  const needsSignIn = useObservable(useSession().needsSignIn);
  if (state === 'failed') return { tone: 'danger', icon: 'alert-circle', label: t('reports.state.failed') };
  if (state === 'uploading') return { tone: 'primary', icon: 'cloud-upload-outline', label: t('uploads.sending') };
  if (needsSignIn) return { tone: 'warning', icon: 'account-lock-outline', label: t('uploads.waitingForSignIn') };
  if (!isConnected) return { tone: 'warning', icon: 'cloud-off-outline', label: t('uploads.waitingForCoverage') };
  return { tone: 'warning', icon: 'clock-outline', label: t('reports.state.queued') };
}

export function QueueItemCard({ item }: { item: QueueItem }): ReactElement {
  const { t } = useTranslation();
  const status = useItemStatus(item);
  const { openItem, retryItem, editItem, deleteItem } = useQueueItemActions(item);
  const getItemLabel = useQueueItemLabel();
  const getErrorText = useQueueErrorText();
  const formatTime = useTimeFormatter();
  const isConnected = useAtomValue(isConnectedAtom);
  const needsSignIn = useObservable(useSession().needsSignIn);
  const isBlocked = !useAtomValue(unblockedItemsAtom).some(({ id }) => id === item.id);
  const { type, state, lastError, nextTryAtMs } = item;

  return (
    <Card isPadded={false}>
      <ListRow
        icon={isPhoneChangeType(type) ? ENTRY_ICONS[type] : REPORT_TYPE_ICONS[type]}
        title={getItemLabel(item)}
        subtitle={item.title}
        onPress={openItem}
      />
      <Column gap="md" style={styles.details}>
        <Row isWrapping>
          <Chip {...status} />
          {item.isSerious && <Chip tone="danger" icon="priority-high" label={t('uploads.serious')} />}
          {item.isAlertSent && <Chip tone="success" icon="bell-check-outline" label={t('followUp.alertSent')} />}
          <Text variant="caption" color="textSecondary">
            {t('uploads.failedAttempts', { count: item.attempts })}
          </Text>
        </Row>
        {state === 'uploading' && <TransferProgress itemId={item.id} />}
        {state !== 'uploading' && lastError && (
          <Column gap="xs">
            <Text color={state === 'failed' ? 'danger' : 'text'}>{getErrorText(lastError)}</Text>
            {isConnected && !needsSignIn && nextTryAtMs ? (
              <Text variant="caption" color="textSecondary">
                {t('uploads.nextAttempt', { time: formatTime(new Date(nextTryAtMs).toISOString()) })}
              </Text>
            ) : null}
          </Column>
        )}
        {isBlocked && <Text color="textSecondary">{t('followUp.waitingForEarlier')}</Text>}
        {state === 'pending' && !isBlocked && !needsSignIn && <Button label={t('common.retry')} onPress={retryItem} />}
        {state === 'failed' && !isBlocked && (
          <Row isWrapping>
            <RecoveryButtons onRetry={retryItem} onEdit={editItem} onDelete={deleteItem} />
          </Row>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
