import * as v from 'valibot';
import { LOCALES } from '../locale';
import { ROLES } from '../permissions';
import { createMessage } from '../validation/messages';
import { createIdListSchema, EmailSchema, NameSchema } from '../validation/primitives';
import { MAX_BATCH_SIZE } from './records';

const RoleSchema = v.picklist(ROLES, createMessage('chooseOne'));

/** A person whose `email` is null can be on manifests and teams, but cannot sign in. */
export const AccountInputSchema = v.pipe(
  v.object({
    displayName: NameSchema,
    email: v.nullable(EmailSchema),
    locale: v.picklist(LOCALES, createMessage('chooseOne')),
    isAdmin: v.boolean(),
  }),
  v.forward(
    v.check(({ email, isAdmin }) => email !== null || !isAdmin, createMessage('adminNeedsEmail')),
    ['email'],
  ),
);
export type AccountInput = v.InferOutput<typeof AccountInputSchema>;

export const AccountStatusSchema = v.object({ isActive: v.boolean() });

export const AccountSchema = v.object({
  id: v.string(),
  displayName: v.string(),
  email: v.nullable(v.string()),
  locale: v.picklist(LOCALES),
  isAdmin: v.boolean(),
  isActive: v.boolean(),
  /** True for up to 24 hours after too many wrong sign-in codes. */
  isSignInLocked: v.boolean(),
  memberships: v.array(v.object({ projectId: v.string(), role: RoleSchema })),
});
export type Account = v.InferOutput<typeof AccountSchema>;

export const MembershipInputSchema = v.object({ userIds: createIdListSchema(1, MAX_BATCH_SIZE), role: RoleSchema });

export const NewMemberSchema = v.intersect([AccountInputSchema, v.object({ role: RoleSchema })]);
