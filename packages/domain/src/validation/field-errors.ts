import * as v from 'valibot';

/** The first message for each invalid field, keyed by its dot path. */
export type FieldErrors = Record<string, string>;

export function collectFieldErrors(issues: v.GenericIssue[]): FieldErrors {
  const fieldErrors: FieldErrors = {};
  for (const issue of issues) {
    fieldErrors[v.getDotPath(issue) ?? ''] ??= issue.message;
  }
  return fieldErrors;
}
