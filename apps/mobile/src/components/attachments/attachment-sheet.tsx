import { MAX_ATTACHMENT_BYTES, MAX_ATTACHMENT_COUNT } from '@field-reporting/domain/attachments';
import { formatFileSize } from '@field-reporting/domain/format-file-size';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../../i18n/use-locale';
import { useAdapters } from '../../state/contexts';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card, Column, Divider, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { CORNER_RADIUS, SPACING, useTheme } from '../../ui/theme';

interface SourceListProps {
  onTakePhoto: () => void;
  onChoosePhotos: () => void;
  onChooseDocuments: () => void;
}

function SourceList({ onTakePhoto, onChoosePhotos, onChooseDocuments }: SourceListProps): ReactElement {
  const { t } = useTranslation();
  const maxSize = formatFileSize(MAX_ATTACHMENT_BYTES, useLocale());
  return (
    <Card isPadded={false}>
      <ListRow icon="camera" title={t('attachments.takePhoto')} onPress={onTakePhoto} />
      <Divider />
      <ListRow icon="image-multiple" title={t('attachments.chooseFromLibrary')} onPress={onChoosePhotos} />
      <Divider />
      <ListRow
        icon="file-document"
        title={t('attachments.pickDocument')}
        subtitle={t('attachments.documentTypes', { maxSize })}
        onPress={onChooseDocuments}
      />
    </Card>
  );
}

function CameraDeniedBanner(): ReactElement {
  const { t } = useTranslation();
  const { logError, openSystemSettings } = useAdapters();
  return (
    <Banner
      tone="warning"
      icon="camera-off"
      title={t('attachments.camera.deniedTitle')}
      message={t('attachments.camera.deniedMessage')}
    >
      <Button icon="cog" label={t('common.openSettings')} onPress={() => void openSystemSettings().catch(logError)} />
    </Banner>
  );
}

interface Props extends SourceListProps {
  /** Includes the files that are still being stored. */
  attachmentCount: number;
  isCameraDenied: boolean;
  onDone: () => void;
  /** What is attached so far. */
  children: ReactNode;
}

export function AttachmentSheet({
  attachmentCount,
  isCameraDenied,
  onDone,
  children,
  ...sources
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.backdrop, { paddingTop: insets.top + SPACING.xl }]} onAccessibilityEscape={onDone}>
      <Pressable accessible={false} focusable={false} onPress={onDone} style={StyleSheet.absoluteFill} />
      <View style={[styles.sheet, { backgroundColor: colors.background, borderColor: colors.divider }]}>
        <Row style={styles.header}>
          <Column isFlexible>
            <Text role="heading" variant="section">
              {t('labels.field.attachments')}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t('attachments.position', { number: attachmentCount, total: MAX_ATTACHMENT_COUNT })}
            </Text>
          </Column>
          <Button variant="plain" label={t('common.done')} onPress={onDone} />
        </Row>
        <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>
          {isCameraDenied && <CameraDeniedBanner />}
          {attachmentCount < MAX_ATTACHMENT_COUNT && <SourceList {...sources} />}
          {children}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: '#00000099' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: CORNER_RADIUS,
    borderTopRightRadius: CORNER_RADIUS,
    borderTopWidth: 1,
  },
  header: { padding: SPACING.lg, paddingRight: SPACING.sm, paddingBottom: SPACING.md },
  content: { paddingHorizontal: SPACING.lg, gap: SPACING.lg },
});
