import { createContext, type Context, useContext } from 'react';
import type { LocalProject } from '../database/synced/projects';
import type { Adapters } from '../platform/adapters';
import type { AppServices } from '../services/app-services';
import type { UserSession } from '../services/user-session';

export const AppContext = createContext<{ adapters: Adapters; services: AppServices } | null>(null);
// The navigator provides these from their atoms, so a screen that needs them is never rendered without them.
export const SessionContext = createContext<UserSession | null>(null);
export const ProjectContext = createContext<LocalProject | null>(null);
export const TodayContext = createContext<string | null>(null);

export function useRequiredContext<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`${contextName} has no value in this part of the tree`);
  return value;
}

export function useAdapters(): Adapters {
  return useRequiredContext(AppContext, 'AppContext').adapters;
}

export function useServices(): AppServices {
  return useRequiredContext(AppContext, 'AppContext').services;
}

export function useSession(): UserSession {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useProject(): LocalProject {
  return useRequiredContext(ProjectContext, 'ProjectContext');
}
