import { MAX_ATTACHMENT_COUNT } from '@field-reporting/domain/attachments';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useAdapters } from '../../state/contexts';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { AttachedFiles } from './attached-files';
import { AttachmentModal, type AttachmentPage } from './attachment-modal';
import { type AttachmentEditorProps, useAttachmentController } from './use-attachment-controller';

/** The attachments of a report or an inspection point. While it has none, it mounts only its two buttons. */
export function AttachmentEditor(props: AttachmentEditorProps): ReactElement {
  const { t } = useTranslation();
  const { camera, logError } = useAdapters();
  const controller = useAttachmentController(props);
  const [page, setPage] = useState<AttachmentPage | null>(null);

  function openPage(nextPage: AttachmentPage): void {
    Keyboard.dismiss();
    setPage(nextPage);
  }

  function openCamera(): void {
    camera.requestPermission().then((isGranted) => openPage(isGranted ? 'camera' : 'camera_denied'), logError);
  }

  return (
    <Column gap="sm">
      {controller.totalCount > 0 && <AttachedFiles controller={controller} />}
      {controller.totalCount < MAX_ATTACHMENT_COUNT && (
        <Row isWrapping>
          <Button icon="camera" label={t('attachments.takePhoto')} onPress={openCamera} style={styles.button} />
          <Button
            icon="paperclip"
            label={t('attachments.attach')}
            onPress={() => openPage('sheet')}
            style={styles.button}
          />
        </Row>
      )}
      {page && (
        <AttachmentModal page={page} controller={controller} onTakePhoto={openCamera} onClose={() => setPage(null)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
