import type { Attachment } from '@field-reporting/domain/attachments';
import { ActionIcon, Group } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { IconChevronLeft, IconChevronRight, IconDownload, IconZoomIn, IconZoomOut } from '@tabler/icons-react';
import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProject } from '../../api/viewer';
import { Dialog } from '../../components/dialog';
import { useDownload } from '../../components/use-download';
import classes from './attachments.module.css';
import { buildAttachmentPath, getDownloadName } from './attachment-file';
import { Photo } from './photo';

const ViewerButton = ActionIcon.withProps({ variant: 'default', size: 44 });

interface PhotoViewerProps {
  photos: Attachment[];
  photo: Attachment;
  onSelect: (photo: Attachment | undefined) => void;
  onClose: () => void;
}

export function PhotoViewer({ photos, photo, onSelect, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const download = useDownload();
  const [isZoomed, setIsZoomed] = useState(false);
  const viewportRef = useRef<HTMLDivElement>(null);
  const path = buildAttachmentPath(useProject().id, photo.id);
  const index = photos.findIndex(({ id }) => id === photo.id);
  const title = t('report.photoPosition', { position: index + 1, total: photos.length });

  function selectAdjacentPhoto(offset: -1 | 1): void {
    setIsZoomed(false);
    onSelect(photos.at((index + offset) % photos.length));
  }

  // On a zoomed photo the arrow keys scroll.
  useHotkeys(
    isZoomed
      ? []
      : [
          ['ArrowLeft', () => selectAdjacentPhoto(-1)],
          ['ArrowRight', () => selectAdjacentPhoto(1)],
        ],
  );
  useLayoutEffect(() => {
    const viewport = viewportRef.current;
    if (!viewport || !isZoomed) return;
    viewport.scrollTo(
      (viewport.scrollWidth - viewport.clientWidth) / 2,
      (viewport.scrollHeight - viewport.clientHeight) / 2,
    );
    viewport.focus();
  }, [isZoomed]);

  return (
    <Dialog title={title} size={1100} onClose={onClose}>
      <div ref={viewportRef} className={classes.viewport} data-zoomed={isZoomed} tabIndex={isZoomed ? 0 : undefined}>
        <Photo path={path} label={photo.fileName} />
      </div>
      <Group gap="xs" py="md">
        {photos.length > 1 && (
          <>
            <ViewerButton aria-label={t('report.previousPhoto')} onClick={() => selectAdjacentPhoto(-1)}>
              <IconChevronLeft size={20} />
            </ViewerButton>
            <ViewerButton aria-label={t('report.nextPhoto')} onClick={() => selectAdjacentPhoto(1)}>
              <IconChevronRight size={20} />
            </ViewerButton>
          </>
        )}
        <ViewerButton
          ml="auto"
          aria-label={t('report.zoom')}
          aria-pressed={isZoomed}
          onClick={() => setIsZoomed(!isZoomed)}
        >
          {isZoomed ? <IconZoomOut size={20} /> : <IconZoomIn size={20} />}
        </ViewerButton>
        <ViewerButton
          aria-label={t('report.download', { fileName: photo.fileName })}
          loading={download.isPending}
          onClick={() => download.mutate({ path, fileName: getDownloadName(photo) })}
        >
          <IconDownload size={20} />
        </ViewerButton>
      </Group>
    </Dialog>
  );
}
