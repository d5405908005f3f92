import { type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorFallback } from './components/ErrorFallback';
import { ToastHost } from './components/ToastHost';
import { PreferencesProvider } from './context/PreferencesProvider';
import { ServicesContext } from './context/ServicesContext';
import { SessionContext } from './context/SessionContext';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/Services';
import { createSessionStore, selectAccount } from './stores/sessionStore';
import { createI18n } from './utils/i18n';

// Fast Refresh runs the cleanup below, so it must also discard the session store.
// @refresh reset
export function App({ services }: { services: Services }): ReactNode {
  const [i18n] = useState(() => createI18n(services.getRegionalSettings().language));
  const [sessionStore] = useState(() => createSessionStore(services));

  // Android can destroy the activity, and later mount a new App, while JavaScript keeps running.
  useEffect(() => {
    return () => {
      const account = selectAccount(sessionStore.getState());
      account?.stopBackgroundWork();
      void account?.database.close();
    };
  }, [sessionStore]);

  return (
    <ServicesContext value={services}>
      <SessionContext value={sessionStore}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <PreferencesProvider>
                  <ErrorBoundary
                    FallbackComponent={ErrorFallback}
                    onError={(error) => services.crashReporter.recordError(error)}
                  >
                    <RootNavigator />
                  </ErrorBoundary>
                  <ToastHost />
                </PreferencesProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </SessionContext>
    </ServicesContext>
  );
}
