import { FollowUpChangeSchema } from '@field-reporting/domain/follow-up/change';
import { type PhoneChange, replaceChangeText } from '@field-reporting/domain/follow-up/phone-change';
import * as v from 'valibot';
import { deleteAttachmentsExcept, reassignAttachment } from '../../database/local/attachments';
import { deleteEntrySnapshot, listEntrySnapshots, upsertEntrySnapshot } from '../../database/local/entry-snapshots';
import { deleteLocalEntry, findLocalEntry, insertLocalEntry } from '../../database/local/local-entries';
import { deleteQueueItem, findQueueItem, insertQueueItem, suspendRetries } from '../../database/local/queue-items';
import type { Database, EntryInput } from '../../database/user-database';
import { getCurrentTimestamp } from '../current-time';
import { commitAndDeleteFiles, isLocked, requireUnlockedItem } from '../edits';
import type { UserContext } from '../user-context';
import type { UserSession } from '../user-session';
import { getEntryTitle } from './entry-inputs';

/** Drops the entry's snapshot, and the attachments that its stored row does not name. Returns their files' paths. */
async function endEdit(transaction: Database, entryId: string): Promise<string[]> {
  await deleteEntrySnapshot(transaction, entryId);
  const entry = await findLocalEntry(transaction, entryId);
  return deleteAttachmentsExcept(transaction, entryId, entry?.attachmentIds ?? []);
}

/** Both changes are the output of one schema, so their keys are in the same order. */
function hasSameBody(first: EntryInput, second: EntryInput): boolean {
  return JSON.stringify([first.change, first.attachmentIds]) === JSON.stringify([second.change, second.attachmentIds]);
}

/** The server binds an entry's id to one body, and a file's id to one entry. */
async function assignNewIds({ adapters }: UserContext, transaction: Database, input: EntryInput): Promise<EntryInput> {
  const id = adapters.createUuid();
  const attachmentIds: string[] = [];
  for (const previousId of input.attachmentIds) {
    const attachmentId = adapters.createUuid();
    await reassignAttachment(transaction, previousId, { id: attachmentId, reportId: id });
    attachmentIds.push(attachmentId);
  }
  return { ...input, id, attachmentIds };
}

/** An edit of a failed entry takes that entry's position in the queue. */
async function queueEntry(context: UserContext, transaction: Database, input: EntryInput): Promise<void> {
  const failedItem = await requireUnlockedItem(transaction, input.id);
  const failedEntry = await findLocalEntry(transaction, input.id);
  await deleteQueueItem(transaction, input.id);
  await deleteLocalEntry(transaction, input.id);

  const isEdited = failedEntry !== null && !hasSameBody(failedEntry, input);
  const entry = isEdited ? await assignNewIds(context, transaction, input) : input;
  const { id, projectId, reportId, change } = entry;
  await insertLocalEntry(transaction, { ...entry, submittedAt: getCurrentTimestamp(context.adapters.clock) });
  const item = {
    id,
    projectId,
    reportId,
    prerequisiteId: null,
    type: change.type,
    title: getEntryTitle(entry),
    isSerious: false,
  };
  await insertQueueItem(transaction, item, failedItem?.position);
}

/** Validates the entries and queues all or none. Resolves once that is on disk, before any request. */
export async function submitEntries(session: UserSession, inputs: EntryInput[]): Promise<void> {
  await commitAndDeleteFiles(session, async (transaction) => {
    const unusedPaths: string[] = [];
    for (const input of inputs) {
      const change = v.parse(FollowUpChangeSchema, input.change) as PhoneChange;
      await queueEntry(session, transaction, { ...input, change });
      unusedPaths.push(...(await endEdit(transaction, input.id)));
    }
    return unusedPaths;
  });
  void session.uploadQueue.run();
}

/** Autosaves an entry form's input, valid or not. */
export async function saveEntrySnapshot({ database }: UserContext, input: EntryInput): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    if (!isLocked(await findQueueItem(transaction, input.id))) await upsertEntrySnapshot(transaction, input);
  });
}

/** Returns the unfinished form in which the user began the change that `input` would begin. */
export async function findStartedEntry({ database }: UserContext, input: EntryInput): Promise<EntryInput | undefined> {
  const getKey = ({ reportId, change }: EntryInput): string =>
    JSON.stringify([reportId, replaceChangeText(change, '')]);
  const snapshots = await listEntrySnapshots(database, input.projectId);
  return snapshots.find((snapshot) => getKey(snapshot) === getKey(input));
}

/** Returns the input for a failed entry's form. From now on only Submit or Retry sends the entry. */
export function beginEntryEdit({ database }: UserContext, entryId: string): Promise<EntryInput> {
  return database.transaction().execute(async (transaction) => {
    await requireUnlockedItem(transaction, entryId);
    await suspendRetries(transaction, entryId);
    const entry = await findLocalEntry(transaction, entryId);
    if (!entry) throw new Error(`No local entry has entryId ${entryId}`);
    const snapshots = await listEntrySnapshots(transaction, entry.projectId);
    return snapshots.find(({ id }) => id === entryId) ?? entry;
  });
}

/** Drops what the form changed. A failed entry stays as it was submitted. */
export function discardEntryChanges(context: UserContext, entryId: string): Promise<void> {
  return commitAndDeleteFiles(context, (transaction) => endEdit(transaction, entryId));
}

/** Deletes a failed entry with its files, and sends the entries that waited behind it. */
export async function deleteEntry(session: UserSession, entryId: string): Promise<void> {
  await commitAndDeleteFiles(session, async (transaction) => {
    await requireUnlockedItem(transaction, entryId);
    await deleteQueueItem(transaction, entryId);
    await deleteLocalEntry(transaction, entryId);
    return endEdit(transaction, entryId);
  });
  void session.uploadQueue.run();
}
