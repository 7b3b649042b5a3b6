import * as v from 'valibot';
import { LOCALES } from './locale';
import { createMessage } from './validation/messages';
import { EmailSchema } from './validation/primitives';

export const UserSchema = v.object({
  id: v.string(),
  orgId: v.string(),
  email: v.string(),
  displayName: v.string(),
  locale: v.picklist(LOCALES),
  isAdmin: v.boolean(),
});
export type User = v.InferOutput<typeof UserSchema>;

export const CodeRequestSchema = v.object({ email: EmailSchema });
export const CodeResponseSchema = v.object({ expiresInSeconds: v.number() });

export const TokensRequestSchema = v.object({
  email: EmailSchema,
  code: v.pipe(v.string(), v.trim(), v.regex(/^\d{6}$/, createMessage('signInCode'))),
});
export const TokensResponseSchema = v.object({ accessToken: v.string(), refreshToken: v.string(), user: UserSchema });
export type TokensResponse = v.InferOutput<typeof TokensResponseSchema>;

export const RefreshRequestSchema = v.object({ refreshToken: v.pipe(v.string(), v.maxLength(2000)) });
export const RefreshResponseSchema = v.object({ accessToken: v.string() });

export const UserUpdateSchema = v.object({ locale: v.picklist(LOCALES) });
