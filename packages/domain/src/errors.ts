import * as v from 'valibot';

/** The body of every error response. `code` is open, because old phones meet codes that are newer than they are. */
export const ErrorResponseSchema = v.object({
  error: v.object({
    code: v.string(),
    /** Technical English, for logs and integrators. */
    message: v.string(),
    /** In the language of Accept-Language, for the screen. */
    userMessage: v.string(),
    fields: v.optional(v.record(v.string(), v.string())),
    /** Present with `revision_conflict`. */
    currentRevision: v.optional(v.number()),
  }),
});
export type ErrorResponse = v.InferOutput<typeof ErrorResponseSchema>;
