import { EXTENSION_BY_MIME, MAX_ATTACHMENT_BYTES, MAX_ATTACHMENT_COUNT } from '@field-reporting/domain/attachments';
import { formatFileSize } from '@field-reporting/domain/format-file-size';
import { Button, FileButton, Group, Input, Stack } from '@mantine/core';
import { IconPaperclip, IconX } from '@tabler/icons-react';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale';

const ACCEPTED_MIMES = Object.keys(EXTENSION_BY_MIME);

/** Adds the chosen files that the server would accept, and names each of the others with its reason. */
export function FilesField({ files, onChange }: { files: File[]; onChange: (files: File[]) => void }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const resetInputRef = useRef<() => void>(null);
  const [errors, setErrors] = useState<string[]>([]);

  function findFileError({ name, type, size }: File, attachedCount: number): string | null {
    if (!ACCEPTED_MIMES.includes(type)) return t('change.fileUnsupported', { name });
    if (size === 0) return t('change.fileEmpty', { name });
    if (size > MAX_ATTACHMENT_BYTES) {
      return t('change.fileTooLarge', { name, limit: formatFileSize(MAX_ATTACHMENT_BYTES, locale) });
    }
    if (attachedCount >= MAX_ATTACHMENT_COUNT) return t('change.tooManyFiles', { name, limit: MAX_ATTACHMENT_COUNT });
    return null;
  }

  function addFiles(chosenFiles: File[]): void {
    const attachedFiles = [...files];
    const newErrors: string[] = [];
    for (const file of chosenFiles) {
      const error = findFileError(file, attachedFiles.length);
      if (error) newErrors.push(error);
      else attachedFiles.push(file);
    }
    onChange(attachedFiles);
    setErrors(newErrors);
    resetInputRef.current?.();
  }

  return (
    <Stack gap={6} miw={0}>
      <Group gap={6}>
        <FileButton multiple accept={ACCEPTED_MIMES.join()} resetRef={resetInputRef} onChange={addFiles}>
          {(props) => (
            <Button {...props} variant="default" leftSection={<IconPaperclip size={18} />}>
              {t('change.attachFiles')}
            </Button>
          )}
        </FileButton>
        {files.map((file, index) => (
          <Button
            key={index}
            variant="light"
            size="xs"
            maw="100%"
            rightSection={<IconX size={14} />}
            aria-label={`${t('change.remove')}: ${file.name}`}
            onClick={() => onChange(files.toSpliced(index, 1))}
          >
            {file.name}
          </Button>
        ))}
      </Group>
      {errors.map((error, index) => (
        <Input.Error key={index} role="alert">
          {error}
        </Input.Error>
      ))}
    </Stack>
  );
}
