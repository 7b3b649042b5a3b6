/** Holds the files that the user attached on this phone. */
export function getAttachmentDirectory(userId: string): string {
  return `${userId}/attachments`;
}

/** Holds copies of the server's files. */
export function getDownloadDirectory(userId: string, projectId: string): string {
  return `${userId}/downloads/${projectId}`;
}
