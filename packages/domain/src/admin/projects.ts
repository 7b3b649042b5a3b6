import { IANAZone } from 'luxon';
import * as v from 'valibot';
import { LOCATION_KINDS, LocationSchema, ProjectSchema } from '../projects';
import { createMessage } from '../validation/messages';
import { createTextSchema, LatitudeSchema, LongitudeSchema, NameSchema } from '../validation/primitives';

const DegreesSchema = v.number(createMessage('coordinate'));
const LatitudeInputSchema = v.pipe(DegreesSchema, LatitudeSchema);
const LongitudeInputSchema = v.pipe(DegreesSchema, LongitudeSchema);

// Intl also accepts offsets and abbreviations, which miss clock changes (+01:00) or mislead (BST is Dhaka).
const TimezoneSchema = v.pipe(
  v.string(createMessage('timezone')),
  v.regex(/^(UTC|\w+\/[\w/+-]+)$/, createMessage('timezone')),
  v.check((name) => IANAZone.isValidZone(name), createMessage('timezone')),
);

export const ProjectInputSchema = v.object({
  name: NameSchema,
  siteLat: LatitudeInputSchema,
  siteLon: LongitudeInputSchema,
  timezone: TimezoneSchema,
  emergencyContactName: createTextSchema(0, 200),
  emergencyContactPhone: v.pipe(createTextSchema(0, 40), v.regex(/^(\+?[\d ().-]{3,})?$/, createMessage('phone'))),
});
export type ProjectInput = v.InferOutput<typeof ProjectInputSchema>;

/** A project as an admin sees it, member or not. */
export const AdminProjectSchema = v.omit(ProjectSchema, ['role', 'changeSequence', 'listVersions']);
export type AdminProject = v.InferOutput<typeof AdminProjectSchema>;

/** How many current records of each kind a project has. `weather` counts the days from today onward. */
export const RecordCountsSchema = v.object({
  locations: v.number(),
  members: v.number(),
  checklists: v.number(),
  inspections: v.number(),
  manifests: v.number(),
  activities: v.number(),
  weather: v.number(),
});
export type RecordCounts = v.InferOutput<typeof RecordCountsSchema>;

export const LocationInputSchema = v.pipe(
  v.object({
    name: NameSchema,
    kind: v.picklist(LOCATION_KINDS, createMessage('chooseOne')),
    lat: v.nullable(LatitudeInputSchema),
    lon: v.nullable(LongitudeInputSchema),
  }),
  v.forward(
    v.check(({ lat, lon }) => (lat === null) === (lon === null), createMessage('bothCoordinates')),
    ['lon'],
  ),
);
export type LocationInput = v.InferOutput<typeof LocationInputSchema>;

export const AdminLocationSchema = v.object({ ...LocationSchema.entries, isArchived: v.boolean() });
export type AdminLocation = v.InferOutput<typeof AdminLocationSchema>;
