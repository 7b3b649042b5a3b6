import type { ComponentType } from 'react';
import { createBrowserRouter, type RouteObject } from 'react-router';
import { AdminGuard, MemberGuard, ProjectGuard, SessionGuard } from './layout/guards';
import { AccessLogPage } from './pages/access-log/access-log-page';
import { ActivitiesPage } from './pages/activities/activities-page';
import { ChecklistsPage } from './pages/checklists/checklists-page';
import { CrashPage, NotFoundPage } from './pages/error-pages';
import { InspectionsPage } from './pages/inspections/inspections-page';
import { LocationsPage } from './pages/locations/locations-page';
import { ManifestsPage } from './pages/manifests/manifests-page';
import { MembersPage } from './pages/members/members-page';
import { PeoplePage } from './pages/people/people-page';
import { OverviewPage } from './pages/projects/overview-page';
import { ProjectListPage } from './pages/projects/project-list-page';
import { WeatherPage } from './pages/weather/weather-page';
import { ReportPage } from './reports/detail/report-page';
import { ReportListPage } from './reports/list/report-list-page';

async function loadStatisticsPage(): Promise<ComponentType> {
  const { StatisticsPage } = await import('./pages/statistics/statistics-page');
  return StatisticsPage;
}

const PROJECT_ROUTES: RouteObject[] = [
  { index: true, Component: OverviewPage },
  {
    Component: MemberGuard,
    children: [
      { path: 'reports', Component: ReportListPage },
      { path: 'reports/:reportId', Component: ReportPage },
    ],
  },
  {
    element: <MemberGuard permission="readStatistics" />,
    // The chart library is large, so it loads with its page.
    children: [{ path: 'statistics', lazy: { Component: loadStatisticsPage }, hydrateFallbackElement: <></> }],
  },
  {
    Component: AdminGuard,
    children: [
      { path: 'locations', Component: LocationsPage },
      { path: 'members', Component: MembersPage },
      { path: 'checklists', Component: ChecklistsPage },
      { path: 'inspections', Component: InspectionsPage },
      { path: 'manifests', Component: ManifestsPage },
      { path: 'activities', Component: ActivitiesPage },
      { path: 'weather', Component: WeatherPage },
    ],
  },
];

const SIGNED_IN_ROUTES: RouteObject[] = [
  { index: true, Component: ProjectListPage },
  { path: 'projects/:projectId', Component: ProjectGuard, children: PROJECT_ROUTES },
  {
    Component: AdminGuard,
    children: [
      { path: 'people', Component: PeoplePage },
      { path: 'access-log', Component: AccessLogPage },
    ],
  },
  { path: '*', Component: NotFoundPage },
];

export const router = createBrowserRouter(
  [{ Component: SessionGuard, ErrorBoundary: CrashPage, children: SIGNED_IN_ROUTES }],
  { basename: '/console' },
);
