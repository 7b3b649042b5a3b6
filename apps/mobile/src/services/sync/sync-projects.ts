import { hasPermission } from '@field-reporting/domain/permissions';
import { type Project, ProjectListSchema } from '@field-reporting/domain/projects';
import { createSyncPageSchema, type SyncListName, type SyncPage } from '@field-reporting/domain/sync';
import { NetworkError } from '../../api/errors';
import { listEntriesAwaitingSync, markEntriesSynced } from '../../database/local/local-entries';
import {
  findCurrentProjectId,
  listChangedListNames,
  listNewlyLostProjectIds,
  markProjectLost,
  markProjectSynced,
  upsertProject,
} from '../../database/synced/projects';
import {
  beginFullSync,
  deleteList,
  deleteSyncedRows,
  findCursor,
  type ListKey,
  savePage,
} from '../../database/synced/synced-rows';
import { deleteProjectDownloads } from '../attachments/downloads';
import { getCurrentTimestamp } from '../current-time';
import type { UserContext } from '../user-context';
import { reconcileUnsentEntries, requeueMissingEntries } from './reconcile-entries';
import { confirmSyncedReports, requeueMissingReports } from './reconcile-reports';

/** The files go first, so that the next sync repeats a removal that was interrupted. Local work stays. */
async function removeLostProject(context: UserContext, projectId: string): Promise<void> {
  await deleteProjectDownloads(context, projectId).catch(context.adapters.logError);
  await context.database.transaction().execute(async (transaction) => {
    await markProjectLost(transaction, projectId);
    await deleteSyncedRows(transaction, projectId);
  });
}

/** Saves the project list, and returns the projects that changed since their last complete sync. */
async function syncProjectList(context: UserContext, signal: AbortSignal): Promise<Project[]> {
  const { api, database, adapters } = context;
  const { items } = await api.requestJson({
    method: 'GET',
    path: '/me/projects',
    responseSchema: ProjectListSchema,
    signal,
  });
  const memberProjectIds = items.map(({ id }) => id);
  for (const projectId of await listNewlyLostProjectIds(database, memberProjectIds)) {
    await removeLostProject(context, projectId);
  }
  return database.transaction().execute(async (transaction) => {
    const changedProjects: Project[] = [];
    for (const project of items) {
      const syncedSequence = await upsertProject(transaction, project);
      if (syncedSequence === project.changeSequence)
        await markProjectSynced(transaction, project, getCurrentTimestamp(adapters.clock));
      else changedProjects.push(project);
    }
    return changedProjects;
  });
}

/** Returns whether the list has a further page. */
async function syncPage(
  { api, database, notifyChange }: UserContext,
  key: ListKey,
  signal: AbortSignal,
): Promise<boolean> {
  const saved = await findCursor(database, key);
  const isFullSync = saved?.isFullSync ?? true;
  const sinceParameter = saved ? `&since=${encodeURIComponent(saved.cursor)}` : '';
  const page: SyncPage = await api.requestJson({
    method: 'GET',
    path: `/projects/${key.projectId}/${key.listName}?acceptsFragments=true${sinceParameter}`,
    responseSchema: createSyncPageSchema(key.listName),
    signal,
  });

  await database.transaction().execute(async (transaction) => {
    if (page.requiresFullSync) return beginFullSync(transaction, key);
    await savePage(transaction, key, page, isFullSync);
    if (key.listName !== 'reports') return;
    await confirmSyncedReports(transaction, key.projectId);
    await reconcileUnsentEntries(transaction, key.projectId, page.items);
    if (!isFullSync || page.hasMore) return;
    await requeueMissingReports(transaction, key.projectId);
    await requeueMissingEntries(transaction, key.projectId);
  });
  if (page.items.length + page.removedIds.length > 0) notifyChange();
  return page.hasMore || page.requiresFullSync;
}

async function syncList(
  context: UserContext,
  project: Project,
  listName: SyncListName,
  signal: AbortSignal,
): Promise<void> {
  const key = { projectId: project.id, listName };
  if (listName === 'event-summaries' && !hasPermission(project.role, 'readEventSummaries')) {
    return context.database.transaction().execute((transaction) => deleteList(transaction, key));
  }
  let hasMore = true;
  while (hasMore) hasMore = await syncPage(context, key, signal);
}

/** Requests the changed lists at once, so that a project costs one round trip and not one per list. */
async function syncProject(context: UserContext, project: Project, signal: AbortSignal): Promise<void> {
  const listNames = await listChangedListNames(context.database, project);
  const errorByList = new Map<SyncListName, unknown>();
  await Promise.all(
    listNames.map((listName) =>
      syncList(context, project, listName, signal).catch((error: unknown) => errorByList.set(listName, error)),
    ),
  );
  // On a slow link a page fits the timeout only when it has the bandwidth to itself.
  for (const [listName, error] of errorByList) {
    if (!(error instanceof NetworkError && error.code === 'timeout')) throw error;
    await syncList(context, project, listName, signal);
  }
  await markProjectSynced(context.database, project, getCurrentTimestamp(context.adapters.clock));
  context.notifyChange();
}

/**
 * Brings every project of the user up to date, the current one first. When nothing changed, this is one
 * request. A project that fails does not block the others: its error is thrown at the end.
 */
export async function syncProjects(context: UserContext, signal: AbortSignal): Promise<void> {
  // Only an entry that was sent before this sync began is sure to be reflected in the rows that it brings.
  const sentEntries = await listEntriesAwaitingSync(context.database);
  let remainingProjects = await syncProjectList(context, signal);
  context.notifyChange();

  const errorByProjectId = new Map<string, unknown>();
  while (remainingProjects[0]) {
    // Read for each project, since a new user chooses theirs while the first sync runs.
    const currentProjectId = await findCurrentProjectId(context.database);
    const project = remainingProjects.find(({ id }) => id === currentProjectId) ?? remainingProjects[0];
    remainingProjects = remainingProjects.filter(({ id }) => id !== project.id);
    await syncProject(context, project, signal).catch((error: unknown) => errorByProjectId.set(project.id, error));
  }

  const syncedEntryIds = sentEntries.filter(({ projectId }) => !errorByProjectId.has(projectId)).map(({ id }) => id);
  if (syncedEntryIds.length > 0) {
    await markEntriesSynced(context.database, syncedEntryIds);
    context.notifyChange();
  }
  if (errorByProjectId.size > 0) throw [...errorByProjectId.values()][0];
}
