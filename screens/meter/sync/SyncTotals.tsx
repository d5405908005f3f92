import { sum } from 'd3-array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { StatGrid } from '../../../components/StatGrid';
import { useSettings } from '../../../context/AccountContext';
import { useFormatters } from '../../../context/FormatterContext';
import { calculateTotals } from '../../../domain/statistics/totals';
import { calculateCalories } from '../../../domain/workouts/calories';
import type { WorkoutSummary } from '../../../domain/workouts/summary';

export function SyncTotals({ summaries }: { summaries: WorkoutSummary[] }): ReactNode {
  const { t } = useTranslation();
  const { quantities } = useFormatters();
  const { weightKg } = useSettings();
  const { distanceM, durationS } = calculateTotals(summaries);
  const calories = sum(summaries, (summary) => calculateCalories(summary, weightKg));

  return (
    <Card>
      <StatGrid
        stats={[
          {
            label: t('common.figures.distance'),
            value: quantities.formatTotalDistanceParts(distanceM),
          },
          { label: t('common.figures.time'), value: quantities.formatDurationParts(durationS) },
          { label: t('common.figures.calories'), value: quantities.formatCaloriesParts(calories) },
        ]}
      />
    </Card>
  );
}
