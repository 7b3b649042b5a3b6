import type { Attachment } from '@field-reporting/domain/attachments';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { CORNER_RADIUS, useTheme } from '../../ui/theme';
import { useAttachmentUri } from './use-attachment-uri';

/** A square as wide as its parent. */
export function Thumbnail({ photo }: { photo: Attachment }): ReactElement {
  const { t } = useTranslation();
  const { colors, tints } = useTheme();
  const { uri, hasFailed } = useAttachmentUri(photo, 'thumbnail');
  return (
    <View style={[styles.frame, { backgroundColor: tints.textSecondary }]}>
      {/* A copy in expo-image's disk cache would outlive the user's access to the project. */}
      {uri ? <Image testID="thumbnail" source={{ uri }} cachePolicy="memory" style={StyleSheet.absoluteFill} /> : null}
      {!uri && !hasFailed && <ActivityIndicator aria-hidden color={colors.textSecondary} />}
      {hasFailed && (
        <>
          <Icon name="cloud-off-outline" />
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.1} style={styles.caption}>
            {t('attachments.notDownloaded')}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS,
    overflow: 'hidden',
  },
  caption: { textAlign: 'center' },
});
