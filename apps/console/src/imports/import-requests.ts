import type { ImportKind, ImportOptions, ImportPreview, ImportResult } from '@field-reporting/domain/imports';
import { sendRequest } from '../api/client';
import { downloadFile } from '../api/download';

export interface ImportTarget {
  kind: ImportKind;
  projectId: string;
}

export interface ImportInput {
  file: File;
  options: ImportOptions;
}

function buildPath({ kind, projectId }: ImportTarget): string {
  return `/admin/projects/${projectId}/imports/${kind}`;
}

function buildQuery({ file, options }: ImportInput): string {
  return new URLSearchParams({ ...options, fileName: file.name }).toString();
}

export function previewImport(target: ImportTarget, input: ImportInput): Promise<ImportPreview> {
  return sendRequest('POST', `${buildPath(target)}/preview?${buildQuery(input)}`, input.file);
}

export function applyImport(target: ImportTarget, input: ImportInput): Promise<ImportResult> {
  return sendRequest('POST', `${buildPath(target)}?${buildQuery(input)}`, input.file);
}

export function downloadTemplate(target: ImportTarget, fileName: string): Promise<void> {
  return downloadFile(`${buildPath(target)}/template`, fileName);
}
