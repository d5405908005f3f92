import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../context/FormatterContext';
import { SIZES } from '../../context/theme';
import type { PersonalBest } from '../../domain/statistics/personalBests';
import { convertToMetres } from '../../domain/units';
import type { WorkoutSummary } from '../../domain/workouts/summary';

interface BestRowProps {
  title: string;
  valueText: string;
  summary: WorkoutSummary;
  isNew?: boolean;
}

/** A best and its date. A tap opens the swim that set it. */
export function BestRow({ title, valueText, summary, isNew }: BestRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dates } = useFormatters();

  return (
    <>
      <Divider />
      <Touchable
        onPress={() => navigation.navigate('WorkoutDetail', { workoutId: summary.id })}
        style={styles.row}
      >
        <View style={styles.texts}>
          <Text variant="label" style={styles.title}>
            {title}
          </Text>
          <View style={styles.date}>
            <Text variant="caption" color="textSecondary">
              {dates.formatRelativeDay(summary.localDay, 'short')}
            </Text>
            {isNew && (
              <Icon name="trophy" size={14} color="trophy" label={t('statistics.bests.new')} />
            )}
          </View>
        </View>
        <Text variant="rowTitle" isTabular>
          {valueText}
        </Text>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Touchable>
    </>
  );
}

export function BestTimeRow({
  best: { effort, summary },
  isNew,
}: {
  best: PersonalBest;
  isNew?: boolean;
}): ReactNode {
  const { quantities } = useFormatters();
  const distanceM = convertToMetres(effort.distance, summary.poolUnit);

  return (
    <BestRow
      title={quantities.formatDistance(distanceM, summary.poolUnit)}
      valueText={quantities.formatLapTime(effort.durationS)}
      summary={summary}
      isNew={isNew}
    />
  );
}

/** The rows at the end of a card. */
export function BestRowList({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.list}>{children}</View>;
}

const styles = StyleSheet.create({
  list: { marginBottom: -SIZES.gap },
  row: { alignItems: 'center', flexDirection: 'row', gap: 6, minHeight: 46, paddingVertical: 6 },
  texts: { alignItems: 'center', columnGap: 6, flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  title: { minWidth: 68 },
  date: { alignItems: 'center', flexDirection: 'row', gap: 5 },
});
