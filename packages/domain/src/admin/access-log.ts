import * as v from 'valibot';
import { ROLES } from '../permissions';

const ACCESS_ACTIONS = [
  'account_created',
  'account_deactivated',
  'account_reactivated',
  'email_changed',
  'admin_granted',
  'admin_revoked',
  'signed_out',
  'sign_in_unlocked',
  'member_added',
  'role_changed',
  'member_removed',
] as const;
export type AccessAction = (typeof ACCESS_ACTIONS)[number];

const AccessLogEntrySchema = v.object({
  id: v.number(),
  createdAt: v.string(),
  /** Null for a change made with the command line. */
  actorName: v.nullable(v.string()),
  userName: v.string(),
  action: v.picklist(ACCESS_ACTIONS),
  projectName: v.nullable(v.string()),
  /** The role that `member_added` or `role_changed` gave. */
  role: v.nullable(v.picklist(ROLES)),
  /** The address that `account_created` or `email_changed` gave. */
  email: v.nullable(v.string()),
});
export type AccessLogEntry = v.InferOutput<typeof AccessLogEntrySchema>;

export const AccessLogQuerySchema = v.object({
  beforeId: v.optional(v.pipe(v.string(), v.digits(), v.toNumber(), v.safeInteger())),
});

export const AccessLogPageSchema = v.object({ items: v.array(AccessLogEntrySchema), hasMore: v.boolean() });
export type AccessLogPage = v.InferOutput<typeof AccessLogPageSchema>;
