import type { Attachment } from '@field-reporting/domain/attachments';
import { Image } from 'expo-image';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import type { ImageSize } from '../../platform/media-adapters';
import { Banner } from '../../ui/banner';
import { Button, IconButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { DARK_THEME, SPACING, TOUCH_SIZE } from '../../ui/theme';
import { DarkPage } from './dark-page';
import { FullScreenModal } from './full-screen-modal';
import { useAttachmentUri } from './use-attachment-uri';
import { useFileAction } from './use-file-action';

interface FittedPhotoProps {
  photo: Attachment;
  /** The thumbnail shows until this is known. */
  originalUri: string | undefined;
  frameSize: ImageSize;
}

/** Has the size of the visible image, from which the gallery derives how far it can be panned. */
function FittedPhoto({ photo, originalUri, frameSize }: FittedPhotoProps): ReactElement {
  const thumbnail = useAttachmentUri(photo, 'thumbnail');
  const [aspectRatio, setAspectRatio] = useState(frameSize.width / frameSize.height);
  return (
    <Image
      source={originalUri ?? thumbnail.uri}
      alt={photo.fileName}
      contentFit="contain"
      cachePolicy="memory"
      allowDownscaling={false}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={fitContainer(aspectRatio, frameSize)}
    />
  );
}

interface Props {
  photos: Attachment[];
  initialIndex: number;
  onClose: () => void;
}

/** Pinch or double-tap to zoom, and swipe to page. Only the photo on screen is downloaded at full size. */
export function PhotoViewer({ photos, initialIndex, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [frameSize, setFrameSize] = useState<ImageSize | null>(null);
  const currentPhoto = photos[index] as Attachment;
  const original = useAttachmentUri(currentPhoto, 'original');
  const share = useFileAction(currentPhoto, 'shareFile');

  function showPhoto(nextIndex: number): void {
    setIndex(nextIndex);
    galleryRef.current?.setIndex(nextIndex);
  }

  return (
    <FullScreenModal testID="photo-viewer" onRequestClose={onClose}>
      <DarkPage>
        <Row style={styles.bar}>
          <Button variant="plain" icon="close" label={t('common.close')} onPress={onClose} />
          {original.uri ? (
            <IconButton icon="share-variant" label={t('attachments.viewer.share')} onPress={share.startAction} />
          ) : (
            <ActivityIndicator animating={!original.hasFailed} color={DARK_THEME.colors.text} style={styles.slot} />
          )}
        </Row>
        <View style={styles.frame} onLayout={({ nativeEvent }) => setFrameSize(nativeEvent.layout)}>
          {frameSize && (
            <Gallery
              ref={galleryRef}
              data={photos}
              initialIndex={initialIndex}
              windowSize={3}
              maxScale={4}
              keyExtractor={(photo) => photo.id}
              onIndexChange={setIndex}
              renderItem={(photo) => (
                <FittedPhoto
                  photo={photo}
                  originalUri={photo.id === currentPhoto.id ? original.uri : undefined}
                  frameSize={frameSize}
                />
              )}
            />
          )}
        </View>
        {original.hasFailed && (
          <Column style={styles.notice}>
            <Banner
              tone="textSecondary"
              icon="cloud-off-outline"
              title={t('attachments.viewer.notDownloaded')}
              message={t('attachments.downloadAdvice')}
            >
              <Button label={t('common.retry')} onPress={original.retryLoad} />
            </Banner>
          </Column>
        )}
        {/* Gloves and screen readers cannot swipe. */}
        <Row style={styles.bar}>
          <View style={styles.slot}>
            {index > 0 && (
              <IconButton
                icon="chevron-left"
                label={t('attachments.viewer.previous')}
                onPress={() => showPhoto(index - 1)}
              />
            )}
          </View>
          <Text variant="strong" aria-live="polite">
            {t('attachments.position', { number: index + 1, total: photos.length })}
          </Text>
          <View style={styles.slot}>
            {index < photos.length - 1 && (
              <IconButton
                icon="chevron-right"
                label={t('attachments.viewer.next')}
                onPress={() => showPhoto(index + 1)}
              />
            )}
          </View>
        </Row>
      </DarkPage>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'space-between', padding: SPACING.sm },
  slot: { width: TOUCH_SIZE, height: TOUCH_SIZE },
  frame: { flex: 1, overflow: 'hidden' },
  notice: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
