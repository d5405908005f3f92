import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { SIZES } from '../../context/theme';
import { useControlColor } from '../../context/ThemeContext';

interface PlanSummaryProps {
  name: string;
  details: string;
  thumbnail: ReactNode;
}

/** `children` are a further line of text. */
export function PlanSummary({
  name,
  details,
  thumbnail,
  children,
}: PropsWithChildren<PlanSummaryProps>): ReactNode {
  const backgroundColor = useControlColor();

  return (
    <View style={styles.row}>
      <View style={[styles.thumbnail, { backgroundColor }]}>{thumbnail}</View>
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {details}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SIZES.gap },
  thumbnail: {
    borderRadius: SIZES.controlRadius,
    height: 64,
    justifyContent: 'center',
    padding: 5,
    width: 64,
  },
  texts: { flex: 1, gap: 1 },
});
