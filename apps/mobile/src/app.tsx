import { QueryClientProvider } from '@tanstack/react-query';
import { Provider as JotaiProvider } from 'jotai';
import { type ReactElement, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Root } from './navigation/root';
import type { Adapters } from './platform/adapters';
import type { ServiceLoader } from './services/app-services';
import { type AppState, createAppState } from './state/app-state';
import { AppContext } from './state/contexts';

interface Props {
  adapters: Adapters;
  loadServices: ServiceLoader;
}

export function App({ adapters, loadServices }: Props): ReactElement | null {
  const [appState, setAppState] = useState<AppState | null>(null);

  useEffect(() => {
    const startup = loadServices().then((services) => createAppState(adapters, services));
    void startup.then(setAppState, adapters.logError).finally(adapters.hideSplashScreen);
    return () => void startup.then((state) => state.disconnect(), adapters.logError);
  }, [adapters, loadServices]);

  if (!appState) return null;
  return (
    <AppContext value={appState}>
      <JotaiProvider store={appState.store}>
        <QueryClientProvider client={appState.queryClient}>
          <I18nextProvider i18n={appState.i18n}>
            <SafeAreaProvider>
              <KeyboardProvider>
                <Root />
              </KeyboardProvider>
            </SafeAreaProvider>
          </I18nextProvider>
        </QueryClientProvider>
      </JotaiProvider>
    </AppContext>
  );
}
