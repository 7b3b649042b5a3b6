import { AccessLogPageSchema, AccessLogQuerySchema } from '@field-reporting/domain/admin/access-log';
import { AccountInputSchema, AccountSchema, AccountStatusSchema } from '@field-reporting/domain/admin/accounts';
import { CreatedIdSchema, createListSchema } from '@field-reporting/domain/admin/records';
import type { Database } from '../../../database/database';
import type { App } from '../../../http/validation';
import { readAccessLog } from '../access-log';
import {
  createAccount,
  listAccounts,
  setAccountActive,
  signOutAccount,
  unlockSignIn,
  updateAccount,
} from '../accounts';
import { editOrganisation } from '../transactions';
import { AccountParamsSchema } from './params';

export function registerAccountRoutes(app: App, database: Database): void {
  app.get(
    '/admin/accounts',
    {
      schema: {
        summary: "List the organisation's accounts with their memberships",
        response: { 200: createListSchema(AccountSchema) },
      },
    },
    async ({ caller }) => ({ items: await listAccounts(database, caller.orgId) }),
  );

  app.post(
    '/admin/accounts',
    { schema: { summary: 'Create an account', body: AccountInputSchema, response: { 200: CreatedIdSchema } } },
    async ({ caller, body }) => ({
      id: await editOrganisation(database, caller, (write) => createAccount(write, body)),
    }),
  );

  app.put(
    '/admin/accounts/:userId',
    { schema: { summary: 'Update an account', params: AccountParamsSchema, body: AccountInputSchema } },
    async ({ caller, params, body }, reply) => {
      await editOrganisation(database, caller, (write) => updateAccount(write, params.userId, body));
      return reply.code(204).send();
    },
  );

  app.put(
    '/admin/accounts/:userId/status',
    {
      schema: {
        summary: 'Deactivate or reactivate an account',
        params: AccountParamsSchema,
        body: AccountStatusSchema,
      },
    },
    async ({ caller, params, body }, reply) => {
      await editOrganisation(database, caller, (write) => setAccountActive(write, params.userId, body.isActive));
      return reply.code(204).send();
    },
  );

  app.post(
    '/admin/accounts/:userId/sign-out',
    { schema: { summary: 'End every session of an account', params: AccountParamsSchema } },
    async ({ caller, params }, reply) => {
      await editOrganisation(database, caller, (write) => signOutAccount(write, params.userId));
      return reply.code(204).send();
    },
  );

  app.post(
    '/admin/accounts/:userId/unlock',
    { schema: { summary: 'Unlock a sign-in that wrong codes have locked', params: AccountParamsSchema } },
    async ({ caller, params }, reply) => {
      await editOrganisation(database, caller, (write) => unlockSignIn(write, params.userId));
      return reply.code(204).send();
    },
  );

  app.get(
    '/admin/access-log',
    {
      schema: {
        summary: 'List who changed whose access, newest first',
        querystring: AccessLogQuerySchema,
        response: { 200: AccessLogPageSchema },
      },
    },
    ({ caller, query }) => readAccessLog(database, caller.orgId, query.beforeId),
  );
}
