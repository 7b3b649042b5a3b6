import { DateSchema, UuidSchema } from '@field-reporting/domain/validation/primitives';
import * as v from 'valibot';

export const AccountParamsSchema = v.object({ userId: UuidSchema });
export const MemberParamsSchema = v.object({ projectId: UuidSchema, userId: UuidSchema });
export const RecordParamsSchema = v.object({ projectId: UuidSchema, id: UuidSchema });
export const DayParamsSchema = v.object({ projectId: UuidSchema, date: DateSchema });
