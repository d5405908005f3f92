import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useToday } from '../../context/TodayContext';
import { DAYS_PER_WEEK } from '../../domain/calendar';
import type { Category } from '../../domain/statistics/categories';
import { findPersonalBests } from '../../domain/statistics/personalBests';
import type { WorkoutSummary } from '../../domain/workouts/summary';

import { BestTimeList } from './BestTimeList';

interface PersonalBestsCardProps {
  summaries: WorkoutSummary[];
  category: Category;
  categoryPicker: ReactNode;
}

/** All-time bests, whatever the period on screen. */
export function PersonalBestsCard({
  summaries,
  category,
  categoryPicker,
}: PersonalBestsCardProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const bests = useMemo(() => findPersonalBests(summaries, category), [category, summaries]);

  return (
    <Card>
      <SectionHeader title={t('statistics.bests.title')}>{categoryPicker}</SectionHeader>
      {bests.length > 0 ? (
        <BestTimeList bests={bests} newAfterDay={today - DAYS_PER_WEEK} />
      ) : (
        <Text variant="caption" color="textSecondary">
          {t(`statistics.bests.${category.venue === 'open_water' ? 'poolOnly' : 'none'}`)}
        </Text>
      )}
    </Card>
  );
}
