import * as v from 'valibot';
import { createMessage } from '../validation/messages';
import { DescriptionSchema, NameSchema, OptionalTextSchema, UuidSchema } from '../validation/primitives';

export const NCR_SEVERITIES = ['minor', 'major', 'critical'] as const;

/** The categories that the form offers. The API accepts any text. */
export const NCR_CATEGORIES = ['workmanship', 'material', 'damage', 'safety', 'other'] as const;

export const NcrSchema = v.object({
  title: NameSchema,
  description: DescriptionSchema,
  category: NameSchema,
  severity: v.picklist(NCR_SEVERITIES, createMessage('chooseOne')),
  inspectionPointId: UuidSchema,
  proposedCorrection: OptionalTextSchema,
});
export type Ncr = v.InferOutput<typeof NcrSchema>;
