import type { Project } from '@field-reporting/domain/projects';
import type { Database } from '../../database/database';
import { LIST_VERSIONS } from '../sync/list-versions';

export function listUserProjects(database: Database, userId: string): Promise<Project[]> {
  return database
    .selectFrom('projectMemberships')
    .innerJoin('projects', 'projects.id', 'projectMemberships.projectId')
    .innerJoin('projectCounters', 'projectCounters.projectId', 'projects.id')
    .select([
      'id',
      'name',
      'siteLat',
      'siteLon',
      'timezone',
      'emergencyContactName',
      'emergencyContactPhone',
      'role',
      'projectCounters.changeSequence',
      LIST_VERSIONS.as('listVersions'),
    ])
    .where('userId', '=', userId)
    .where('isActive', '=', true)
    .orderBy('name')
    .execute();
}
