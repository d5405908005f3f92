import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Quantity } from '../../components/Quantity';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useFormatters } from '../../context/FormatterContext';
import { useToday } from '../../context/TodayContext';
import type { Category } from '../../domain/statistics/categories';
import {
  calculateCriticalSwimSpeed,
  RECENT_DAY_COUNT,
} from '../../domain/statistics/criticalSwimSpeed';
import type { WorkoutSummary } from '../../domain/workouts/summary';

import { BestTimeList } from './BestTimeList';
import { useCategoryFormat } from './useCategoryFormat';

interface CriticalSpeedCardProps {
  summaries: WorkoutSummary[];
  category: Category;
}

export function CriticalSpeedCard({ summaries, category }: CriticalSpeedCardProps): ReactNode {
  const { t } = useTranslation();
  const { quantities } = useFormatters();
  const { formatCategory } = useCategoryFormat();
  const today = useToday();
  const speed = useMemo(
    () => calculateCriticalSwimSpeed(summaries, category, today),
    [category, summaries, today],
  );
  if (category.venue === 'open_water') return null;

  const unit = t('common.units.per100', { unit: category.venue.poolUnit });
  return (
    <Card isInverse={speed !== null}>
      <SectionHeader
        title={t('statistics.criticalSpeed.title')}
        detail={formatCategory(category)}
      />
      <View>
        {speed && (
          <Quantity
            variant="display"
            value={[{ value: quantities.formatPace(speed.paceS100), unit }]}
          />
        )}
        <Text variant="caption" color="textSecondary">
          {t(`statistics.criticalSpeed.${speed ? 'explanation' : 'missing'}`, {
            dayCount: RECENT_DAY_COUNT,
          })}
        </Text>
      </View>
      {speed && <BestTimeList bests={speed.trials} />}
    </Card>
  );
}
