import type { User } from '@field-reporting/domain/auth';
import { hasPermission } from '@field-reporting/domain/permissions';
import {
  IconAddressBook,
  IconChartBar,
  IconFileDescription,
  IconHistory,
  IconLayoutDashboard,
  IconBuildingWindTurbine,
  type TablerIcon,
} from '@tabler/icons-react';
import type { ParseKeys } from 'i18next';
import type { ConsoleProject } from '../api/projects';
import { DAILY_SECTIONS, SECTION_ICONS, SETUP_SECTIONS } from '../pages/projects/sections';

export interface NavigationLink {
  path: string;
  labelKey: ParseKeys;
  icon: TablerIcon;
  /** The link is current only on its own path, and not on those below it. */
  isExact?: boolean;
}

export function listProjectLinks(user: User, project: ConsoleProject): NavigationLink[] {
  const projectPath = `/projects/${project.id}`;
  const links: NavigationLink[] = [
    { path: projectPath, labelKey: 'navigation.overview', icon: IconLayoutDashboard, isExact: true },
  ];
  if (project.role) {
    links.push({ path: `${projectPath}/reports`, labelKey: 'reportList.title', icon: IconFileDescription });
  }
  if (project.role && hasPermission(project.role, 'readStatistics')) {
    links.push({ path: `${projectPath}/statistics`, labelKey: 'statistics.title', icon: IconChartBar });
  }
  if (user.isAdmin) {
    for (const section of [...SETUP_SECTIONS, ...DAILY_SECTIONS]) {
      links.push({ path: `${projectPath}/${section}`, labelKey: `${section}.title`, icon: SECTION_ICONS[section] });
    }
  }
  return links;
}

export function listOrganisationLinks(user: User): NavigationLink[] {
  const links: NavigationLink[] = [
    { path: '/', labelKey: 'projects.title', icon: IconBuildingWindTurbine, isExact: true },
  ];
  if (user.isAdmin) {
    links.push(
      { path: '/people', labelKey: 'people.title', icon: IconAddressBook },
      { path: '/access-log', labelKey: 'accessLog.title', icon: IconHistory },
    );
  }
  return links;
}
