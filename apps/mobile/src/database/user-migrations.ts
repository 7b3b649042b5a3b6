import type { Migration } from './open-database';

/** A synced row is the server's item as JSON. Generated columns expose the fields that queries filter or sort by. */
function createSyncedTable(tableName: string, fieldByColumn: Record<string, string> = {}): string {
  const generatedColumns = Object.entries(fieldByColumn).map(
    ([column, field]) => `${column} text as (data ->> '${field}') stored,`,
  );
  return `create table ${tableName} (
    project_id text not null,
    id text not null,
    is_stale integer not null,
    ${generatedColumns.join('\n')}
    data text not null,
    primary key (project_id, id)
  )`;
}

// Local work has no foreign key to a synced table, so it survives any change on the server.
const LOCAL_WORK: Migration = [
  `create table local_reports (
    id text primary key,
    project_id text not null,
    type text not null,
    date text not null,
    title text not null,
    location_id text,
    replaces_report_id text,
    revision integer not null default 0,
    submitted_at text,
    report_number text,
    created_at text not null,
    updated_at text not null,
    content text not null,
    labels text not null,
    attachment_ids text not null
  )`,
  `create index local_reports_by_date on local_reports (project_id, date, updated_at)`,
  `create index local_reports_by_type on local_reports (project_id, type)`,
  `create table form_snapshots (
    id text primary key,
    project_id text not null,
    updated_at text not null,
    input text not null
  )`,
  `create table local_entries (id text primary key, is_synced integer not null default 0, data text not null)`,
  `create table entry_snapshots (id text primary key, project_id text not null, input text not null)`,
  `create table attachments (
    id text primary key,
    report_id text not null,
    kind text not null,
    file_name text not null,
    mime text not null,
    size_bytes integer not null,
    sha256 text not null,
    path text not null,
    remote_key text
  )`,
  `create index attachments_by_report on attachments (report_id)`,
  `create table queue_items (
    id text primary key,
    project_id text not null,
    report_id text not null,
    prerequisite_id text,
    type text not null,
    title text not null,
    is_serious integer not null,
    is_alert_sent integer not null default 0,
    position integer not null,
    state text not null,
    attempts integer not null,
    last_error text,
    next_try_at_ms integer,
    sent_at_ms integer
  )`,
  `create index queue_items_by_state on queue_items (state)`,
  `create table open_pickers (target_id text primary key)`,
];

const SYNCED_DATA: Migration = [
  `create table projects (
    id text primary key,
    is_member integer not null,
    is_current integer not null default 0,
    synced_sequence integer,
    synced_list_versions text not null default '{}',
    synced_at text,
    data text not null
  )`,
  `create table sync_cursors (
    project_id text not null,
    list_name text not null,
    cursor text not null,
    is_full_sync integer not null,
    partial_item text not null default '',
    primary key (project_id, list_name)
  )`,
  `create table weather_cache (project_id text primary key, checked_at_ms integer not null, data text not null)`,
  createSyncedTable('locations'),
  createSyncedTable('members'),
  createSyncedTable('activities', { date: 'date' }),
  createSyncedTable('manifests', { depart_at: 'departAt', return_at: 'returnAt' }),
  createSyncedTable('inspections', {
    date: 'date',
    title: 'title',
    location_id: 'locationId',
    location_name: 'locationName',
    assignee_ids: 'assigneeIds',
    state: 'state',
  }),
  createSyncedTable('actions', { due_date: 'dueDate', status: 'status' }),
  createSyncedTable('event_summaries', { occurred_at: 'occurredAt' }),
  createSyncedTable('reports', {
    type: 'type',
    date: 'date',
    submitted_at: 'submittedAt',
    revision: 'revision',
    author_id: 'authorId',
    location_id: 'locationId',
    status: 'status',
  }),
  `alter table reports add column search_text text not null default ''`,
  `alter table inspections add column search_text text not null default ''`,
  // Covers every filter of the report list, so that a search reads no row's JSON.
  `create index reports_by_date on reports (project_id, date, submitted_at, type, author_id, location_id, search_text)`,
  `create index reports_by_status on reports (project_id, status, type, id)`,
  `create index reports_by_author on reports (project_id, status, author_id, date)`,
  `create index inspections_by_state on inspections (project_id, state, date, assignee_ids, id, search_text)`,
  `create index inspections_by_location on inspections (project_id, location_id, location_name)`,
  `create index event_summaries_by_time on event_summaries (project_id, occurred_at)`,
  // An index of the points inside each inspection's JSON. Replacing or deleting an inspection cascades to it.
  `create table inspection_points (
    project_id text not null,
    inspection_id text not null,
    id text not null,
    result text not null,
    ncr_count integer not null,
    primary key (project_id, inspection_id, id),
    foreign key (project_id, inspection_id) references inspections on delete cascade
  ) without rowid`,
  `create index inspection_points_by_id on inspection_points (project_id, id)`,
  `create index inspection_points_by_result on inspection_points (project_id, result, ncr_count)`,
  `create trigger index_inspection_points after insert on inspections begin
    insert into inspection_points
    select new.project_id, new.id, value ->> 'id', value ->> 'result', value ->> 'ncrCount'
    from json_each(new.data, '$.points');
  end`,
];

// A released migration never changes. Append a new one instead.
export const USER_MIGRATIONS: Migration[] = [LOCAL_WORK, SYNCED_DATA];
