import { type Attachment, isImageMime } from '@field-reporting/domain/attachments';
import { formatFileSize } from '@field-reporting/domain/format-file-size';
import { Group, Stack, Text } from '@mantine/core';
import { IconFileDownload } from '@tabler/icons-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProject } from '../../api/viewer';
import { DownloadButton } from '../../components/download-button';
import { useLocale } from '../../i18n/use-locale';
import { buildAttachmentPath, getDownloadName } from './attachment-file';
import classes from './attachments.module.css';
import { Thumbnail } from './photo';
import { PhotoViewer } from './photo-viewer';

function DocumentButton({ attachment }: { attachment: Attachment }): ReactNode {
  const locale = useLocale();
  const path = buildAttachmentPath(useProject().id, attachment.id);
  return (
    <DownloadButton
      variant="default"
      h={44}
      maw="100%"
      leftSection={<IconFileDownload size={20} stroke={1.6} />}
      rightSection={
        <Text span size="xs" c="dimmed">
          {formatFileSize(attachment.sizeBytes, locale)}
        </Text>
      }
      path={path}
      fileName={getDownloadName(attachment)}
    >
      <Text span size="sm" truncate>
        {attachment.fileName}
      </Text>
    </DownloadButton>
  );
}

export function AttachmentList({ attachments }: { attachments: Attachment[] }): ReactNode {
  const { t } = useTranslation();
  const project = useProject();
  const [viewedPhoto, setViewedPhoto] = useState<Attachment>();
  if (attachments.length === 0) return null;

  const photos = attachments.filter(({ mime }) => isImageMime(mime));
  const documents = attachments.filter((attachment) => !photos.includes(attachment));
  return (
    <Stack gap="xs" mt={6}>
      {photos.length > 0 && (
        <div className={classes.photos}>
          {photos.map((photo, index) => (
            <Thumbnail
              key={photo.id}
              path={buildAttachmentPath(project.id, photo.id)}
              label={t('report.photoPosition', { position: index + 1, total: photos.length })}
              onClick={() => setViewedPhoto(photo)}
            />
          ))}
        </div>
      )}
      {documents.length > 0 && (
        <Group gap="xs">
          {documents.map((attachment) => (
            <DocumentButton key={attachment.id} attachment={attachment} />
          ))}
        </Group>
      )}
      {viewedPhoto && (
        <PhotoViewer
          photos={photos}
          photo={viewedPhoto}
          onSelect={setViewedPhoto}
          onClose={() => setViewedPhoto(undefined)}
        />
      )}
    </Stack>
  );
}
