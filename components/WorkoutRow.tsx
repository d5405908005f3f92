import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../context/AccountContext';
import { useFormatters } from '../context/FormatterContext';
import { SIZES } from '../context/theme';
import type { EpochDay } from '../domain/calendar';
import { getWorkoutUnit } from '../domain/units';
import type { WorkoutSummary } from '../domain/workouts/summary';
import { isDistanceUnknown } from '../domain/workouts/totals';

import { BackupMark } from './BackupMark';
import { DotLabel } from './DotLabel';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { MODE_ICONS } from './modeIcons';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface WorkoutRowProps {
  summary: WorkoutSummary;
  hasPersonalBest?: boolean;
  /** A date in the row's section header, whose year the row need not repeat. */
  sectionDay?: EpochDay;
}

/** A swim in a list. A tap opens its detail. */
export function WorkoutRow({ summary, hasPersonalBest, sectionDay }: WorkoutRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dates, quantities } = useFormatters();
  const { units } = useSettings();
  const date = dates.formatRelativeDay(summary.localDay, 'medium', sectionDay);
  const distance = isDistanceUnknown(summary)
    ? t('history.noDistance')
    : quantities.formatDistance(summary.distanceM, getWorkoutUnit(summary, units));

  return (
    <Touchable
      onPress={() => navigation.navigate('WorkoutDetail', { workoutId: summary.id })}
      style={styles.row}
    >
      <IconTile icon={MODE_ICONS[summary.mode]} />
      <View style={styles.fill}>
        <View style={styles.line}>
          <View style={[styles.line, styles.fill]}>
            <Text variant="rowTitle">{distance}</Text>
            {hasPersonalBest && (
              <Icon name="trophy" size={15} color="trophy" label={t('common.personalBest')} />
            )}
            <BackupMark kind="workouts" id={summary.id} />
          </View>
          <Text variant="label" isTabular>
            {quantities.formatClockTime(summary.durationS)}
          </Text>
        </View>
        <View style={[styles.line, styles.captionLine]}>
          <Text variant="caption" color="textSecondary" style={styles.fill}>
            {`${date} · ${t(`common.modesShort.${summary.mode}`)}`}
          </Text>
          <DotLabel dotColor={summary.style} label={t(`common.stylesShort.${summary.style}`)} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SIZES.gap, paddingVertical: SIZES.gap },
  fill: { flex: 1 },
  line: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  captionLine: { alignItems: 'flex-start' },
});
