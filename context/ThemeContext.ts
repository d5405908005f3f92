import { createContext, use } from 'react';

import { LIGHT_THEME, type Theme } from './theme';

export const ThemeContext = createContext(LIGHT_THEME);

/** True inside a card. */
export const OnSurfaceContext = createContext(false);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** The fill that sets a control apart from what is behind it: grey on the page, white on a card. */
export function useControlColor(): string {
  const { colors } = useTheme();
  return use(OnSurfaceContext) ? colors.background : colors.surface;
}
