import type { ReportType } from './reports/report-content';

export const ROLES = ['technician', 'supervisor', 'qhsse'] as const;
export type Role = (typeof ROLES)[number];

const ROLES_BY_PERMISSION = {
  submitDailyReports: ['supervisor', 'qhsse'],
  submitNcrs: ['supervisor', 'qhsse'],
  submitAnyInspection: ['supervisor', 'qhsse'],
  reviewWorkLogs: ['supervisor', 'qhsse'],
  readEventSummaries: ['supervisor', 'qhsse'],
  manageReports: ['qhsse'],
  exportReports: ['qhsse'],
  readStatistics: ['qhsse'],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

/** The types that a role reads whoever wrote them. Everyone also reads their own reports and work logs that name them. */
export const PROJECT_WIDE_REPORT_TYPES: Record<Role, ReportType[]> = {
  technician: [],
  supervisor: ['ncr', 'inspection', 'work_log'],
  qhsse: ['qhsse_event', 'daily_hse', 'ncr', 'inspection', 'work_log'],
};

export function hasPermission(role: Role, permission: Permission): boolean {
  const roles: Role[] = ROLES_BY_PERMISSION[permission];
  return roles.includes(role);
}

export function canSubmitReport(role: Role, type: ReportType): boolean {
  if (type === 'daily_hse') return hasPermission(role, 'submitDailyReports');
  if (type === 'ncr') return hasPermission(role, 'submitNcrs');
  return true;
}

export function canReadAllEvents(role: Role): boolean {
  return PROJECT_WIDE_REPORT_TYPES[role].includes('qhsse_event');
}
