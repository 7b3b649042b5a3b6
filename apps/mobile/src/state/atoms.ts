import { atom } from 'jotai';
import type { Preferences } from '../database/device-database';
import type { QueueItem } from '../database/local/queue-items';
import type { LocalProject } from '../database/synced/projects';
import { selectUnblockedItems } from '../services/upload-queue/sending-order';
import type { UserSession } from '../services/user-session';

/** One value, so that no screen ever sees one user's session beside another's data. */
export const userStateAtom = atom<{ session: UserSession; projects: LocalProject[]; unsentItems: QueueItem[] } | null>(
  null,
);
export const themeAtom = atom<Preferences['theme']>('system');
export const isConnectedAtom = atom(true);

export const sessionAtom = atom((get) => get(userStateAtom)?.session ?? null);
export const projectsAtom = atom((get) => get(userStateAtom)?.projects ?? []);
export const currentProjectAtom = atom((get) => get(projectsAtom).find((project) => project.isCurrent) ?? null);

/** The unsent items of every project. */
export const unsentItemsAtom = atom((get) => get(userStateAtom)?.unsentItems ?? []);
export const unblockedItemsAtom = atom((get) => selectUnblockedItems(get(unsentItemsAtom)));
export const projectQueueAtom = atom((get) =>
  get(unsentItemsAtom).filter((item) => item.projectId === get(currentProjectAtom)?.id),
);
