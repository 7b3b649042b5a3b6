import { ROLES } from '@field-reporting/domain/permissions';
import { findActiveUserByEmail } from '../../src/modules/auth/user-repository';
import type { Dependencies } from '../../src/modules/dependencies';
import { insertLocation, insertMembership, insertOrganisation, insertProject, insertUser } from '../factories/accounts';

export async function seedDemoData({ database }: Dependencies): Promise<void> {
  if (await findActiveUserByEmail(database, 'admin@example.com')) return;
  const orgId = await insertOrganisation(database, 'Demo Wind');
  await insertUser(database, { orgId, email: 'admin@example.com', displayName: 'Demo admin', isAdmin: true });
  const projects = [
    await insertProject(database, { orgId, name: 'Demo Offshore', timezone: 'Europe/London' }),
    await insertProject(database, { orgId, name: 'Demo Onshore', timezone: 'Europe/Madrid' }),
  ];
  for (const role of ROLES) {
    const user = await insertUser(database, { orgId, email: `${role}@example.com`, displayName: `Demo ${role}` });
    for (const project of projects) await insertMembership(database, { projectId: project.id, userId: user.id, role });
  }
  for (const project of projects) {
    for (let number = 1; number <= 12; number++)
      await insertLocation(database, { projectId: project.id, name: `T${number}` });
  }
}
