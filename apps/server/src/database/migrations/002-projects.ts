export const projectsMigration = `
  create table projects (
    id uuid primary key default gen_random_uuid(),
    org_id uuid not null references organisations,
    name text not null,
    site_lat double precision not null,
    site_lon double precision not null,
    timezone text not null,
    emergency_contact_name text not null default '',
    emergency_contact_phone text not null default '',
    sync_epoch uuid not null default gen_random_uuid()
  );
  create index on projects (org_id);

  -- report_counts maps each report type to the last number that was issued.
  create table project_counters (
    project_id uuid primary key references projects,
    change_sequence bigint not null default 0,
    report_counts jsonb not null default '{}'
  );

  create table project_memberships (
    project_id uuid not null references projects,
    user_id uuid not null references users,
    role text not null,
    is_active boolean not null default true,
    change_sequence bigint not null,
    primary key (project_id, user_id)
  );
  create index on project_memberships (user_id);

  create table locations (
    id uuid primary key default gen_random_uuid(),
    project_id uuid not null references projects,
    name text not null,
    kind text not null,
    lat double precision,
    lon double precision,
    is_archived boolean not null default false,
    change_sequence bigint not null
  );
  create index on locations (project_id, change_sequence, id);
  create unique index locations_name_key on locations (project_id, lower(name));
`;
