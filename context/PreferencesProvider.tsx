import { StatusBar } from 'expo-status-bar';
import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useLayoutEffect,
  useSyncExternalStore,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';

import type { Settings } from '../domain/entities';
import type { Unsubscribe } from '../services/Services';
import { selectAccount } from '../stores/sessionStore';
import { selectSettings } from '../stores/settings';

import { useServices } from './ServicesContext';
import { useSession } from './SessionContext';
import { DARK_THEME, LIGHT_THEME } from './theme';
import { ThemeContext } from './ThemeContext';

/** Applies the user's language and appearance. After sign-out the language stays as it was. */
export function PreferencesProvider({ children }: PropsWithChildren): ReactNode {
  const { i18n } = useTranslation();
  const { setSystemAppearance } = useServices();
  const systemScheme = useColorScheme();
  const { language, appearance = 'system' } = useOptionalSettings() ?? {};

  useLayoutEffect(() => {
    if (language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  useEffect(() => setSystemAppearance(appearance), [appearance, setSystemAppearance]);

  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

function useOptionalSettings(): Settings | null {
  const cache = useSession(selectAccount)?.database.cache;
  return useSyncExternalStore(cache?.subscribe ?? subscribeToNothing, () =>
    cache ? selectSettings(cache.getState()) : null,
  );
}

function subscribeToNothing(): Unsubscribe {
  return () => undefined;
}
