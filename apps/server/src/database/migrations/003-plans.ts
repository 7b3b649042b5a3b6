// A former_* column lists the people who were taken off a record. Sync tells their phones to remove it.
export const plansMigration = `
  create table checklists (
    id uuid primary key default gen_random_uuid(),
    project_id uuid not null references projects,
    name text not null,
    point_labels text[] not null,
    is_archived boolean not null default false
  );
  create unique index checklists_name_key on checklists (project_id, lower(name));

  create table inspections (
    id uuid primary key default gen_random_uuid(),
    project_id uuid not null references projects,
    location_id uuid not null references locations,
    checklist_id uuid references checklists,
    title text not null,
    date date not null,
    assignee_ids uuid[] not null,
    former_assignee_ids uuid[] not null default '{}',
    is_archived boolean not null default false,
    change_sequence bigint not null
  );
  create index on inspections (project_id, change_sequence, id);

  create table inspection_points (
    id uuid primary key default gen_random_uuid(),
    project_id uuid not null references projects,
    inspection_id uuid not null references inspections,
    label text not null,
    "order" integer not null,
    is_archived boolean not null default false
  );
  create index on inspection_points (project_id);
  create index on inspection_points (inspection_id);

  create table manifests (
    id uuid primary key default gen_random_uuid(),
    project_id uuid not null references projects,
    vessel_name text not null,
    depart_at timestamptz not null,
    return_at timestamptz not null,
    person_ids uuid[] not null,
    former_person_ids uuid[] not null default '{}',
    is_archived boolean not null default false,
    change_sequence bigint not null
  );
  create index on manifests (project_id, change_sequence, id);

  create table planned_activities (
    id uuid primary key default gen_random_uuid(),
    project_id uuid not null references projects,
    location_id uuid not null references locations,
    title text not null,
    date date not null,
    start_time time not null,
    end_time time not null,
    user_ids uuid[] not null,
    former_user_ids uuid[] not null default '{}',
    is_archived boolean not null default false,
    change_sequence bigint not null
  );
  create index on planned_activities (project_id, change_sequence, id);
`;
