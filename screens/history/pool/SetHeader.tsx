import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '../../../components/Divider';
import { Icon } from '../../../components/Icon';
import { RowGroupItem } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormatters } from '../../../context/FormatterContext';
import { SIZES } from '../../../context/theme';
import type { DistanceUnit } from '../../../domain/entities';
import type { AnalyzedSet } from '../../../domain/laps/poolAnalysis';
import { roundHalfUp } from '../../../domain/rounding';

import { LapTableHeader } from './LapTable';
import { TargetComparison } from './TargetComparison';

interface SetHeaderProps {
  set: AnalyzedSet;
  unit: DistanceUnit;
  isExpanded: boolean;
  onToggle: (setIndex: number) => void;
}

export const SetHeader = memo(function SetHeader({
  set,
  unit,
  isExpanded,
  onToggle,
}: SetHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { quantities } = useFormatters();
  const title = t('workout.sets.title', {
    number: set.setIndex + 1,
    distance: quantities.formatDistance(set.distanceM, unit),
    style: t(`common.stylesShort.${set.style}`).toLowerCase(),
  });
  const details = [t('workout.paceWithUnit', { pace: quantities.formatPace(set.paceS100), unit })];
  if (roundHalfUp(set.restDurationS) > 0) {
    details.push(
      t('workout.sets.restAfter', { rest: quantities.formatClockTime(set.restDurationS) }),
    );
  }

  return (
    <View style={styles.container}>
      <RowGroupItem isFirst isLast={!isExpanded}>
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => onToggle(set.setIndex)}
          style={styles.header}
        >
          <View style={styles.texts}>
            <Text variant="section">{title}</Text>
            <Text variant="caption" color="textSecondary">
              <Text variant="captionStrong">{quantities.formatLapTime(set.durationS)}</Text>
              {` · ${details.join(' · ')}`}
            </Text>
            {set.target && <TargetComparison {...set.target} />}
          </View>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
        </Touchable>
        {isExpanded && (
          <>
            <Divider />
            <LapTableHeader />
          </>
        )}
      </RowGroupItem>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { paddingTop: SIZES.gap },
  header: { alignItems: 'center', flexDirection: 'row', gap: 8, paddingVertical: SIZES.gap },
  texts: { flex: 1 },
});
