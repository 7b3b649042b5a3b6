export const weatherMigration = `
  create table weather_records (
    project_id uuid not null references projects,
    date date not null,
    temp_max_c double precision,
    temp_min_c double precision,
    wind_speed_kmh double precision,
    wind_gust_kmh double precision,
    wind_dir_deg double precision,
    wave_height_m double precision,
    conditions text,
    loaded_at timestamptz not null default now(),
    primary key (project_id, date)
  );

  create table weather_cache (
    project_id uuid primary key references projects,
    fetched_at timestamptz not null,
    issued_at timestamptz,
    days jsonb not null
  );
`;
