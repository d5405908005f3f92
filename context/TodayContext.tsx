import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import type { EpochDay } from '../domain/calendar';
import { getToday } from '../services/clock';

import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const REFRESH_INTERVAL_MS = 60_000;

const TodayContext = createContext<EpochDay | null>(null);

/** Keeps "Today" and "This week" right in an app that stays open past midnight. */
export function TodayProvider({ children }: PropsWithChildren): ReactNode {
  const { clock, deviceEvents } = useServices();
  const [today, setToday] = useState(() => getToday(clock));

  useEffect(() => {
    const refreshToday = (): void => setToday(getToday(clock));
    const timer = setInterval(refreshToday, REFRESH_INTERVAL_MS);
    const unsubscribe = deviceEvents.subscribeToForeground(refreshToday);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, deviceEvents]);

  return <TodayContext value={today}>{children}</TodayContext>;
}

export function useToday(): EpochDay {
  return useRequiredContext(TodayContext, 'TodayContext');
}
