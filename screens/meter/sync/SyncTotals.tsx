import { sum } from 'd3-array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { StatGrid } from '../../../components/StatGrid';
import { useSettings } from '../../../context/AccountContext';
import { useFormatters } from '../../../context/FormatterContext';
import { calculateTotals } from '../../../domain/statistics/totals';
import { getWorkoutUnit } from '../../../domain/units';
import { calculateCalories } from '../../../domain/workouts/calories';
import type { WorkoutSummary } from '../../../domain/workouts/summary';

export function SyncTotals({ summaries }: { summaries: WorkoutSummary[] }): ReactNode {
  const { t } = useTranslation();
  const { quantities } = useFormatters();
  const { units, weightKg } = useSettings();
  const { distanceM, durationS } = calculateTotals(summaries);
  const calories = sum(summaries, (summary) => calculateCalories(summary, weightKg));
  const onlySummary = summaries.length === 1 ? summaries[0] : undefined;
  const distance = onlySummary
    ? quantities.formatDistanceParts(distanceM, getWorkoutUnit(onlySummary, units))
    : quantities.formatTotalDistanceParts(distanceM);

  return (
    <Card>
      <StatGrid
        stats={[
          { label: t('common.figures.distance'), value: distance },
          { label: t('common.figures.time'), value: quantities.formatDurationParts(durationS) },
          { label: t('common.figures.calories'), value: quantities.formatCaloriesParts(calories) },
        ]}
      />
    </Card>
  );
}
