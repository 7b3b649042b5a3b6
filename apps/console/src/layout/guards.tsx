import type { User } from '@field-reporting/domain/auth';
import { hasPermission, type Permission } from '@field-reporting/domain/permissions';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Outlet, useOutletContext, useParams } from 'react-router';
import { fetchProjects } from '../api/projects';
import { type Session, sessionQuery } from '../api/session';
import { useProject, useViewer, ViewerContext } from '../api/viewer';
import { QueryContent } from '../components/query-content';
import { NotFoundPage } from '../pages/error-pages';
import { SignInPage } from '../pages/sign-in/sign-in-page';
import { Shell } from './shell';

function SignedInConsole({ user }: { user: User }): ReactNode {
  const projectsQuery = useQuery({ queryKey: ['projects', user.isAdmin], queryFn: () => fetchProjects(user) });
  return (
    <QueryContent query={projectsQuery}>
      {(projects) => (
        <ViewerContext value={{ user, projects }}>
          <Shell />
        </ViewerContext>
      )}
    </QueryContent>
  );
}

function SessionContent({ session }: { session: Session | null }): ReactNode {
  if (!session) return <SignInPage />;
  return (
    <>
      <div className="signed-in-console" hidden={session.hasEnded}>
        <SignedInConsole key={session.user.id} user={session.user} />
      </div>
      {session.hasEnded && <SignInPage hasSessionEnded />}
    </>
  );
}

/** Shows the sign-in page without changing the address, so a link from a mail opens once the user has signed in. */
export function SessionGuard(): ReactNode {
  const query = useQuery(sessionQuery);
  return <QueryContent query={query}>{(session) => <SessionContent session={session} />}</QueryContent>;
}

export function AdminGuard(): ReactNode {
  const context = useOutletContext();
  return useViewer().user.isAdmin ? <Outlet context={context} /> : <NotFoundPage />;
}

/** Provides `useProject()`. The key resets a page's filters and selection when the project changes. */
export function ProjectGuard(): ReactNode {
  const { projectId } = useParams();
  const project = useViewer().projects.find(({ id }) => id === projectId);
  return project ? <Outlet key={project.id} context={project} /> : <NotFoundPage />;
}

/** Allows the project's members or, with `permission`, those whose role has it. Being an admin is not enough. */
export function MemberGuard({ permission }: { permission?: Permission }): ReactNode {
  const project = useProject();
  const hasAccess = project.role !== null && (!permission || hasPermission(project.role, permission));
  return hasAccess ? <Outlet context={project} /> : <NotFoundPage />;
}
