import { resolveLocale } from '@field-reporting/domain/locale';
import { QueryClientProvider } from '@tanstack/react-query';
import { Provider as JotaiProvider } from 'jotai';
import { type ReactElement, useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Root } from './navigation/root';
import type { Adapters } from './platform/adapters';
import { FailureScreen } from './screens/failure/failure-screen';
import type { ServiceLoader } from './services/app-services';
import { type AppState, createAppState } from './state/app-state';
import { AppContext } from './state/contexts';
import { loadIconFont } from './ui/icon';

interface Props {
  adapters: Adapters;
  loadServices: ServiceLoader;
}

/** The splash screen stays up until the phone's own storage is open. Nothing here waits for the network. */
function AppProviders({ adapters, loadServices }: Props): ReactElement | null {
  const [appState, setAppState] = useState<AppState | null>(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    void Promise.all([loadServices(), loadIconFont().catch(adapters.logError)])
      .then(([services]) => createAppState(adapters, services))
      .then(setAppState, showBoundary)
      .finally(adapters.hideSplashScreen);
  }, [adapters, loadServices, showBoundary]);
  useEffect(() => appState?.disconnect, [appState]);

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

export function App({ adapters, loadServices }: Props): ReactElement {
  return (
    <ErrorBoundary
      onError={(error) => adapters.logError(error)}
      fallbackRender={({ resetErrorBoundary }) => (
        <FailureScreen locale={resolveLocale(adapters.getDeviceLanguageTag())} onRetry={resetErrorBoundary} />
      )}
    >
      <AppProviders adapters={adapters} loadServices={loadServices} />
    </ErrorBoundary>
  );
}
