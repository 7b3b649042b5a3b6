import * as v from 'valibot';
import { TokensResponseSchema } from '../auth';

/** The console's refresh token travels in a cookie that scripts cannot read. */
export const ConsoleSessionSchema = v.omit(TokensResponseSchema, ['refreshToken']);
export type ConsoleSession = v.InferOutput<typeof ConsoleSessionSchema>;
