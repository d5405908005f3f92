import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useAccountData } from '../../../context/AccountContext';
import { useFormatters } from '../../../context/FormatterContext';
import type { PoolWorkout } from '../../../domain/entities';
import { filterByVenue } from '../../../domain/statistics/categories';
import { findPoolBests } from '../../../domain/statistics/personalBests';
import { convertToMetres } from '../../../domain/units';

/** The best times that this workout still holds, in its own pool. */
export function WorkoutBestsCard({ workout }: { workout: PoolWorkout }): ReactNode {
  const { t } = useTranslation();
  const { quantities } = useFormatters();
  const summaries = useAccountData((data) => data.summaries);
  const [isExpanded, setIsExpanded] = useState(false);
  const { id, poolLength, poolUnit } = workout;
  const bests = useMemo(
    () =>
      findPoolBests(filterByVenue(summaries, { poolLength, poolUnit })).filter(
        ({ summary }) => summary.id === id,
      ),
    [id, poolLength, poolUnit, summaries],
  );
  if (bests.length === 0) return null;

  return (
    <RowGroup>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <ListRow
          leading={<IconTile icon="trophy" color="trophy" />}
          title={t('workout.bests.title', { count: bests.length })}
          trailing={
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={18}
              color="textSecondary"
            />
          }
        />
      </Touchable>
      {isExpanded &&
        bests.map(({ effort }) => (
          <ListRow
            key={`${effort.style}-${effort.distance}`}
            title={t('workout.bests.effort', {
              distance: quantities.formatDistance(
                convertToMetres(effort.distance, poolUnit),
                poolUnit,
              ),
              style: t(`common.styles.${effort.style}`).toLowerCase(),
            })}
            trailing={
              <Text isTabular variant="rowTitle">
                {quantities.formatLapTime(effort.durationS)}
              </Text>
            }
          />
        ))}
    </RowGroup>
  );
}
