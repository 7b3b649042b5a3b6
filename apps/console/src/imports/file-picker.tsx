import {
  type ImportKind,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROWS,
} from '@field-reporting/domain/imports';
import { Button, FileButton, Group, Stack, Text, ThemeIcon } from '@mantine/core';
import { IconFileSpreadsheet, IconUpload } from '@tabler/icons-react';
import { type DragEvent, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import classes from './imports.module.css';

const TABLE_FORMATS = { label: 'CSV, XLSX', accept: '.csv,.tsv,.txt,.xlsx' };
const WEATHER_FORMATS = { label: 'JSON, CSV, XLSX', accept: `${TABLE_FORMATS.accept},.json` };

interface FilePickerProps {
  kind: ImportKind;
  file: File | undefined;
  /** Gets undefined when the chosen file cannot be used. */
  onChange: (file: File | undefined) => void;
}

/** The copy makes the import save the bytes that were previewed, even if the file is edited meanwhile. */
async function copyFile(file: File): Promise<File> {
  return new File([await file.arrayBuffer()], file.name);
}

export function FilePicker({ kind, file, onChange }: FilePickerProps): ReactNode {
  const { t } = useTranslation();
  const resetInputRef = useRef<() => void>(null);
  const [isDragging, setIsDragging] = useState(false);
  const [errorText, setErrorText] = useState<string>();
  const formats = kind === 'weather' ? WEATHER_FORMATS : TABLE_FORMATS;

  function rejectFile(reason: string): void {
    setErrorText(reason);
    onChange(undefined);
  }

  function selectFile(selectedFile: File | null | undefined): void {
    if (!selectedFile) return;
    // Without this, choosing the same file again after correcting it fires no event.
    resetInputRef.current?.();
    if (selectedFile.size > MAX_IMPORT_BYTES) {
      rejectFile(t('imports.fileTooLarge', { megabytes: MAX_IMPORT_MEGABYTES }));
      return;
    }
    setErrorText(undefined);
    copyFile(selectedFile).then(onChange, () => rejectFile(t('imports.fileUnreadable')));
  }

  function handleDragOver(event: DragEvent): void {
    event.preventDefault();
    setIsDragging(true);
  }

  function handleDrop(event: DragEvent): void {
    event.preventDefault();
    setIsDragging(false);
    selectFile(event.dataTransfer.files[0]);
  }

  return (
    <Group
      className={classes.dropZone}
      mod={{ dragging: isDragging, empty: !file }}
      onDragOver={handleDragOver}
      onDragLeave={() => setIsDragging(false)}
      onDrop={handleDrop}
    >
      <ThemeIcon variant="light" size={44}>
        {file ? <IconFileSpreadsheet /> : <IconUpload />}
      </ThemeIcon>
      <Stack gap={0} flex="1 1 12rem">
        <Text fw={600} className={classes.text}>
          {file?.name ?? t('imports.dropFile')}
        </Text>
        {!file && (
          <Text size="sm" c="dimmed">
            {t('imports.limits', { formats: formats.label, megabytes: MAX_IMPORT_MEGABYTES, rows: MAX_IMPORT_ROWS })}
          </Text>
        )}
        {errorText && (
          <Text role="alert" size="sm" c="var(--mantine-color-error)">
            {errorText}
          </Text>
        )}
      </Stack>
      <FileButton accept={formats.accept} resetRef={resetInputRef} onChange={selectFile}>
        {(buttonProps) => (
          <Button {...buttonProps} variant={file ? 'default' : 'filled'} data-autofocus>
            {t(file ? 'imports.chooseAnotherFile' : 'imports.chooseFile')}
          </Button>
        )}
      </FileButton>
    </Group>
  );
}
