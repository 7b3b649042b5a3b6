import { isImageMime, type UploadRequest, type UploadTarget } from '@field-reporting/domain/attachments';
import type { FollowUpChange } from '@field-reporting/domain/follow-up/change';
import type { FollowUpSubmission } from '@field-reporting/domain/follow-up/entry';
import type { SubmittedAttachment } from '@field-reporting/domain/reports/submission';
import { sendRequest } from '../../api/client';
import { RequestError } from '../../api/http';

/** A retry with the same ids writes nothing that the server already has. */
export interface EntryIds {
  entryId: string;
  /** `sendEntry` adds an id for each new file. */
  attachmentIds: Map<File, string>;
}

interface NewEntry {
  projectId: string;
  reportId: string;
  change: FollowUpChange;
  files: File[];
}

export function createEntryIds(): EntryIds {
  return { entryId: crypto.randomUUID(), attachmentIds: new Map() };
}

/** Whether the server refused a change because its state is not the one on screen. */
export function isConflict(error: unknown): error is RequestError {
  return error instanceof RequestError && error.status === 409;
}

async function calculateSha256(file: File): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', await file.arrayBuffer());
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

async function uploadFile(
  file: File,
  ids: Pick<UploadRequest, 'projectId' | 'reportId' | 'attachmentId'>,
): Promise<SubmittedAttachment> {
  const request: UploadRequest = { ...ids, mime: file.type, sizeBytes: file.size, sha256: await calculateSha256(file) };
  const { key, url, isComplete } = await sendRequest<UploadTarget>('POST', '/uploads', request);
  if (!isComplete) await sendRequest('PUT', url, file);
  return {
    id: ids.attachmentId,
    key,
    kind: isImageMime(file.type) ? 'photo' : 'document',
    fileName: file.name,
  };
}

export async function sendEntry(
  { entryId, attachmentIds }: EntryIds,
  { projectId, reportId, change, files }: NewEntry,
): Promise<void> {
  const attachments: SubmittedAttachment[] = [];
  for (const file of files) {
    const attachmentId = attachmentIds.get(file) ?? crypto.randomUUID();
    attachmentIds.set(file, attachmentId);
    attachments.push(await uploadFile(file, { projectId, reportId: entryId, attachmentId }));
  }
  const submission: FollowUpSubmission = { reportId, submittedAt: new Date().toISOString(), change, attachments };
  await sendRequest('PUT', `/projects/${projectId}/follow-ups/${entryId}`, submission);
}
