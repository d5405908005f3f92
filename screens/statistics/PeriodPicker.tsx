import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useFormatters } from '../../context/FormatterContext';
import type { EpochDay } from '../../domain/calendar';
import type { DayRange } from '../../domain/statistics/dayRanges';
import { type Period, PERIOD_KINDS, type PeriodKind } from '../../domain/statistics/periods';

import { formatRangeTitle } from './rangeLabels';

interface PeriodPickerProps {
  period: Period;
  /** Paging stops at its ends. */
  historyRange: DayRange;
  onChangeKind: (kind: PeriodKind) => void;
  /** Called with a day of the previous or the next period. */
  onChangeDay: (day: EpochDay) => void;
}

export function PeriodPicker({
  period,
  historyRange,
  onChangeKind,
  onChangeDay,
}: PeriodPickerProps): ReactNode {
  const { t } = useTranslation();
  const { dates } = useFormatters();
  const options = PERIOD_KINDS.map((kind) => ({
    value: kind,
    label: t(`statistics.period.${kind}`),
  }));

  return (
    <View>
      <SegmentedControl
        label={t('statistics.period.label')}
        options={options}
        value={period.kind}
        onChange={onChangeKind}
      />
      <View style={styles.pager}>
        <IconButton
          icon="chevron-back"
          label={t('statistics.period.previous')}
          isDisabled={period.startDay <= historyRange.startDay}
          onPress={() => onChangeDay(period.startDay - 1)}
        />
        <Text
          role="heading"
          aria-live="polite"
          variant="rowTitle"
          align="center"
          style={styles.title}
        >
          {period.kind === 'all' ? t('statistics.period.allTime') : formatRangeTitle(period, dates)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('statistics.period.next')}
          isDisabled={period.endDay >= historyRange.endDay}
          onPress={() => onChangeDay(period.endDay + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { alignItems: 'center', flexDirection: 'row', marginBottom: -8, marginTop: 4 },
  title: { flex: 1 },
});
