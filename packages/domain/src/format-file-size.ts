import type { Locale } from './locale';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export function formatFileSize(sizeBytes: number, locale: Locale): string {
  if (sizeBytes < MEGABYTE) return `${Math.ceil(sizeBytes / KILOBYTE)}\u00a0kB`;
  return `${(sizeBytes / MEGABYTE).toLocaleString(locale, { maximumFractionDigits: 1 })}\u00a0MB`;
}
