import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { BestRow, BestRowList, BestTimeRow } from './BestRow';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useSettings } from '../../context/AccountContext';
import { useFormatters } from '../../context/FormatterContext';
import { useToday } from '../../context/TodayContext';
import { DAYS_PER_WEEK } from '../../domain/calendar';
import type { Category } from '../../domain/statistics/categories';
import { findLongestSwims, findPersonalBests } from '../../domain/statistics/personalBests';
import { getWorkoutUnit } from '../../domain/units';
import type { WorkoutSummary } from '../../domain/workouts/summary';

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
  const { quantities } = useFormatters();
  const { units } = useSettings();
  const today = useToday();
  const bests = useMemo(() => findPersonalBests(summaries, category), [category, summaries]);
  const longestSwims = useMemo(() => findLongestSwims(summaries), [summaries]);
  const isRecent = ({ localDay }: WorkoutSummary): boolean => today - localDay < DAYS_PER_WEEK;

  return (
    <>
      <Card>
        <SectionHeader title={t('statistics.bests.title')}>{categoryPicker}</SectionHeader>
        {bests.length > 0 ? (
          <BestRowList>
            {bests.map((best) => (
              <BestTimeRow key={best.effort.distance} best={best} isNew={isRecent(best.summary)} />
            ))}
          </BestRowList>
        ) : (
          <Text variant="caption" color="textSecondary">
            {t(
              category.venue === 'open_water'
                ? 'statistics.bests.poolOnly'
                : 'statistics.bests.none',
            )}
          </Text>
        )}
      </Card>
      {longestSwims.length > 0 && (
        <Card>
          <SectionHeader title={t('statistics.bests.longestSwim')} />
          <BestRowList>
            {longestSwims.map((summary) => (
              <BestRow
                key={summary.id}
                title={t(`common.modes.${summary.mode}`)}
                valueText={quantities.formatDistance(
                  summary.distanceM,
                  getWorkoutUnit(summary, units),
                )}
                summary={summary}
                isNew={isRecent(summary)}
              />
            ))}
          </BestRowList>
        </Card>
      )}
    </>
  );
}
