import { UuidSchema } from '@field-reporting/domain/validation/primitives';
import * as v from 'valibot';

export const ProjectParamsSchema = v.object({ projectId: UuidSchema });
export const ReportParamsSchema = v.object({ projectId: UuidSchema, reportId: UuidSchema });
