import { fetchBlob } from './client';

/** A plain link cannot send the access token, so the file is fetched first. */
export async function downloadFile(path: string, fileName: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await fetchBlob(path));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
