import { UserSchema, UserUpdateSchema } from '@field-reporting/domain/auth';
import { ProjectListSchema } from '@field-reporting/domain/projects';
import type { App } from '../../http/validation';
import { updateUserLocale } from '../auth/user-repository';
import type { Dependencies } from '../dependencies';
import { listUserProjects } from './repository';

export function registerMeRoutes(app: App, { database }: Dependencies): void {
  app.patch(
    '/me',
    {
      schema: {
        summary: "Set the language of the caller's mail",
        body: UserUpdateSchema,
        response: { 200: UserSchema },
      },
    },
    ({ caller, body }) => updateUserLocale(database, caller.userId, body.locale),
  );

  app.get(
    '/me/projects',
    { schema: { summary: "List the caller's projects", response: { 200: ProjectListSchema } } },
    async ({ caller }) => ({
      items: await listUserProjects(database, caller.userId),
    }),
  );
}
