import type { Database } from '../database/database';

interface ProjectListItem {
  id: string;
  name: string;
  organisationName: string;
}

export function listAllProjects(database: Database): Promise<ProjectListItem[]> {
  return database
    .selectFrom('projects')
    .innerJoin('organisations', 'organisations.id', 'projects.orgId')
    .select(['projects.id', 'projects.name', 'organisations.name as organisationName'])
    .orderBy('organisations.name')
    .orderBy('projects.name')
    .execute();
}
