import { hasPermission } from '@field-reporting/domain/permissions';
import { type Project, ProjectListSchema } from '@field-reporting/domain/projects';
import { createSyncPageSchema, SYNC_LIST_NAMES, type SyncPage } from '@field-reporting/domain/sync';
import { markLostProjects, markProjectSynced, upsertProject } from '../../database/projects';
import {
  beginFullSync,
  deleteList,
  deleteSyncedRows,
  findCursor,
  type ListKey,
  savePage,
} from '../../database/synced-rows';
import { getCurrentTimestamp } from '../current-time';
import type { UserContext } from '../user-context';
import { confirmSyncedReports, requeueMissingReports } from './reconcile-reports';

/** Saves the project list, and returns the projects that changed since their last complete sync. */
async function syncProjectList({ api, database, adapters }: UserContext, signal: AbortSignal): Promise<Project[]> {
  const { items } = await api.requestJson({
    method: 'GET',
    path: '/me/projects',
    responseSchema: ProjectListSchema,
    signal,
  });
  return database.transaction().execute(async (transaction) => {
    for (const lostProjectId of await markLostProjects(
      transaction,
      items.map(({ id }) => id),
    )) {
      await deleteSyncedRows(transaction, lostProjectId);
    }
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
  const page: SyncPage = await api.requestJson({
    method: 'GET',
    path: `/projects/${key.projectId}/${key.listName}${saved ? `?since=${encodeURIComponent(saved.cursor)}` : ''}`,
    responseSchema: createSyncPageSchema(key.listName),
    signal,
  });

  await database.transaction().execute(async (transaction) => {
    if (page.requiresFullSync) return beginFullSync(transaction, key);
    await savePage(transaction, key, page, isFullSync);
    if (key.listName !== 'reports') return;
    await confirmSyncedReports(transaction, key.projectId);
    if (isFullSync && !page.hasMore) await requeueMissingReports(transaction, key.projectId);
  });
  if (page.items.length + page.removedIds.length > 0) notifyChange();
  return page.hasMore || page.requiresFullSync;
}

async function syncProject(context: UserContext, project: Project, signal: AbortSignal): Promise<void> {
  for (const listName of SYNC_LIST_NAMES) {
    const key = { projectId: project.id, listName };
    if (listName === 'event-summaries' && !hasPermission(project.role, 'readEventSummaries')) {
      await context.database.transaction().execute((transaction) => deleteList(transaction, key));
      continue;
    }
    let hasMore = true;
    while (hasMore) hasMore = await syncPage(context, key, signal);
  }
  await markProjectSynced(context.database, project, getCurrentTimestamp(context.adapters.clock));
  context.notifyChange();
}

/** Brings every project of the user up to date. When nothing changed, this is one request. */
export async function syncProjects(context: UserContext, signal: AbortSignal): Promise<void> {
  const changedProjects = await syncProjectList(context, signal);
  context.notifyChange();
  for (const project of changedProjects) await syncProject(context, project, signal);
}
