import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../context/FormatterContext';
import { SIZES } from '../../context/theme';
import type { EpochDay } from '../../domain/calendar';
import type { PersonalBest } from '../../domain/statistics/personalBests';
import { convertToMetres } from '../../domain/units';

interface BestTimeListProps {
  bests: PersonalBest[];
  /** A best that was set after this day gets a trophy. */
  newAfterDay?: EpochDay;
}

/** The rows at the end of a card. A tap opens the swim that set the time. */
export function BestTimeList({ bests, newAfterDay = Infinity }: BestTimeListProps): ReactNode {
  return (
    <View style={styles.list}>
      {bests.map((best) => (
        <Fragment key={best.effort.distance}>
          <Divider />
          <BestTimeRow {...best} isNew={best.summary.localDay > newAfterDay} />
        </Fragment>
      ))}
    </View>
  );
}

function BestTimeRow({ effort, summary, isNew }: PersonalBest & { isNew: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dates, quantities } = useFormatters();
  const distanceM = convertToMetres(effort.distance, summary.poolUnit);

  return (
    <Touchable
      onPress={() => navigation.navigate('WorkoutDetail', { workoutId: summary.id })}
      style={styles.row}
    >
      <Text variant="label" style={styles.distance}>
        {quantities.formatDistance(distanceM, summary.poolUnit)}
      </Text>
      <View style={styles.dateColumn}>
        <Text variant="caption" color="textSecondary" style={styles.date}>
          {dates.formatRelativeDay(summary.localDay, 'short')}
        </Text>
        {isNew && <Icon name="trophy" size={14} color="trophy" label={t('statistics.bests.new')} />}
      </View>
      <Text variant="rowTitle" isTabular>
        {quantities.formatLapTime(effort.durationS)}
      </Text>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  list: { marginBottom: -SIZES.gap },
  row: { alignItems: 'center', flexDirection: 'row', gap: 5, minHeight: 46, paddingVertical: 4 },
  distance: { minWidth: '26%' },
  dateColumn: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: 5 },
  date: { flexShrink: 1 },
});
