import type { ReactElement } from 'react';
import { AttachedFiles } from './attached-files';
import { AttachmentSheet } from './attachment-sheet';
import { CameraPage } from './camera-page';
import { FullScreenModal } from './full-screen-modal';
import type { AttachmentController } from './use-attachment-controller';
import { useCapture } from './use-capture';
import { useLocalAttachments } from './use-local-attachments';

export type AttachmentPage = 'sheet' | 'camera' | 'camera_denied';

interface Props {
  page: AttachmentPage;
  controller: AttachmentController;
  onTakePhoto: () => void;
  onClose: () => void;
}

/** The sheet and the camera share one modal, because iOS cannot present one while it dismisses another. */
export function AttachmentModal({ page, controller, onTakePhoto, onClose }: Props): ReactElement {
  const capture = useCapture(controller.addCameraPhoto);
  const attachments = useLocalAttachments(controller.attachmentIds);

  /** Closing would abort a capture. If the capture fails, the camera stays open to say so. */
  function closeAfterCapture(): void {
    void capture.waitForCapture().then((hasSucceeded) => hasSucceeded && onClose());
  }

  return (
    <FullScreenModal testID="attachment-modal" onRequestClose={closeAfterCapture}>
      {page === 'camera' ? (
        <CameraPage
          capture={capture}
          attachmentCount={controller.totalCount}
          lastPhoto={controller.pendingCount === 0 ? attachments.at(-1) : undefined}
          onDone={closeAfterCapture}
        />
      ) : (
        <AttachmentSheet
          attachmentCount={controller.totalCount}
          isCameraDenied={page === 'camera_denied'}
          onTakePhoto={onTakePhoto}
          onChoosePhotos={controller.choosePhotos}
          onChooseDocuments={controller.chooseDocuments}
          onDone={onClose}
        >
          {controller.totalCount > 0 && <AttachedFiles controller={controller} />}
        </AttachmentSheet>
      )}
    </FullScreenModal>
  );
}
