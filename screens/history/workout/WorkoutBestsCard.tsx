import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { Workout } from '../../../domain/entities';

import { useWorkoutBests, type WorkoutBest } from './useWorkoutBests';

/** Shows a single best at once, and several in a list that expands. */
export function WorkoutBestsCard({ workout }: { workout: Workout }): ReactNode {
  const { t } = useTranslation();
  const bests = useWorkoutBests(workout);
  const [isExpanded, setIsExpanded] = useState(false);
  const [firstBest] = bests;
  if (!firstBest) return null;

  const { name } = firstBest;
  const otherCount = bests.length - 1;
  const headerProps = {
    leading: <IconTile icon="trophy" color="trophy" />,
    title: t('workout.bests.title', { count: bests.length }),
  };
  if (otherCount === 0) {
    return (
      <RowGroup>
        <ListRow {...headerProps} subtitle={name} trailing={<BestValue best={firstBest} />} />
      </RowGroup>
    );
  }

  const chevronName = isExpanded ? 'chevron-up' : 'chevron-down';
  return (
    <RowGroup>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <ListRow
          {...headerProps}
          subtitle={isExpanded ? undefined : t('workout.bests.summary', { name, otherCount })}
          trailing={<Icon name={chevronName} size={18} color="textSecondary" />}
        />
      </Touchable>
      {isExpanded &&
        bests.map((best) => (
          <ListRow key={best.name} title={best.name} trailing={<BestValue best={best} />} />
        ))}
    </RowGroup>
  );
}

function BestValue({ best }: { best: WorkoutBest }): ReactNode {
  return (
    <Text isTabular variant="rowTitle">
      {best.value}
    </Text>
  );
}
