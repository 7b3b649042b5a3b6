import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/button';
import { SPACING } from '../../ui/theme';

interface Props {
  onRetry?: (() => void) | null;
  onEdit?: (() => void) | null;
  onDelete?: (() => void) | null;
}

/** What can be done with an unsent report or entry: a button for each handler, to be placed in a wrapping row. */
export function RecoveryButtons({ onRetry, onEdit, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {onRetry && <Button label={t('common.retry')} onPress={onRetry} style={styles.button} />}
      {onEdit && <Button label={t('common.edit')} onPress={onEdit} style={styles.button} />}
      {onDelete && <Button tone="danger" label={t('common.delete')} onPress={onDelete} style={styles.button} />}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: SPACING.sm } });
