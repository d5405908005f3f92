import { useMemo } from 'react';

import { useAccountData } from '../../context/AccountContext';
import { calculateRecentPaces, type PacesByStyle } from '../../domain/programs/estimates';

export function useRecentPaces(): PacesByStyle {
  const summaries = useAccountData((data) => data.summaries);
  return useMemo(() => calculateRecentPaces(summaries), [summaries]);
}
