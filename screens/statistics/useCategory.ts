import { useMemo, useState } from 'react';

import {
  type Category,
  filterByVenue,
  findDefaultCategory,
} from '../../domain/statistics/categories';
import type { WorkoutSummary } from '../../domain/workouts/summary';

/** The user's choice for as long as `summaries` has swims at its venue, else the default. */
export function useCategory(summaries: WorkoutSummary[]): [Category, (category: Category) => void] {
  const [choice, setChoice] = useState<Category | null>(null);
  const category = useMemo(
    () =>
      choice && filterByVenue(summaries, choice.venue).length > 0
        ? choice
        : findDefaultCategory(summaries),
    [choice, summaries],
  );
  return [category, setChoice];
}
