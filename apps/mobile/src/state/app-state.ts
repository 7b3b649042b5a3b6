import { QueryClient, replaceEqualDeep } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';
import { createStore } from 'jotai';
import { listUnsentItems } from '../database/local/queue-items';
import { listSelectableProjects } from '../database/synced/projects';
import { createI18n } from '../i18n/create-i18n';
import type { Adapters } from '../platform/adapters';
import type { Unsubscribe } from '../platform/service-adapters';
import type { AppServices } from '../services/app-services';
import { createSerialRunner } from '../services/concurrency/serial-runner';
import { isConnectedAtom, themeAtom, userStateAtom } from './atoms';
import { LOCAL_QUERY_KEY } from './local-query-key';

export interface AppState {
  adapters: Adapters;
  services: AppServices;
  store: ReturnType<typeof createStore>;
  queryClient: QueryClient;
  i18n: I18n;
  disconnect: Unsubscribe;
}

/** Connects the services to jotai, the query cache and i18next, and loads what the first screen needs. */
export async function createAppState(adapters: Adapters, services: AppServices): Promise<AppState> {
  const store = createStore();
  const i18n = await createI18n(services.getLocale());
  // Queries read SQLite: they run offline, and only a write makes them stale.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  async function loadUserState(): Promise<void> {
    const session = services.auth.session.getValue();
    if (!session) return;
    const projects = await listSelectableProjects(session.database);
    const unsentItems = await listUnsentItems(session.database);
    if (session !== services.auth.session.getValue()) return;
    // Unchanged rows keep their identity, so a write re-renders only what it changed.
    const previous = store.get(userStateAtom);
    store.set(userStateAtom, {
      session,
      projects: replaceEqualDeep(previous?.projects, projects),
      unsentItems: replaceEqualDeep(previous?.unsentItems, unsentItems),
    });
    // Invalidation alone would keep a first load that began before the write.
    await queryClient.cancelQueries({ queryKey: [LOCAL_QUERY_KEY] });
    await queryClient.invalidateQueries({ queryKey: [LOCAL_QUERY_KEY] });
  }
  const reloadUserState = createSerialRunner(() => loadUserState().catch(adapters.logError));

  let unsubscribeFromChanges: Unsubscribe | undefined;
  function subscribeToChanges(): void {
    unsubscribeFromChanges?.();
    unsubscribeFromChanges = services.auth.session.getValue()?.changeCount.subscribe(() => void reloadUserState());
  }

  function handleSessionChange(): void {
    subscribeToChanges();
    store.set(userStateAtom, null);
    queryClient.clear();
    void reloadUserState();
  }

  function applyPreferences(): void {
    const { theme } = services.preferences.getValue();
    store.set(themeAtom, theme);
    adapters.applyNativeTheme(theme);
    void i18n.changeLanguage(services.getLocale());
  }

  function readConnection(): void {
    adapters.network.isConnected().then((isConnected) => store.set(isConnectedAtom, isConnected), adapters.logError);
  }

  subscribeToChanges();
  applyPreferences();
  await loadUserState();
  const subscriptions = [
    services.auth.session.subscribe(handleSessionChange),
    services.preferences.subscribe(applyPreferences),
    adapters.network.subscribe((isConnected) => store.set(isConnectedAtom, isConnected)),
    // Android reports no network to a background app whose data it blocks, and no event follows the unblocking.
    adapters.lifecycle.subscribe(readConnection),
  ];
  readConnection();

  function disconnectState(): void {
    for (const unsubscribe of [...subscriptions, unsubscribeFromChanges]) unsubscribe?.();
  }
  return { adapters, services, store, queryClient, i18n, disconnect: disconnectState };
}
