import { type Attachment, EXTENSION_BY_MIME } from '@field-reporting/domain/attachments';
import { formatFileSize } from '@field-reporting/domain/format-file-size';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useLocale } from '../../i18n/use-locale';
import type { AllowedMime } from '../../services/attachments/file-rules';
import { IconButton } from '../../ui/button';
import { Icon, type IconName } from '../../ui/icon';
import { IconBadge } from '../../ui/icon-badge';
import { Card, Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useFileAction } from './use-file-action';

const ICON_BY_EXTENSION: Partial<Record<string, IconName>> = {
  pdf: 'file-pdf-box',
  docx: 'file-word-box',
  xlsx: 'file-excel-box',
};

interface Props {
  document: Attachment;
  onRemove?: (attachmentId: string, name: string) => void;
}

export function DocumentRow({ document, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { colors } = useTheme();
  const { isLoading, startAction } = useFileAction(document, 'openFile');
  const name = document.fileName;
  const icon = ICON_BY_EXTENSION[EXTENSION_BY_MIME[document.mime as AllowedMime]] ?? 'file-outline';

  return (
    <Card testID="attachment" isPadded={false} style={styles.card}>
      <Touchable label={t('attachments.open', { name })} aria-busy={isLoading} onPress={startAction} style={styles.row}>
        <IconBadge icon={icon} />
        <Column isFlexible>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatFileSize(document.sizeBytes, locale)}
          </Text>
        </Column>
        {isLoading && <ActivityIndicator color={colors.primary} />}
        {!isLoading && !onRemove && <Icon name="open-in-new" />}
      </Touchable>
      {onRemove && (
        <IconButton
          icon="close"
          color="text"
          label={t('attachments.removeNamed', { name })}
          onPress={() => onRemove(document.id, name)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
});
