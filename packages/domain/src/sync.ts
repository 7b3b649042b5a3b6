import * as v from 'valibot';
import { CorrectiveActionSchema } from './follow-up/action';
import { InspectionSchema, ManifestSchema, PlannedActivitySchema } from './plans';
import { LocationSchema, ProjectMemberSchema } from './projects';
import { EventSummarySchema } from './reports/qhsse-event';
import { ReportSchema } from './reports/report';

/** A first sync covers this many past days, the future, and whatever is still open. */
export const FIRST_SYNC_DAYS = 90;

/** The item schema of each `GET /projects/:projectId/<list>`, in the order in which phones sync them. */
export const SYNC_ITEM_SCHEMAS = {
  locations: LocationSchema,
  members: ProjectMemberSchema,
  activities: PlannedActivitySchema,
  manifests: ManifestSchema,
  inspections: InspectionSchema,
  actions: CorrectiveActionSchema,
  'event-summaries': EventSummarySchema,
  reports: ReportSchema,
};
export type SyncListName = keyof typeof SYNC_ITEM_SCHEMAS;
export const SYNC_LIST_NAMES = Object.keys(SYNC_ITEM_SCHEMAS) as SyncListName[];

/** Part of the JSON text of one item that is too large for a page. `isFirst` discards any earlier parts. */
const FragmentSchema = v.object({ text: v.string(), isFirst: v.boolean(), isLast: v.boolean() });
export type Fragment = v.InferOutput<typeof FragmentSchema>;

export interface SyncPage {
  items: { id: string }[];
  removedIds: string[];
  fragment?: Fragment;
  cursor: string;
  hasMore: boolean;
  /** The cursor is outdated or unreadable, and the page is empty: start again without `since`. */
  requiresFullSync: boolean;
}

export const SyncQuerySchema = v.object({
  since: v.optional(v.pipe(v.string(), v.maxLength(1000))),
  /** Without it, an item that is too large for a page arrives whole, as the only item of its page. */
  acceptsFragments: v.optional(v.literal('true')),
});
export type SyncQuery = v.InferOutput<typeof SyncQuerySchema>;

export function createSyncPageSchema(listName: SyncListName): v.GenericSchema<unknown, SyncPage> {
  return v.object({
    items: v.array(SYNC_ITEM_SCHEMAS[listName]),
    removedIds: v.array(v.string()),
    fragment: v.optional(FragmentSchema),
    cursor: v.string(),
    hasMore: v.boolean(),
    requiresFullSync: v.boolean(),
  });
}
