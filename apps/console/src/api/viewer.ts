import type { User } from '@field-reporting/domain/auth';
import { createContext, use } from 'react';
import { useOutletContext } from 'react-router';
import type { ConsoleProject } from './projects';

/** The signed-in user and the projects that they can open. */
interface Viewer {
  user: User;
  projects: ConsoleProject[];
}

export const ViewerContext = createContext<Viewer | null>(null);

export function useViewer(): Viewer {
  const viewer = use(ViewerContext);
  if (!viewer) throw new Error('useViewer was called outside SessionGuard');
  return viewer;
}

/** The project in the address, on any page under `/projects/:projectId`. */
export function useProject(): ConsoleProject {
  return useOutletContext();
}
