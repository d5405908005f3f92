import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroupItem } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { SIZES } from '../../../context/theme';
import type { DistanceUnit } from '../../../domain/entities';
import { SPLIT_DISTANCES } from '../../../domain/tracks/splits';

import { NUMBER_COLUMN_WIDTH } from './SplitRow';

interface SplitsHeaderProps {
  splitDistance: number;
  unit: DistanceUnit;
  onChange: (splitDistance: number) => void;
}

export function SplitsHeader({ splitDistance, unit, onChange }: SplitsHeaderProps): ReactNode {
  const { t } = useTranslation();

  return (
    <RowGroupItem isFirst isLast={false}>
      <SectionHeader title={t('openWater.splits.title')} style={styles.header}>
        <SegmentedControl
          label={t('openWater.splits.distance')}
          options={SPLIT_DISTANCES.map((value) => ({ value, label: `${value} ${unit}` }))}
          value={splitDistance}
          onChange={onChange}
          style={styles.control}
        />
      </SectionHeader>
      <View aria-hidden style={styles.columnTitles}>
        <Text variant="small" color="textSecondary" style={styles.numberTitle}>
          {t('workout.columns.number')}
        </Text>
        <Text variant="small" color="textSecondary" style={styles.distanceTitle}>
          {t('common.figures.distance')}
        </Text>
        <Text variant="small" color="textSecondary">
          {t('common.figures.pacePer100', { unit })}
        </Text>
      </View>
    </RowGroupItem>
  );
}

const styles = StyleSheet.create({
  header: { columnGap: 20, paddingBottom: 4, paddingTop: SIZES.gap, rowGap: 8 },
  control: { flexGrow: 1 },
  columnTitles: { flexDirection: 'row', gap: 4, paddingTop: 8 },
  numberTitle: { minWidth: NUMBER_COLUMN_WIDTH },
  distanceTitle: { flex: 1 },
});
