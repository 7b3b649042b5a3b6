import { createBrowserRouter } from 'react-router';
import { ProjectGuard, SessionGuard } from './layout/guards';
import { CrashPage, NotFoundPage } from './pages/error-pages';
import { OverviewPage } from './pages/projects/overview-page';
import { ProjectListPage } from './pages/projects/project-list-page';

export const router = createBrowserRouter(
  [
    {
      Component: SessionGuard,
      ErrorBoundary: CrashPage,
      children: [
        { index: true, Component: ProjectListPage },
        { path: 'projects/:projectId', Component: ProjectGuard, children: [{ index: true, Component: OverviewPage }] },
        { path: '*', Component: NotFoundPage },
      ],
    },
  ],
  { basename: '/console' },
);
