import * as v from 'valibot';
import { ROLES } from './permissions';

/** A project as one of its members sees it. */
export const ProjectSchema = v.object({
  id: v.string(),
  name: v.string(),
  siteLat: v.number(),
  siteLon: v.number(),
  timezone: v.string(),
  emergencyContactName: v.string(),
  emergencyContactPhone: v.string(),
  role: v.picklist(ROLES),
  changeSequence: v.number(),
  /** An opaque value per sync list. While it is unchanged, the list has nothing new for the caller. */
  listVersions: v.record(v.string(), v.string()),
});
export type Project = v.InferOutput<typeof ProjectSchema>;

export const ProjectListSchema = v.object({ items: v.array(ProjectSchema) });

export const LOCATION_KINDS = ['turbine', 'substation', 'port', 'other'] as const;
export type LocationKind = (typeof LOCATION_KINDS)[number];

export const LocationSchema = v.object({
  id: v.string(),
  projectId: v.string(),
  name: v.string(),
  kind: v.picklist(LOCATION_KINDS),
  lat: v.nullable(v.number()),
  lon: v.nullable(v.number()),
});
export type Location = v.InferOutput<typeof LocationSchema>;

/** `id` is the member's user id. */
export const ProjectMemberSchema = v.object({ id: v.string(), displayName: v.string(), role: v.picklist(ROLES) });
export type ProjectMember = v.InferOutput<typeof ProjectMemberSchema>;
