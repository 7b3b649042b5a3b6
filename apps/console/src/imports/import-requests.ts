import type { ImportKind, ImportOptions, ImportPreview, ImportResult } from '@field-reporting/domain/imports';
import { fetchBlob, sendRequest } from '../api/client';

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

export async function downloadTemplate(target: ImportTarget, fileName: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await fetchBlob(`${buildPath(target)}/template`));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
