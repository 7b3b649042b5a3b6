import { getChangeText } from '@field-reporting/domain/follow-up/phone-change';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { UnsyncedEntry } from '../../database/local/local-entries';
import { Banner } from '../../ui/banner';
import { RecoveryButtons } from '../upload-queue/recovery-buttons';
import { useQueueErrorText } from '../upload-queue/use-queue-error-text';
import { useEntryActions } from './use-entry-actions';

export function FailedEntryBanner({ entry: { id, change, lastError } }: { entry: UnsyncedEntry }): ReactElement {
  const { t } = useTranslation();
  const getErrorText = useQueueErrorText();
  const { retryEntry, editEntry, deleteEntry } = useEntryActions();
  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      title={t('followUp.failedTitle', { type: t(`followUp.type.${change.type}`) })}
      message={lastError ? getErrorText(lastError) : undefined}
    >
      <RecoveryButtons
        onRetry={() => retryEntry(id)}
        onEdit={getChangeText(change) === null ? null : () => editEntry(id)}
        onDelete={() => deleteEntry(id)}
      />
    </Banner>
  );
}
