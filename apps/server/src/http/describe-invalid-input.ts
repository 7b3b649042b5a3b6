import { LABELS } from '@field-reporting/domain/labels';
import type { Locale } from '@field-reporting/domain/locale';
import { collectFieldErrors } from '@field-reporting/domain/validation/field-errors';
import * as v from 'valibot';
import { ApiError } from './api-error';
import { VALIDATION_FAILED } from './errors';
import type { ValidationError } from './validation';

/** A larger body is described by its first issue only, since it could hold millions. */
const MAX_FULLY_DESCRIBED_BYTES = 32 * 1024;
const MAX_ISSUE_COUNT = 50;
const MAX_USER_MESSAGE_FIELD_COUNT = 3;
/** The technical message quotes the values that were refused. */
const MAX_MESSAGE_LENGTH = 2000;

const FALLBACK_MESSAGES = { en: 'This value is missing or not valid', es: 'Este valor falta o no es válido' };

/** Names a dot path, such as `content.gps.lat`, by its innermost key that users have a word for. */
function getFieldLabel(dotPath: string, locale: Locale): string {
  const { field } = LABELS[locale];
  const labelByKey = new Map([
    ...Object.entries(field),
    ['locationId', field.location],
    ['inspectionPointId', field.inspectionPoint],
    ['points', field.inspectionPoint],
    ['memberIds', field.team],
    ['attachmentIds', field.attachments],
  ]);
  const labels = dotPath.split('.').map((key) => labelByKey.get(key));
  return labels.findLast(Boolean) ?? dotPath;
}

/** A form's text, such as "Choose one", does not tell an integrator what was wrong. A check has no expected value. */
function describeIssue(issue: v.GenericIssue): string {
  const text = `${v.getDotPath(issue) ?? 'input'}: ${issue.message}`;
  if (issue.type === 'check' || issue.type === 'partial_check') return text;
  return `${text} (expected ${issue.expected ?? issue.type}, received ${issue.received})`;
}

export function describeInvalidInput({ schema, input }: ValidationError, locale: Locale, bodyBytes: number): ApiError {
  const abortEarly = bodyBytes > MAX_FULLY_DESCRIBED_BYTES;
  function listIssues(lang: Locale): v.GenericIssue[] {
    const config = { lang, message: FALLBACK_MESSAGES[lang], abortEarly, abortPipeEarly: true };
    return v.safeParse(schema, input, config).issues?.slice(0, MAX_ISSUE_COUNT) ?? [];
  }

  const message = listIssues('en').map(describeIssue).join('; ');
  const fieldErrors = Object.entries(collectFieldErrors(listIssues(locale)));
  const userMessage = fieldErrors
    .slice(0, MAX_USER_MESSAGE_FIELD_COUNT)
    .map(([dotPath, text]) => (dotPath ? `${getFieldLabel(dotPath, locale)}: ${text}.` : VALIDATION_FAILED[locale]))
    .join(' ');
  return new ApiError({ ...VALIDATION_FAILED, [locale]: userMessage }, message.slice(0, MAX_MESSAGE_LENGTH), {
    fields: Object.fromEntries(fieldErrors),
  });
}
