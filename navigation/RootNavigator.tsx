import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { AccountContext } from '../context/AccountContext';
import { FormatterProvider } from '../context/FormatterContext';
import { useSession } from '../context/SessionContext';
import { useTheme } from '../context/ThemeContext';
import { TodayProvider } from '../context/TodayContext';

import { AccountStack } from './AccountStack';
import { AuthStack } from './AuthStack';
import { LaunchScreen } from './LaunchScreen';

export function RootNavigator(): ReactNode {
  const { colors, isDark } = useTheme();
  const { showBoundary } = useErrorBoundary();
  const status = useSession((session) => session.status);
  const restoreSession = useSession((session) => session.restoreSession);
  const isLoading = status.kind === 'loading';

  useEffect(() => {
    if (isLoading) restoreSession().catch(showBoundary);
  }, [isLoading, restoreSession, showBoundary]);

  if (isLoading) return <LaunchScreen />;

  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer
      key={status.kind}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      {status.kind === 'signed_in' ? (
        <AccountContext value={status.account}>
          <TodayProvider>
            <FormatterProvider>
              <AccountStack />
            </FormatterProvider>
          </TodayProvider>
        </AccountContext>
      ) : (
        <AuthStack />
      )}
    </NavigationContainer>
  );
}
