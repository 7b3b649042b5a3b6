export const attachmentsMigration = `
  -- report_id has no foreign key, because files arrive before their report.
  create table attachments (
    id uuid primary key,
    project_id uuid not null references projects,
    report_id uuid not null,
    uploader_id uuid not null references users,
    key text not null,
    mime text not null,
    size_bytes integer not null,
    sha256 text not null,
    created_at timestamptz not null default now()
  );
  create index on attachments (project_id, report_id);
`;
