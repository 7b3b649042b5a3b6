import { type Attachment, MAX_ATTACHMENT_COUNT } from '@field-reporting/domain/attachments';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ViewfinderHandle } from '../../platform/media-adapters';
import { useAdapters } from '../../state/contexts';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { DARK_THEME, PRIMARY_TOUCH_SIZE, SPACING, TOUCH_SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { DarkPage } from './dark-page';
import { Thumbnail } from './thumbnail';
import type { Capture } from './use-capture';

const SHUTTER_SIZE = 88;
const { colors } = DARK_THEME;

function TorchSwitch({ isOn, onChange }: { isOn: boolean; onChange: (isOn: boolean) => void }): ReactElement {
  const { t } = useTranslation();
  const contentColor = isOn ? 'onPrimary' : 'text';
  return (
    <Touchable
      role="switch"
      label={t('attachments.camera.torch')}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[styles.torch, { backgroundColor: isOn ? colors.warning : colors.surface }]}
    >
      <Icon name={isOn ? 'flashlight' : 'flashlight-off'} color={contentColor} />
      <Text variant="strong" color={contentColor}>
        {t('attachments.camera.torch')}
      </Text>
    </Touchable>
  );
}

function PhotoCounter({ photoCount, lastPhoto }: { photoCount: number; lastPhoto?: Attachment }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('attachments.camera.photoCount', { photoCount })} style={styles.counter}>
      {lastPhoto ? <Thumbnail photo={lastPhoto} /> : <ActivityIndicator color={colors.text} />}
      <View style={styles.counterBadge}>
        <Text variant="captionStrong" color="onPrimary">
          {photoCount}
        </Text>
      </View>
    </View>
  );
}

interface Props {
  capture: Capture;
  /** Includes the files that are still being stored. */
  attachmentCount: number;
  /** Undefined while it is being stored. */
  lastPhoto: Attachment | undefined;
  onDone: () => void;
}

export function CameraPage({ capture, attachmentCount, lastPhoto, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const { camera, logError } = useAdapters();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  // On iOS a capture that never ended blocks all later ones, so each failure mounts a new viewfinder.
  const viewfinderKey = capture.failureCount;
  const [readyViewfinderKey, setReadyViewfinderKey] = useState<number | null>(null);
  const [hasStartFailed, setHasStartFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isFull = attachmentCount >= MAX_ATTACHMENT_COUNT;
  const canCapture = readyViewfinderKey === viewfinderKey && !capture.isCapturing && !isFull;

  function handleStartError(error: Error): void {
    logError(error);
    setHasStartFailed(true);
  }

  return (
    <DarkPage>
      <Row style={styles.bar}>
        <TorchSwitch isOn={isTorchOn} onChange={setIsTorchOn} />
        <Text color="textSecondary">
          {t('attachments.position', { number: attachmentCount, total: MAX_ATTACHMENT_COUNT })}
        </Text>
      </Row>
      <View style={styles.body}>
        <View style={styles.viewfinder}>
          <camera.Viewfinder
            key={viewfinderKey}
            ref={viewfinderRef}
            isTorchOn={isTorchOn}
            onReady={() => setReadyViewfinderKey(viewfinderKey)}
            onError={handleStartError}
          />
        </View>
        <Column gap="sm" style={styles.notices}>
          {(capture.hasFailed || hasStartFailed) && (
            <Banner
              tone="danger"
              icon="camera-off"
              title={t(hasStartFailed ? 'attachments.camera.startFailed' : 'attachments.camera.captureFailed')}
              message={t('attachments.camera.failureAdvice')}
            />
          )}
          {isFull && (
            <Banner
              tone="warning"
              icon="paperclip"
              title={t('attachments.limitReached', { maxCount: MAX_ATTACHMENT_COUNT })}
            />
          )}
        </Column>
      </View>
      <Row style={[styles.bar, styles.controls]}>
        <Column isFlexible>
          {capture.photoCount > 0 && attachmentCount > 0 && (
            <PhotoCounter photoCount={capture.photoCount} lastPhoto={lastPhoto} />
          )}
        </Column>
        <Touchable
          label={t('attachments.camera.shutter')}
          disabled={!canCapture}
          onPress={() => capture.startCapture(viewfinderRef)}
          style={[styles.shutter, !canCapture && styles.disabled]}
        >
          <View style={styles.shutterCenter}>
            {capture.isCapturing && <ActivityIndicator color={colors.background} />}
          </View>
        </Touchable>
        <Column isFlexible style={styles.done}>
          <Button variant={capture.photoCount > 0 ? 'filled' : 'outlined'} label={t('common.done')} onPress={onDone} />
        </Column>
      </Row>
    </DarkPage>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'space-between', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  controls: { paddingBottom: SPACING.xl },
  torch: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: TOUCH_SIZE / 2,
  },
  body: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // The sensor's shape: iOS crops each photo to the shape of the viewfinder.
  viewfinder: { width: '100%', maxHeight: '100%', aspectRatio: 3 / 4, overflow: 'hidden' },
  notices: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, bottom: SPACING.lg },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: SPACING.xs,
    borderRadius: SHUTTER_SIZE / 2,
    borderWidth: 4,
    borderColor: colors.text,
  },
  shutterCenter: { flex: 1, justifyContent: 'center', borderRadius: SHUTTER_SIZE / 2, backgroundColor: colors.text },
  disabled: { opacity: 0.5 },
  done: { alignItems: 'flex-end' },
  counter: { width: PRIMARY_TOUCH_SIZE, height: PRIMARY_TOUCH_SIZE, justifyContent: 'center' },
  counterBadge: {
    position: 'absolute',
    top: -SPACING.sm,
    right: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: SPACING.xl,
    backgroundColor: colors.primary,
  },
});
