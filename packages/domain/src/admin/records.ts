import * as v from 'valibot';
import { createIdListSchema, DateSchema } from '../validation/primitives';

/** The most records or people that one request names. */
export const MAX_BATCH_SIZE = 1000;

export const RecordIdsSchema = createIdListSchema(1, MAX_BATCH_SIZE);

export const ArchiveRequestSchema = v.object({ ids: RecordIdsSchema, isArchived: v.boolean() });
export type ArchiveRequest = v.InferOutput<typeof ArchiveRequestSchema>;

export const CopyRequestSchema = v.object({ ids: RecordIdsSchema, date: DateSchema });
export type CopyRequest = v.InferOutput<typeof CopyRequestSchema>;

/** Both dates are included, and are days in the project's time zone. */
export const DateRangeSchema = v.object({ from: DateSchema, to: DateSchema });
export type DateRange = v.InferOutput<typeof DateRangeSchema>;

export const CreatedIdSchema = v.object({ id: v.string() });
export const CreatedIdsSchema = v.object({ ids: v.array(v.string()) });

export function createListSchema<Item>(
  itemSchema: v.GenericSchema<unknown, Item>,
): v.GenericSchema<unknown, { items: Item[] }> {
  return v.object({ items: v.array(itemSchema) });
}
