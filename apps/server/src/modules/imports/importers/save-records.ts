import { randomUUID } from 'node:crypto';
import type { ChecklistInput } from '@field-reporting/domain/admin/inspections';
import type { LocationInput } from '@field-reporting/domain/admin/projects';
import type { ActivityInput, ManifestInput } from '@field-reporting/domain/admin/schedule';
import type { WeatherDay } from '@field-reporting/domain/weather/weather';
import { sql } from 'kysely';
import { buildFormerIds } from '../../admin/former-ids';
import { advanceRowsNamingLocations } from '../../admin/locations';
import type { ProjectWrite } from '../../admin/transactions';
import { clearWeatherCache } from '../../admin/weather-records';
import type { PlannedRecord } from './importer';

// Reports wait while an import writes, so each function sends all its records in one statement, as JSON.

function serializeRecords(records: PlannedRecord<object>[]): string {
  return JSON.stringify(records.map(({ storedId, values }) => ({ ...values, id: storedId ?? randomUUID() })));
}

export async function saveLocations(write: ProjectWrite, records: PlannedRecord<LocationInput>[]): Promise<void> {
  await sql`
    insert into locations (project_id, change_sequence, id, name, kind, lat, lon)
    select ${write.projectId}, ${write.changeSequence}, * from json_to_recordset(${serializeRecords(records)})
      as records (id uuid, name text, kind text, lat float8, lon float8)
    on conflict (id) do update set name = excluded.name, kind = excluded.kind, lat = excluded.lat, lon = excluded.lon,
      is_archived = false, change_sequence = excluded.change_sequence`.execute(write.transaction);

  const renamedRecords = records.filter(({ values, storedValues }) => values.name !== storedValues?.name);
  const renamedIds = renamedRecords.flatMap(({ storedId }) => storedId ?? []);
  await advanceRowsNamingLocations(write, renamedIds);
}

export async function saveChecklists(write: ProjectWrite, records: PlannedRecord<ChecklistInput>[]): Promise<void> {
  await sql`
    insert into checklists (project_id, id, name, point_labels)
    select ${write.projectId}, * from json_to_recordset(${serializeRecords(records)})
      as records (id uuid, name text, "pointLabels" text[])
    on conflict (id) do update
      set name = excluded.name, point_labels = excluded.point_labels, is_archived = false`.execute(write.transaction);
}

export async function saveManifests(write: ProjectWrite, records: PlannedRecord<ManifestInput>[]): Promise<void> {
  await sql`
    insert into manifests (project_id, change_sequence, id, vessel_name, depart_at, return_at, person_ids)
    select ${write.projectId}, ${write.changeSequence}, * from json_to_recordset(${serializeRecords(records)})
      as records (id uuid, "vesselName" text, "departAt" timestamptz, "returnAt" timestamptz, "personIds" uuid[])
    on conflict (id) do update set vessel_name = excluded.vessel_name, return_at = excluded.return_at,
      person_ids = excluded.person_ids,
      former_person_ids = ${buildFormerIds('manifests', sql.ref('excluded.person_ids'))},
      change_sequence = excluded.change_sequence`.execute(write.transaction);
}

export async function saveActivities(write: ProjectWrite, records: PlannedRecord<ActivityInput>[]): Promise<void> {
  await sql`
    insert into planned_activities (
      project_id, change_sequence, id, title, location_id, date, start_time, end_time, user_ids)
    select ${write.projectId}, ${write.changeSequence}, * from json_to_recordset(${serializeRecords(records)})
      as records (id uuid, title text, "locationId" uuid, date date, "startTime" time, "endTime" time, "userIds" uuid[])
    on conflict (id) do update set title = excluded.title, end_time = excluded.end_time, user_ids = excluded.user_ids,
      former_user_ids = ${buildFormerIds('plannedActivities', sql.ref('excluded.user_ids'))},
      change_sequence = excluded.change_sequence`.execute(write.transaction);
}

export async function saveWeatherDays(write: ProjectWrite, records: PlannedRecord<WeatherDay>[]): Promise<void> {
  await sql`
    insert into weather_records (
      project_id, date, temp_max_c, temp_min_c, wind_speed_kmh, wind_gust_kmh, wind_dir_deg, wave_height_m, conditions)
    select ${write.projectId}, * from json_to_recordset(${serializeRecords(records)})
      as records (date date, "tempMaxC" float8, "tempMinC" float8, "windSpeedKmh" float8, "windGustKmh" float8,
        "windDirDeg" float8, "waveHeightM" float8, conditions text)
    on conflict (project_id, date) do update set temp_max_c = excluded.temp_max_c, temp_min_c = excluded.temp_min_c,
      wind_speed_kmh = excluded.wind_speed_kmh, wind_gust_kmh = excluded.wind_gust_kmh,
      wind_dir_deg = excluded.wind_dir_deg, wave_height_m = excluded.wave_height_m, conditions = excluded.conditions,
      loaded_at = now()`.execute(write.transaction);
  await clearWeatherCache(write);
}
