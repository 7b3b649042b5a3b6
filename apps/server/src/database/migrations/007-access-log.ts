export const accessLogMigration = `
  -- Append-only. actor_id is null for a change made with the command line.
  create table access_log (
    id bigint primary key generated always as identity,
    org_id uuid not null references organisations,
    created_at timestamptz not null default now(),
    actor_id uuid references users,
    user_id uuid not null references users,
    action text not null,
    project_id uuid references projects,
    role text,
    email text
  );
  create index on access_log (org_id, id);
`;
