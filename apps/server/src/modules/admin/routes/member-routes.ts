import { MembershipInputSchema, NewMemberSchema } from '@field-reporting/domain/admin/accounts';
import { CreatedIdSchema } from '@field-reporting/domain/admin/records';
import type { Database } from '../../../database/database';
import { ProjectParamsSchema } from '../../../http/params';
import type { App } from '../../../http/validation';
import { createAccount } from '../accounts';
import { removeMembership, setMembership } from '../memberships';
import { editOrganisation } from '../transactions';
import { MemberParamsSchema } from './params';

export function registerMemberRoutes(app: App, database: Database): void {
  app.post(
    '/admin/projects/:projectId/members',
    {
      schema: {
        summary: 'Create an account as a member of the project',
        params: ProjectParamsSchema,
        body: NewMemberSchema,
        response: { 200: CreatedIdSchema },
      },
    },
    ({ caller, params: { projectId }, body: { role, ...account } }) =>
      editOrganisation(database, caller, async (write) => {
        const userId = await createAccount(write, account);
        await setMembership(write, { projectId, userId, role });
        return { id: userId };
      }),
  );

  app.patch(
    '/admin/projects/:projectId/members',
    {
      schema: {
        summary: 'Give existing accounts a role in the project',
        params: ProjectParamsSchema,
        body: MembershipInputSchema,
      },
    },
    async ({ caller, params: { projectId }, body: { userIds, role } }, reply) => {
      await editOrganisation(database, caller, async (write) => {
        for (const userId of userIds) await setMembership(write, { projectId, userId, role });
      });
      return reply.code(204).send();
    },
  );

  app.delete(
    '/admin/projects/:projectId/members/:userId',
    { schema: { summary: 'Remove a member from the project', params: MemberParamsSchema } },
    async ({ caller, params }, reply) => {
      await editOrganisation(database, caller, (write) => removeMembership(write, params));
      return reply.code(204).send();
    },
  );
}
