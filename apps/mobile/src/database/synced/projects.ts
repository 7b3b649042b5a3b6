import type { Project } from '@field-reporting/domain/projects';
import { SYNC_LIST_NAMES, type SyncListName } from '@field-reporting/domain/sync';
import { compareNames } from '@field-reporting/domain/text';
import { sql } from 'kysely';
import { parseJson } from '../json-column';
import type { Database } from '../user-database';

export interface LocalProject extends Omit<Project, 'changeSequence' | 'listVersions'> {
  /** False once the user has lost the project, which then stays only for its unsent work. */
  isMember: boolean;
  isCurrent: boolean;
}

const HAS_UNSENT_WORK = sql<boolean>`(
  exists (select 1 from form_snapshots where project_id = projects.id)
  or exists (select 1 from entry_snapshots where project_id = projects.id)
  or exists (select 1 from queue_items where project_id = projects.id and state <> 'sent')
  or exists (select 1 from local_reports where project_id = projects.id and id not in (select id from queue_items)))`;

export async function listSelectableProjects(database: Database): Promise<LocalProject[]> {
  const rows = await database
    .selectFrom('projects')
    .selectAll()
    .where((eb) => eb.or([eb('isMember', '=', 1), HAS_UNSENT_WORK]))
    .execute();
  const projects = rows.map((row) => {
    const { changeSequence, listVersions, ...project } = parseJson(row.data);
    return { ...project, isMember: row.isMember === 1, isCurrent: row.isCurrent === 1 };
  });
  return projects.sort((first, second) => compareNames(first.name, second.name));
}

export async function findCurrentProjectId(database: Database): Promise<string | null> {
  const row = await database.selectFrom('projects').select('id').where('isCurrent', '=', 1).executeTakeFirst();
  return row?.id ?? null;
}

export async function saveCurrentProjectId(database: Database, projectId: string): Promise<void> {
  await database
    .updateTable('projects')
    .set({ isCurrent: sql`id = ${projectId}` })
    .execute();
}

/** Returns when the project was last known to be up to date, or null before its first complete sync. */
export async function findSyncedAt(database: Database, projectId: string): Promise<string | null> {
  const row = await database.selectFrom('projects').select('syncedAt').where('id', '=', projectId).executeTakeFirst();
  return row?.syncedAt ?? null;
}

/** Returns the sequence up to which the project's lists are on the phone. */
export async function upsertProject(database: Database, project: Project): Promise<number | null> {
  const columns = { isMember: 1, data: JSON.stringify(project) };
  const { syncedSequence } = await database
    .insertInto('projects')
    .values({ id: project.id, ...columns })
    .onConflict((conflict) => conflict.doUpdateSet(columns))
    .returning('syncedSequence')
    .executeTakeFirstOrThrow();
  return syncedSequence;
}

/** Returns the lists that changed since the project's last complete sync. */
export async function listChangedListNames(database: Database, project: Project): Promise<SyncListName[]> {
  const { syncedListVersions } = await database
    .selectFrom('projects')
    .select('syncedListVersions')
    .where('id', '=', project.id)
    .executeTakeFirstOrThrow();
  const syncedVersions = parseJson(syncedListVersions);
  return SYNC_LIST_NAMES.filter((listName) => project.listVersions[listName] !== syncedVersions[listName]);
}

/** Returns the projects that the phone holds as the user's, other than `memberProjectIds`. */
export async function listNewlyLostProjectIds(database: Database, memberProjectIds: string[]): Promise<string[]> {
  const rows = await database
    .selectFrom('projects')
    .select('id')
    .where('isMember', '=', 1)
    .where('id', 'not in', memberProjectIds)
    .execute();
  return rows.map((row) => row.id);
}

export async function markProjectLost(database: Database, projectId: string): Promise<void> {
  await database
    .updateTable('projects')
    .set({ isMember: 0, syncedSequence: null, syncedListVersions: '{}' })
    .where('id', '=', projectId)
    .execute();
}

export async function markProjectSynced(database: Database, project: Project, syncedAt: string): Promise<void> {
  await database
    .updateTable('projects')
    .set({ syncedSequence: project.changeSequence, syncedListVersions: JSON.stringify(project.listVersions), syncedAt })
    .where('id', '=', project.id)
    .execute();
}
