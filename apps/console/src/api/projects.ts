import type { AdminProject } from '@field-reporting/domain/admin/projects';
import type { User } from '@field-reporting/domain/auth';
import type { Role } from '@field-reporting/domain/permissions';
import type { Project } from '@field-reporting/domain/projects';
import { sortByName } from '@field-reporting/domain/text';
import { fetchItems } from './client';

export interface ConsoleProject extends AdminProject {
  /** Null for an admin who is not a member. */
  role: Role | null;
}

/** An admin gets every project of the organisation, and anyone else those they are a member of. */
export async function fetchProjects({ isAdmin }: User): Promise<ConsoleProject[]> {
  const ownProjects = await fetchItems<Project>('/me/projects');
  const projects: AdminProject[] = isAdmin ? await fetchItems('/admin/projects') : ownProjects;
  return sortByName(projects, (project) => project.name).map((project) => ({
    ...project,
    role: ownProjects.find(({ id }) => id === project.id)?.role ?? null,
  }));
}
