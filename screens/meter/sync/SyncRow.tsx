import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { MODE_ICONS } from '../../../components/modeIcons';
import { Text } from '../../../components/Text';
import { TitleBlock } from '../../../components/TitleBlock';
import { Touchable } from '../../../components/Touchable';
import { useAccountData, useSettings } from '../../../context/AccountContext';
import { useFormatters } from '../../../context/FormatterContext';
import { useServices } from '../../../context/ServicesContext';
import { type ColorName, SIZES } from '../../../context/theme';
import { getLocalDay } from '../../../domain/calendar';
import { getWorkoutUnit, MS_PER_SECOND } from '../../../domain/units';
import type { WorkoutSummary } from '../../../domain/workouts/summary';
import { isDistanceUnknown } from '../../../domain/workouts/totals';
import { getZonedTime } from '../../../services/clock';
import type { DownloadRow } from '../../../services/meter/downloadWorkouts';
import { selectNotBackedUpIds } from '../../../stores/meter/selectors';

type RowStatus = DownloadRow['status'] | 'backed_up';

const STATUS_ICONS = {
  waiting: { name: 'ellipse-outline', color: 'textSecondary' },
  saved: { name: 'checkmark-circle', color: 'success' },
  backed_up: { name: 'cloud-done', color: 'success' },
  unreadable: { name: 'alert-circle', color: 'error' },
} as const satisfies Partial<Record<RowStatus, { name: IconName; color: ColorName }>>;

/** Memoised, because the list renders again for every frame that the meter sends. */
export const SyncRow = memo(function SyncRow({ row }: { row: DownloadRow }): ReactNode {
  const navigation = useNavigation();
  const { workoutId } = row;
  const summary = useAccountData(({ summaries }) => summaries.find(({ id }) => id === workoutId));

  if (!summary) {
    return (
      <View accessible style={styles.row}>
        <RowContent row={row} />
      </View>
    );
  }
  return (
    <Touchable
      onPress={() => navigation.navigate('WorkoutDetail', { workoutId })}
      style={styles.row}
    >
      <RowContent row={row} summary={summary} />
    </Touchable>
  );
});

function RowContent({ row, summary }: { row: DownloadRow; summary?: WorkoutSummary }): ReactNode {
  const { t } = useTranslation();
  const { dates, quantities } = useFormatters();
  const { clock } = useServices();
  const { units } = useSettings();
  const isQueued = useAccountData((data) => selectNotBackedUpIds(data, [row.workoutId]).length > 0);
  const status: RowStatus = row.status === 'saved' && !isQueued ? 'backed_up' : row.status;
  const day = getLocalDay(getZonedTime(clock, row.startTs * MS_PER_SECOND));
  const title =
    summary && !isDistanceUnknown(summary)
      ? quantities.formatDistance(summary.distanceM, getWorkoutUnit(summary, units))
      : t(`workout.titles.${row.mode}`);

  return (
    <>
      <IconTile icon={MODE_ICONS[row.mode]} />
      <TitleBlock
        variant="rowTitle"
        title={title}
        caption={`${dates.formatRelativeDay(day)} · ${t(`sync.rows.${status}`)}`}
      />
      <StatusMark status={status} fraction={row.fraction} />
    </>
  );
}

function StatusMark({ status, fraction }: { status: RowStatus; fraction: number }): ReactNode {
  const { quantities } = useFormatters();

  if (status !== 'downloading') return <Icon size={24} {...STATUS_ICONS[status]} />;
  return (
    <Text isTabular variant="label">
      {quantities.formatPercent(fraction)}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SIZES.gap, paddingVertical: SIZES.gap },
});
