import { randomUUID } from 'expo-crypto';
import { File, FileMode, Paths } from 'expo-file-system';
import type { FileTransfer, FileUpload, HttpResponse } from '../service-adapters';

const CHUNK_BYTES = 1024 * 1024;

/** `File.slice` would load the whole file into memory. */
function copyRemainder(source: File, offsetBytes: number, destination: File): void {
  destination.create();
  const handle = source.open(FileMode.ReadOnly);
  try {
    handle.offset = offsetBytes;
    for (let remainingBytes = source.size - offsetBytes; remainingBytes > 0; remainingBytes -= CHUNK_BYTES) {
      destination.write(handle.readBytes(Math.min(remainingBytes, CHUNK_BYTES)), { append: true });
    }
  } finally {
    handle.close();
  }
}

function putFile(file: File, { url, headers, signal, onProgress }: FileUpload): Promise<HttpResponse> {
  return file.upload(url, {
    httpMethod: 'PUT',
    headers,
    signal,
    // An iOS background session can outlive the process, and would then compete with the next run's upload.
    sessionType: 'foreground',
    onProgress: ({ bytesSent }) => onProgress(bytesSent),
  });
}

export const fileTransfer: FileTransfer = {
  async uploadFile(upload) {
    const file = new File(upload.fileUri);
    if (upload.offsetBytes === 0) return putFile(file, upload);

    const remainder = new File(Paths.cache, randomUUID());
    try {
      copyRemainder(file, upload.offsetBytes, remainder);
      return await putFile(remainder, upload);
    } finally {
      if (remainder.exists) remainder.delete();
    }
  },
};
