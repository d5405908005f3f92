import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { DotLabel } from '../../components/DotLabel';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useSettings } from '../../context/AccountContext';
import { useFormatters } from '../../context/FormatterContext';
import { SIZES } from '../../context/theme';
import { useTheme } from '../../context/ThemeContext';
import type { Metric } from '../../domain/statistics/metrics';
import type { PeriodStatistics } from '../../domain/statistics/periodStatistics';
import { getTotalDistanceUnit } from '../../domain/units';

import { useMetricFormat } from './useMetricFormat';

interface StylesCardProps {
  statistics: PeriodStatistics;
  metric: Metric;
}

export function StylesCard({ statistics, metric }: StylesCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { quantities } = useFormatters();
  const { units } = useSettings();
  const { formatValue } = useMetricFormat(metric);
  // Unlike metres and kilometres, yards and miles cannot be compared at a glance.
  const isInMiles =
    metric === 'distanceM' && getTotalDistanceUnit(statistics.value, units) === 'mi';

  return (
    <Card>
      <SectionHeader title={t('statistics.styles')} />
      <View style={styles.bar}>
        {statistics.styleShares.map(({ style, value }) => (
          <View key={style} style={{ backgroundColor: colors[style], flexGrow: value }} />
        ))}
      </View>
      <View style={styles.rows}>
        {statistics.styleShares.map(({ style, value, percent }) => (
          <View accessible key={style} style={styles.row}>
            <DotLabel
              dotColor={style}
              label={t(`common.styles.${style}`)}
              variant="body"
              color="textPrimary"
            />
            <Text variant="label" align="right" isTabular style={styles.value}>
              {isInMiles ? quantities.formatDistance(value, 'mi') : formatValue(value)}
            </Text>
            <Text
              variant="caption"
              color="textSecondary"
              align="right"
              isTabular
              style={styles.percent}
            >
              {quantities.formatPercent(percent / 100)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderRadius: SIZES.pillRadius,
    flexDirection: 'row',
    gap: 2,
    height: 14,
    overflow: 'hidden',
  },
  rows: { gap: 6 },
  row: { alignItems: 'center', flexDirection: 'row', gap: 4 },
  value: { flexGrow: 1 },
  percent: { minWidth: 44 },
});
