export const attachmentsMigration = `
  -- report_id is the report or follow-up entry that the upload was declared for. It has no foreign
  -- key, because files arrive first. owner_report_id is set when that report or entry is accepted,
  -- and names the report whose readers may download the file.
  create table attachments (
    id uuid primary key,
    project_id uuid not null references projects,
    report_id uuid not null,
    owner_report_id uuid,
    uploader_id uuid not null references users,
    key text not null,
    mime text not null,
    size_bytes integer not null,
    sha256 text not null,
    last_active_at timestamptz not null default now()
  );
  create index on attachments (project_id, report_id);
  create index on attachments (uploader_id) where owner_report_id is null;
`;
