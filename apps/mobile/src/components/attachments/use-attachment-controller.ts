import { MAX_ATTACHMENT_COUNT } from '@field-reporting/domain/attachments';
import { useQuery } from '@tanstack/react-query';
import { DateTime } from 'luxon';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { findOpenPickerTarget } from '../../database/local/open-pickers';
import type { PickedFile } from '../../platform/media-adapters';
import { attachDocument, attachPhoto, FileRejectedError } from '../../services/attachments/attach-file';
import { PICKABLE_MIMES } from '../../services/attachments/file-rules';
import { pickPhotos, recoverPickedPhotos } from '../../services/attachments/pick-photos';
import { useAdapters, useProject, useSession } from '../../state/contexts';
import { useAttachmentIds } from './use-attachment-ids';
import { type FileFailure, FilesNotAttachedError, useFailureDialog } from './use-failure-dialog';

export interface AttachmentEditorProps {
  reportId: string;
  /** Distinguishes the editors of one inspection. */
  pointId?: string;
  attachmentIds: string[];
  /** Called once per file, as soon as that file is stored. */
  onChange: (attachmentIds: string[]) => void;
  /**
   * Wraps each pick or photo up to its last `onChange`, so that the owner can save first and wait for it.
   * The task rejects if a file was not attached. The editor then tells the user.
   */
  runTask: (runTask: () => Promise<void>) => Promise<void>;
}

export interface AttachmentController {
  attachmentIds: string[];
  /** The files that are being resized or stored. */
  pendingCount: number;
  totalCount: number;
  addCameraPhoto: (uri: string) => void;
  choosePhotos: () => void;
  chooseDocuments: () => void;
  removeAttachment: (attachmentId: string) => void;
}

type AttachFile = typeof attachPhoto;

export function useAttachmentController(props: AttachmentEditorProps): AttachmentController {
  const { reportId, pointId, attachmentIds, onChange, runTask } = props;
  const session = useSession();
  const { timezone } = useProject();
  const { clock, filePicker, imageResizer, logError } = useAdapters();
  const showFailure = useFailureDialog();
  const { getIds, addId, removeId } = useAttachmentIds(attachmentIds, onChange);
  const [pendingCount, setPendingCount] = useState(0);
  const lastFileRef = useRef<Promise<FileFailure | null>>(Promise.resolve(null));
  const isPickerOpenRef = useRef(false);
  const targetId = pointId ?? reportId;
  const totalCount = Math.min(attachmentIds.length + pendingCount, MAX_ATTACHMENT_COUNT);

  async function addFile(file: PickedFile, attachFile: AttachFile): Promise<FileFailure | null> {
    try {
      if (getIds().length >= MAX_ATTACHMENT_COUNT) return { code: 'too_many', fileName: file.fileName };
      addId((await attachFile(session, imageResizer, reportId, file)).id);
      return null;
    } catch (error) {
      if (error instanceof FileRejectedError) return { code: error.code, fileName: file.fileName };
      logError(error);
      return { code: 'not_stored', fileName: file.fileName };
    } finally {
      setPendingCount((count) => count - 1);
    }
  }

  /** Adds the file after all earlier ones, so that only one decoded photo is in memory. */
  function enqueueFile(file: PickedFile, attachFile: AttachFile): Promise<FileFailure | null> {
    setPendingCount((count) => count + 1);
    lastFileRef.current = lastFileRef.current.then(() => addFile(file, attachFile));
    return lastFileRef.current;
  }

  function startTask(getFiles: () => Promise<PickedFile[]>, attachFile: AttachFile): void {
    runTask(async () => {
      const results = await Promise.all((await getFiles()).map((file) => enqueueFile(file, attachFile)));
      const failures = results.filter((failure) => failure !== null);
      if (failures.length > 0) throw new FilesNotAttachedError(failures);
    }).catch(showFailure);
  }

  /** Ignores a double tap: iOS never answers the first of two picker calls, and Submit would wait for it. */
  async function openPickerOnce(openPicker: () => Promise<PickedFile[]>): Promise<PickedFile[]> {
    if (isPickerOpenRef.current) return [];
    isPickerOpenRef.current = true;
    try {
      return await openPicker();
    } finally {
      isPickerOpenRef.current = false;
    }
  }

  // All the editors on a screen share this one read.
  const { data: interruptedTargetId } = useQuery({
    queryKey: ['open-picker'],
    queryFn: () => findOpenPickerTarget(session.database),
  });
  const recoverPhotos = useEffectEvent(() => startTask(() => recoverPickedPhotos(session, filePicker), attachPhoto));
  useEffect(() => {
    if (interruptedTargetId === targetId) recoverPhotos();
  }, [interruptedTargetId, targetId]);

  return {
    attachmentIds,
    pendingCount,
    totalCount,
    addCameraPhoto(uri) {
      const fileName = DateTime.fromMillis(clock.getNowMs(), { zone: timezone }).toFormat(
        "'IMG'_yyyyMMdd_HHmmss'.jpg'",
      );
      startTask(() => Promise.resolve([{ uri, fileName, mime: 'image/jpeg' }]), attachPhoto);
    },
    choosePhotos() {
      const maxCount = MAX_ATTACHMENT_COUNT - totalCount;
      startTask(() => openPickerOnce(() => pickPhotos(session, filePicker, targetId, maxCount)), attachPhoto);
    },
    chooseDocuments() {
      startTask(() => openPickerOnce(() => filePicker.pickDocuments(PICKABLE_MIMES)), attachDocument);
    },
    removeAttachment: removeId,
  };
}
