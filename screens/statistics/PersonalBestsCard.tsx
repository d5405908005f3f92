import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useAccountData } from '../../context/AccountContext';
import { useToday } from '../../context/TodayContext';
import { DAYS_PER_WEEK } from '../../domain/calendar';
import type { Category } from '../../domain/statistics/categories';
import { findPersonalBests } from '../../domain/statistics/personalBests';

import { BestTimeList } from './BestTimeList';

interface PersonalBestsCardProps {
  category: Category;
  categoryPicker: ReactNode;
}

/** All-time bests, whatever the period on screen. */
export function PersonalBestsCard({ category, categoryPicker }: PersonalBestsCardProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const candidates = useAccountData((data) => data.bestCandidates);
  const bests = useMemo(() => findPersonalBests(candidates, category), [candidates, category]);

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
