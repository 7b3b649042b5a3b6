export const reportsMigration = `
  -- reader_ids holds who reads the report whatever their role: its author and a work log's team.
  -- predecessor_ids is the whole chain of replaces_report_id.
  -- arrival_sequence orders the reports of one date in a list. Unlike change_sequence, it never changes.
  create table reports (
    id uuid primary key,
    arrival_sequence bigint generated always as identity,
    project_id uuid not null references projects,
    author_id uuid not null references users,
    type text not null,
    report_number text not null,
    revision integer not null,
    date date not null,
    location_id uuid references locations,
    status text not null,
    replaces_report_id uuid references reports,
    predecessor_ids uuid[] not null default '{}',
    reader_ids uuid[] not null,
    former_reader_ids uuid[] not null default '{}',
    change_sequence bigint not null,
    unique (project_id, report_number)
  );
  create index on reports (project_id, change_sequence, id);
  create index on reports (project_id, date, arrival_sequence);
  create index on reports (project_id, type, date, arrival_sequence);
  create index on reports (project_id, status);
  create index on reports (author_id);
  create index on reports (location_id);
  -- A technician's first sync finds their few reports without scanning the project's.
  create index on reports using gin (reader_ids, former_reader_ids) with (fastupdate = off);
  create unique index on reports (replaces_report_id) where replaces_report_id is not null;
  create unique index reports_daily_key on reports (project_id, date, author_id)
    where type = 'daily_hse' and status not in ('replaced', 'voided');

  -- Append-only, except search_text. The typed tables below repeat the current revision as columns.
  -- The deferred keys let these rows be written before the project counter is locked.
  create table report_revisions (
    report_id uuid not null references reports deferrable initially deferred,
    revision integer not null,
    submitted_at timestamptz not null,
    received_at timestamptz not null default now(),
    content jsonb not null,
    labels jsonb not null,
    attachments jsonb not null,
    search_text text not null,
    primary key (report_id, revision)
  );
  create extension if not exists pg_trgm;
  create index on report_revisions using gin (search_text gin_trgm_ops);

  create table qhsse_events (
    report_id uuid primary key references reports deferrable initially deferred,
    project_id uuid not null,
    type text not null,
    occurred_at timestamptz not null,
    gps_lat double precision,
    gps_lon double precision,
    severity integer not null check (severity between 1 and 5),
    description text not null,
    immediate_action text not null,
    persons_involved integer not null,
    injury boolean not null
  );
  create index on qhsse_events (project_id, injury);

  create table daily_hse_reports (
    report_id uuid primary key references reports deferrable initially deferred,
    project_id uuid not null,
    headcount integer not null,
    hours_worked double precision not null,
    toolbox_talks integer not null,
    events_count integer not null,
    remarks text not null,
    work_log_ids uuid[] not null
  );
  create index on daily_hse_reports (project_id);
  create index on daily_hse_reports using gin (work_log_ids) with (fastupdate = off);

  create table ncrs (
    report_id uuid primary key references reports deferrable initially deferred,
    project_id uuid not null,
    title text not null,
    description text not null,
    category text not null,
    severity text not null,
    inspection_point_id uuid not null references inspection_points,
    proposed_correction text not null
  );
  create index on ncrs (project_id);
  create index on ncrs (inspection_point_id);

  create table inspection_results (
    report_id uuid not null references reports deferrable initially deferred,
    project_id uuid not null,
    inspection_point_id uuid not null references inspection_points,
    result text not null,
    comment text not null,
    attachment_ids uuid[] not null,
    primary key (report_id, inspection_point_id)
  );
  create index on inspection_results (project_id);
  create index on inspection_results (inspection_point_id);

  create table work_logs (
    report_id uuid primary key references reports deferrable initially deferred,
    project_id uuid not null,
    member_ids uuid[] not null,
    phase text not null,
    start_time time not null,
    end_time time not null,
    ends_next_day boolean not null,
    break_minutes integer not null,
    worked_minutes integer not null,
    notes text not null
  );
  create index on work_logs (project_id);
`;
