export const accountsMigration = `
  create table organisations (
    id uuid primary key default gen_random_uuid(),
    name text not null
  );

  -- A user without an email can be on manifests and teams, but cannot sign in.
  create table users (
    id uuid primary key default gen_random_uuid(),
    org_id uuid not null references organisations,
    email text check (email = lower(email)),
    display_name text not null,
    locale text not null default 'en',
    is_admin boolean not null default false,
    is_active boolean not null default true
  );
  create index on users (org_id);
  -- Partial, so that PostgreSQL does not treat email as a key. Changing a key waits for every
  -- transaction that refers to the row, which deadlocks with one that waits for a project's counter.
  create unique index on users (email) where email is not null;

  create table sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users,
    created_at timestamptz not null default now(),
    last_used_at timestamptz not null default now(),
    revoked_at timestamptz
  );
  create index on sessions (user_id);

  -- attempt_count belongs to the current code. sent_count and failure_count span resends, and each
  -- counts until its own reset time. A successful sign-in deletes the row.
  create table sign_in_codes (
    user_id uuid primary key references users,
    code_hash text,
    expires_at timestamptz not null,
    attempt_count integer not null default 0,
    sent_count integer not null,
    sent_count_resets_at timestamptz not null,
    failure_count integer not null default 0,
    failure_count_resets_at timestamptz not null
  );
`;
