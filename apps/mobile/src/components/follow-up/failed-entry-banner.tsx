import { getChangeText } from '@field-reporting/domain/follow-up/phone-change';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { UnsyncedEntry } from '../../database/local-entries';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { SPACING } from '../../ui/theme';
import { useQueueErrorText } from '../use-queue-error-text';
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
      <Button label={t('common.retry')} onPress={() => retryEntry(id)} style={styles.button} />
      {getChangeText(change) !== null && (
        <Button label={t('common.edit')} onPress={() => editEntry(id)} style={styles.button} />
      )}
      <Button tone="danger" label={t('common.delete')} onPress={() => deleteEntry(id)} style={styles.button} />
    </Banner>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: SPACING.sm } });
