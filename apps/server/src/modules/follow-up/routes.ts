import { FollowUpReceiptSchema, FollowUpSubmissionSchema } from '@field-reporting/domain/follow-up/entry';
import { UuidSchema } from '@field-reporting/domain/validation/primitives';
import * as v from 'valibot';
import type { App } from '../../http/validation';
import type { Dependencies } from '../dependencies';
import { recordEntry } from './record-entry';

export function registerFollowUpRoutes(app: App, dependencies: Dependencies): void {
  app.put(
    '/projects/:projectId/follow-ups/:entryId',
    {
      schema: {
        summary: "Apply a follow-up change and append it to a report's history",
        params: v.object({ projectId: UuidSchema, entryId: UuidSchema }),
        body: FollowUpSubmissionSchema,
        response: { 200: FollowUpReceiptSchema },
      },
    },
    ({ member, params, body }) => recordEntry(dependencies, member, params.entryId, body),
  );
}
