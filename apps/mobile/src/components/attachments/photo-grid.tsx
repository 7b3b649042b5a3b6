import type { Attachment } from '@field-reporting/domain/attachments';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PhotoViewer } from './photo-viewer';
import { Thumbnail } from './thumbnail';

interface Props {
  photos: Attachment[];
  onRemove?: (attachmentId: string, name: string) => void;
}

/** Three thumbnails to a row. Each opens the viewer. */
export function PhotoGrid({ photos, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => {
        const name = t('attachments.photoName', { number: index + 1 });
        return (
          <View key={photo.id} testID="attachment" style={styles.cell}>
            <Touchable label={t('attachments.open', { name })} onPress={() => setOpenIndex(index)}>
              <Thumbnail photo={photo} />
            </Touchable>
            {onRemove && (
              <Touchable
                label={t('attachments.removeNamed', { name })}
                onPress={() => onRemove(photo.id, name)}
                style={styles.removeButton}
              >
                <View style={[styles.removeIcon, { backgroundColor: colors.surface, borderColor: colors.divider }]}>
                  <Icon name="close" color="text" size={20} />
                </View>
              </Touchable>
            )}
          </View>
        );
      })}
      {openIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.3%', maxWidth: 160, padding: SPACING.xs },
  removeButton: { position: 'absolute', top: 0, right: 0, alignItems: 'center' },
  removeIcon: { padding: SPACING.xs, borderRadius: 15, borderWidth: 1 },
});
