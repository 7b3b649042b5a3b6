import * as v from 'valibot';
import { createMessage } from '../validation/messages';
import { createTextSchema } from '../validation/primitives';

/** The offshore wind industry's (G+) classes, worst first. */
export const INJURY_CLASSES = [
  'fatality',
  'lost_work_day',
  'restricted_work_day',
  'medical_treatment',
  'first_aid',
] as const;
export type InjuryClass = (typeof INJURY_CLASSES)[number];

const MAX_INJURY_COUNT = 1000;

const InjurySchema = v.object({
  /** May be empty, for an organisation that keeps names out of its reports. */
  personName: v.optional(createTextSchema(0, 200), ''),
  injuryClass: v.picklist(INJURY_CLASSES, createMessage('chooseOne')),
});
export type Injury = v.InferOutput<typeof InjurySchema>;

/** One item per injured person. An empty list records that nobody was injured. */
export const InjuryListSchema = v.pipe(
  v.array(InjurySchema),
  v.maxLength(MAX_INJURY_COUNT, createMessage('tooMany', MAX_INJURY_COUNT)),
);
