export const followUpMigration = `
  -- The outcome of the entries so far. injuries is null until the event is classified.
  alter table reports
    add column root_cause text,
    add column corrected_event_type text,
    add column is_high_potential boolean not null default false,
    add column injuries jsonb;
  create index on reports (project_id) where is_high_potential;

  -- Append-only, so names are copied as they were at the time.
  create table follow_up_entries (
    id uuid primary key,
    project_id uuid not null references projects,
    report_id uuid not null references reports,
    author_id uuid not null references users,
    author_name text not null,
    submitted_at timestamptz not null,
    received_at timestamptz not null default clock_timestamp(),
    change jsonb not null,
    action jsonb,
    attachments jsonb not null,
    change_sequence bigint not null
  );
  create index on follow_up_entries (project_id);
  create index on follow_up_entries (report_id, change_sequence);

  create table corrective_actions (
    id uuid primary key,
    project_id uuid not null references projects,
    report_id uuid not null references reports,
    description text not null,
    owner_id uuid not null references users,
    owner_name text not null,
    former_owner_ids uuid[] not null default '{}',
    due_date date not null,
    is_due_mail_queued boolean not null default false,
    status text not null default 'open',
    completion jsonb,
    rejection_reason text,
    assigned_at timestamptz not null default clock_timestamp(),
    change_sequence bigint not null
  );
  create index on corrective_actions (project_id, change_sequence, id);
  create index on corrective_actions (report_id);
  create index on corrective_actions (project_id, due_date) where status = 'open';

  -- report_id has no foreign key, because an alert can arrive before its report.
  create table alerts (
    project_id uuid not null references projects,
    report_id uuid not null,
    author_id uuid not null references users,
    type text not null,
    occurred_at timestamptz not null,
    location_id uuid references locations,
    gps jsonb,
    received_at timestamptz not null default now(),
    primary key (project_id, report_id)
  );
`;
