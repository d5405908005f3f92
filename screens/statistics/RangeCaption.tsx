import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InlineButton } from '../../components/InlineButton';
import { Text } from '../../components/Text';
import { useFormatters } from '../../context/FormatterContext';
import type { DayRange } from '../../domain/statistics/dayRanges';
import type { ModeFilter } from '../../domain/statistics/filters';

import { formatRangeTitle } from './rangeLabels';

interface RangeCaptionProps {
  range: DayRange & { swimCount: number };
  mode: ModeFilter;
  valueText?: string;
}

/** Names the days that are selected in a chart, and leads to their swims. */
export function RangeCaption({ range, mode, valueText }: RangeCaptionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dates } = useFormatters();
  const { startDay, endDay, swimCount } = range;

  return (
    <View style={styles.row}>
      <Text variant="caption" color="textSecondary" style={styles.title}>
        {valueText !== undefined && <Text variant="captionStrong">{`${valueText} · `}</Text>}
        {formatRangeTitle(range, dates)}
      </Text>
      {swimCount > 0 && (
        <InlineButton
          label={t('statistics.swimCount', { count: swimCount })}
          icon="chevron-forward"
          color="accent"
          onPress={() => navigation.navigate('PeriodSwims', { startDay, endDay, mode })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 8 },
  title: { flex: 1 },
});
