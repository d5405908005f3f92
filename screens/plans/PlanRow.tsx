import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import { SIZES } from '../../context/theme';

interface PlanRowProps {
  summary: ReactNode;
  onPress: () => void;
}

/** `children` are the row's menu button and its sheets. */
export function PlanRow({
  summary,
  onPress,
  children,
}: PropsWithChildren<PlanRowProps>): ReactNode {
  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress} style={styles.summary}>
        {summary}
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', gap: 0, padding: 0, paddingRight: 4 },
  summary: { flex: 1, padding: SIZES.gap, paddingRight: 0 },
});
