import { createContext } from 'react';
import { useStore } from 'zustand';

import type { SessionState, SessionStore } from '../stores/sessionStore';

import { useRequiredContext } from './useRequiredContext';

export const SessionContext = createContext<SessionStore | null>(null);

export function useSession<Slice>(selector: (state: SessionState) => Slice): Slice {
  return useStore(useRequiredContext(SessionContext, 'SessionContext'), selector);
}
