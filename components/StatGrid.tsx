import { range } from 'd3-array';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '../context/theme';

import { Quantity, type QuantityProps } from './Quantity';
import { Text } from './Text';

const COLUMN_COUNT = 3;

export interface Stat {
  label: string;
  value: QuantityProps['value'];
}

/** Labelled figures in three columns, each as wide as its content plus a share of the rest. */
export function StatGrid({ stats }: { stats: Stat[] }): ReactNode {
  return (
    <View style={styles.grid}>
      {range(COLUMN_COUNT).map((columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {stats
            .filter((_, index) => index % COLUMN_COUNT === columnIndex)
            .map(({ label, value }) => (
              <View accessible key={label}>
                <Quantity value={value} />
                <Text
                  variant="caption"
                  color="textSecondary"
                  numberOfLines={1}
                  adjustsFontSizeToFit
                >
                  {label}
                </Text>
              </View>
            ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: 8 },
  column: { flexGrow: 1, flexShrink: 1, gap: SIZES.gap, minWidth: 56 },
});
